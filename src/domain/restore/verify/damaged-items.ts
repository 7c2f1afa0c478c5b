import type { SqlBoolean } from '../../../database/define-table';
import type { LocalDatabase } from '../../../database/local-database';
import { JSON_LIST } from '../../../database/sql-statement';
import type { DamagedFileRow } from '../../../database/tables/damaged-files';
import type { CheckReport } from './stored-check';

export interface DamagedItem {
  hash: string;
  fileName: string;
  problem: 'missing' | 'altered';
  /** Whether only the preview is affected. */
  isThumbnailOnly: boolean;
  isOnPhone: boolean;
  /** False for damage that a download found while automatic backup is off, until a check runs. */
  isQueued: boolean;
}

interface DamagedItemRow extends Pick<DamagedFileRow, 'item_hash' | 'problem'> {
  file_name: string;
  is_thumbnail_only: SqlBoolean;
  is_on_phone: SqlBoolean;
  is_queued: SqlBoolean;
}

// `cross join` makes SQLite start from the few damaged files, not from every item.
const DAMAGED_ITEMS = `
  select damage.item_hash, cloud.file_name, min(damage.problem) as problem,
    count(damage.file_hash) = 0 as is_thumbnail_only,
    exists (select 1 from phone_items where item_hash = damage.item_hash) as is_on_phone,
    exists (select 1 from phone_items phone cross join upload_jobs job on job.id = phone.id
            where phone.item_hash = damage.item_hash) as is_queued
  from damaged_files damage cross join cloud_items cloud on cloud.id = damage.item_hash
  where cloud.visibility != 'deleted' group by damage.item_hash`;

/** Items that this phone cannot repair come first. */
export async function listDamagedItems(
  database: LocalDatabase,
  limit: number,
): Promise<DamagedItem[]> {
  const rows = await database.selectRows<DamagedItemRow>(
    `${DAMAGED_ITEMS} order by is_thumbnail_only, is_on_phone, cloud.taken_at_ms desc limit ?`,
    [limit],
  );
  return rows.map((row) => ({
    hash: row.item_hash,
    fileName: row.file_name,
    problem: row.problem,
    isThumbnailOnly: row.is_thumbnail_only === 1,
    isOnPhone: row.is_on_phone === 1,
    isQueued: row.is_queued === 1,
  }));
}

export async function countDamagedItems(
  database: LocalDatabase,
): Promise<Pick<CheckReport, 'damagedItemCount' | 'repairableItemCount'>> {
  return {
    damagedItemCount: await database.selectNumber(`select count(*) from (${DAMAGED_ITEMS})`),
    repairableItemCount: await database.selectNumber(
      `select sum(is_on_phone) from (${DAMAGED_ITEMS})`,
    ),
  };
}

export function listDamagedFiles(
  database: LocalDatabase,
  itemHashes: string[],
): Promise<Omit<DamagedFileRow, 'id'>[]> {
  return database.selectRows(
    `select item_hash, file_hash, problem from damaged_files where item_hash in ${JSON_LIST}`,
    [JSON.stringify(itemHashes)],
  );
}
