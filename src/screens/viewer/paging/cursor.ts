import type { Neighbourhood } from '../../../domain/library/collection';
import type { ItemId, LibraryItem } from '../../../domain/library/library-item';
import { clamp } from '../../../ui/clamp';

/** The number of items loaded on each side of the anchor. */
export const NEIGHBOUR_COUNT = 30;
/** Leaves enough loaded items ahead for paging to continue while the next ones load. */
const MAX_ANCHOR_DISTANCE = NEIGHBOUR_COUNT / 3;

/** The Viewer's current item, and the part of the collection that is loaded around it. */
export interface Cursor {
  neighbourhood: Neighbourhood;
  item: LibraryItem;
  /** Of `item` in `neighbourhood.items`. */
  index: number;
  /** The item to load the neighbourhood around. */
  anchor: LibraryItem;
  /** The sum of all moves. Unlike `index`, it does not change when the collection does. */
  displacement: number;
}

function createCursorAtIndex(neighbourhood: Neighbourhood, index: number): Cursor | null {
  const item = neighbourhood.items[index];
  return item ? { neighbourhood, item, index, anchor: item, displacement: 0 } : null;
}

/** Returns null when `neighbourhood` does not hold `itemId`. */
export function createCursor(neighbourhood: Neighbourhood, itemId: ItemId): Cursor | null {
  return createCursorAtIndex(
    neighbourhood,
    neighbourhood.items.findIndex(({ id }) => id === itemId),
  );
}

/** Moves by `stepCount` items, positive towards older ones, and stops at the last loaded item. */
export function moveCursor(cursor: Cursor, stepCount: number): Cursor {
  const { items } = cursor.neighbourhood;
  const index = clamp(cursor.index + stepCount, 0, items.length - 1);
  const item = items[index] ?? cursor.item;
  const anchorDistance = Math.abs(index - items.findIndex(({ id }) => id === cursor.anchor.id));
  return {
    ...cursor,
    item,
    index,
    anchor: anchorDistance < MAX_ANCHOR_DISTANCE ? cursor.anchor : item,
    displacement: cursor.displacement + index - cursor.index,
  };
}

/** In Favourites, the cloud record replaces the phone's item once that is backed up. */
function isSameItem(first: LibraryItem, second: LibraryItem): boolean {
  return first.id === second.id || (first.assetId !== null && first.assetId === second.assetId);
}

/**
 * Stays on the same item. If that has left the collection, takes the next older item, or else the
 * oldest. Returns null when the collection is empty.
 */
export function updateCursor(cursor: Cursor, neighbourhood: Neighbourhood): Cursor | null {
  const { item, anchor, displacement } = cursor;
  const { items, anchorIndex } = neighbourhood;
  const sameItemCursor = createCursorAtIndex(
    neighbourhood,
    items.findIndex((candidate) => isSameItem(candidate, item)),
  );
  if (sameItemCursor) return { ...sameItemCursor, anchor, displacement };
  // Only a load around the item itself shows whether it has left.
  if (anchor.id !== item.id) return { ...cursor, anchor: item };

  const successorCursor = createCursorAtIndex(
    neighbourhood,
    Math.min(anchorIndex, items.length - 1),
  );
  return successorCursor && { ...successorCursor, displacement };
}
