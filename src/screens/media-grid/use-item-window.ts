import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Collection, ItemWindow } from '../../domain/library/collection';
import type { LibraryItem } from '../../domain/library/library-item';
import { useLibrary } from '../shell/use-library';
import { createLiveQueryOptions } from '../shell/use-live-query';

/**
 * Unlike `useLiveQuery`, has no data while a new window loads, so that a view never shows
 * another window's items. An item keeps its identity across reloads until its fields change.
 */
export function useItemWindow(
  collection: Collection,
  itemWindow: ItemWindow,
): UseQueryResult<LibraryItem[]> {
  const library = useLibrary();
  return useQuery(
    createLiveQueryOptions(library, library.browser.queryItems(collection, itemWindow)),
  );
}
