import type { LocalDatabase } from '../../database/local-database';
import type { TableName } from '../../database/schema';
import { createFragment } from '../../database/sql-fragment';
import { JSON_LIST } from '../../database/sql-statement';
import type { Collection, DayCount, ItemWindow, Neighbourhood, SortKey } from './collection';
import { CollectionReader, FIRST_ITEM_WINDOW } from './collection-reader';
import { IS_PHONE_ITEM_FAVOURITE } from './create-search-condition';
import { COLLECTION_TABLES, createMergedSources, listItemSources } from './item-sources';
import {
  CLOUD_ID_PREFIX,
  PHONE_ID_PREFIX,
  splitItemIds,
  type ItemId,
  type LibraryItem,
} from './library-item';
import type { LiveQuery } from './live-query';
import { loadAlbumSummaries, type AlbumSummary } from './load-album-summaries';
import { ITEM_TABLES, loadItems } from './load-items';

interface CollectionSummary {
  itemCount: number;
  cover: LibraryItem | null;
}

interface CloudTotals {
  itemCount: number;
  /** Includes the trash. */
  byteCount: number;
  trashedItemCount: number;
}

export interface Memory extends CollectionSummary {
  /** Opens as the collection `{ type: 'day', day }`. */
  day: string;
  yearsAgo: number;
}

const ALBUM_TABLES: TableName[] = ['albums', 'album_items', 'cloud_items', 'waiting_edits'];
const MAX_YEARS_AGO = 100;

/** The read side of a library. No method loads more rows than its result needs. */
export class LibraryBrowser {
  constructor(private readonly database: LocalDatabase) {}

  /** Calls `listener` after each write. Returns a function that unsubscribes. */
  subscribe(listener: (tables: TableName[]) => void): () => void {
    return this.database.subscribe(listener);
  }

  /** Newest day first. */
  queryDayCounts(collection: Collection): LiveQuery<DayCount[]> {
    return {
      key: ['dayCounts', collection],
      tables: COLLECTION_TABLES[collection.type],
      load: async () => (await this.openReader(collection)).listDayCounts(),
    };
  }

  queryItems(collection: Collection, window: ItemWindow): LiveQuery<LibraryItem[]> {
    return {
      key: ['items', collection, window],
      tables: [...COLLECTION_TABLES[collection.type], ...ITEM_TABLES],
      load: async () => (await this.openReader(collection)).listItems(window),
    };
  }

  /**
   * Up to `neighbourCount` items on each side of `anchorId`, which need not be in the collection.
   * If that item no longer exists, `lastSortKey` locates it, and without one the result is empty.
   */
  queryNeighbourhood(
    collection: Collection,
    anchorId: ItemId,
    { neighbourCount, lastSortKey }: { neighbourCount: number; lastSortKey?: SortKey },
  ): LiveQuery<Neighbourhood> {
    return {
      key: ['neighbourhood', collection, anchorId, neighbourCount],
      tables: [...COLLECTION_TABLES[collection.type], ...ITEM_TABLES],
      load: async () => {
        const [anchor = lastSortKey] = await this.listItems([anchorId]);
        if (!anchor) return { items: [], anchorIndex: 0 };
        return (await this.openReader(collection)).loadNeighbourhood(anchor, neighbourCount);
      },
    };
  }

  queryItem(itemId: ItemId): LiveQuery<LibraryItem | null> {
    return {
      key: ['item', itemId],
      tables: ITEM_TABLES,
      load: async () => (await this.listItems([itemId]))[0] ?? null,
    };
  }

  querySummary(collection: Collection): LiveQuery<CollectionSummary> {
    return {
      key: ['summary', collection],
      tables: COLLECTION_TABLES[collection.type],
      load: () => this.loadSummary(collection),
    };
  }

  /** Most recently changed first. Favourites is a collection, not one of these. */
  queryAlbums(): LiveQuery<AlbumSummary[]> {
    return { key: ['albums'], tables: ALBUM_TABLES, load: () => loadAlbumSummaries(this.database) };
  }

  queryAlbum(albumId: string): LiveQuery<AlbumSummary | null> {
    return {
      key: ['album', albumId],
      tables: ALBUM_TABLES,
      load: async () => (await loadAlbumSummaries(this.database, albumId))[0] ?? null,
    };
  }

  /** Those of `itemIds` that are in the album, or waiting to join it. */
  queryAlbumMembers(albumId: string, itemIds: ItemId[]): LiveQuery<ItemId[]> {
    return {
      key: ['albumMembers', albumId, itemIds],
      tables: ['album_items', 'waiting_edits', 'phone_items'],
      load: () => this.listAlbumMembers(albumId, itemIds),
    };
  }

