import type { LocalDatabase } from '../../database/local-database';
import { createFragment } from '../../database/sql-fragment';
import type { DayCount, ItemWindow, Neighbourhood, SortKey } from './collection';
import { createUnionSelect, type ItemSource } from './item-sources';
import type { ItemId, LibraryItem } from './library-item';
import { loadItems } from './load-items';

const ORDER_COLUMNS = 'item.day, item.taken_at_ms, item.id';
const NO_LIMIT = -1;
/** Sorts after every day. */
const LAST_DAY = '9999-99-99';

export const FIRST_ITEM_WINDOW: ItemWindow = { day: LAST_DAY, offset: 0, limit: 1 };
const WHOLE_WINDOW: ItemWindow = { day: LAST_DAY, offset: 0, limit: NO_LIMIT };

function getRowId(itemId: ItemId): string {
  return itemId.slice(itemId.indexOf(':') + 1);
}

/** Reads the items of `sources`, newest first. Large results cross as one JSON string. */
export class CollectionReader {
  constructor(
    private readonly database: LocalDatabase,
    private readonly sources: ItemSource[],
  ) {}

  async listDayCounts(): Promise<DayCount[]> {
    const { sql, parameters } = createUnionSelect(this.sources, 'item.day, count(*) as count', {
      suffix: 'group by item.day',
    });
    const [row] = await this.database.selectRows<{ json: string }>(
      `select json_group_array(json_object('day', day, 'itemCount', count)) as json
       from (select day, sum(count) as count from (${sql}) group by day order by day desc)`,
      parameters,
    );
    return JSON.parse(row?.json ?? '[]') as DayCount[];
  }

  async listItemIds(window = WHOLE_WINDOW): Promise<ItemId[]> {
    const { day, offset, limit, isWithinDay } = window;
    const { sql, parameters } = createUnionSelect(this.sources, ORDER_COLUMNS, {
      condition: createFragment(isWithinDay ? 'item.day = ?' : 'item.day <= ?', day),
      isWithinDay,
    });
    const [row] = await this.database.selectRows<{ json: string }>(
      `select json_group_array(id_prefix || id) as json
       from (${sql} order by 1 desc, 2 desc, 3 desc limit ? offset ?)`,
      [...parameters, limit, offset],
    );
    return JSON.parse(row?.json ?? '[]') as ItemId[];
  }

  async listItems(window: ItemWindow): Promise<LibraryItem[]> {
    return loadItems(this.database, await this.listItemIds(window));
  }

  /** Seeks to `anchor` in the sort order, so the cost does not depend on its index. */
  async loadNeighbourhood(anchor: SortKey, neighbourCount: number): Promise<Neighbourhood> {
    const listAdjacentIds = async (
      operator: '>' | '<=',
      order: 'asc' | 'desc',
      limit: number,
    ): Promise<ItemId[]> => {
      const { sql, parameters } = createUnionSelect(this.sources, ORDER_COLUMNS, {
        condition: createFragment(
          `(${ORDER_COLUMNS}) ${operator} (?, ?, ?)`,
          anchor.day,
          anchor.takenAtMs,
          getRowId(anchor.id),
        ),
      });
      const rows = await this.database.selectRows<{ id_prefix: string; id: string }>(
        `${sql} order by 1 ${order}, 2 ${order}, 3 ${order} limit ?`,
        [...parameters, limit],
      );
      return rows.map((row) => row.id_prefix + row.id);
    };
    const newerIds = (await listAdjacentIds('>', 'asc', neighbourCount)).reverse();
    const remainingIds = await listAdjacentIds('<=', 'desc', neighbourCount + 1);
    const items = await loadItems(this.database, [...newerIds, ...remainingIds]);
    return { items, anchorIndex: items.filter(({ id }) => newerIds.includes(id)).length };
  }

  async findItemIndex(itemId: ItemId): Promise<number | null> {
    const rowId = getRowId(itemId);
    const match = createUnionSelect(this.sources, ORDER_COLUMNS, {
      condition: createFragment('item.id = ?', rowId),
    });
    const [row] = await this.database.selectRows<{ day: string; taken_at_ms: number }>(
      `select * from (${match.sql}) where id_prefix || id = ?`,
      [...match.parameters, itemId],
    );
    if (!row) return null;
    const newer = createUnionSelect(this.sources, 'count(*) as count', {
      condition: createFragment(`(${ORDER_COLUMNS}) > (?, ?, ?)`, row.day, row.taken_at_ms, rowId),
    });
    return this.database.selectNumber(`select sum(count) from (${newer.sql})`, newer.parameters);
  }
}
