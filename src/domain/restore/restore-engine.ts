import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StoredValue } from '../../database/stored-value';
import type { AppContext } from '../app-context';
import type { Failure } from '../failure';
import { hasLibraryAccess } from '../has-library-access';
import type { LiveQuery } from '../library/live-query';
import { throwIfAborted } from '../ports/abort-error';
import type { Worker } from '../worker';
import { listScopeItems, type RestoreScope } from './queue/list-scope-items';
import { RestorePass } from './queue/restore-pass';
import { RestoreQueue, type FailedRestore } from './queue/restore-queue';
import { TransferTask } from './transfer-task';

/** A shorter sample says more about latency than about the link's rate. */
const MIN_RATE_SAMPLE_MS = 3000;

const storedIsPaused = new StoredValue('is_restore_paused', v.boolean(), false);

export interface RestorePlan {
  /** Items that the phone lacks, as far as its hashes are known. */
  itemCount: number;
  byteCount: number;
  onPhoneItemCount: number;
  freeByteCount: number;
}

export type RestoreStatus =
  | { kind: 'idle' | 'paused' | 'offline' | 'cellularBlocked' | 'permissionDenied' | 'finished' }
  | { kind: 'restoring'; remainingMs: number | null }
  /** It continues by itself when `failure` is transient, and on `resume` otherwise. */
  | { kind: 'stopped'; failure: Failure };

export interface RestoreState {
  status: RestoreStatus;
  totalItemCount: number;
  restoredItemCount: number;
  /** Items that the phone turned out to have. */
  skippedItemCount: number;
  failedItemCount: number;
  totalByteCount: number;
  completedByteCount: number;
}

/** A persisted queue that saves cloud items to the phone library, every part verified first. */
export class RestoreEngine implements Worker {
  readonly state: StoreApi<RestoreState> = createStore<RestoreState>(() => ({
    status: { kind: 'idle' },
    totalItemCount: 0,
    restoredItemCount: 0,
    skippedItemCount: 0,
    failedItemCount: 0,
    totalByteCount: 0,
    completedByteCount: 0,
  }));
  private readonly queue: RestoreQueue;
  private readonly task: TransferTask;
  private readonly runExclusively = pLimit(1);
  private isPaused = false;
  private isChangingQueue = false;

  constructor(private readonly context: AppContext) {
    this.queue = new RestoreQueue(context.database);
    this.task = new TransferTask(context, {
      keepAwakeTag: 'restore',
      shouldRun: () => this.hasQueuedJobs() && !this.isPaused && !this.isChangingQueue,
      isMetered: () => true,
      run: (signal) => this.runQueue(signal),
      // A failure after the last job, such as in the cleanup, leaves nothing to continue.
      reportInterruption: (status) =>
        this.publishState(this.hasQueuedJobs() ? status : this.getQueueStatus()),
    });
  }

  async start(): Promise<void> {
    await this.changeQueue(async () => {
      this.isPaused = await storedIsPaused.read(this.context.database);
      this.task.start();
    });
  }

