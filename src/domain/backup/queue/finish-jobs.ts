import { createDeleteStatement } from '../../../database/sql-statement';
import type { AppContext } from '../../app-context';
import type { UploadFailureReason } from '../backup-status';
import { hasChanges, type PreparedItem } from '../prepare/prepared-item';
import { createFailureStatement } from './job-statements';
import { selectJobs, type QueuedJob } from './queued-job';
import { storedLastBackupAtMs } from './stored-queue-state';

function isSettled(job: QueuedJob): boolean {
  const isRemoved = job.cloud_state === 'removed' && job.purpose !== 'requested';
  return isRemoved || job.cloud_state === 'stored';
}

function getUnsettledJobReason(job: QueuedJob): UploadFailureReason {
  if (job.is_live_photo && job.paired_video_hash === null) return 'pairedVideoMissing';
  // The record has a damaged file of which this asset is not a copy.
  return job.item_hash === null ? 'unknown' : 'notOnPhone';
}

/**
 * Ends the jobs of a committed batch. One whose item is still not backed up gets a failed attempt,
 * unless the asset changed after it was read: that job stays due.
 */
export async function finishJobs(
  { database, services: { clock } }: AppContext,
  items: PreparedItem[],
): Promise<void> {
  const assetIds = items.filter(({ upload }) => upload).map(({ job }) => job.id);
  await clock.yieldToEventLoop();
  const jobs = await selectJobs(database, assetIds);
  await database.executeStatements([
    createDeleteStatement(
      'upload_jobs',
      jobs.filter(isSettled).map(({ id }) => id),
    ),
    ...jobs
      .filter((job) => !isSettled(job) && job.hashed_modified_at_ms === job.modified_at_ms)
      .map((job) => createFailureStatement(job, { reason: getUnsettledJobReason(job) }, clock)),
    ...(items.some(hasChanges)
      ? [storedLastBackupAtMs.createWriteStatement(clock.getTimeMs())]
      : []),
  ]);
}
