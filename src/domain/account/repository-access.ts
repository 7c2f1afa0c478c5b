import type { StoreApi } from 'zustand/vanilla';

import type { RepositoryProblem } from '../failure';
import type { RepositoryClient } from '../ports/repository-client';

export interface AccessState {
  isUnauthorized: boolean;
  repositoryProblem: RepositoryProblem | null;
  /** Returns to null by itself at that time. */
  rateLimitedUntilMs: number | null;
}

type Operation<Result> = (client: RepositoryClient) => Promise<Result>;

/**
 * The only way to the repository. It records in `state` every failure that affects the whole app,
 * and rejects without a request while the user is unauthorized or rate-limited.
 */
export declare class RepositoryAccess {
  readonly state: StoreApi<AccessState>;
  /** Runs reads, or `stageFiles`. */
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /**
   * Runs one write. First waits for GitHub's write limits, and checks that the repository is still
   * the same, private and writable; else rejects with `RepositoryUnavailableError`.
   */
  write<Result>(
    kind: 'push' | 'rest',
    operation: Operation<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}
