import type { Collection } from '../../../domain/library/collection';
import { FIRST_ITEM_WINDOW } from '../../../domain/library/collection-reader';
import type { LibraryBrowser } from '../../../domain/library/library-browser';
import type { ItemId, LibraryItem } from '../../../domain/library/library-item';
import type { LiveQuery } from '../../../domain/library/live-query';

/** The number of items loaded on each side of the anchor. */
export const NEIGHBOUR_COUNT = 30;

/** Consecutive items of a collection. */
export interface Neighbourhood {
  /** The index of `items[0]` in the collection. */
  firstIndex: number;
  items: LibraryItem[];
}

export interface Anchor {
  itemId: ItemId;
  /** The index to load around when the collection does not hold `itemId`. */
  fallbackIndex: number;
}

/** The items around `anchor`. The result is empty only when the collection is. */
export function queryNeighbourhood(
  browser: LibraryBrowser,
  collection: Collection,
  anchor: Anchor,
): LiveQuery<Neighbourhood> {
  async function loadAroundIndex(index: number): Promise<Neighbourhood> {
    const firstIndex = Math.max(0, index - NEIGHBOUR_COUNT);
    const limit = index - firstIndex + NEIGHBOUR_COUNT + 1;
    const items = await browser
      .queryItems(collection, { ...FIRST_ITEM_WINDOW, offset: firstIndex, limit })
      .load();
    return { firstIndex, items };
  }

  async function loadAroundFallbackIndex(): Promise<Neighbourhood> {
    const { itemCount } = await browser.querySummary(collection).load();
    return loadAroundIndex(Math.min(anchor.fallbackIndex, itemCount));
  }

  async function loadNeighbourhood(): Promise<Neighbourhood> {
    const index = await browser.findItemIndex(collection, anchor.itemId);
    if (index === null) return loadAroundFallbackIndex();
    const neighbourhood = await loadAroundIndex(index);
    // A write between the two reads can shift the anchor out of the loaded range.
    return neighbourhood.items.some(({ id }) => id === anchor.itemId)
      ? neighbourhood
      : loadNeighbourhood();
  }

  return {
    key: ['neighbourhood', collection, anchor.itemId],
    tables: browser.queryItems(collection, FIRST_ITEM_WINDOW).tables,
    load: loadNeighbourhood,
  };
}
