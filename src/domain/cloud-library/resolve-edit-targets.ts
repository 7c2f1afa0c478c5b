import type { LocalDatabase } from '../../database/local-database';
import { JSON_LIST } from '../../database/sql-statement';
import type { PhoneItemRow } from '../../database/tables/phone-items';
import { splitItemIds, type ItemId } from '../library/library-item';

interface EditTargets {
  /** The records of the items that have one. */
  hashes: string[];
  /** The records of the cloud items, and of the phone items that are backed up. */
  storedHashes: string[];
  /** The phone items, and every other phone copy of the records. */
  assetIds: string[];
  unstoredAssetIds: string[];
}

export async function resolveEditTargets(
  database: LocalDatabase,
  itemIds: ItemId[],
): Promise<EditTargets> {
  const { assetIds, hashes: cloudHashes } = splitItemIds(itemIds);
  const rows = await database.selectRows<Pick<PhoneItemRow, 'id' | 'item_hash' | 'cloud_state'>>(
    `select id, item_hash, cloud_state from phone_items where id in ${JSON_LIST}`,
    [JSON.stringify(assetIds)],
  );
  const listHashes = (phoneRows: typeof rows): string[] => [
    ...new Set([...cloudHashes, ...phoneRows.flatMap((row) => row.item_hash ?? [])]),
  ];
  const hashes = listHashes(rows);
  const copies = await database.selectRows<{ id: string }>(
    `select id from phone_items where item_hash in ${JSON_LIST}`,
    [JSON.stringify(hashes)],
  );
  return {
    hashes,
    storedHashes: listHashes(rows.filter((row) => row.cloud_state === 'stored')),
    assetIds: [...new Set([...assetIds, ...copies.map(({ id }) => id)])],
    unstoredAssetIds: rows.filter((row) => row.cloud_state !== 'stored').map((row) => row.id),
  };
}
