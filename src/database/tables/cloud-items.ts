import { defineTable, type SqlBoolean } from '../define-table';

export type Visibility = 'visible' | 'trashed' | 'deleted';

/** A manifest record as the screens show it, with this phone's pending edits applied. */
export interface CloudItemRow {
  /** The item's hash. */
  id: string;
  file_name: string;
  search_name: string;
  kind: 'photo' | 'video';
  taken_at_ms: number;
  utc_offset_minutes: number;
  /** The local capture day, `YYYY-MM-DD`. */
  day: string;
  width: number | null;
  height: number | null;
  duration_sec: number | null;
  is_live_photo: SqlBoolean;
  is_favourite: SqlBoolean;
  visibility: Visibility;
  quality: string;
  /** The stored size of all parts. */
  byte_count: number;
  thumb_blob_id: string | null;
  thumbhash: string | null;
}

export const cloudItemsTable = defineTable<CloudItemRow>(
  'cloud_items',
  {
    file_name: 'string',
    search_name: 'string',
    kind: 'string',
    taken_at_ms: 'number',
    utc_offset_minutes: 'number',
    day: 'string',
    width: 'number?',
    height: 'number?',
    duration_sec: 'number?',
    is_live_photo: 'number',
    is_favourite: 'number',
    visibility: 'string',
    quality: 'string',
    byte_count: 'number',
    thumb_blob_id: 'string?',
    thumbhash: 'string?',
  },
  {
    by_day: '(visibility, day, taken_at_ms, id, byte_count)',
    favourites: '(visibility, is_favourite, day, taken_at_ms, id) where is_favourite = 1',
    reduced: `(quality, id, visibility) where quality != 'original'`,
  },
);
