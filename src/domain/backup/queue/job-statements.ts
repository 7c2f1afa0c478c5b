import { toSqlBoolean } from '../../../database/define-table';
import { JSON_LIST, type SqlStatement } from '../../../database/sql-statement';
import type { UploadJobRow } from '../../../database/tables/upload-jobs';
import { computeRetryDelayMs } from '../../compute-retry-delay';
import type { Clock } from '../../ports/clock';
import type { UploadFailureReason } from '../backup-status';

const MAX_ATTEMPT_COUNT = 5;
export const USER_PRIORITY = 1;

const DAY_MS = 86_400_000;
/** Another attempt cannot succeed unless the file changes, and then a scan resets the job. */
const PERMANENT_REASONS: UploadFailureReason[] = ['emptyFile', 'tooLarge'];

/** The assignments that make a job due, with all of its attempts left. */
export const RESET_ATTEMPTS = `is_failed = 0, attempt_count = 0, last_error = null,
  required_byte_count = null, next_attempt_at_ms = 0`;

interface JobFailure {
  reason: UploadFailureReason;
  requiredByteCount?: number;
  /** Replaces the backoff. */
  retryDelayMs?: number;
}

/** `assignments` is the SQL that follows `set`. It must hold no external text. */
export function createUpdateJobsStatement(assetIds: string[], assignments: string): SqlStatement {
  return {
    table: 'upload_jobs',
    sql: `update upload_jobs set ${assignments} where id in ${JSON_LIST}`,
    parameters: [JSON.stringify(assetIds)],
  };
}

export function createResetJobsStatement(assetIds: string[]): SqlStatement {
  return createUpdateJobsStatement(assetIds, RESET_ATTEMPTS);
}

export function createDropAutomaticJobsStatement(assetIds: string[]): SqlStatement {
  return {
    table: 'upload_jobs',
    sql: `delete from upload_jobs where id in ${JSON_LIST} and purpose = 'automatic'`,
    parameters: [JSON.stringify(assetIds)],
  };
}

function getNextLocalMidnightMs(clock: Clock): number {
  const nowMs = clock.getTimeMs();
  const offsetMs = clock.getUtcOffsetMinutes(nowMs) * 60_000;
  return (Math.floor((nowMs + offsetMs) / DAY_MS) + 1) * DAY_MS - offsetMs;
}

/** Counts an attempt against `job`, and delays it or marks it failed. */
export function createFailureStatement(
  job: Pick<UploadJobRow, 'id' | 'attempt_count'>,
  { reason, requiredByteCount, retryDelayMs }: JobFailure,
  clock: Clock,
): SqlStatement {
  const attemptCount = job.attempt_count + 1;
  const isFailed = attemptCount >= MAX_ATTEMPT_COUNT || PERMANENT_REASONS.includes(reason);
  const nextAttemptAtMs = isFailed
    ? getNextLocalMidnightMs(clock)
    : clock.getTimeMs() + (retryDelayMs ?? computeRetryDelayMs(job.attempt_count));
  return {
    table: 'upload_jobs',
    sql: `update upload_jobs
          set stage = null, priority = priority - 1, attempt_count = ?, is_failed = ?,
              last_error = ?, required_byte_count = ?, next_attempt_at_ms = ?
          where id = ?`,
    parameters: [
      attemptCount,
      toSqlBoolean(isFailed),
      reason,
      requiredByteCount ?? null,
      nextAttemptAtMs,
      job.id,
    ],
  };
}
