import { defineTable } from '../define-table';

/** A file that was added to a media cache. The system may have purged it since. */
export interface CachedFileRow {
  /** The `FileStore` path. */
  id: string;
  directory: string;
  byte_count: number;
  /** Higher for a more recently used file of the same directory. */
  use_number: number;
}

export const cachedFilesTable = defineTable<CachedFileRow>(
  'cached_files',
  { directory: 'string', byte_count: 'number', use_number: 'number' },
  { by_use: '(directory, use_number, byte_count)' },
);