  queryCloudTotals(): LiveQuery<CloudTotals> {
    return { key: ['cloudTotals'], tables: ['cloud_items'], load: () => this.loadCloudTotals() };
  }

  /** The earlier years that have items on the month and day of `today`, most recent first. */
  queryMemories(today: string): LiveQuery<Memory[]> {
    return {
      key: ['memories', today],
      tables: COLLECTION_TABLES.day,
      load: () => this.listMemories(today),
    };
  }

  /** The ids in `window`, or in the whole collection, for selecting without loading items. */
  async listItemIds(collection: Collection, window?: ItemWindow): Promise<ItemId[]> {
    return (await this.openReader(collection)).listItemIds(window);
  }

  /** In the order of `itemIds`, without those that no longer exist. */
  listItems(itemIds: ItemId[]): Promise<LibraryItem[]> {
    return loadItems(this.database, itemIds);
  }

  /** The item's index in the collection, or null when it is not in it. */
  async findItemIndex(collection: Collection, itemId: ItemId): Promise<number | null> {
    return (await this.openReader(collection)).findItemIndex(itemId);
  }

  /** Whether every one of `itemIds` is a favourite. */
  async areAllFavourites(itemIds: ItemId[]): Promise<boolean> {
    const { assetIds, hashes } = splitItemIds(itemIds);
    const otherRows = await this.database.selectRows(
      `select 1 from phone_items item where id in ${JSON_LIST} and not ${IS_PHONE_ITEM_FAVOURITE}
       union all select 1 from cloud_items where id in ${JSON_LIST} and not is_favourite limit 1`,
      [JSON.stringify(assetIds), JSON.stringify(hashes)],
    );
    return itemIds.length > 0 && otherRows.length === 0;
  }

  private async openReader(collection: Collection): Promise<CollectionReader> {
    return new CollectionReader(this.database, await listItemSources(this.database, collection));
  }

  private async loadSummary(collection: Collection): Promise<CollectionSummary> {
    const reader = await this.openReader(collection);
    const [cover = null] = await reader.listItems(FIRST_ITEM_WINDOW);
    const dayCounts = await reader.listDayCounts();
    return { cover, itemCount: dayCounts.reduce((sum, { itemCount }) => sum + itemCount, 0) };
  }

  private async listAlbumMembers(albumId: string, itemIds: ItemId[]): Promise<ItemId[]> {
    const { assetIds, hashes } = splitItemIds(itemIds);
    const rows = await this.database.selectRows<{ id: ItemId }>(
      `select '${CLOUD_ID_PREFIX}' || item_hash as id from album_items
       where album_id = ? and item_hash in ${JSON_LIST}
       union all
       select '${PHONE_ID_PREFIX}' || id from phone_items item where id in ${JSON_LIST} and (
         exists (select 1 from album_items where album_id = ? and item_hash = item.item_hash) or
         exists (select 1 from waiting_edits where id = item.id || ':' || ?))`,
      [albumId, JSON.stringify(hashes), JSON.stringify(assetIds), albumId, albumId],
    );
    return rows.map(({ id }) => id);
  }

  private async loadCloudTotals(): Promise<CloudTotals> {
    const rows = await this.database.selectRows<{
      visibility: string;
      count: number;
      bytes: number;
    }>(
      `select visibility, count(*) as count, sum(byte_count) as bytes from cloud_items
       where visibility in ('visible', 'trashed') group by visibility`,
    );
    const countItems = (visibility: string): number =>
      rows.find((row) => row.visibility === visibility)?.count ?? 0;
    return {
      itemCount: countItems('visible'),
      trashedItemCount: countItems('trashed'),
      byteCount: rows.reduce((sum, row) => sum + row.bytes, 0),
    };
  }

  private async listMemories(today: string): Promise<Memory[]> {
    const year = Number(today.slice(0, 4));
    const earlierDays = Array.from(
      { length: MAX_YEARS_AGO },
      (_, index) => `${year - index - 1}${today.slice(4)}`,
    );
    const sources = createMergedSources(() =>
      createFragment(`item.day in ${JSON_LIST}`, JSON.stringify(earlierDays)),
    );
    const memories: Memory[] = [];
    for (const { day } of await new CollectionReader(this.database, sources).listDayCounts()) {
      const summary = await this.loadSummary({ type: 'day', day });
      memories.push({ ...summary, day, yearsAgo: earlierDays.indexOf(day) + 1 });
    }
    return memories;
  }
}
