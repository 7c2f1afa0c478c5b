import { defineTable } from '../define-table';

/** An album's member, with this phone's pending edits applied. */
export interface AlbumItemRow {
  /** `<album_id>:<item_hash>`. */
  id: string;
  album_id: string;
  item_hash: string;
}

export const albumItemsTable = defineTable<AlbumItemRow>(
  'album_items',
  { album_id: 'string', item_hash: 'string' },
  { by_album: '(album_id, item_hash)' },
);
