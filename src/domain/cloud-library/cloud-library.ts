import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '../failure';
import type { TransferOptions } from '../ports/http-transport';
import type { StagedFiles } from '../ports/repository-client';
import type { CloudIndex } from './cloud-index';
import type { LibraryDraft } from './library-draft';

export interface SyncState {
  isSyncing: boolean;
  /** Whether the database has ever held the repository's index. */
  hasIndex: boolean;
  /** Why the last sync failed; null after a success. */
  failure: Failure | null;
}

export interface LibraryChange extends TransferOptions {
  message: string;
  stagedFiles?: StagedFiles;
  /**
   * Checks the change against the latest state and applies it. It runs again after a conflict or a
   * lost response, when `draft` may already hold the change.
   */
  applyChange(draft: LibraryDraft): Promise<void>;
}

/** Keeps the local index equal to the repository, and writes every commit. */
export declare class CloudLibrary {
  readonly state: StoreApi<SyncState>;
  readonly index: CloudIndex;
  /** Checks the repository and reads everything new. Takes two requests when nothing changed. */
  sync(signal?: AbortSignal): Promise<void>;
  /** As `sync`, but reports a failure only in `state`. For pull to refresh and "Try again". */
  refresh(): Promise<void>;
  /**
   * Commits `change` together with the pending edits, retrying conflicts. When it resolves, the
   * repository and the local index both hold the change. Makes no commit for an empty change.
   */
  commitChange(change: LibraryChange): Promise<void>;
  /**
   * Restores each missing or unreadable index file from the repository's history, then syncs.
   * Returns the restored paths.
   */
  recoverIndex(): Promise<string[]>;
}
