import { constants, mkdirSync, readdirSync, statSync, watch, type FSWatcher } from 'node:fs';
import { copyFile, link, mkdir, rm, utimes } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pathToFileURL } from 'node:url';

import pLimit from 'p-limit';

import { readMediaMetadata } from '../../src/domain/media/read-media-metadata';
import { resolveRecordedTime } from '../../src/domain/media/resolve-capture-time';
import type { Clock } from '../../src/domain/ports/clock';
import {
  AssetNotFoundError,
  type AssetQuery,
  type CopiedFile,
  type MediaLibrary,
  type MediaPermission,
  type NewAsset,
  type PhoneAlbum,
  type PhoneAsset,
} from '../../src/domain/ports/media-library';
import { SystemClock } from '../../src/domain/system-clock';
import {
  catchMissingPath,
  convertWriteError,
  hasErrorCode,
} from '../../tools/node/file-system-errors';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { groupMediaFiles, type AssetFiles } from './group-media-files';

type EmbeddedFields = Pick<PhoneAsset, 'width' | 'height' | 'durationSec' | 'createdAtMs'>;

const READ_CONCURRENCY = 8;
const CHANGE_DEBOUNCE_MS = 200;

function getSortTimeMs(asset: PhoneAsset): number {
  return asset.createdAtMs ?? asset.modifiedAtMs;
}

function getAlbumId(assetId: string): string {
  return posix.dirname(assetId);
}

/**
 * A directory as the phone's library. An asset's id is its relative path, and each subdirectory is
 * an album. Hidden files are ignored; `groupMediaFiles` lists the naming conventions. Like Android,
 * it reports a creation time only from embedded metadata.
 */
export class DirectoryMediaLibrary implements MediaLibrary {
  private readonly source: NodeFileStore;
  private permission: MediaPermission = 'granted';
  private filesByAssetId = new Map<string, AssetFiles>();
  private readonly fieldCache = new Map<string, { version: string; fields: EmbeddedFields }>();
  private readonly listeners = new Set<() => void>();
  private watcher: FSWatcher | null = null;

  constructor(
    sourceDirectory: string,
    private readonly fileStore: NodeFileStore,
    private readonly clock: Clock = new SystemClock(),
  ) {
    this.source = new NodeFileStore(sourceDirectory);
  }

  /** `requestPermission` changes `undetermined` to `granted`. `limited` shares every asset. */
  setPermission(permission: MediaPermission): void {
    this.permission = permission;
    this.notifyListeners();
  }

  /** The absolute path of the asset's original. */
  resolveAssetPath(assetId: string): string {
    return this.source.resolvePath(this.getAssetFiles(assetId).originalPath);
  }

  /** The absolute path of a photo's latest version or of a video's poster, if it has one. */
  resolveImagePath(assetId: string): string | null {
    const { kind, originalPath, editPath, posterPath } = this.getAssetFiles(assetId);
    const path = kind === 'video' ? posterPath : (editPath ?? originalPath);
    return path && this.source.resolvePath(path);
  }

  async getPermission(): Promise<MediaPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MediaPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async presentLimitedPicker(): Promise<void> {
    this.notifyListeners();
  }

  async hasLocationAccess(): Promise<boolean> {
    return true;
  }

  async listAssets({ albumId, limit }: AssetQuery = {}): Promise<PhoneAsset[]> {
    if (this.permission === 'denied' || this.permission === 'undetermined') return [];
    const assetFiles = [...this.scanDirectory().values()].filter(
      ({ originalPath }) => albumId === undefined || getAlbumId(originalPath) === albumId,
    );
    const assets = await pLimit(READ_CONCURRENCY).map(assetFiles, (files) =>
      catchMissingPath(this.describeAsset(files)),
    );
    return assets
      .filter((asset) => asset !== null)
      .sort((first, second) => getSortTimeMs(second) - getSortTimeMs(first))
      .slice(0, limit);
  }

