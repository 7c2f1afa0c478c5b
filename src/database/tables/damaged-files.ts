import { defineTable } from '../define-table';

/** A file that a record names, and that a check or a download found missing or altered. */
export interface DamagedFileRow {
  /** `<item_hash>:<file_hash>`, or `<item_hash>:thumbnail`. */
  id: string;
  item_hash: string;
  /** The `hash` of the item or of its resource; null for the thumbnail. */
  file_hash: string | null;
  problem: 'missing' | 'altered';
}

export const damagedFilesTable = defineTable<DamagedFileRow>(
  'damaged_files',
  { item_hash: 'string', file_hash: 'string?', problem: 'string' },
  { by_item_hash: '(item_hash)' },
);
