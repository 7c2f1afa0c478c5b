import type { ManifestEntry } from './manifest-entry';

/** The library at one head, with the changes of the commit that is being built. */
export declare class LibraryDraft {
  /** Loads the records for `hashes` in one query. Deleted records are included. */
  findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>>;
  /**
   * Adds or replaces the record for `entry.hash`. Files and assets that only the previous record
   * named are deleted.
   */
  putEntry(entry: ManifestEntry): Promise<void>;
  /** Writes a blob into the first directory for `month` (`YYYY-MM`) with room. Returns its path. */
  addMediaFile(month: string, name: string, blobId: string, byteCount: number): Promise<string>;
  /** Writes an item's thumbnail. Returns its path. */
  addThumbnail(month: string, hash: string, blobId: string): Promise<string>;
}
