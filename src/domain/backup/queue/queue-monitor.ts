import { createStore } from 'zustand/vanilla';

import type { AppContext } from '../../app-context';
import { CoalescingTask } from '../../coalescing-task';
import type { BackupCounts } from '../backup-status';
import { Throttle } from '../throttle';
import { listResolvableUploads } from '../transfer/delete-unreferenced-uploads';
import { storedLastBackupAtMs } from './stored-queue-state';

const BUSY_REFRESH_DELAY_MS = 1000;

interface QueueTotals extends BackupCounts {
  /** The earliest among the queued jobs. */
  nextAttemptAtMs: number | null;
  requiredByteCount: number | null;
}

interface QueueSummary extends QueueTotals {
  lastBackupAtMs: number | null;
  /** Whether an uploaded asset can be forgotten or deleted. */
  hasResolvableUploads: boolean;
}

const EMPTY_SUMMARY: QueueSummary = {
  backedUpCount: 0,
  queuedCount: 0,
  failedCount: 0,
  pendingCount: 0,
  nextAttemptAtMs: null,
  requiredByteCount: null,
  lastBackupAtMs: null,
  hasResolvableUploads: false,
};

// Every automatic job belongs to an absent item in scope, so only the other jobs need a join.
const TOTALS_SQL = `select
  (select count(*) from phone_items where cloud_state = 'stored') as backedUpCount,
  (select count(*) from upload_jobs where is_failed = 0) as queuedCount,
  (select count(*) from upload_jobs where is_failed = 1) as failedCount,
  (select count(*) from phone_items where cloud_state = 'absent' and is_in_scope = 1)
    - (select count(*) from upload_jobs)
    + (select count(*) from upload_jobs job cross join phone_items phone using (id)
       where job.purpose != 'automatic'
         and not (phone.cloud_state = 'absent' and phone.is_in_scope)) as pendingCount,
  (select min(next_attempt_at_ms) from upload_jobs where is_failed = 0) as nextAttemptAtMs,
  (select max(required_byte_count) from upload_jobs
   where required_byte_count is not null) as requiredByteCount`;

/** Keeps the queue's counts current. */
export class QueueMonitor {
  readonly summary = createStore(() => EMPTY_SUMMARY);
  private readonly task = new CoalescingTask(() => this.readSummary());
  private readonly throttle: Throttle;

  constructor(
    private readonly context: AppContext,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.throttle = new Throttle(context.services.clock, () => this.task.requestRun());
  }

  /** A scan, a sync or a backup writes many times a second, so `isBusy` delays the refresh. */
  recordChange(isBusy: boolean): void {
    this.throttle.requestCall(BUSY_REFRESH_DELAY_MS);
    if (!isBusy) this.throttle.flushCall();
  }

  refreshSummary(): Promise<void> {
    this.recordChange(false);
    return this.task.waitUntilIdle();
  }

  flushChanges(): void {
    this.throttle.flushCall();
  }

  waitUntilIdle(): Promise<void> {
    this.flushChanges();
    return this.task.waitUntilIdle();
  }

  async stop(): Promise<void> {
    this.throttle.cancelCall();
    await this.task.waitUntilIdle();
    this.summary.setState(EMPTY_SUMMARY);
  }

  private async readSummary(): Promise<void> {
    const { database, services } = this.context;
    try {
      await services.clock.yieldToEventLoop();
      const [totals] = await database.selectRows<QueueTotals>(TOTALS_SQL);
      const lastBackupAtMs = await storedLastBackupAtMs.read(database);
      const hasResolvableUploads = (await listResolvableUploads(this.context)).length > 0;
      this.summary.setState({ ...totals, lastBackupAtMs, hasResolvableUploads });
    } catch (error) {
      this.reportError(error);
    }
  }
}
