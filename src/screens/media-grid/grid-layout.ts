import type { DayCount, ItemWindow } from '../../domain/library/collection';

/** Fewer rows would mean more blocks to build and more queries; more would lengthen each render. */
const MAX_ROWS_PER_BLOCK = 4;

/** One list item: consecutive rows of one day, read with one query. */
export interface GridBlock {
  day: string;
  dayItemCount: number;
  /** The index of the block's first item within its day. The block at 0 has the day's header. */
  offset: number;
  /** The index of the block's first item within the collection. */
  firstItemIndex: number;
  itemCount: number;
  rowCount: number;
  isFirstOfMonth: boolean;
}

export interface GridLayout {
  blocks: GridBlock[];
  columnCount: number;
  itemCount: number;
}

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function buildGridLayout(dayCounts: readonly DayCount[], columnCount: number): GridLayout {
  const blockCapacity = columnCount * MAX_ROWS_PER_BLOCK;
  const layout: GridLayout = { blocks: [], columnCount, itemCount: 0 };
  let previousMonth = '';
  for (const { day, itemCount: dayItemCount } of dayCounts) {
    const month = getMonth(day);
    for (let offset = 0; offset < dayItemCount; offset += blockCapacity) {
      const itemCount = Math.min(blockCapacity, dayItemCount - offset);
      const rowCount = Math.ceil(itemCount / columnCount);
      layout.blocks.push({
        day,
        dayItemCount,
        offset,
        firstItemIndex: layout.itemCount,
        itemCount,
        rowCount,
        isFirstOfMonth: month !== previousMonth,
      });
      layout.itemCount += itemCount;
      previousMonth = month;
    }
  }
  return layout;
}

/**
 * A binary search for the last block that satisfies `isAtOrBefore`, which must be true for a prefix
 * of the blocks. Returns 0 when no block does.
 */
export function findLastBlockIndex(
  layout: GridLayout,
  isAtOrBefore: (block: GridBlock, blockIndex: number) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = layout.blocks.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (isAtOrBefore(getBlock(layout, middleIndex), middleIndex)) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export function getBlock({ blocks }: GridLayout, blockIndex: number): GridBlock {
  const block = blocks[blockIndex];
  if (!block) throw new RangeError(`blockIndex ${blockIndex} is outside ${blocks.length} blocks`);
  return block;
}

/** The block that holds `itemIndex`, or the nearest block when the index is out of range. */
export function findBlockIndex(layout: GridLayout, itemIndex: number): number {
  return findLastBlockIndex(layout, (block) => block.firstItemIndex <= itemIndex);
}

export function findBlock(layout: GridLayout, itemIndex: number): GridBlock {
  return getBlock(layout, findBlockIndex(layout, itemIndex));
}

/** The index of item `offset` of `day`, or of the nearest newer item when there is no such item. */
export function findItemIndex(layout: GridLayout, day: string, offset: number): number {
  const block = getBlock(
    layout,
    findLastBlockIndex(
      layout,
      (other) => other.day > day || (other.day === day && other.offset <= offset),
    ),
  );
  if (block.day < day) return 0;
  const indexInBlock = block.day === day ? offset - block.offset : Infinity;
  return block.firstItemIndex + Math.min(indexInBlock, block.itemCount - 1);
}

/** The window of `itemCount` items that starts at `itemIndex`. */
export function getItemWindow(
  layout: GridLayout,
  itemIndex: number,
  itemCount: number,
): ItemWindow {
  const { day, offset, firstItemIndex } = findBlock(layout, itemIndex);
  return { day, offset: offset + itemIndex - firstItemIndex, limit: itemCount };
}

/**
 * Its limit is the block's capacity, so the query keeps its key when the day gains or loses items.
 */
export function getBlockWindow(
  { columnCount }: GridLayout,
  { day, offset }: GridBlock,
): ItemWindow {
  return { day, offset, limit: columnCount * MAX_ROWS_PER_BLOCK, isWithinDay: true };
}

/** The first item of the month before or after that of `itemIndex`, or null when there is none. */
export function findAdjacentMonthStart(
  layout: GridLayout,
  itemIndex: number,
  direction: 'older' | 'newer',
): number | null {
  const month = getMonth(findBlock(layout, itemIndex).day);
  const monthStarts = layout.blocks.filter((block) => block.isFirstOfMonth);
  const monthIndex = monthStarts.findIndex((block) => getMonth(block.day) === month);
  return monthStarts[monthIndex + (direction === 'older' ? 1 : -1)]?.firstItemIndex ?? null;
}
