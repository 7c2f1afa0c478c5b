import { CACHE_DIRECTORY, TEMPORARY_DIRECTORY, type AppContext } from '../app-context';
import { createId } from '../create-id';
import type { LibraryItem } from '../library/library-item';
import type { MediaSource, MediaSources } from '../library/media-sources';
import { throwIfAborted } from '../ports/abort-error';
import type { TransferOptions } from '../ports/http-transport';
import { AssetNotFoundError } from '../ports/media-library';
import { runInScratchDirectory } from '../run-in-scratch-directory';
import type { Worker } from '../worker';
import { splitFileName, toSafeFileName } from './file-names';
import { CloudFileLoader, type ItemPart, type LocalFile } from './media-cache/cloud-file-loader';
import { copyItemPart } from './media-cache/copy-item-part';
import { FileCache } from './media-cache/file-cache';
import { ThumbnailLoader } from './media-cache/thumbnail-loader';
import { runWithAbortController } from './run-with-abort-controller';

/** About 15,000 thumbnails. */
const MAX_THUMBNAIL_CACHE_BYTE_COUNT = 400_000_000;
const MAX_FILE_CACHE_BYTE_COUNT = 300_000_000;
/** Kept until the next share: on Android, the recipient reads a file after the sheet closes. */
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

type ActiveTransferOptions = TransferOptions & { signal: AbortSignal };

function getVideoPart(item: LibraryItem): ItemPart {
  return item.kind === 'video' ? 'latestVersion' : 'pairedVideo';
}

/** The item's own name, with the extension of the file that is shared for it. */
function getSharedFileName(item: LibraryItem, sharedExtension: string): string {
  const { baseName, extension } = splitFileName(item.fileName);
  const isSameExtension = extension.toLowerCase() === sharedExtension.toLowerCase();
  return toSafeFileName({
    baseName: baseName || item.day,
    extension: isSameExtension ? extension : sharedExtension,
  });
}

/** The user's own media, from the phone or from the repository through bounded caches. */
export class MediaLoader implements MediaSources, Worker {
  private readonly thumbnailCache: FileCache;
  private readonly fileCache: FileCache;
  private readonly thumbnails: ThumbnailLoader;
  private readonly cloudFiles: CloudFileLoader;
  private readonly operations = new Map<AbortController, Promise<unknown>>();
  private unsubscribe: (() => void) | null = null;

  constructor(private readonly context: AppContext) {
    const { database, services } = context;
    const createCache = (name: string, maxByteCount: number): FileCache =>
      new FileCache(services.fileStore, database, `${CACHE_DIRECTORY}/${name}`, maxByteCount);
    this.thumbnailCache = createCache('thumbnails', MAX_THUMBNAIL_CACHE_BYTE_COUNT);
    this.fileCache = createCache('files', MAX_FILE_CACHE_BYTE_COUNT);
    this.thumbnails = new ThumbnailLoader(context, this.thumbnailCache);
    this.cloudFiles = new CloudFileLoader(context, this.fileCache);
  }

