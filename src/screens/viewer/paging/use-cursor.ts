import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { Collection } from '../../../domain/library/collection';
import type { ItemId } from '../../../domain/library/library-item';
import { useLibrary } from '../../shell/use-library';
import { createLiveQueryOptions } from '../../shell/use-live-query';
import { createCursor, moveCursor, NEIGHBOUR_COUNT, updateCursor, type Cursor } from './cursor';

interface CursorResult {
  cursor: Cursor | null;
  /** Why `cursor` is null. `emptied` means that the last item left while it was shown. */
  status: 'loading' | 'failed' | 'notFound' | 'emptied';
  moveBy: (stepCount: number) => void;
  reload: () => Promise<unknown>;
}

export function useCursor(collection: Collection, initialItemId: ItemId): CursorResult {
  const library = useLibrary();
  const [cursor, setCursor] = useState<Cursor | null>(null);
  const [isEmptied, setIsEmptied] = useState(false);
  const query = library.browser.queryNeighbourhood(collection, cursor?.anchor.id ?? initialItemId, {
    neighbourCount: NEIGHBOUR_COUNT,
    lastSortKey: cursor?.anchor,
  });
  const {
    data: neighbourhood,
    isError,
    refetch,
  } = useQuery({
    ...createLiveQueryOptions(library, query),
    enabled: !isEmptied,
    // A cached neighbourhood could bring back items that have since left the collection.
    gcTime: 0,
  });

  if (neighbourhood && !isEmptied && neighbourhood !== cursor?.neighbourhood) {
    const nextCursor = cursor
      ? updateCursor(cursor, neighbourhood)
      : createCursor(neighbourhood, initialItemId);
    if (nextCursor !== cursor) {
      setCursor(nextCursor);
      setIsEmptied(nextCursor === null);
    }
  }

  const moveBy = useCallback(
    (stepCount: number) => setCursor((current) => current && moveCursor(current, stepCount)),
    [],
  );

  function getStatus(): CursorResult['status'] {
    if (isEmptied) return 'emptied';
    if (isError) return 'failed';
    return neighbourhood ? 'notFound' : 'loading';
  }

  return { cursor, status: getStatus(), moveBy, reload: refetch };
}
