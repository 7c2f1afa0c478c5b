import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';
import { RepositoryUnavailableError, type RepositoryProblem } from '../failure';
import { throwIfAborted } from '../ports/abort-error';
import type { Clock } from '../ports/clock';
import type { Repository } from '../ports/code-host';
import { CodeHostError, isCodeHostError } from '../ports/code-host-error';
import type { RepositoryClient } from '../ports/repository-client';
import type { AccountManager } from './account-manager';
import { getWriteProblem, toRepositoryError } from './repository-problem';
import { WritePacer, type WriteKind } from './write-pacer';

export interface AccessState {
  isUnauthorized: boolean;
  repositoryProblem: RepositoryProblem | null;
  /** Returns to null by itself at that time. */
  rateLimitedUntilMs: number | null;
}

type Operation<Result> = (client: RepositoryClient) => Promise<Result>;

interface RepositoryAccessOptions {
  account: AccountManager;
  clock: Clock;
  database: LocalDatabase;
  /** Runs before the deletion is reported, so that no item still shows as backed up. */
  onRepositoryDeleted: () => Promise<void>;
}

const DEFAULT_RATE_LIMIT_MS = 60_000;
/** GitHub's longest window. A later reset time means that the phone's clock was set back. */
const MAX_RATE_LIMIT_MS = 3_600_000;

const storedResetTime = new StoredValue('rate_limit_reset_time', v.number(), 0);

export function isAccessBlocked(state: AccessState): boolean {
  return (
    state.isUnauthorized || state.repositoryProblem !== null || state.rateLimitedUntilMs !== null
  );
}

/**
 * The only way to the repository. It records in `state` every failure that affects the whole app,
 * and rejects without a request while the user is unauthorized or rate-limited.
 */
export class RepositoryAccess {
  readonly state: StoreApi<AccessState> = createStore<AccessState>(() => ({
    isUnauthorized: false,
    repositoryProblem: null,
    rateLimitedUntilMs: null,
  }));
  private readonly pacers: Record<WriteKind, WritePacer>;
  private openClient: { repositoryJson: string; client: RepositoryClient } | null = null;
  /** Unlike the app's own write budget, the host's limit also blocks reads. */
  private isLimitedByHost = false;
  private cancelRateLimitTimer: (() => void) | null = null;

  constructor(private readonly options: RepositoryAccessOptions) {
    const { database, clock } = options;
    this.pacers = {
      push: new WritePacer('push', database, clock),
      rest: new WritePacer('rest', database, clock),
    };
  }

  /** Forgets every recorded failure, except a rate limit that has not ended. */
  async resetState(): Promise<void> {
    this.endRateLimit();
    this.state.setState({ isUnauthorized: false, repositoryProblem: null });
    const resetAtMs = await storedResetTime.read(this.options.database);
    const remainingMs = resetAtMs - this.options.clock.getTimeMs();
    if (remainingMs > 0 && remainingMs <= MAX_RATE_LIMIT_MS) this.startRateLimit(resetAtMs, true);
  }

