import type { AppContext } from '../app-context';
import { StorageFullError } from '../ports/file-store';
import { createFailureStatement } from './queue/job-statements';
import { selectJobs, toPhoneAsset, type QueuedJob } from './queue/queued-job';
import { splitIntoChunks } from '../split-into-chunks';
import { estimateByteCount } from './scan/estimate-backup';
import { getFailureReason } from './upload-item-error';

/** After this many with no success between them, the cause is the server or the disk. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;
/** An item is on disk as its copy, its encoded form and a request body. */
const REQUIRED_SPACE_FACTOR = 3;

/** Finds the item that makes a batch fail, by bisection, and counts attempts against it alone. */
export class FailureIsolator {
  /** Asset ids to retry, each group as a batch that overlaps no other. */
  readonly groups: string[][] = [];
  private consecutiveFailureCount = 0;

  constructor(private readonly context: AppContext) {}

  recordSuccess(): void {
    this.consecutiveFailureCount = 0;
  }

  /** `wasAlone`: no other item's files were on disk. Rethrows `error` when items keep failing. */
  async recordBatchFailure(jobs: QueuedJob[], error: unknown, wasAlone: boolean): Promise<void> {
    const assetIds = jobs.map(({ id }) => id);
    if (jobs.length > 1 || (error instanceof StorageFullError && !wasAlone)) {
      this.groups.unshift(...splitIntoChunks(assetIds, Math.ceil(assetIds.length / 2)));
      return;
    }
    await this.recordItemFailures(assetIds.map((assetId) => ({ assetId, error })));
    if (++this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
  }

  async recordItemFailures(failures: { assetId: string; error: unknown }[]): Promise<void> {
    if (failures.length === 0) return;
    const { database, services } = this.context;
    const errors = new Map(failures.map(({ assetId, error }) => [assetId, error]));
    const jobs = await selectJobs(database, [...errors.keys()]);
    const freeByteCount = await services.fileStore.getFreeByteCount();
    await database.executeStatements(
      jobs.map((job) => {
        const reason = getFailureReason(errors.get(job.id));
        const byteCount = job.byte_count ?? estimateByteCount(toPhoneAsset(job), 'original');
        const requiredByteCount =
          reason === 'storageFull'
            ? Math.max(byteCount, REQUIRED_SPACE_FACTOR * byteCount - freeByteCount)
            : undefined;
        return createFailureStatement(job, { reason, requiredByteCount }, services.clock);
      }),
    );
  }
}
