import type { AppContext } from '../../app-context';
import {
  findLatestResource,
  type ManifestEntry,
  type StoredFile,
} from '../../cloud-library/manifest-entry';
import { DamagedFileError } from '../../failure';
import type { LibraryItem } from '../../library/library-item';
import { isCodeHostError } from '../../ports/code-host-error';
import type { TransferOptions } from '../../ports/http-transport';
import type { RepositoryClient } from '../../ports/repository-client';
import { runInScratchDirectory } from '../../run-in-scratch-directory';
import { downloadFiles } from '../download/download-files';
import { getStoredExtension } from '../file-names';
import { recordDamage } from '../record-damage';
import type { FileCache } from './file-cache';

/**
 * `latestVersion` is the latest edit, else the original. `pairedVideo` is a Live Photo's motion.
 */
export type ItemPart = 'latestVersion' | 'pairedVideo';

export interface LocalFile {
  path: string;
  /** With its dot. */
  extension: string;
}

interface CloudFile {
  entry: ManifestEntry;
  file: StoredFile;
  extension: string;
  cacheName: string;
}

/** Streams an item's full-size files, or downloads them into `cache`. */
export class CloudFileLoader {
  constructor(
    private readonly context: AppContext,
    private readonly cache: FileCache,
  ) {}

  async loadFile(item: LibraryItem, part: ItemPart, options: TransferOptions): Promise<LocalFile> {
    const cloudFile = await this.findCloudFile(item, part);
    const { entry, file, extension, cacheName } = cloudFile;
    try {
      if (!(await this.cache.findFile(cacheName))) await this.downloadFile(cloudFile, options);
      return { path: this.cache.getPath(cacheName), extension };
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      const suspect = { itemHash: entry.hash, file, problem: error.problem };
      const confirmed = await recordDamage(this.context, [suspect], options.signal);
      if (confirmed.length > 0) throw error;
      return this.loadFile(item, part, options);
    }
  }

  /** Returns null for a file that has no URL of its own: an archived, split or removed one. */
  async getStreamUri(item: LibraryItem, part: ItemPart): Promise<string | null> {
    const { file, extension, cacheName } = await this.findCloudFile(item, part);
    const cachedPath = await this.cache.findFile(cacheName);
    if (cachedPath !== null) return this.context.services.fileStore.getUri(cachedPath);
    if (file.assetOffsetBytes !== undefined || file.continuationAssetIds?.length) return null;

    const url = await this.context.access.read((client) => this.findSignedUrl(client, file));
    // The host sends no usable Content-Type, so the iOS player takes the type from the fragment.
    return url && `${url}#${extension}`;
  }

  private async findSignedUrl(client: RepositoryClient, file: StoredFile): Promise<string | null> {
    const headId = this.context.cloudLibrary.index.getHeadId();
    try {
      if (file.releaseAssetId !== null) return await client.getAssetUrl(file.releaseAssetId);
      return headId && file.path && (await client.getFileUrl(headId, file.path));
    } catch (error) {
      if (isCodeHostError(error, 'notFound')) return null;
      throw error;
    }
  }

  private async findCloudFile({ hash, fileName }: LibraryItem, part: ItemPart): Promise<CloudFile> {
    const [entry] = (
      await this.context.cloudLibrary.index.findEntries(hash ? [hash] : [])
    ).values();
    if (!entry || entry.deletedAt !== undefined) throw new DamagedFileError(fileName, 'missing');
    const file =
      part === 'pairedVideo'
        ? findLatestResource(entry, 'pairedVideo')
        : (findLatestResource(entry, 'edited') ?? entry);
    if (!file) throw new DamagedFileError(fileName, 'missing');
    const extension = getStoredExtension(entry, file);
    return { entry, file, extension, cacheName: file.storedHash + extension };
  }

  private downloadFile({ file, cacheName }: CloudFile, options: TransferOptions): Promise<void> {
    const { access, services } = this.context;
    return runInScratchDirectory(services, async (directory) => {
      const downloadedFiles = await access.read((client) =>
        downloadFiles(client, services.fileStore, { ...options, files: [file], directory }),
      );
      await downloadedFiles.consumeVerifiedFile(file, (sourcePath) =>
        this.cache.addFiles([{ name: cacheName, sourcePath }]),
      );
    });
  }
}
