import type { DamagedFileRow } from '../../database/tables/damaged-files';
import type { ManifestEntry } from './manifest-entry';

/** The local copy of the repository's records, as of the last sync. */
export declare class CloudIndex {
  /** Null before the first sync. */
  getHeadId(): string | null;
  getTreeMediaByteCount(): number;
  /** Records that failed validation. They are preserved in the repository, and not shown. */
  getInvalidRecordCount(): number;
  /** By item hash. Deleted records are included. */
  findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>>;
  /** At most `limit` records whose hash sorts after `afterHash`, in hash order. */
  listEntries(afterHash: string, limit: number): Promise<ManifestEntry[]>;
  /** Those of `assetIds` that a record names. */
  findReferencedAssetIds(assetIds: number[]): Promise<Set<number>>;
  /** An item with a damaged file is not backed up, so the backup uploads that file again. */
  markDamaged(files: Omit<DamagedFileRow, 'id'>[]): Promise<void>;
  clearDamage(files: Pick<DamagedFileRow, 'item_hash' | 'file_hash'>[]): Promise<void>;
}
