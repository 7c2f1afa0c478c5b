import type { LocalDatabase } from '../../database/local-database';
import type { DayCount, ItemWindow } from './collection';
import { createUnionSelect, type ItemSource } from './item-sources';
import type { ItemId, LibraryItem } from './library-item';
import { loadItems } from './load-items';
import { createFragment } from './sql-fragment';

const ORDER_COLUMNS = 'item.day, item.taken_at_ms, item.id';
const NO_LIMIT = -1;
/** Sorts after every day. */
const LAST_DAY = '9999-99-99';

export const FIRST_ITEM_WINDOW: ItemWindow = { day: LAST_DAY, offset: 0, limit: 1 };
const WHOLE_WINDOW: ItemWindow = { day: LAST_DAY, offset: 0, limit: NO_LIMIT };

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

  async listItemIds({ day, offset, limit }: ItemWindow = WHOLE_WINDOW): Promise<ItemId[]> {
    const { sql, parameters } = createUnionSelect(this.sources, ORDER_COLUMNS, {
      condition: createFragment('item.day <= ?', day),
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

  async findItemIndex(itemId: ItemId): Promise<number | null> {
    const rowId = itemId.slice(itemId.indexOf(':') + 1);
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
