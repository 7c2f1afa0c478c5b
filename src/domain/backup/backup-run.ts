import { TEMPORARY_DIRECTORY, type AppContext } from '../app-context';
import { createId } from '../create-id';
import { classifyFailure } from '../failure';
import { throwIfAborted } from '../ports/abort-error';
import { isCodeHostError } from '../ports/code-host-error';
import { StorageFullError } from '../ports/file-store';
import type { ActivityReporter } from './activity-reporter';
import type { BatchSize, BatchSizer } from './batch-sizer';
import { FailureIsolator } from './failure-isolator';
import { BatchPreparer, type PreparationResult } from './prepare/batch-preparer';
import { packageBatch, type BatchPackage } from './prepare/package-batch';
import { hasChanges, type PreparedItem } from './prepare/prepared-item';
import { finishJobs } from './queue/finish-jobs';
import { createUpdateJobsStatement } from './queue/job-statements';
import { selectDueJobs, selectJobs, type QueuedJob } from './queue/queued-job';
import { recoverInterruptedJobs } from './queue/recover-interrupted-jobs';
import { AssetUploader } from './transfer/asset-uploader';
import { deleteUnreferencedUploads } from './transfer/delete-unreferenced-uploads';
import { transferBatch } from './transfer/transfer-batch';

/** The system can end a background task at any time, which wastes the transfer in progress. */
const BACKGROUND_BATCH_SIZE: BatchSize = { itemCount: 20, byteCount: 25_000_000 };
export const MAX_BACKGROUND_JOB_COUNT = 100;

export interface RunRequest {
  context: AppContext;
  sizer: BatchSizer;
  reporter: ActivityReporter;
  isInBackground: () => boolean;
  getLibraryChangeCount: () => number;
  /** Receives the number of jobs in each batch that succeeded. */
  onBatchFinished: (jobCount: number) => void;
}

interface Batch {
  directory: string;
  /** Every job that the batch started, so that the next batch leaves them out. */
  assetIds: string[];
  items: PreparedItem[];
  /** Null when the items could not be packaged. */
  batchPackage: BatchPackage | null;
  /** Whether no other batch's files are on disk at any time during this one's life. */
  isIsolated: boolean;
}

/** Works through the due jobs, preparing each batch while the previous one is in transfer. */
export class BackupRun {
  private readonly context: AppContext;
  private readonly abortController = new AbortController();
  private readonly signal = this.abortController.signal;
  private readonly directory: string;
  private readonly isolator: FailureIsolator;
  private readonly uploader: AssetUploader;
  private batchCount = 0;
  private backgroundJobCount = 0;

  constructor(private readonly request: RunRequest) {
    this.context = request.context;
    this.directory = `${TEMPORARY_DIRECTORY}/backup-${createId(this.context.services.cryptography)}`;
    this.isolator = new FailureIsolator(this.context);
    this.uploader = new AssetUploader(this.context, this.signal);
  }

  abortRun(): void {
    this.abortController.abort();
  }

  /** Rejects with `AbortError`, or with a failure that is not one item's own. */
  async execute(): Promise<void> {
    try {
      await recoverInterruptedJobs(this.context);
      await this.context.cloudLibrary.sync(this.signal);
      let batch = await this.prepareBatch(null);
      while (batch) batch = (await this.sendAndPrepare(batch)) ?? (await this.prepareBatch(null));
      await deleteUnreferencedUploads(this.context, this.signal);
    } finally {
      this.request.reporter.clearActivity();
      await this.context.services.fileStore.deletePath(this.directory);
    }
  }

  /** Returns the batch that was prepared meanwhile, if any. */
  private async sendAndPrepare(batch: Batch): Promise<Batch | null> {
    const { maxBatchByteCount } = this.context.limits;
    const hasOversizedFile = batch.batchPackage?.largeFiles.some(
      ({ byteCount }) => byteCount > maxBatchByteCount,
    );
    const transfer = this.sendBatch(batch);
    const settled = transfer.catch(() => this.abortRun());
    const shouldOverlap =
      !batch.isIsolated && !hasOversizedFile && this.isolator.groups.length === 0;
    const preparation = shouldOverlap ? this.prepareBatch({ batch, settled }) : null;
    await Promise.allSettled([settled, preparation]);
    await transfer;
    return preparation;
  }

  private async selectBatchJobs(
    excludedAssetIds: string[],
  ): Promise<{ jobs: QueuedJob[]; maxByteCount: number }> {
    const { database, services, limits } = this.context;
    const size = this.request.sizer.getMaxSize(await services.fileStore.getFreeByteCount());
    const isInBackground = this.request.isInBackground();
    if (isInBackground) {
      const remainingJobCount = MAX_BACKGROUND_JOB_COUNT - this.backgroundJobCount;
      size.itemCount = Math.min(size.itemCount, BACKGROUND_BATCH_SIZE.itemCount, remainingJobCount);
      size.byteCount = Math.min(size.byteCount, BACKGROUND_BATCH_SIZE.byteCount);
    }
    const jobs = await selectDueJobs(database, {
      nowMs: services.clock.getTimeMs(),
      limit: size.itemCount,
      excludedAssetIds,
      maxByteCount: isInBackground ? limits.maxBatchByteCount : Number.MAX_SAFE_INTEGER,
    });
    if (isInBackground) this.backgroundJobCount += jobs.length;
    return { jobs, maxByteCount: size.byteCount };
  }

