import type { SqlFragment } from '../../../database/sql-fragment';
import { JSON_LIST, type SqlStatement } from '../../../database/sql-statement';
import type { UploadPurpose } from '../../../database/tables/upload-jobs';
import type { AppContext } from '../../app-context';
import { isHigherQuality, QUALITIES, type Quality } from '../../media/quality';
import { splitIntoChunks } from '../../split-into-chunks';
import { RESET_ATTEMPTS, USER_PRIORITY } from './job-statements';

const JOBS_PER_TASK = 1000;

// A `+` before a column keeps SQLite from using its unselective index.

const NEW_ITEMS: SqlFragment = {
  sql: `cloud_state = 'absent' and is_in_scope = 1`,
  parameters: [],
};

const DAMAGED_ITEMS: SqlFragment = {
  sql: 'item_hash in (select item_hash from damaged_files)',
  parameters: [],
};

/** Selects the `phone_items` that are the originals of records stored below `quality`. */
export function createUpgradableFilter(quality: Quality): SqlFragment {
  return {
    sql: `+cloud_state = 'stored' and hash = item_hash and item_hash in (
            select id from cloud_items
            where quality != 'original' and quality in ${JSON_LIST} and +visibility = 'visible')`,
    parameters: [JSON.stringify(QUALITIES.filter((other) => isHigherQuality(quality, other)))],
  };
}

/** The ways in which jobs enter the queue, or become due again. */
export class UploadQueue {
  constructor(private readonly context: AppContext) {}

  /** Queues what is in scope and not backed up, and the jobs that failed on an earlier day. */
  async enqueueNewItems(): Promise<void> {
    await this.insertJobs(NEW_ITEMS, 'automatic');
    await this.updateJobs(RESET_ATTEMPTS, {
      sql: 'is_failed = 1 and next_attempt_at_ms <= ?',
      parameters: [this.context.services.clock.getTimeMs()],
    });
  }

  async enqueueRequestedItems(assetIds: string[]): Promise<void> {
    for (const chunk of splitIntoChunks(assetIds, JOBS_PER_TASK)) {
      const sql = `id in ${JSON_LIST} and +cloud_state != 'stored'`;
      await this.insertJobs({ sql, parameters: [JSON.stringify(chunk)] }, 'requested');
    }
  }

  enqueueDamagedItems(): Promise<void> {
    return this.insertJobs(DAMAGED_ITEMS, 'repair');
  }

  enqueueUpgrades(quality: Quality): Promise<void> {
    return this.insertJobs(createUpgradableFilter(quality), 'upgrade');
  }

  /** Makes failed and delayed jobs due, ahead of the others: those of `assetIds`, or all. */
  retryJobs(assetIds?: string[]): Promise<void> {
    // The condition on `is_failed` matches every row, and lets SQLite use `by_next_attempt`.
    return this.updateJobs(
      `${RESET_ATTEMPTS}, priority = ${USER_PRIORITY}`,
      assetIds
        ? { sql: `id in ${JSON_LIST}`, parameters: [JSON.stringify(assetIds)] }
        : { sql: 'is_failed in (0, 1) and next_attempt_at_ms > 0', parameters: [] },
    );
  }

  private updateJobs(assignments: string, filter: SqlFragment): Promise<void> {
    return this.writeInPages('upload_jobs', filter, filter, (pageFilter) => ({
      table: 'upload_jobs',
      sql: `update upload_jobs set ${assignments} where ${pageFilter.sql}`,
      parameters: pageFilter.parameters,
    }));
  }

  private insertJobs(filter: SqlFragment, purpose: UploadPurpose): Promise<void> {
    const isUrgent = purpose === 'requested' || purpose === 'repair';
    const conflictAction = isUrgent
      ? `update set ${RESET_ATTEMPTS}, priority = excluded.priority,
           purpose = iif(purpose = 'requested', purpose, excluded.purpose)`
      : 'nothing';
    const hasNoJob = 'not exists (select 1 from upload_jobs job where job.id = phone_items.id)';
    const writeFilter = isUrgent ? filter : { ...filter, sql: `${filter.sql} and ${hasNoJob}` };
    return this.writeInPages('phone_items', filter, writeFilter, (pageFilter) => ({
      table: 'upload_jobs',
      sql: `insert into upload_jobs (id, purpose, priority, is_crash_suspect, is_failed,
                                     attempt_count, next_attempt_at_ms, taken_at_ms)
            select id, ?, ?, 0, 0, 0, 0, taken_at_ms from phone_items where ${pageFilter.sql}
            on conflict (id) do ${conflictAction}`,
      parameters: [purpose, isUrgent ? USER_PRIORITY : 0, ...pageFilter.parameters],
    }));
  }

  /**
   * Pages through the rows that match `filter`, and runs a statement for those that also match
   * `writeFilter`. Starts no transaction for a page that has none.
   */
  private async writeInPages(
    table: 'phone_items' | 'upload_jobs',
    filter: SqlFragment,
    writeFilter: SqlFragment,
    createStatement: (pageFilter: SqlFragment) => SqlStatement,
  ): Promise<void> {
    const { database, services } = this.context;
    let afterRowId = 0;
    for (;;) {
      const lastRowId = await database.selectNumber(
        `select max(rowid) from (select rowid from ${table}
                                 where ${filter.sql} and rowid > ? order by rowid limit ?)`,
        [...filter.parameters, afterRowId, JOBS_PER_TASK],
      );
      if (lastRowId === 0) return;
      const pageFilter = {
        sql: `${writeFilter.sql} and rowid > ? and rowid <= ?`,
        parameters: [...writeFilter.parameters, afterRowId, lastRowId],
      };
      const hasRows = await database.selectNumber(
        `select exists (select 1 from ${table} where ${pageFilter.sql})`,
        pageFilter.parameters,
      );
      if (hasRows) await database.executeStatements([createStatement(pageFilter)]);
      afterRowId = lastRowId;
      await services.clock.yieldToEventLoop();
    }
  }
}
