import { defineTable, type SqlBoolean } from '../define-table';

/** The latest record for a hash, exactly as the repository holds it. */
export interface ManifestRecordRow {
  /** The item's hash. */
  id: string;
  /** For a record in `manifest.json` itself, the number of segments at that time. */
  segment_index: number;
  is_in_segment: SqlBoolean;
  /** The release assets that the record names, as a JSON array. */
  asset_ids: string;
  json: string;
}

export const manifestRecordsTable = defineTable<ManifestRecordRow>(
  'manifest_records',
  { segment_index: 'number', is_in_segment: 'number', asset_ids: 'string', json: 'string' },
  { outside_segments: '(id) where is_in_segment = 0', by_assets: '(asset_ids)' },
);

/** A hash in a record other than the item's own: a stored copy's, or a resource's. */
export interface HashAliasRow {
  /** `<hash>:<item_hash>`. */
  id: string;
  hash: string;
  item_hash: string;
}

export const hashAliasesTable = defineTable<HashAliasRow>(
  'hash_aliases',
  { hash: 'string', item_hash: 'string' },
  { by_hash: '(hash)', by_item_hash: '(item_hash)' },
);
