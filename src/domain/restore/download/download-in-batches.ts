import type { RepositoryAccess } from '../../account/repository-access';
import { sumStoredByteCounts, type StoredFile } from '../../cloud-library/manifest-entry';
import { throwIfAborted } from '../../ports/abort-error';
import type { Services } from '../../ports/services';
import { runInScratchDirectory } from '../../run-in-scratch-directory';
import type { StorageLimits } from '../../storage-limits';
import { runWithAbortController } from '../run-with-abort-controller';
import { downloadFiles } from './download-files';
import type { DownloadedFiles } from './downloaded-files';

/** A second download keeps the link busy while the first waits for a response or unpacks one. */
const MAX_PENDING_BATCH_COUNT = 3;
/** Small, so that the first files arrive soon and a retry on a poor link can finish. */
const FIRST_BATCH_BYTE_COUNT = 4_000_000;
/** The pending batches, each with its undecoded response, then fit into two upload batches. */
const BATCHES_PER_UPLOAD_BATCH = 4;
const BATCHES_PER_FREE_SPACE = 10;

export interface DownloadContext {
  services: Pick<Services, 'cryptography' | 'fileStore'>;
  access: Pick<RepositoryAccess, 'read'>;
  limits: Pick<StorageLimits, 'maxBatchByteCount' | 'maxBatchItemCount'>;
}

/** The files of one item are always in the same batch. */
interface DownloadItem {
  files: StoredFile[];
}

interface BatchedDownload<Item extends DownloadItem> {
  /** In capture order, which keeps the files of an archive together. */
  items: AsyncIterable<Item> | Iterable<Item>;
  /** Called for one batch at a time, in order. */
  consumeBatch(items: Item[], downloadedFiles: DownloadedFiles): Promise<void>;
  signal?: AbortSignal;
  /** Receives the bytes downloaded so far, over all batches. */
  onProgress?: (downloadedByteCount: number) => void;
}

interface Batch<Item> {
  items: Item[];
  /** A single item above the size limit. It is the only batch on disk while it is pending. */
  isOversized: boolean;
}

async function* groupIntoBatches<Item extends DownloadItem>(
  { services, limits }: DownloadContext,
  allItems: AsyncIterable<Item> | Iterable<Item>,
): AsyncGenerator<Batch<Item>> {
  const getMaxByteCount = async (): Promise<number> =>
    Math.min(
      limits.maxBatchByteCount / BATCHES_PER_UPLOAD_BATCH,
      (await services.fileStore.getFreeByteCount()) / BATCHES_PER_FREE_SPACE,
    );
  let maxByteCount = await getMaxByteCount();
  let targetByteCount = Math.min(FIRST_BATCH_BYTE_COUNT, maxByteCount);
  let items: Item[] = [];
  let byteCount = 0;
  for await (const item of allItems) {
    const itemByteCount = sumStoredByteCounts(item.files);
    const isFull =
      byteCount + itemByteCount > targetByteCount || items.length >= limits.maxBatchItemCount;
    if (isFull && items.length > 0) {
      yield { items, isOversized: byteCount > maxByteCount };
      maxByteCount = await getMaxByteCount();
      targetByteCount = Math.min(targetByteCount * 2, maxByteCount);
      items = [];
      byteCount = 0;
    }
    items.push(item);
    byteCount += itemByteCount;
  }
  if (items.length > 0) yield { items, isOversized: byteCount > maxByteCount };
}

/**
 * Downloads the next batches while `consumeBatch` handles the current one. After a failure, the
 * batches before it are still consumed. Settles only when every temporary file is deleted.
 */
export function downloadInBatches<Item extends DownloadItem>(
  context: DownloadContext,
  download: BatchedDownload<Item>,
): Promise<void> {
  const { access, services } = context;
  let downloadedByteCount = 0;

  const runBatch = (
    items: Item[],
    previousBatch: Promise<void> | undefined,
    signal: AbortSignal,
  ): Promise<void> =>
    runInScratchDirectory(services, async (directory) => {
      let batchByteCount = 0;
      const onProgress = (byteCount: number): void => {
        downloadedByteCount += byteCount - batchByteCount;
        batchByteCount = byteCount;
        download.onProgress?.(downloadedByteCount);
      };
      const files = items.flatMap((item) => item.files);
      const downloadedFiles = await access.read((client) =>
        downloadFiles(client, services.fileStore, { files, directory, signal, onProgress }),
      );
      await previousBatch;
      throwIfAborted(signal);
      await download.consumeBatch(items, downloadedFiles);
    });

  return runWithAbortController(download.signal, async (controller) => {
    const pendingBatches: Promise<void>[] = [];
    const waitForBatches = async (maxPendingCount: number): Promise<void> => {
      while (pendingBatches.length > maxPendingCount) await pendingBatches.shift();
    };
    try {
      for await (const { items, isOversized } of groupIntoBatches(context, download.items)) {
        if (isOversized) await waitForBatches(0);
        throwIfAborted(controller.signal);
        const batch = runBatch(items, pendingBatches.at(-1), controller.signal);
        // `waitForBatches` rethrows the rejection, possibly after the runtime would report it.
        batch.catch(() => undefined);
        pendingBatches.push(batch);
        await waitForBatches(isOversized ? 0 : MAX_PENDING_BATCH_COUNT - 1);
      }
      await waitForBatches(0);
    } finally {
      controller.abort();
      await Promise.allSettled(pendingBatches);
    }
  });
}
