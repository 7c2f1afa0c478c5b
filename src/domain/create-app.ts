import { createStore, type StoreApi } from 'zustand/vanilla';

import { LocalDatabase } from '../database/local-database';
import { AccountManager } from './account/account-manager';
import { RepositoryAccess } from './account/repository-access';
import { RepositorySetup } from './account/repository-setup';
import { SignInFlow } from './account/sign-in-flow';
import { CACHE_DIRECTORY, TEMPORARY_DIRECTORY, type AppContext } from './app-context';
import { BackupEngine } from './backup/backup-engine';
import { CloudLibrary } from './cloud-library/cloud-library';
import { LibraryEditor } from './cloud-library/library-editor';
import { SyncScheduler } from './cloud-library/sync-scheduler';
import type { Library } from './library/library';
import { LibraryBrowser } from './library/library-browser';
import type { ConnectionType } from './ports/network-monitor';
import type { Services } from './ports/services';
import { BackupVerifier } from './restore/backup-verifier';
import { MediaLoader } from './restore/media-loader';
import { RestoreEngine } from './restore/restore-engine';
import { DEFAULT_SETTINGS, SettingsStore } from './settings/settings-store';
import { STORAGE_LIMITS, type StorageLimits } from './storage-limits';
import { WorkerGroup } from './worker-group';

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

async function createContext(
  services: Services,
  limits: StorageLimits,
): Promise<AppContext & { account: AccountManager }> {
  const database = await LocalDatabase.open(await services.openSqlConnection('persistent'));
  const settings = await SettingsStore.load(database);
  const account = await AccountManager.load(services, database);
  const access = new RepositoryAccess({
    account,
    database,
    clock: services.clock,
    onRepositoryDeleted: () => cloudLibrary.clearIndex(),
  });
  const cloudLibrary: CloudLibrary = new CloudLibrary({ services, limits, database, access });
  await access.resetState();
  await cloudLibrary.load();
  return { services, limits, database, settings, account, access, cloudLibrary };
}

/** Opens the database and builds the app. Makes no request. */
export async function createApp(services: Services, limits = STORAGE_LIMITS): Promise<App> {
  const { fileStore, networkMonitor } = services;
  await fileStore.deletePath(TEMPORARY_DIRECTORY);
  const context = await createContext(services, limits);
  const { database, settings, account, access, cloudLibrary } = context;

  const backup = new BackupEngine(context);
  const editor = new LibraryEditor(context, (assetIds) => backup.requestUpload(assetIds));
  const restore = new RestoreEngine(context);
  const verifier = new BackupVerifier(context, () => backup.requestRepair());
  const mediaLoader = new MediaLoader(context);
  const isReady = (): boolean => account.state.getState().stage === 'ready';
  const workers = new WorkerGroup(
    [mediaLoader, new SyncScheduler(context, editor), backup, restore, verifier],
    isReady,
  );

  const repositorySetup = new RepositorySetup({
    ...context,
    runWithoutWorkers: (task) => workers.runWithoutWorkers(task),
  });
  const signInFlow = new SignInFlow(services, (tokens) => {
    repositorySetup.resetState();
    return workers.runWithoutWorkers(() => account.signIn(tokens));
  });

  const connectionType = await networkMonitor.getConnectionType();
  const connection = createStore(() => ({ connectionType }));
  const unsubscribeFunctions = [
    networkMonitor.subscribe((type) => connection.setState({ connectionType: type })),
    account.state.subscribe(() => {
      // The next change of the account, or the next launch, tries again.
      workers
        .updateWorkers()
        .catch((error: unknown) => console.warn('Cannot update the workers', error));
    }),
  ];

  return {
    ...context,
    signInFlow,
    repositorySetup,
    library: { isDemo: false, browser: new LibraryBrowser(database), mediaSources: mediaLoader },
    editor,
    backup,
    restore,
    verifier,
    mediaLoader,
    connection,
    start: () => workers.start(),
    waitUntilIdle: () => workers.waitUntilIdle(),

    async close() {
      signInFlow.stop();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      await workers.stop();
      access.close();
      await database.close();
    },

    async runBackgroundBackup(signal) {
      if (isReady()) await backup.runInBackground(signal);
    },

    async countUnsavedWork() {
      const waitingEditCount = await database.selectNumber('select count(*) from waiting_edits');
      return {
        editCount: cloudLibrary.pendingEdits.listEdits().length + waitingEditCount,
        queuedItemCount: await database.selectNumber('select count(*) from upload_jobs'),
      };
    },

    signOut: () =>
      workers.runWithoutWorkers(async () => {
        const { theme } = settings.state.getState();
        await cloudLibrary.waitUntilIdle();
        await database.deleteAllRows();
        await account.signOut();
        await settings.updateSettings({ ...DEFAULT_SETTINGS, theme });
        await access.resetState();
        await cloudLibrary.load();
        await services.backgroundScheduler.setEnabled(false);
        await fileStore.deletePath(CACHE_DIRECTORY);
        await fileStore.deletePath(TEMPORARY_DIRECTORY);
      }),
  };
}
