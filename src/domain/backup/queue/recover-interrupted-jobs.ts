import type { UploadJobRow } from '../../../database/tables/upload-jobs';
import type { AppContext } from '../../app-context';
import { createFailureStatement, createUpdateJobsStatement } from './job-statements';

/**
 * Handles the jobs that were being prepared when the process ended. The first time, any of them or
 * the user may have ended it, so they only become suspects. A suspect is prepared while nothing
 * else runs, so its interruption counts as an attempt.
 */
export async function recoverInterruptedJobs({ database, services }: AppContext): Promise<void> {
  const jobs = await database.selectRows<UploadJobRow>(
    "select * from upload_jobs where stage = 'prepare'",
  );
  if (jobs.length === 0) return;
  await database.executeStatements([
    ...jobs
      .filter((job) => job.is_crash_suspect)
      .map((job) =>
        createFailureStatement(
          job,
          { reason: 'unknown', retryDelayMs: job.attempt_count === 0 ? 0 : undefined },
          services.clock,
        ),
      ),
    createUpdateJobsStatement(
      jobs.map(({ id }) => id),
      'stage = null, is_crash_suspect = 1',
    ),
  ]);
}
