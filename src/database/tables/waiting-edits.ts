import { defineTable } from '../define-table';

/** An edit to a phone item that becomes a pending edit once the item is backed up. */
export interface WaitingEditRow {
  /** `<asset_id>:<album_id>`, or `<asset_id>:` for a favourite. */
  id: string;
  asset_id: string;
  /** The album to add the item to; null makes it a favourite. */
  album_id: string | null;
}

export const waitingEditsTable = defineTable<WaitingEditRow>(
  'waiting_edits',
  { asset_id: 'string', album_id: 'string?' },
  { by_asset: '(asset_id)', by_album: '(album_id)' },
);
