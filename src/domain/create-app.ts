import type { StoreApi } from 'zustand/vanilla';

import type { AccountManager } from './account/account-manager';
import type { RepositorySetup } from './account/repository-setup';
import type { SignInFlow } from './account/sign-in-flow';
import type { AppContext } from './app-context';
import type { BackupEngine } from './backup/backup-engine';
import type { LibraryEditor } from './cloud-library/library-editor';
import type { Library } from './library/library';
import type { ConnectionType } from './ports/network-monitor';
import type { Services } from './ports/services';
import type { BackupVerifier } from './restore/backup-verifier';
import type { MediaLoader } from './restore/media-loader';
import type { RestoreEngine } from './restore/restore-engine';
import type { StorageLimits } from './storage-limits';

export interface App extends AppContext {
  account: AccountManager;
  signInFlow: SignInFlow;
  repositorySetup: RepositorySetup;
  library: Library;
  editor: LibraryEditor;
  backup: BackupEngine;
  restore: RestoreEngine;
  verifier: BackupVerifier;
  mediaLoader: MediaLoader;
  connection: StoreApi<{ connectionType: ConnectionType }>;
  /** Starts the workers, now and whenever the account becomes `ready`. */
  start(): Promise<void>;
  /** Stops the workers and closes the database. */
  close(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** The system's background task. It needs no `start`. */
  runBackgroundBackup(signal: AbortSignal): Promise<void>;
  /** What a sign-out would discard. */
  countUnsavedWork(): Promise<{ editCount: number; queuedItemCount: number }>;
  /** Clears the tokens, the local index and the caches. */
  signOut(): Promise<void>;
}

/** Opens the database and builds the app. Makes no request. */
export declare function createApp(services: Services, limits?: StorageLimits): Promise<App>;
