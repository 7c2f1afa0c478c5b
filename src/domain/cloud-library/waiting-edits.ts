import type { LocalDatabase } from '../../database/local-database';
import type { SqlValue } from '../../database/sql-connection';
import { JSON_LIST } from '../../database/sql-statement';
import type { WaitingEditRow } from '../../database/tables/waiting-edits';

/** The waiting edits for one album, or for the favourites when `albumId` is null. */
export interface WaitingEditGroup {
  albumId: string | null;
  ids: string[];
  /** The records of their phone items. */
  hashes: string[];
}

/** `albumId` is null for a favourite. */
export function toWaitingEditRow(assetId: string, albumId: string | null): WaitingEditRow {
  return { id: `${assetId}:${albumId ?? ''}`, asset_id: assetId, album_id: albumId };
}

async function selectEditGroups(
  database: LocalDatabase,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<WaitingEditGroup[]> {
  const rows = await database.selectRows<{ album_id: string | null; ids: string; hashes: string }>(
    `select album_id, json_group_array(edit.id) as ids,
            json_group_array(distinct item_hash) as hashes
     from waiting_edits edit cross join phone_items phone on phone.id = edit.asset_id
     where ${condition} group by album_id`,
    parameters,
  );
  return rows.map((row) => ({
    albumId: row.album_id,
    ids: JSON.parse(row.ids) as string[],
    hashes: JSON.parse(row.hashes) as string[],
  }));
}

/** The waiting edits of the phone items that are backed up. */
export function listStoredItemEdits(database: LocalDatabase): Promise<WaitingEditGroup[]> {
  return selectEditGroups(database, `phone.cloud_state = 'stored'`);
}

/** The waiting edits of the phone items that belong to the records with `hashes`. */
export function listRecordEdits(
  database: LocalDatabase,
  hashes: string[],
): Promise<WaitingEditGroup[]> {
  return selectEditGroups(database, `phone.item_hash in ${JSON_LIST}`, [JSON.stringify(hashes)]);
}
