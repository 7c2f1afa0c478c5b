import type { LocalDatabase } from '../../../database/local-database';
import {
  createClearStatement,
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
} from '../../../database/sql-statement';
import type { RestoreJobRow, RestoreJobStatus } from '../../../database/tables/restore-jobs';
import type { Failure } from '../../failure';
import { ROWS_PER_TASK } from '../../split-into-chunks';
import type { ScopeItem } from './list-scope-items';

export type QueuedRestoreJob = Pick<RestoreJobRow, 'id' | 'taken_at_ms' | 'byte_count'>;

export type JobOutcome =
  { status: 'restored' | 'skipped' } | { status: 'failed'; failure: Failure };

export interface FailedRestore {
  hash: string;
  fileName: string;
  failure: Failure;
}

interface RestoreTotals {
  itemCounts: Record<RestoreJobStatus, number>;
  totalByteCount: number;
  finishedByteCount: number;
}

function createEmptyTotals(): RestoreTotals {
  return {
    itemCounts: { queued: 0, restored: 0, skipped: 0, failed: 0 },
    totalByteCount: 0,
    finishedByteCount: 0,
  };
}

/** The `restore_jobs` table, with totals that are kept in memory so that a job costs no count. */
export class RestoreQueue {
  totals = createEmptyTotals();

  constructor(private readonly database: LocalDatabase) {}

  async loadTotals(): Promise<void> {
    const rows = await this.database.selectRows<{
      status: RestoreJobStatus;
      item_count: number;
      byte_count: number;
    }>(
      `select status, count(*) as item_count, sum(byte_count) as byte_count
       from restore_jobs group by status`,
    );
    const totals = createEmptyTotals();
    for (const row of rows) {
      totals.itemCounts[row.status] = row.item_count;
      totals.totalByteCount += row.byte_count;
      if (row.status !== 'queued') totals.finishedByteCount += row.byte_count;
    }
    this.totals = totals;
  }

  /** Returns the number of `items` that were not queued already. Call `loadTotals` afterwards. */
  async addJobs(items: ScopeItem[]): Promise<number> {
    if (items.length === 0) return 0;
    const queuedCount = await this.database.selectNumber(
      `select count(*) from restore_jobs where id in ${JSON_LIST} and +status = 'queued'`,
      [JSON.stringify(items.map(({ id }) => id))],
    );
    const rows = items.map(({ id, file_name, taken_at_ms, byte_count }): RestoreJobRow => ({
      id,
      status: 'queued',
      file_name,
      taken_at_ms,
      byte_count,
      failure_json: null,
    }));
    await this.database.executeStatements([createUpsertStatement('restore_jobs', rows)]);
    return items.length - queuedCount;
  }

  /** Newest first, one page at a time. */
  async *listQueuedJobs(): AsyncGenerator<QueuedRestoreJob[]> {
    let lastJob: Omit<QueuedRestoreJob, 'byte_count'> | undefined = {
      id: '',
      taken_at_ms: Number.MAX_SAFE_INTEGER,
    };
    while (lastJob) {
      const jobs: QueuedRestoreJob[] = await this.database.selectRows(
        `select id, taken_at_ms, byte_count from restore_jobs
         where status = 'queued' and (taken_at_ms, id) < (?, ?)
         order by taken_at_ms desc, id desc limit ?`,
        [lastJob.taken_at_ms, lastJob.id, ROWS_PER_TASK],
      );
      yield jobs;
      lastJob = jobs.at(-1);
    }
  }

  async finishJob(job: QueuedRestoreJob, outcome: JobOutcome): Promise<void> {
    const failureJson = outcome.status === 'failed' ? JSON.stringify(outcome.failure) : null;
    await this.database.executeStatements([
      {
        table: 'restore_jobs',
        sql: 'update restore_jobs set status = ?, failure_json = ? where id = ?',
        parameters: [outcome.status, failureJson, job.id],
      },
    ]);
    this.totals.itemCounts.queued -= 1;
    this.totals.itemCounts[outcome.status] += 1;
    this.totals.finishedByteCount += job.byte_count;
  }

  async removeQueuedJob(job: QueuedRestoreJob): Promise<void> {
    await this.database.executeStatements([createDeleteStatement('restore_jobs', [job.id])]);
    this.totals.itemCounts.queued -= 1;
    this.totals.totalByteCount -= job.byte_count;
  }

  async requeueFailedJobs(): Promise<void> {
    await this.database.executeStatements([
      {
        table: 'restore_jobs',
        sql: "update restore_jobs set status = 'queued', failure_json = null where status = 'failed'",
        parameters: [],
      },
    ]);
  }

  async deleteAllJobs(): Promise<void> {
    await this.database.executeStatements([createClearStatement('restore_jobs')]);
  }

  async listFailedJobs(limit: number): Promise<FailedRestore[]> {
    const rows = await this.database.selectRows<RestoreJobRow & { failure_json: string }>(
      `select id, file_name, failure_json from restore_jobs where status = 'failed'
       order by taken_at_ms desc, id desc limit ?`,
      [limit],
    );
    return rows.map((row) => ({
      hash: row.id,
      fileName: row.file_name,
      failure: JSON.parse(row.failure_json) as Failure,
    }));
  }
}
