import { defineTable, type SqlBoolean } from '../define-table';

/**
 * `stored`: an undamaged record that is not deleted holds every part that the phone has.
 * `removed`: not stored, and the user trashed or deleted its record, so it is not queued
 * automatically. `absent`: anything else.
 */
type CloudState = 'absent' | 'stored' | 'removed';

/** One asset of the phone library. */
export interface PhoneItemRow {
  /** The asset id. */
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
  is_in_scope: SqlBoolean;
  /** As the phone library lists it. `taken_at_ms` can come from another source. */
  created_at_ms: number | null;
  modified_at_ms: number;

  /** The hash cache below is current only while this equals `modified_at_ms`. */
  hashed_modified_at_ms: number | null;
  hash: string | null;
  edited_hash: string | null;
  paired_video_hash: string | null;
  byte_count: number | null;
  /** The record that the asset belonged to before it was last hashed. */
  previous_item_hash: string | null;

  /** The record that `hash` belongs to. Written only by `createCloudStateStatement`. */
  item_hash: string | null;
  /** Written only by `createCloudStateStatement`. A new row starts as `absent`. */
  cloud_state: CloudState;
}

export const phoneItemsTable = defineTable<PhoneItemRow>(
  'phone_items',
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
    is_in_scope: 'number',
    created_at_ms: 'number?',
    modified_at_ms: 'number',
    hashed_modified_at_ms: 'number?',
    hash: 'string?',
    edited_hash: 'string?',
    paired_video_hash: 'string?',
    byte_count: 'number?',
    previous_item_hash: 'string?',
    item_hash: 'string?',
    cloud_state: 'string',
  },
  {
    by_day: '(day, taken_at_ms, id)',
    by_hash: '(hash)',
    by_item_hash: '(item_hash)',
    by_state: '(cloud_state, is_in_scope)',
  },
);
