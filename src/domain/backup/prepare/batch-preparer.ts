import type { AppContext } from '../../app-context';
import { throwIfAborted } from '../../ports/abort-error';
import type { ActivityReporter } from '../activity-reporter';
import { createUpdateJobsStatement } from '../queue/job-statements';
import type { QueuedJob } from '../queue/queued-job';
import { createHashStatements } from './create-hash-statements';
import { prepareItem } from './prepare-item';
import { hasChanges, listPreparedFiles, sumByteCounts, type PreparedItem } from './prepared-item';

/** The jobs of one group share the transactions before and after their preparation. */
const MAX_GROUP_SIZE = 24;
/** Decoding one photo takes about 50 MB of native memory. */
const MAX_CONCURRENT_PHOTO_COUNT = 3;

interface PreparationRequest {
  context: AppContext;
  jobs: QueuedJob[];
  maxByteCount: number;
  directory: string;
  signal: AbortSignal;
  /** The transfer that runs meanwhile. `settled` never rejects. */
  transfer: { itemHashes: string[]; settled: Promise<unknown> } | null;
  reporter: ActivityReporter;
  getLibraryChangeCount: () => number;
}

export interface PreparationResult {
  items: PreparedItem[];
  failures: { job: QueuedJob; error: unknown }[];
}

/** The leading jobs that may run together, or else the first job alone. */
function takeJobs(
  jobs: QueuedJob[],
  maxCount: number,
  mustRunAlone: (job: QueuedJob) => boolean,
): QueuedJob[] {
  const candidates = jobs.slice(0, maxCount);
  const index = candidates.findIndex(mustRunAlone);
  return index === -1 ? candidates : candidates.slice(0, Math.max(1, index));
}

/** Prepares jobs in order until the batch is full. */
export class BatchPreparer {
  private readonly result: PreparationResult = { items: [], failures: [] };
  private readonly claimedItemHashes: Set<string>;
  private startedJobCount = 0;
  private byteCount = 0;
  private largestItemByteCount = 0;

  constructor(private readonly request: PreparationRequest) {
    this.claimedItemHashes = new Set(request.transfer?.itemHashes);
  }

  async prepareItems(): Promise<PreparationResult> {
    const { jobs, transfer, signal } = this.request;
    while (this.startedJobCount < jobs.length && this.getRemainingItemCapacity() > 0) {
      const remainingJobs = jobs.slice(this.startedJobCount);
      const group = takeJobs(remainingJobs, MAX_GROUP_SIZE, (job) => job.is_crash_suspect === 1);
      if (group[0]?.is_crash_suspect) await transfer?.settled;
      throwIfAborted(signal);
      await this.prepareGroup(group);
    }
    throwIfAborted(signal);
    return this.result;
  }

  /** A file's size is unknown before it is copied, so the largest so far stands for the next. */
  private getRemainingItemCapacity(): number {
    if (this.byteCount === 0) return MAX_CONCURRENT_PHOTO_COUNT;
    return Math.floor((this.request.maxByteCount - this.byteCount) / this.largestItemByteCount);
  }

  private async prepareGroup(group: QueuedJob[]): Promise<void> {
    const { context, signal } = this.request;
    const assetIds = group.map(({ id }) => id);
    const firstItemIndex = this.result.items.length;
    await context.database.executeStatements([
      createUpdateJobsStatement(assetIds, "stage = 'prepare'"),
    ]);

    let remainingJobs = group;
    while (remainingJobs.length > 0 && this.getRemainingItemCapacity() > 0 && !signal.aborted) {
      const maxCount = Math.min(MAX_CONCURRENT_PHOTO_COUNT, this.getRemainingItemCapacity());
      const jobs = takeJobs(remainingJobs, maxCount, (job) => job.kind === 'video');
      const items = await Promise.all(jobs.map((job) => this.prepareJob(job)));
      for (const item of items) if (item) this.addItem(item);
      remainingJobs = remainingJobs.slice(jobs.length);
      await context.services.clock.yieldToEventLoop();
    }

    const items = this.result.items.slice(firstItemIndex);
    await context.database.executeStatements([
      createUpdateJobsStatement(assetIds, 'stage = null'),
      createUpdateJobsStatement(
        items.map(({ job }) => job.id),
        "stage = 'upload', is_crash_suspect = 0, required_byte_count = null",
      ),
      ...createHashStatements(items),
    ]);
  }

  private async prepareJob(job: QueuedJob): Promise<PreparedItem | null> {
    const { context, reporter } = this.request;
    const directory = `${this.request.directory}/${this.startedJobCount++}`;
    reporter.reportPreparation(job.id, 'prepare');
    let item: PreparedItem | null = null;
    try {
      item = await prepareItem({
        ...this.request,
        job,
        directory,
        claimedItemHashes: this.claimedItemHashes,
        onThumbnailStage: () => reporter.reportPreparation(job.id, 'thumb'),
      });
      await this.deleteUnusedFiles(item, directory);
    } catch (error) {
      item = null;
      this.result.failures.push({ job, error });
      // The batch's directory is deleted later in any case; this only frees the space early.
      await context.services.fileStore.deletePath(directory).catch(() => undefined);
    }
    return item;
  }

  private async deleteUnusedFiles(item: PreparedItem, directory: string): Promise<void> {
    const { fileStore } = this.request.context.services;
    if (!hasChanges(item)) return fileStore.deletePath(directory);
    const usedPaths = listPreparedFiles(item).map(({ path }) => path);
    for (const file of [item.files.original, item.files.edit, item.files.pairedVideo]) {
      if (file && !usedPaths.includes(file.path)) await fileStore.deletePath(file.path);
    }
  }

  private addItem(item: PreparedItem): void {
    const byteCount = sumByteCounts(listPreparedFiles(item));
    this.result.items.push(item);
    this.byteCount += byteCount;
    this.largestItemByteCount = Math.max(this.largestItemByteCount, byteCount);
  }
}
