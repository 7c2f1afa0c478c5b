import type { AppContext } from '../../app-context';
import {
  sumStoredByteCounts,
  type ManifestEntry,
  type StoredFile,
} from '../../cloud-library/manifest-entry';
import { classifyFailure, DamagedFileError } from '../../failure';
import { hasLibraryAccess } from '../../has-library-access';
import { throwIfAborted } from '../../ports/abort-error';
import { StorageFullError } from '../../ports/file-store';
import { downloadInBatches } from '../download/download-in-batches';
import { PurgedFileError, type DownloadedFiles } from '../download/downloaded-files';
import { getRestoredFileName } from '../file-names';
import { recordDamage, type SuspectFile } from '../record-damage';
import { PhoneFileFinder } from './phone-file-finder';
import type { JobOutcome, QueuedRestoreJob, RestoreQueue } from './restore-queue';

/** An item is on disk twice while it is saved: as the download, and in the phone library. */
const REQUIRED_SPACE_FACTOR = 2;

interface RestoreItem {
  job: QueuedRestoreJob;
  entry: ManifestEntry;
  /** The parts that the phone lacks. */
  files: StoredFile[];
}

interface DamagedPart extends SuspectFile {
  job: QueuedRestoreJob;
  error: DamagedFileError;
}

interface PassOptions {
  signal: AbortSignal;
  onJobFinished(): void;
  onProgress(downloadedByteCount: number): void;
}

/**
 * One pass over the queued jobs. It keeps no record of the files that it saves, because the phone
 * library is that record: a pass that ends at any point can be repeated without a duplicate.
 */
export class RestorePass {
  private hasOversizedItem = false;

  /** Rejects with `StorageFullError`, after the other items, when an item does not fit. */
  static async run(context: AppContext, queue: RestoreQueue, options: PassOptions): Promise<void> {
    const finder = await PhoneFileFinder.load(context, options.signal);
    const pass = new RestorePass(context, queue, finder, options);
    await downloadInBatches(context, {
      items: pass.listItems(),
      consumeBatch: (items, downloadedFiles) => pass.saveBatch(items, downloadedFiles),
      signal: options.signal,
      onProgress: (byteCount) => options.onProgress(byteCount),
    });
    if (pass.hasOversizedItem) throw new StorageFullError('A queued item exceeds the free space');
  }

  private constructor(
    private readonly context: AppContext,
    private readonly queue: RestoreQueue,
    private readonly finder: PhoneFileFinder,
    private readonly options: PassOptions,
  ) {}

  private async *listItems(): AsyncGenerator<RestoreItem> {
    for await (const jobs of this.queue.listQueuedJobs()) {
      const entries = await this.findEntries(jobs.map(({ id }) => id));
      for (const job of jobs) {
        await this.context.services.clock.yieldToEventLoop();
        throwIfAborted(this.options.signal);
        const item = await this.prepareItem(job, entries.get(job.id));
        if (item) yield item;
      }
    }
  }

  /** A record is also absent while the index is rebuilt, so only a sync proves that it is gone. */
  private async findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>> {
    const { cloudLibrary } = this.context;
    const entries = await cloudLibrary.index.findEntries(hashes);
    if (entries.size === hashes.length) return entries;
    await cloudLibrary.sync(this.options.signal);
    return cloudLibrary.index.findEntries(hashes);
  }

  /** Returns null when the job needs no download in this pass. */
  private async prepareItem(
    job: QueuedRestoreJob,
    entry?: ManifestEntry,
  ): Promise<RestoreItem | null> {
    if (!entry || (await this.isTrashedOrDeleted(job))) {
      await this.queue.removeQueuedJob(job);
      return null;
    }
    const files = await this.runForJob(job, () => this.finder.findMissingFiles(entry));
    if (files === null) return null;
    if (files.length === 0) {
      await this.finishJob(job, { status: 'skipped' });
      return null;
    }
    return (await this.hasFreeSpaceFor(files)) ? { job, entry, files } : null;
  }

  private async isTrashedOrDeleted(job: QueuedRestoreJob): Promise<boolean> {
    const rowCount = await this.context.database.selectNumber(
      "select count(*) from cloud_items where id = ? and visibility != 'visible'",
      [job.id],
    );
    return rowCount > 0;
  }

  private async hasFreeSpaceFor(files: StoredFile[]): Promise<boolean> {
    const freeByteCount = await this.context.services.fileStore.getFreeByteCount();
    const hasFreeSpace = sumStoredByteCounts(files) * REQUIRED_SPACE_FACTOR <= freeByteCount;
    this.hasOversizedItem ||= !hasFreeSpace;
    return hasFreeSpace;
  }

  private async saveBatch(items: RestoreItem[], downloadedFiles: DownloadedFiles): Promise<void> {
    const suspects: DamagedPart[] = [];
    for (const item of items) {
      const damagedParts = await this.runForJob(item.job, () =>
        this.saveItem(item, downloadedFiles),
      );
      if (damagedParts === null) continue;
      suspects.push(...damagedParts);
      if (damagedParts.length === 0) await this.finishJob(item.job, { status: 'restored' });
    }
    // A job whose record has changed is not confirmed, and stays queued for the next pass.
    const confirmed = await recordDamage(this.context, suspects, this.options.signal);
    const errorsByJob = new Map(confirmed.map(({ job, error }) => [job, error]));
    for (const [job, error] of errorsByJob) await this.failJob(job, error);
  }

  /** Saves the intact parts, and returns the others. */
  private async saveItem(
    { job, entry, files }: RestoreItem,
    downloadedFiles: DownloadedFiles,
  ): Promise<DamagedPart[]> {
    const damagedParts: DamagedPart[] = [];
    for (const file of files) {
      throwIfAborted(this.options.signal);
      if (this.finder.hasFile(file)) continue;
      try {
        await downloadedFiles.consumeVerifiedFile(file, (sourcePath) =>
          this.context.services.mediaLibrary.saveAsset({
            sourcePath,
            fileName: getRestoredFileName(entry, file),
            takenAtMs: Date.parse(entry.takenAt),
          }),
        );
        this.finder.addSavedFile(file);
      } catch (error) {
        if (!(error instanceof DamagedFileError)) throw error;
        damagedParts.push({ job, error, itemHash: entry.hash, file, problem: error.problem });
      }
    }
    return damagedParts;
  }

  /** Returns null when `step` failed the job. */
  private async runForJob<Result>(
    job: QueuedRestoreJob,
    step: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await step();
    } catch (error) {
      await this.failJob(job, error);
      return null;
    }
  }

  /** Rethrows an error that is not this item's own, which ends the pass with the job queued. */
  private async failJob(job: QueuedRestoreJob, error: unknown): Promise<void> {
    throwIfAborted(this.options.signal);
    if (error instanceof StorageFullError || error instanceof PurgedFileError) throw error;
    if (!hasLibraryAccess(await this.context.services.mediaLibrary.getPermission())) throw error;
    await this.finishJob(job, { status: 'failed', failure: classifyFailure(error) });
  }

  private async finishJob(job: QueuedRestoreJob, outcome: JobOutcome): Promise<void> {
    await this.queue.finishJob(job, outcome);
    this.options.onJobFinished();
  }
}