  /** Returns null when no job is due. */
  private async prepareBatch(
    transfer: { batch: Batch; settled: Promise<unknown> } | null,
  ): Promise<Batch | null> {
    const { context, signal } = this;
    throwIfAborted(signal);
    const isolatedIds = transfer ? undefined : this.isolator.groups.shift();
    const { jobs, maxByteCount } = isolatedIds
      ? { jobs: await selectJobs(context.database, isolatedIds), maxByteCount: Infinity }
      : await this.selectBatchJobs(transfer?.batch.assetIds ?? []);
    if (jobs.length === 0 && !isolatedIds) return null;

    const directory = `${this.directory}/${this.batchCount++}`;
    const { items, failures } = await new BatchPreparer({
      ...this.request,
      jobs,
      maxByteCount,
      directory,
      signal,
      transfer: transfer && {
        itemHashes: transfer.batch.items.filter(hasChanges).map(({ itemHash }) => itemHash),
        settled: transfer.settled,
      },
    }).prepareItems();
    const assetIds = [...items, ...failures].map(({ job }) => job.id);
    if (!isolatedIds) this.request.sizer.recordPreparation(assetIds.length);
    const isIsolated = isolatedIds !== undefined;
    await this.recordPreparationFailures(failures, isIsolated && jobs.length === 1);

    const batch: Batch = { directory, assetIds, items, batchPackage: null, isIsolated };
    const uncommittedTreeByteCount = transfer?.batch.batchPackage?.treeByteCount ?? 0;
    try {
      const request = { context, items, directory, uncommittedTreeByteCount, signal };
      batch.batchPackage = await packageBatch(request);
    } catch (error) {
      throwIfAborted(signal);
      const { kind } = classifyFailure(error);
      if (kind !== 'storageFull' && kind !== 'unknown') throw error;
      await this.isolateBatch(batch, error);
    }
    return batch;
  }

  private async recordPreparationFailures(
    failures: PreparationResult['failures'],
    wasAlone: boolean,
  ): Promise<void> {
    await this.isolator.recordItemFailures(
      failures
        .filter(({ error }) => !(error instanceof StorageFullError))
        .map(({ job, error }) => ({ assetId: job.id, error })),
    );
    const storageFailures = failures.filter(({ error }) => error instanceof StorageFullError);
    const jobs = storageFailures.map(({ job }) => job);
    if (jobs.length > 0) {
      await this.isolator.recordBatchFailure(jobs, storageFailures[0]?.error, wasAlone);
    }
  }

  private async isolateBatch(batch: Batch, error: unknown): Promise<void> {
    await this.context.services.fileStore.deletePath(batch.directory);
    const jobs = batch.items.filter(hasChanges).map(({ job }) => job);
    if (jobs.length === 0) throw error;
    await this.isolator.recordBatchFailure(jobs, error, batch.isIsolated);
  }

  private async sendBatch(batch: Batch): Promise<void> {
    const { batchPackage } = batch;
    const { database, services } = this.context;
    const items = batch.items.filter(hasChanges);
    const assetIds = items.map(({ job }) => job.id);
    // When a job has ended since it was prepared, the others are prepared again without it.
    const isCurrent = (await selectJobs(database, assetIds)).length === items.length;
    if (batchPackage && isCurrent) {
      try {
        if (items.length > 0) await this.transferItems(items, batchPackage);
        await finishJobs(this.context, batch.items);
        this.request.onBatchFinished(batch.items.length);
      } catch (error) {
        throwIfAborted(this.signal);
        await this.recordTransferFailure(batch, batchPackage, error);
      }
    }
    await services.fileStore.deletePath(batch.directory);
  }

  private async transferItems(items: PreparedItem[], batchPackage: BatchPackage): Promise<void> {
    const { context, uploader, signal } = this;
    const { reporter, sizer } = this.request;
    const { clock } = context.services;
    // Timed from the first sent byte, which leaves out the wait for GitHub's write limits.
    let startedAtMs: number | undefined;
    const onProgress = (sentByteCount: number): void => {
      startedAtMs ??= clock.getTimeMs();
      reporter.reportProgress(sentByteCount);
    };
    reporter.startTransfer(items);
    try {
      await transferBatch({ context, items, batchPackage, uploader, signal, onProgress });
    } finally {
      reporter.clearActivity();
    }
    sizer.recordTransfer(batchPackage.byteCount, clock.getTimeMs() - (startedAtMs ?? Infinity));
    this.isolator.recordSuccess();
  }

  private async recordTransferFailure(
    batch: Batch,
    { byteCount }: BatchPackage,
    error: unknown,
  ): Promise<void> {
    if (isCodeHostError(error, 'rejected')) return this.isolateBatch(batch, error);
    const { kind } = classifyFailure(error);
    if (kind === 'unreachable' || kind === 'storageFull') {
      this.request.sizer.recordFailure({ itemCount: batch.assetIds.length, byteCount });
    }
    if (kind === 'storageFull') return this.isolateBatch(batch, error);
    if (kind === 'unreachable' && batch.assetIds.length === 1) {
      // No attempt is counted, but a file that always times out must not hold up the others.
      await this.context.database.executeStatements([
        createUpdateJobsStatement(batch.assetIds, 'priority = priority - 1'),
      ]);
    }
    throw error;
  }
}