  async listAlbums(): Promise<PhoneAlbum[] | null> {
    if (this.permission !== 'granted') return null;
    const albums = new Map<string, PhoneAlbum>();
    for (const asset of await this.listAssets()) {
      const id = getAlbumId(asset.id);
      if (id === '.') continue;
      const title = posix.basename(id);
      const album = albums.get(id) ?? { id, title, assetCount: 0, coverAssetId: asset.id };
      albums.set(id, { ...album, assetCount: album.assetCount + 1 });
    }
    return [...albums.values()].sort((first, second) => first.title.localeCompare(second.title));
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    this.watcher ??= this.watchDirectory();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.watcher?.close();
      this.watcher = null;
    };
  }

  async copyOriginal(assetId: string, destinationPath: string): Promise<CopiedFile> {
    return this.copySourceFile(this.getAssetFiles(assetId).originalPath, destinationPath);
  }

  async copyEdit(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    const { editPath } = this.getAssetFiles(assetId);
    return editPath === null ? null : this.copySourceFile(editPath, destinationPath);
  }

  async copyPairedVideo(assetId: string, destinationPath: string): Promise<CopiedFile | null> {
    const { pairedVideoPath } = this.getAssetFiles(assetId);
    return pairedVideoPath === null ? null : this.copySourceFile(pairedVideoPath, destinationPath);
  }

  /** When `fileName` is taken, the file becomes `NAME (2).EXT`, and so on. */
  async saveAsset({ sourcePath, fileName, takenAtMs }: NewAsset): Promise<string> {
    if (/[/\\]/.test(fileName)) {
      throw new RangeError(`fileName ${JSON.stringify(fileName)} contains a path separator`);
    }
    // A hidden file is filled first, so that an interrupted save leaves no partial asset.
    const partialPath = this.source.resolvePath(`.partial-${crypto.randomUUID()}`);
    try {
      await mkdir(this.source.rootDirectory, { recursive: true });
      await copyFile(this.fileStore.resolvePath(sourcePath), partialPath);
      await utimes(partialPath, new Date(takenAtMs), new Date(takenAtMs));
      return await this.linkUnderFreeName(partialPath, fileName);
    } catch (error) {
      throw convertWriteError(error, fileName);
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  getImageUri(assetId: string): string {
    const path = this.filesByAssetId.has(assetId) ? this.resolveImagePath(assetId) : null;
    return pathToFileURL(path ?? this.source.resolvePath(assetId)).href;
  }

  async getVideoUri(assetId: string): Promise<string> {
    const { originalPath, editPath, pairedVideoPath } = this.getAssetFiles(assetId);
    return this.source.getUri(pairedVideoPath ?? editPath ?? originalPath);
  }

  private listPaths(directory: string): string[] {
    const absolutePath = this.source.resolvePath(directory);
    if (!statSync(absolutePath, { throwIfNoEntry: false })) return [];
    return readdirSync(absolutePath, { withFileTypes: true }).flatMap((entry) => {
      const path = posix.join(directory, entry.name);
      if (entry.name.startsWith('.')) return [];
      return entry.isDirectory() ? this.listPaths(path) : [path];
    });
  }

  private scanDirectory(): Map<string, AssetFiles> {
    const assetFiles = groupMediaFiles(this.listPaths('').sort());
    this.filesByAssetId = new Map(assetFiles.map((files) => [files.originalPath, files]));
    return this.filesByAssetId;
  }

  private getAssetFiles(assetId: string): AssetFiles {
    const files = this.filesByAssetId.get(assetId) ?? this.scanDirectory().get(assetId);
    if (!files) throw new AssetNotFoundError(`Asset ${assetId} is not in the library`);
    return files;
  }

  private async describeAsset(files: AssetFiles): Promise<PhoneAsset> {
    const { originalPath, kind, editPath, pairedVideoPath } = files;
    const modificationTimes = [originalPath, editPath, pairedVideoPath]
      .filter((path) => path !== null)
      .map((path) => statSync(this.source.resolvePath(path)).mtime.getTime());
    return {
      id: originalPath,
      fileName: posix.basename(originalPath),
      kind,
      ...(await this.readEmbeddedFields(originalPath)),
      modifiedAtMs: Math.max(...modificationTimes),
      isLivePhoto: pairedVideoPath !== null,
    };
  }

  private async readEmbeddedFields(path: string): Promise<EmbeddedFields> {
    const stats = statSync(this.source.resolvePath(path));
    const version = `${stats.size}:${stats.mtimeMs}`;
    const cached = this.fieldCache.get(path);
    if (cached?.version === version) return cached.fields;
    const metadata = await readMediaMetadata(this.source, path, stats.size);
    const fields = {
      width: metadata.size?.width ?? null,
      height: metadata.size?.height ?? null,
      durationSec: metadata.durationSec,
      createdAtMs: resolveRecordedTime(metadata.recordedTime, this.clock)?.takenAtMs ?? null,
    };
    this.fieldCache.set(path, { version, fields });
    return fields;
  }

  private async copySourceFile(path: string, destinationPath: string): Promise<CopiedFile> {
    if ((await this.source.getByteCount(path)) === null) {
      throw new AssetNotFoundError(`File ${path} is no longer in the library`);
    }
    await this.fileStore.deletePath(destinationPath);
    await this.fileStore.writePath(destinationPath, (absolutePath) =>
      copyFile(this.source.resolvePath(path), absolutePath, constants.COPYFILE_FICLONE),
    );
    return { fileName: posix.basename(path) };
  }

  private async linkUnderFreeName(absolutePath: string, fileName: string): Promise<string> {
    const { name, ext } = posix.parse(fileName);
    for (let number = 1; ; number++) {
      const freeName = number === 1 ? fileName : `${name} (${number})${ext}`;
      try {
        await link(absolutePath, join(this.source.rootDirectory, freeName));
        return freeName;
      } catch (error) {
        if (!hasErrorCode(error, 'EEXIST')) throw error;
      }
    }
  }

  private watchDirectory(): FSWatcher {
    mkdirSync(this.source.rootDirectory, { recursive: true });
    let timer: NodeJS.Timeout | undefined;
    return watch(this.source.rootDirectory, { recursive: true, persistent: false }, () => {
      clearTimeout(timer);
      timer = setTimeout(() => this.notifyListeners(), CHANGE_DEBOUNCE_MS);
    });
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
