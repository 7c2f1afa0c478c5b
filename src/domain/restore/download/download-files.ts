import { sumStoredByteCounts, type StoredFile } from '../../cloud-library/manifest-entry';
import { isCodeHostError } from '../../ports/code-host-error';
import type { FileStore } from '../../ports/file-store';
import type { TransferOptions } from '../../ports/http-transport';
import type { AssetDownload, RepositoryClient } from '../../ports/repository-client';
import { downloadAvailableBlobs, tryDownload } from './download-available-blobs';
import { DownloadedFiles, PurgedFileError, type LocalCopy } from './downloaded-files';
import { planDownloads, type ArchiveRange, type DownloadPlan } from './plan-downloads';

interface FilesDownload extends TransferOptions {
  files: StoredFile[];
  /** An empty directory, which the caller deletes when it has consumed the files. */
  directory: string;
}

class FileDownloader {
  private readonly copies = new Map<StoredFile, LocalCopy>();
  private readonly totalByteCount: number;
  private finishedByteCount = 0;
  private pathCount = 0;

  constructor(
    private readonly client: RepositoryClient,
    private readonly fileStore: FileStore,
    private readonly download: FilesDownload,
  ) {
    this.totalByteCount = sumStoredByteCounts(download.files);
  }

  async downloadAll(): Promise<DownloadedFiles> {
    const { treeFiles, assetFiles, archiveRanges } = planDownloads(this.download.files);
    await this.downloadTreeFiles(treeFiles);
    for (const range of archiveRanges) await this.downloadArchiveRange(range);
    for (const { file, assetIds } of assetFiles) await this.downloadAssetFile(file, assetIds);
    return new DownloadedFiles(this.fileStore, this.copies);
  }

  private async downloadTreeFiles(treeFiles: DownloadPlan['treeFiles']): Promise<void> {
    const downloads = treeFiles.map((item) => ({ ...item, destinationPath: this.createPath() }));
    const absentBlobIds = await downloadAvailableBlobs(this.client, downloads, this.getOptions());
    for (const { file, blobId, destinationPath } of downloads) {
      if (!absentBlobIds.includes(blobId)) this.copies.set(file, { path: destinationPath });
      this.finishedByteCount += file.bytes;
    }
  }

  private async downloadArchiveRange({ assetId, members, ...range }: ArchiveRange): Promise<void> {
    const path = this.createPath();
    let startOffset = range.offset;
    try {
      if (!(await this.downloadAsset({ assetId, destinationPath: path, range }))) return;
    } catch (error) {
      // A range past the end of a truncated archive never succeeds. Its first files may be intact.
      if (!isCodeHostError(error, 'invalidResponse', 'rejected')) throw error;
      if (!(await this.downloadAsset({ assetId, destinationPath: path }))) return;
      startOffset = 0;
    }
    for (const { file, offset } of members) {
      this.copies.set(file, { path, offset: offset - startOffset });
      this.finishedByteCount += file.bytes;
    }
  }

  /** Each part after the first is appended and deleted before the next one is downloaded. */
  private async downloadAssetFile(file: StoredFile, assetIds: number[]): Promise<void> {
    const path = this.createPath();
    let joinedByteCount = 0;
    for (const [index, assetId] of assetIds.entries()) {
      const partPath = index === 0 ? path : this.createPath();
      if (!(await this.downloadAsset({ assetId, destinationPath: partPath }))) return;
      const partByteCount = (await this.fileStore.getByteCount(partPath)) ?? 0;
      if (partPath !== path) {
        await this.fileStore.appendFile(path, partPath);
        await this.fileStore.deletePath(partPath);
      }
      joinedByteCount += partByteCount;
      this.finishedByteCount += partByteCount;
    }
    if ((await this.fileStore.getByteCount(path)) !== joinedByteCount) {
      throw new PurgedFileError(path);
    }
    this.copies.set(file, { path });
  }

  private downloadAsset(download: AssetDownload): Promise<boolean> {
    return tryDownload(this.client, () =>
      this.client.downloadAsset({ ...download, ...this.getOptions() }),
    );
  }

  private getOptions(): TransferOptions {
    return {
      signal: this.download.signal,
      onProgress: (byteCount) =>
        this.download.onProgress?.(
          Math.min(this.finishedByteCount + byteCount, this.totalByteCount),
          this.totalByteCount,
        ),
    };
  }

  private createPath(): string {
    return `${this.download.directory}/${this.pathCount++}`;
  }
}

/**
 * Downloads stored files from wherever their records say they are, in bounded memory. A file that
 * is missing or altered does not affect the others: `consumeVerifiedFile` reports it.
 */
export function downloadFiles(
  client: RepositoryClient,
  fileStore: FileStore,
  download: FilesDownload,
): Promise<DownloadedFiles> {
  return new FileDownloader(client, fileStore, download).downloadAll();
}
