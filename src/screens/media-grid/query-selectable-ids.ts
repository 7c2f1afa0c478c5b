import type { ItemWindow } from '../../domain/library/collection';
import type { LibraryBrowser } from '../../domain/library/library-browser';
import type { ItemId } from '../../domain/library/library-item';
import type { LiveQuery } from '../../domain/library/live-query';
import type { GridContext } from './grid-context';

/** The ids in `itemWindow`, without the members of the locked album. */
export function querySelectableIds(
  browser: LibraryBrowser,
  { collection, lockedAlbumId }: GridContext,
  itemWindow: ItemWindow,
): LiveQuery<ItemId[]> {
  return {
    key: ['selectableIds', collection, lockedAlbumId, itemWindow],
    tables: browser.queryItems(collection, itemWindow).tables,
    load: async () => {
      const itemIds = await browser.listItemIds(collection, itemWindow);
      if (lockedAlbumId === null) return itemIds;
      const lockedIds = new Set(await browser.queryAlbumMembers(lockedAlbumId, itemIds).load());
      return itemIds.filter((itemId) => !lockedIds.has(itemId));
    },
  };
}
