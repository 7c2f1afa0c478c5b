import { JSON_LIST } from '../../../database/sql-statement';
import type { PhoneItemRow } from '../../../database/tables/phone-items';
import type { AppContext } from '../../app-context';
import {
  listEntryHashes,
  listStoredFiles,
  type ManifestEntry,
  type StoredFile,
} from '../../cloud-library/manifest-entry';
import { throwIfAborted } from '../../ports/abort-error';
import { AssetNotFoundError, type PhoneAsset } from '../../ports/media-library';
import { runInScratchDirectory } from '../../run-in-scratch-directory';
import { splitIntoChunks } from '../../split-into-chunks';
import { getRestoredFileName, splitFileName } from '../file-names';

const ASSETS_PER_TASK = 1000;
/** Android appends it to the name of a saved file when that name is taken. */
const DUPLICATE_SUFFIX_PATTERN = / \(\d+\)$/;

type HashedRow = Pick<PhoneItemRow, 'id' | 'hashed_modified_at_ms' | 'edited_hash'> & {
  hash: string;
};

/** The parts that the phone's asset holds together with a file. */
interface AttachedParts {
  pairedVideo: boolean;
  edited: boolean;
}

function getNameKey(fileName: string): string {
  const { baseName } = splitFileName(fileName.normalize().toLowerCase());
  return `name:${baseName.replace(DUPLICATE_SUFFIX_PATTERN, '')}`;
}

function getTimeKey(timeMs: number): string {
  return `time:${Math.floor(timeMs / 1000)}`;
}

/**
 * Tells which files the phone library holds. The scan's hashes are not enough: after a reinstall,
 * or when the process ended right after a save, the phone has files that no row knows. So every
 * asset with a file's name or capture time is hashed before that file counts as missing.
 */
export class PhoneFileFinder {
  private readonly assetsById = new Map<string, PhoneAsset>();
  private readonly candidateIdsByKey = new Map<string, string[]>();
  private readonly examinedAssetIds = new Set<string>();
  private readonly phoneFiles = new Map<string, AttachedParts>();

  /** Lists the library once. Later changes, other than `addSavedFile`, are not seen. */
  static async load(context: AppContext, signal: AbortSignal): Promise<PhoneFileFinder> {
    const { clock, mediaLibrary } = context.services;
    const finder = new PhoneFileFinder(context, signal);
    for (const assets of splitIntoChunks(await mediaLibrary.listAssets(), ASSETS_PER_TASK)) {
      throwIfAborted(signal);
      for (const asset of assets) finder.indexAsset(asset);
      await clock.yieldToEventLoop();
    }
    return finder;
  }

  private constructor(
    private readonly context: AppContext,
    private readonly signal: AbortSignal,
  ) {}

  async findMissingFiles(entry: ManifestEntry): Promise<StoredFile[]> {
    if (this.assetsById.size > 0) {
      await this.examineHashedAssets('hash', listEntryHashes(entry));
      if (this.listMissingFiles(entry).length > 0) await this.examineCandidates(entry);
    }
    return this.listMissingFiles(entry);
  }

  hasFile(file: StoredFile): boolean {
    return this.phoneFiles.has(file.hash) || this.phoneFiles.has(file.storedHash);
  }

  addSavedFile(file: StoredFile): void {
    this.phoneFiles.set(file.storedHash, { pairedVideo: false, edited: false });
  }

  private listMissingFiles(entry: ManifestEntry): StoredFile[] {
    const mainFile = [entry.hash, entry.storedHash, ...(entry.previousStoredHashes ?? [])]
      .map((hash) => this.phoneFiles.get(hash))
      .find((parts) => parts !== undefined);
    const missingResources = (entry.resources ?? []).filter(
      (resource) => !this.hasFile(resource) && !mainFile?.[resource.role],
    );
    return mainFile ? missingResources : [entry, ...missingResources];
  }

  private indexAsset(asset: PhoneAsset): void {
    this.assetsById.set(asset.id, asset);
    const timeKey = getTimeKey(asset.createdAtMs ?? asset.modifiedAtMs);
    for (const key of [getNameKey(asset.fileName), timeKey]) {
      const candidateIds = this.candidateIdsByKey.get(key) ?? [];
      candidateIds.push(asset.id);
      this.candidateIdsByKey.set(key, candidateIds);
    }
  }

  private async examineCandidates(entry: ManifestEntry): Promise<void> {
    const nameKeys = listStoredFiles(entry)
      .flatMap((file) => [file.fileName, getRestoredFileName(entry, file)])
      .map(getNameKey);
    const keys = [...new Set(nameKeys), getTimeKey(Date.parse(entry.takenAt))];
    const candidateIds = keys.flatMap((key) => this.candidateIdsByKey.get(key) ?? []);
    if (candidateIds.length === 0) return;

    await this.examineHashedAssets('id', candidateIds);
    for (const assetId of candidateIds) {
      const asset = this.assetsById.get(assetId);
      if (asset && !this.examinedAssetIds.has(assetId)) await this.hashAsset(asset);
    }
    for (const key of keys) this.candidateIdsByKey.delete(key);
  }

  /** Adopts the scan's hash of each asset that still exists and has not changed since. */
  private async examineHashedAssets(column: 'id' | 'hash', values: string[]): Promise<void> {
    const rows = await this.context.database.selectRows<HashedRow>(
      `select id, hash, edited_hash, hashed_modified_at_ms from phone_items
       where ${column} in ${JSON_LIST} and +hash is not null`,
      [JSON.stringify(values)],
    );
    for (const row of rows) {
      const asset = this.assetsById.get(row.id);
      if (asset?.modifiedAtMs !== row.hashed_modified_at_ms) continue;
      this.addExaminedAsset(asset, row.hash, row.edited_hash !== null);
    }
  }

  private async hashAsset(asset: PhoneAsset): Promise<void> {
    throwIfAborted(this.signal);
    const { services } = this.context;
    await runInScratchDirectory(services, async (directory) => {
      const path = `${directory}/candidate`;
      try {
        await services.mediaLibrary.copyOriginal(asset.id, path);
        const hash = await services.fileStore.computeDigest('SHA-256', path);
        const edit = await services.mediaLibrary.copyEdit(asset.id, path);
        this.addExaminedAsset(asset, hash, edit !== null);
      } catch (error) {
        if (!(error instanceof AssetNotFoundError)) throw error;
      }
    });
  }

  private addExaminedAsset(asset: PhoneAsset, hash: string, isEdited: boolean): void {
    this.examinedAssetIds.add(asset.id);
    const otherCopy = this.phoneFiles.get(hash);
    this.phoneFiles.set(hash, {
      pairedVideo: asset.isLivePhoto || otherCopy?.pairedVideo === true,
      edited: isEdited || otherCopy?.edited === true,
    });
  }
}
