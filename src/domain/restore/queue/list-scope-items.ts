import type { LocalDatabase } from '../../../database/local-database';
import { JSON_LIST } from '../../../database/sql-statement';
import type { SqlBoolean } from '../../../database/define-table';
import type { CloudItemRow } from '../../../database/tables/cloud-items';
import type { AppContext } from '../../app-context';
import { splitItemIds, type ItemId } from '../../library/library-item';
import { splitIntoChunks } from '../../split-into-chunks';

const PAGE_SIZE = 1000;

export type RestoreScope =
  | { type: 'everything' | 'favourites' }
  | { type: 'album'; albumId: string }
  | { type: 'items'; itemIds: ItemId[] };

export interface ScopeItem extends Pick<
  CloudItemRow,
  'id' | 'file_name' | 'taken_at_ms' | 'byte_count'
> {
  is_on_phone: SqlBoolean;
}

// The phone that took a photo holds its parts in one asset. A restore saves an asset for each.
const IS_ON_PHONE = `(
  select case
    when count(*) = 0 then 0
    when max(phone.is_live_photo or phone.edited_hash is not null) then 1
    else count(distinct phone.hash) > (
      select coalesce(json_array_length(json, '$.resources'), 0)
      from manifest_records where id = cloud.id) end
  from phone_items phone where phone.item_hash = cloud.id)`;

async function* listSelectedHashes(
  database: LocalDatabase,
  itemIds: ItemId[],
): AsyncGenerator<string[], void> {
  for (const chunk of splitIntoChunks(itemIds, PAGE_SIZE)) {
    const { assetIds, hashes } = splitItemIds(chunk);
    const rows = await database.selectRows<{ hash: string }>(
      `select item_hash as hash from phone_items where id in ${JSON_LIST} and item_hash is not null`,
      [JSON.stringify(assetIds)],
    );
    yield [...hashes, ...rows.map(({ hash }) => hash)];
  }
}

async function* listScopeHashes(
  database: LocalDatabase,
  scope: RestoreScope,
): AsyncGenerator<string[], void> {
  if (scope.type === 'items') return yield* listSelectedHashes(database, scope.itemIds);
  const [source, parameter] =
    scope.type === 'album'
      ? ['select item_hash as hash from album_items where album_id = ?', scope.albumId]
      : [
          'select id as hash from cloud_items where (? or is_favourite)',
          Number(scope.type === 'everything'),
        ];
  let lastHash: string | undefined = '';
  while (lastHash !== undefined) {
    const rows: { hash: string }[] = await database.selectRows(
      `${source} and hash > ? order by hash limit ?`,
      [parameter, lastHash, PAGE_SIZE],
    );
    yield rows.map(({ hash }) => hash);
    lastHash = rows.at(-1)?.hash;
  }
}

/** The scope's items that are neither trashed nor deleted, one page for each JavaScript task. */
export async function* listScopeItems(
  { database, services }: AppContext,
  scope: RestoreScope,
): AsyncGenerator<ScopeItem[]> {
  for await (const hashes of listScopeHashes(database, scope)) {
    // The unary plus keeps SQLite from choosing the index on visibility over the primary key.
    yield await database.selectRows<ScopeItem>(
      `select id, file_name, taken_at_ms, byte_count, ${IS_ON_PHONE} as is_on_phone
       from cloud_items cloud where id in ${JSON_LIST} and +visibility = 'visible'`,
      [JSON.stringify(hashes)],
    );
    await services.clock.yieldToEventLoop();
  }
}
