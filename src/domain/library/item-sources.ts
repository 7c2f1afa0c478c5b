import type { LocalDatabase } from '../../database/local-database';
import type { TableName } from '../../database/schema';
import {
  combineConditions,
  createFragment,
  joinFragments,
  type SqlFragment,
} from '../../database/sql-fragment';
import type { Collection } from './collection';
import { createSearchCondition, type ItemOrigin } from './create-search-condition';
import { CLOUD_ID_PREFIX, PHONE_ID_PREFIX } from './library-item';

/** The part of a collection that comes from one table, whose alias is `item`. */
export interface ItemSource {
  origin: ItemOrigin;
  from: string;
  /** Replaces `from` in a query for one day. */
  fromWithinDay?: string;
  conditions: SqlFragment[];
}

const IS_VISIBLE = createFragment(`item.visibility = 'visible'`);
const PHONE_SOURCE: ItemSource = { origin: 'phone', from: 'phone_items item', conditions: [] };
const CLOUD_SOURCE: ItemSource = {
  origin: 'cloud',
  from: 'cloud_items item',
  conditions: [IS_VISIBLE],
};

/** The tables that decide which items a collection holds. */
export const COLLECTION_TABLES: Record<Collection['type'], TableName[]> = {
  phone: ['phone_items'],
  cloud: ['cloud_items'],
  trash: ['cloud_items'],
  favourites: ['cloud_items', 'waiting_edits'],
  album: ['cloud_items', 'album_items'],
  day: ['phone_items', 'cloud_items'],
  search: ['phone_items', 'cloud_items', 'albums', 'album_items', 'waiting_edits'],
};

/** The phone's items that match, and the cloud's that match and that the phone does not have. */
export function createMergedSources(
  createCondition: (origin: ItemOrigin) => SqlFragment,
): ItemSource[] {
  const isNotOnPhone = createFragment(
    'not exists (select 1 from phone_items where item_hash = item.id)',
  );
  return [
    { ...PHONE_SOURCE, conditions: [createCondition('phone')] },
    { ...CLOUD_SOURCE, conditions: [IS_VISIBLE, createCondition('cloud'), isNotOnPhone] },
  ];
}

export async function listItemSources(
  database: LocalDatabase,
  collection: Collection,
): Promise<ItemSource[]> {
  switch (collection.type) {
    case 'phone':
      return [PHONE_SOURCE];
    case 'cloud':
      return [CLOUD_SOURCE];
    case 'trash':
      return [{ ...CLOUD_SOURCE, conditions: [createFragment(`item.visibility = 'trashed'`)] }];
    case 'favourites':
      return [
        { ...CLOUD_SOURCE, conditions: [IS_VISIBLE, createFragment('item.is_favourite = 1')] },
        {
          origin: 'phone',
          from: 'waiting_edits edit cross join phone_items item on item.id = edit.asset_id',
          conditions: [createFragment('edit.album_id is null')],
        },
      ];
    case 'album':
      return [
        {
          origin: 'cloud',
          // `cross join` fixes the join order, so that the cost follows the album's size or the
          // day's.
          from: 'album_items member cross join cloud_items item on item.id = member.item_hash',
          fromWithinDay:
            'cloud_items item cross join album_items member on item.id = member.item_hash',
          conditions: [IS_VISIBLE, createFragment('member.album_id = ?', collection.albumId)],
        },
      ];
    case 'day':
      return createMergedSources(() => createFragment('item.day = ?', collection.day));
    case 'search': {
      const search = { ...collection, albums: await database.albums.query().fetch() };
      return createMergedSources((origin) => createSearchCondition(origin, search));
    }
  }
}

interface SelectOptions {
  condition?: SqlFragment;
  /** Whether `condition` selects one day. */
  isWithinDay?: boolean;
  suffix?: string;
}

/** One `select` for each source, joined by `union all`. Each adds the column `id_prefix`. */
export function createUnionSelect(
  sources: ItemSource[],
  columns: string,
  { condition, isWithinDay, suffix = '' }: SelectOptions = {},
): SqlFragment {
  const selects = sources.map(({ origin, from, fromWithinDay = from, conditions }) => {
    const tables = isWithinDay ? fromWithinDay : from;
    const idPrefix = origin === 'phone' ? PHONE_ID_PREFIX : CLOUD_ID_PREFIX;
    const where = combineConditions('and', condition ? [...conditions, condition] : conditions);
    return createFragment(
      `select ${columns}, '${idPrefix}' as id_prefix from ${tables} where ${where.sql} ${suffix}`,
      ...where.parameters,
    );
  });
  return joinFragments(selects, 'union all');
}
