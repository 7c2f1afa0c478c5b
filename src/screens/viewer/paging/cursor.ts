import type { ItemId, LibraryItem } from '../../../domain/library/library-item';
import { NEIGHBOUR_COUNT, type Anchor, type Neighbourhood } from './query-neighbourhood';

/** Leaves enough loaded items ahead for paging to continue while the next ones load. */
const MAX_ANCHOR_DISTANCE = NEIGHBOUR_COUNT / 3;

/** The Viewer's current item, and the part of the collection that is loaded around it. */
export interface Cursor {
  neighbourhood: Neighbourhood;
  item: LibraryItem;
  /** Of `item` in `neighbourhood.items`. */
  index: number;
  /** The item that the neighbourhood is loaded around. */
  anchorId: ItemId;
  /** The sum of all moves. Unlike `index`, it does not change when the collection does. */
  displacement: number;
}

export function getAnchor({ anchorId, neighbourhood, index }: Cursor): Anchor {
  return { itemId: anchorId, fallbackIndex: neighbourhood.firstIndex + index };
}

function findIndex({ items }: Neighbourhood, itemId: ItemId): number {
  return items.findIndex(({ id }) => id === itemId);
}

/** Returns null when `neighbourhood` does not hold `itemId`. */
export function createCursor(neighbourhood: Neighbourhood, itemId: ItemId): Cursor | null {
  const index = findIndex(neighbourhood, itemId);
  const item = neighbourhood.items[index];
  return item ? { neighbourhood, item, index, anchorId: itemId, displacement: 0 } : null;
}

/** Moves by `stepCount` items, positive towards older ones, and stops at the last loaded item. */
export function moveCursor(cursor: Cursor, stepCount: number): Cursor {
  const { items } = cursor.neighbourhood;
  const index = Math.min(Math.max(cursor.index + stepCount, 0), items.length - 1);
  const item = items[index] ?? cursor.item;
  const anchorDistance = Math.abs(index - findIndex(cursor.neighbourhood, cursor.anchorId));
  return {
    ...cursor,
    item,
    index,
    anchorId: anchorDistance < MAX_ANCHOR_DISTANCE ? cursor.anchorId : item.id,
    displacement: cursor.displacement + index - cursor.index,
  };
}

/**
 * Stays on the same item. If that has left the collection, takes the item that now has its index,
 * or else the last one. Returns null when the collection is empty.
 */
export function updateCursor(cursor: Cursor, neighbourhood: Neighbourhood): Cursor | null {
  const { item, anchorId, displacement } = cursor;
  const sameItemCursor = createCursor(neighbourhood, item.id);
  if (sameItemCursor) return { ...sameItemCursor, anchorId, displacement };
  // Only a load around the item itself shows whether it has left.
  if (anchorId !== item.id) return { ...cursor, anchorId: item.id };

  const { items, firstIndex } = neighbourhood;
  const successor = items[getAnchor(cursor).fallbackIndex - firstIndex] ?? items.at(-1);
  const successorCursor = successor && createCursor(neighbourhood, successor.id);
  return successorCursor ? { ...successorCursor, displacement } : null;
}