  stop(): Promise<void> {
    return this.runExclusively(() => this.task.stop());
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  async planRestore(scope: RestoreScope): Promise<RestorePlan> {
    await this.syncIncompleteIndex(scope);
    const freeByteCount = await this.context.services.fileStore.getFreeByteCount();
    const plan = { itemCount: 0, byteCount: 0, onPhoneItemCount: 0, freeByteCount };
    for await (const items of listScopeItems(this.context, scope)) {
      const missingItems = items.filter((item) => !item.is_on_phone);
      plan.itemCount += missingItems.length;
      plan.byteCount += missingItems.reduce((sum, item) => sum + item.byte_count, 0);
      plan.onPhoneItemCount += items.length - missingItems.length;
    }
    return plan;
  }

  /** Adds the items to the queue and runs it. Resolves with the number of items added. */
  async restoreItems(scope: RestoreScope): Promise<number> {
    await this.syncIncompleteIndex(scope);
    let addedCount = 0;
    await this.changeQueue(async () => {
      await this.queue.loadTotals();
      if (!this.hasQueuedJobs()) await this.queue.deleteAllJobs();
      for await (const items of listScopeItems(this.context, scope)) {
        addedCount += await this.queue.addJobs(items.filter((item) => !item.is_on_phone));
      }
      await this.setPaused(false);
    });
    return addedCount;
  }

  pause(): Promise<void> {
    return this.changeQueue(() => this.setPaused(true));
  }

  /** Also retries the failed items. */
  resume(): Promise<void> {
    return this.changeQueue(async () => {
      await this.queue.requeueFailedJobs();
      await this.setPaused(false);
    });
  }

  /** Empties the queue, finished or not. Files that are already saved stay on the phone. */
  clearQueue(): Promise<void> {
    return this.changeQueue(() => this.queue.deleteAllJobs());
  }

  queryFailedRestores(limit: number): LiveQuery<FailedRestore[]> {
    return {
      key: ['failedRestores', limit],
      tables: ['restore_jobs'],
      load: () => this.queue.listFailedJobs(limit),
    };
  }

  /** A new phone shows items while it still reads the index, and a scope must not lack the rest. */
  private async syncIncompleteIndex(scope: RestoreScope): Promise<void> {
    const { cloudLibrary } = this.context;
    const { headId, isApplied, unreadSegmentIndexes } = cloudLibrary.index.getPosition();
    const isComplete = headId !== null && isApplied && unreadSegmentIndexes.length === 0;
    if (!isComplete && scope.type !== 'items') await cloudLibrary.sync();
  }

  /** Applies `change` while no pass runs, then continues with the queue as it is afterwards. */
  private changeQueue(change: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      this.isChangingQueue = true;
      try {
        await this.task.abortRun();
        await change();
      } finally {
        this.isChangingQueue = false;
        await this.queue.loadTotals();
        this.publishState(this.getQueueStatus());
        this.task.requestRun();
      }
    });
  }

  private async setPaused(isPaused: boolean): Promise<void> {
    await storedIsPaused.write(this.context.database, isPaused);
    this.isPaused = isPaused;
  }

  private hasQueuedJobs(): boolean {
    return this.queue.totals.itemCounts.queued > 0;
  }

  private getQueueStatus(): RestoreStatus {
    if (this.hasQueuedJobs()) {
      return this.isPaused ? { kind: 'paused' } : { kind: 'restoring', remainingMs: null };
    }
    const { restored, skipped, failed } = this.queue.totals.itemCounts;
    return { kind: restored + skipped + failed > 0 ? 'finished' : 'idle' };
  }

  private async runQueue(signal: AbortSignal): Promise<void> {
    const { mediaLibrary } = this.context.services;
    if (!hasLibraryAccess(await mediaLibrary.getPermission())) {
      return this.publishState({ kind: 'permissionDenied' });
    }
    while (this.hasQueuedJobs()) {
      throwIfAborted(signal);
      this.publishState(this.getQueueStatus());
      await this.runPass(signal);
      await this.queue.loadTotals();
    }
    this.publishState(this.getQueueStatus());
  }

  private runPass(signal: AbortSignal): Promise<void> {
    const { clock } = this.context.services;
    const startTimeMs = clock.getTimeMs();
    const startByteCount = this.queue.totals.finishedByteCount;
    let downloadedByteCount = 0;

    const publishProgress = (): void => {
      const { finishedByteCount, totalByteCount } = this.queue.totals;
      const transferredByteCount = Math.max(
        finishedByteCount,
        startByteCount + downloadedByteCount,
      );
      const completedByteCount = Math.min(transferredByteCount, totalByteCount);
      const elapsedMs = clock.getTimeMs() - startTimeMs;
      const remainingMs =
        elapsedMs >= MIN_RATE_SAMPLE_MS && downloadedByteCount > 0
          ? ((totalByteCount - completedByteCount) * elapsedMs) / downloadedByteCount
          : null;
      this.publishState({ kind: 'restoring', remainingMs }, completedByteCount);
    };
    return RestorePass.run(this.context, this.queue, {
      signal,
      onJobFinished: () => {
        this.task.resetBackoff();
        publishProgress();
      },
      onProgress: (byteCount) => {
        downloadedByteCount = byteCount;
        publishProgress();
      },
    });
  }

  private publishState(
    status: RestoreStatus,
    completedByteCount = this.queue.totals.finishedByteCount,
  ): void {
    const { queued, restored, skipped, failed } = this.queue.totals.itemCounts;
    this.state.setState({
      status,
      totalItemCount: queued + restored + skipped + failed,
      restoredItemCount: restored,
      skippedItemCount: skipped,
      failedItemCount: failed,
      totalByteCount: this.queue.totals.totalByteCount,
      completedByteCount,
    });
  }
}
