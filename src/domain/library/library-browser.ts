import type { LocalDatabase } from '../../database/local-database';
import type { TableName } from '../../database/schema';
import type { Collection, DayCount, ItemWindow } from './collection';
import type { ItemId, LibraryItem } from './library-item';
import type { LiveQuery } from './live-query';

export interface AlbumSummary {
  id: string;
  name: string;
  itemCount: number;
  /** The chosen cover, else the newest item. */
  cover: LibraryItem | null;
  newestDay: string | null;
  oldestDay: string | null;
  /** Phone items that join the album once they are backed up. */
  waitingItemCount: number;
  /** Whether the album has edits that the repository does not hold yet. */
  hasPendingEdits: boolean;
}

export interface CollectionSummary {
  itemCount: number;
  cover: LibraryItem | null;
}

export interface CloudTotals {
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

/** The read side of a library. No method loads more rows than its result needs. */
export declare class LibraryBrowser {
  constructor(database: LocalDatabase);
  /** Calls `listener` after each write. Returns a function that unsubscribes. */
  subscribe(listener: (tables: TableName[]) => void): () => void;
  /** Newest day first. */
  queryDayCounts(collection: Collection): LiveQuery<DayCount[]>;
  queryItems(collection: Collection, window: ItemWindow): LiveQuery<LibraryItem[]>;
  queryItem(itemId: ItemId): LiveQuery<LibraryItem | null>;
  querySummary(collection: Collection): LiveQuery<CollectionSummary>;
  /** Most recently changed first. Favourites is a collection, not one of these. */
  queryAlbums(): LiveQuery<AlbumSummary[]>;
  queryAlbum(albumId: string): LiveQuery<AlbumSummary | null>;
  /** Those of `itemIds` that are in the album, or waiting to join it. */
  queryAlbumMembers(albumId: string, itemIds: ItemId[]): LiveQuery<ItemId[]>;
  queryCloudTotals(): LiveQuery<CloudTotals>;
  /** The earlier years that have items on the month and day of `today`, most recent first. */
  queryMemories(today: string): LiveQuery<Memory[]>;
  /** The ids in `window`, or in the whole collection, for selecting without loading items. */
  listItemIds(collection: Collection, window?: ItemWindow): Promise<ItemId[]>;
  /** In the order of `itemIds`, without those that no longer exist. */
  listItems(itemIds: ItemId[]): Promise<LibraryItem[]>;
  /** The item's index in the collection, or null when it is not in it. */
  findItemIndex(collection: Collection, itemId: ItemId): Promise<number | null>;
  /** Whether every one of `itemIds` is a favourite. */
  areAllFavourites(itemIds: ItemId[]): Promise<boolean>;
}
