import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '../failure';

export interface SetupState {
  /** The step that is running, or that failed. */
  step: 'find' | 'create' | 'prepare' | 'done';
  /** Whether the repository existed already. */
  isExisting: boolean;
  failure: Failure | null;
  repositoryUrl: string | null;
}

/** Finds or creates the library. On success, the account moves to its next stage. */
export declare class RepositorySetup {
  readonly state: StoreApi<SetupState>;
  /**
   * Never rejects. It can also run from the `ready` stage, to replace a deleted repository.
   * `shouldRecoverIndex` lets it restore an unreadable index from the repository's history.
   */
  run(options?: { shouldRecoverIndex: boolean }): Promise<void>;
}
