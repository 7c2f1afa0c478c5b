import type { SqlBoolean } from '../../database/define-table';
import type { LocalDatabase } from '../../database/local-database';
import type { TableName } from '../../database/schema';
import { JSON_LIST } from '../../database/sql-statement';
import { IS_PHONE_ITEM_FAVOURITE } from './create-search-condition';
import {
  CLOUD_ID_PREFIX,
  PHONE_ID_PREFIX,
  splitItemIds,
  type ItemId,
  type LibraryItem,
} from './library-item';

type BooleanField = 'isLivePhoto' | 'isFavourite' | 'isTrashed';
type ItemRow = Omit<LibraryItem, BooleanField> & Record<BooleanField, SqlBoolean>;

/** The tables that the fields of an item come from. */
export const ITEM_TABLES: TableName[] = [
  'phone_items',
  'cloud_items',
  'upload_jobs',
  'waiting_edits',
  'damaged_files',
];

const COMMON_COLUMNS = `
  item.kind, item.file_name as fileName, item.taken_at_ms as takenAtMs,
  item.utc_offset_minutes as utcOffsetMinutes, item.day, item.width, item.height,
  item.duration_sec as durationSec, item.is_live_photo as isLivePhoto`;

const PHONE_ITEMS_SQL = `
  select '${PHONE_ID_PREFIX}' || item.id as id, ${COMMON_COLUMNS},
    item.id as assetId, item.modified_at_ms as modifiedAtMs, item.byte_count as byteCount,
    cloud.id as hash, cloud.quality, cloud.thumb_blob_id as thumbBlobId, cloud.thumbhash,
    ${IS_PHONE_ITEM_FAVOURITE} as isFavourite, cloud.visibility is 'trashed' as isTrashed,
    case when item.cloud_state = 'stored' then 'done' when job.is_failed then 'failed'
         when job.id is not null then 'queued' else 'none' end as backupState
  from phone_items item
  left join cloud_items cloud on cloud.id = item.item_hash and cloud.visibility != 'deleted'
  left join upload_jobs job on job.id = item.id
  where item.id in ${JSON_LIST}`;

// The phone's copy must be of the same kind: a restored paired video belongs to a photo's record.
const CLOUD_ITEMS_SQL = `
  select '${CLOUD_ID_PREFIX}' || item.id as id, ${COMMON_COLUMNS},
    phone.id as assetId, phone.modified_at_ms as modifiedAtMs, item.byte_count as byteCount,
    item.id as hash, item.quality, item.thumb_blob_id as thumbBlobId, item.thumbhash,
    item.is_favourite as isFavourite, item.visibility = 'trashed' as isTrashed,
    iif(exists (select 1 from damaged_files where item_hash = item.id and file_hash is not null),
        'none', 'done') as backupState
  from cloud_items item
  left join phone_items phone on phone.id = (
    select id from phone_items
    where item_hash = item.id and kind = item.kind and hashed_modified_at_ms = modified_at_ms)
  where item.id in ${JSON_LIST} and item.visibility != 'deleted'`;

/** In the order of `itemIds`, without those that no longer exist. */
export async function loadItems(
  database: LocalDatabase,
  itemIds: ItemId[],
): Promise<LibraryItem[]> {
  const { assetIds, hashes } = splitItemIds(itemIds);
  const selectItemRows = async (sql: string, ids: string[]): Promise<ItemRow[]> =>
    ids.length === 0 ? [] : database.selectRows<ItemRow>(sql, [JSON.stringify(ids)]);
  const rows = [
    ...(await selectItemRows(PHONE_ITEMS_SQL, assetIds)),
    ...(await selectItemRows(CLOUD_ITEMS_SQL, hashes)),
  ];
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return itemIds
    .flatMap((itemId) => rowsById.get(itemId) ?? [])
    .map((row) => ({
      ...row,
      isLivePhoto: row.isLivePhoto === 1,
      isFavourite: row.isFavourite === 1,
      isTrashed: row.isTrashed === 1,
    }));
}