  /** Runs reads, or `stageFiles`. */
  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.runRequest(() => operation(this.getClient()));
  }

  /**
   * Runs one write. First waits for GitHub's write limits, and checks that the repository is still
   * the same, private and writable; else rejects with `RepositoryUnavailableError`.
   */
  async write<Result>(
    kind: WriteKind,
    operation: Operation<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    this.assertNotBlocked();
    await this.pacers[kind].reserveWrite(signal).catch((error: unknown) => {
      if (isCodeHostError(error) && error.resetAtMs) this.startRateLimit(error.resetAtMs, false);
      throw error;
    });
    const problem = await this.checkRepository();
    return this.runRequest(async () => {
      if (problem) throw new RepositoryUnavailableError(problem);
      throwIfAborted(signal);
      try {
        return await operation(this.getClient());
      } finally {
        await this.pacers[kind].completeWrite();
      }
    });
  }

  /** Follows the repository by id. Returns why it cannot be written, or null. */
  checkRepository(): Promise<RepositoryProblem | null> {
    const { account, onRepositoryDeleted } = this.options;
    return this.runRequest(async () => {
      const knownRepository = this.getRepository();
      const repository = await account.session.findRepositoryById(knownRepository.id);
      // A repository that was transferred is no longer the user's own.
      if (repository?.owner.id !== knownRepository.owner.id) {
        await onRepositoryDeleted();
        throw new RepositoryUnavailableError('deleted');
      }
      const hasChanged = (Object.keys(repository) as (keyof Repository)[]).some(
        (key) => JSON.stringify(repository[key]) !== JSON.stringify(knownRepository[key]),
      );
      if (hasChanged) await account.setRepository(repository);
      return getWriteProblem(repository);
    });
  }

  setRepositoryProblem(repositoryProblem: RepositoryProblem | null): void {
    if (repositoryProblem === this.state.getState().repositoryProblem) return;
    this.state.setState({ repositoryProblem });
  }

  /** Ends a rate limit whose timer did not fire because the app was suspended. */
  endExpiredRateLimit(): void {
    const { rateLimitedUntilMs } = this.state.getState();
    if ((rateLimitedUntilMs ?? Infinity) <= this.options.clock.getTimeMs()) this.endRateLimit();
  }

  close(): void {
    this.cancelRateLimitTimer?.();
  }

  private getRepository(): Repository {
    const repository = this.options.account.getRepository();
    if (!repository) throw new CodeHostError('unauthorized', 'No repository is set up');
    return repository;
  }

  private getClient(): RepositoryClient {
    const repository = this.getRepository();
    const repositoryJson = JSON.stringify(repository);
    if (this.openClient?.repositoryJson !== repositoryJson) {
      const client = this.options.account.session.openRepository(repository);
      this.openClient = { repositoryJson, client };
    }
    return this.openClient.client;
  }

  private assertNotBlocked(): void {
    this.endExpiredRateLimit();
    const { isUnauthorized, rateLimitedUntilMs } = this.state.getState();
    if (isUnauthorized) throw new CodeHostError('unauthorized', 'The tokens were refused earlier');
    if (this.isLimitedByHost && rateLimitedUntilMs !== null) {
      throw new CodeHostError('rateLimited', `Requests are suspended until ${rateLimitedUntilMs}`, {
        resetAtMs: rateLimitedUntilMs,
      });
    }
  }

  private async runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    this.assertNotBlocked();
    try {
      return await request();
    } catch (cause) {
      const error = toRepositoryError(cause);
      await this.recordFailure(error);
      throw error;
    }
  }

  private async recordFailure(error: unknown): Promise<void> {
    if (error instanceof RepositoryUnavailableError) this.setRepositoryProblem(error.problem);
    if (isCodeHostError(error, 'unauthorized')) this.state.setState({ isUnauthorized: true });
    if (isCodeHostError(error, 'rateLimited')) {
      const resetAtMs = error.resetAtMs ?? this.options.clock.getTimeMs() + DEFAULT_RATE_LIMIT_MS;
      await storedResetTime.write(this.options.database, this.startRateLimit(resetAtMs, true));
    }
  }

  /** Returns the time at which the limit ends. */
  private startRateLimit(resetAtMs: number, isLimitedByHost: boolean): number {
    const { clock } = this.options;
    const nowMs = clock.getTimeMs();
    const rateLimitedUntilMs = Math.min(resetAtMs, nowMs + MAX_RATE_LIMIT_MS);
    this.cancelRateLimitTimer?.();
    this.cancelRateLimitTimer = clock.setTimer(rateLimitedUntilMs - nowMs, () =>
      this.endRateLimit(),
    );
    this.isLimitedByHost = isLimitedByHost;
    this.state.setState({ rateLimitedUntilMs });
    return rateLimitedUntilMs;
  }

  private endRateLimit(): void {
    this.cancelRateLimitTimer?.();
    this.state.setState({ rateLimitedUntilMs: null });
  }
}