  async start(): Promise<void> {
    this.unsubscribe ??= this.context.services.appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      this.thumbnails.clearAbsentBlobIds();
      this.runOperation(undefined, () => this.thumbnailCache.removePurgedPaths()).catch(() =>
        this.thumbnailCache.clearMemoryState(),
      );
    });
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    for (const controller of this.operations.keys()) controller.abort();
    await this.waitUntilIdle();
    this.thumbnails.clearAbsentBlobIds();
    this.thumbnailCache.clearMemoryState();
    this.fileCache.clearMemoryState();
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.operations.values());
    await this.thumbnails.waitUntilIdle();
  }

  getAvailableThumbnail({ assetId, thumbBlobId }: LibraryItem): MediaSource | null {
    const { fileStore, mediaLibrary } = this.context.services;
    if (assetId !== null) return mediaLibrary.getImageUri(assetId);
    const path = thumbBlobId && this.thumbnails.getKnownPath(thumbBlobId);
    return path && fileStore.getUri(path);
  }

  async loadThumbnail(item: LibraryItem, signal: AbortSignal): Promise<MediaSource | null> {
    const { assetId, hash, thumbBlobId } = item;
    if (assetId !== null || thumbBlobId === null) return this.getAvailableThumbnail(item);
    const path = await this.runOperation(signal, (operationSignal) =>
      this.thumbnails.loadPath(thumbBlobId, hash, operationSignal),
    );
    return path && this.context.services.fileStore.getUri(path);
  }

  async loadImage(item: LibraryItem, options: TransferOptions): Promise<MediaSource> {
    if (item.assetId !== null) return this.context.services.mediaLibrary.getImageUri(item.assetId);
    return this.loadFileUri(item, 'latestVersion', options);
  }

  async getVideoStream(item: LibraryItem): Promise<MediaSource | null> {
    if (item.assetId === null) return this.cloudFiles.getStreamUri(item, getVideoPart(item));
    // The motion of a Live Photo on the phone has no URI, so `downloadVideo` copies it.
    if (item.kind !== 'video') return null;
    try {
      return await this.context.services.mediaLibrary.getVideoUri(item.assetId);
    } catch (error) {
      if (!(error instanceof AssetNotFoundError) || item.hash === null) throw error;
      return this.cloudFiles.getStreamUri(item, 'latestVersion');
    }
  }

  downloadVideo(item: LibraryItem, options: TransferOptions): Promise<MediaSource> {
    return this.loadFileUri(item, getVideoPart(item), options);
  }

  /** Opens the share sheet with each item's latest edit, under its own name. */
  async shareItems(items: LibraryItem[], options: TransferOptions): Promise<void> {
    const paths = await this.runOperation(options.signal, (signal) =>
      this.prepareSharedFiles(items, { ...options, signal }),
    );
    throwIfAborted(options.signal);
    await this.context.services.systemUi.shareFiles(paths);
  }

  private async prepareSharedFiles(
    items: LibraryItem[],
    { signal, onProgress }: ActiveTransferOptions,
  ): Promise<string[]> {
    const { cryptography, fileStore } = this.context.services;
    await fileStore.deletePath(SHARE_DIRECTORY);
    const totalByteCount = items.reduce((sum, item) => sum + (item.byteCount ?? 0), 0);
    let finishedByteCount = 0;
    const paths: string[] = [];
    for (const item of items) {
      const { path, extension } = await this.loadFile(item, 'latestVersion', {
        signal,
        onProgress: (byteCount) => onProgress?.(finishedByteCount + byteCount, totalByteCount),
      });
      const directory = `${SHARE_DIRECTORY}/${createId(cryptography)}`;
      const sharedPath = `${directory}/${getSharedFileName(item, extension)}`;
      await fileStore.appendFile(sharedPath, path);
      paths.push(sharedPath);
      finishedByteCount += item.byteCount ?? 0;
    }
    return paths;
  }

  private async loadFileUri(
    item: LibraryItem,
    part: ItemPart,
    options: TransferOptions,
  ): Promise<string> {
    const { path } = await this.runOperation(options.signal, (signal) =>
      this.loadFile(item, part, { ...options, signal }),
    );
    return this.context.services.fileStore.getUri(path);
  }

  private async loadFile(
    item: LibraryItem,
    part: ItemPart,
    options: ActiveTransferOptions,
  ): Promise<LocalFile> {
    const phoneFile = item.assetId && (await this.cachePhoneFile(item.assetId, part, options));
    if (phoneFile) return phoneFile;
    if (item.hash === null) throw new AssetNotFoundError(`Item ${item.id} has no ${part} file`);
    return this.cloudFiles.loadFile(item, part, options);
  }

  private cachePhoneFile(
    assetId: string,
    part: ItemPart,
    { signal }: ActiveTransferOptions,
  ): Promise<LocalFile | null> {
    const { services } = this.context;
    return runInScratchDirectory(services, async (directory) => {
      const destinationPath = `${directory}/copy`;
      const copiedFile = await copyItemPart(services, { assetId, part, destinationPath, signal });
      if (!copiedFile) return null;
      const { extension } = splitFileName(copiedFile.fileName);
      const name = createId(services.cryptography) + extension.toLowerCase();
      await this.fileCache.addFiles([{ name, sourcePath: destinationPath }]);
      return { path: this.fileCache.getPath(name), extension };
    });
  }

  /**
   * Lets `stop` abort the operation and wait for it, so that nothing is written after a sign-out.
   */
  private runOperation<Result>(
    signal: AbortSignal | undefined,
    operation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    return runWithAbortController(signal, (controller) => {
      const result = operation(controller.signal).finally(() => this.operations.delete(controller));
      this.operations.set(controller, result);
      return result;
    });
  }
}
