import type { LocalDatabase } from '../../../database/local-database';
import { JSON_LIST } from '../../../database/sql-statement';
import type { PhoneItemRow } from '../../../database/tables/phone-items';
import type { UploadJobRow } from '../../../database/tables/upload-jobs';
import { computeRetryDelayMs } from '../../compute-retry-delay';
import type { PhoneAsset } from '../../ports/media-library';

const MAX_RETRY_DELAY_MS = computeRetryDelayMs(Infinity);

/** A job with its phone item. */
export type QueuedJob = PhoneItemRow &
  Pick<UploadJobRow, 'purpose' | 'attempt_count' | 'is_crash_suspect'>;

const JOB_COLUMNS = 'phone.*, job.purpose, job.attempt_count, job.is_crash_suspect';

/** A time beyond the longest backoff means that the phone's clock was set back. */
export function isAttemptDue(nextAttemptAtMs: number, nowMs: number): boolean {
  return nextAttemptAtMs <= nowMs || nextAttemptAtMs > nowMs + MAX_RETRY_DELAY_MS;
}

interface DueJobQuery {
  nowMs: number;
  limit: number;
  excludedAssetIds: string[];
  /** Leaves out items that are known to be larger. */
  maxByteCount: number;
}

/** By priority, then oldest first. */
export function selectDueJobs(
  database: LocalDatabase,
  { nowMs, limit, excludedAssetIds, maxByteCount }: DueJobQuery,
): Promise<QueuedJob[]> {
  return database.selectRows(
    `select ${JOB_COLUMNS}
     from upload_jobs job indexed by upload_jobs_by_priority cross join phone_items phone using (id)
     where job.is_failed = 0 and (job.next_attempt_at_ms <= ? or job.next_attempt_at_ms > ?)
       and job.id not in ${JSON_LIST} and coalesce(phone.byte_count, 0) <= ?
     order by job.priority desc, job.taken_at_ms limit ?`,
    [nowMs, nowMs + MAX_RETRY_DELAY_MS, JSON.stringify(excludedAssetIds), maxByteCount, limit],
  );
}

/** Those of `assetIds` that still have a job, oldest first. */
export function selectJobs(database: LocalDatabase, assetIds: string[]): Promise<QueuedJob[]> {
  return database.selectRows(
    `select ${JOB_COLUMNS} from upload_jobs job cross join phone_items phone using (id)
     where job.id in ${JSON_LIST} order by job.taken_at_ms`,
    [JSON.stringify(assetIds)],
  );
}

export function toPhoneAsset(row: PhoneItemRow): PhoneAsset {
  return {
    id: row.id,
    fileName: row.file_name,
    kind: row.kind,
    width: row.width,
    height: row.height,
    durationSec: row.duration_sec,
    createdAtMs: row.created_at_ms,
    modifiedAtMs: row.modified_at_ms,
    isLivePhoto: row.is_live_photo === 1,
  };
}
