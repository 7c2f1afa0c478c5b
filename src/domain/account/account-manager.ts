import type { StoreApi } from 'zustand/vanilla';

export interface AccountState {
  /** The first screen that the user has not completed. `ready` leads to the tabs. */
  stage: 'signedOut' | 'repositorySetup' | 'backupSettings' | 'ready';
  login: string | null;
  repositoryName: string | null;
  repositoryUrl: string | null;
}

export declare class AccountManager {
  readonly state: StoreApi<AccountState>;
  /** Ends the first run. Save the settings first: "Not now" turns `autoBackup` off. */
  completeFirstRun(): Promise<void>;
}
