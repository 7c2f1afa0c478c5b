import type { DayCount, ItemWindow } from '../../domain/library/collection';

/**
 * FlashList spends about 4 µs on each list item without a JIT, visible or not. For 100,000 items,
 * that is 170 ms with one list item a row, and under 40 ms with blocks of this many rows.
 */
export const MAX_ROWS_PER_BLOCK = 6;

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
  rowCount: number;
}

export interface GridCell {
  blockIndex: number;
  rowIndex: number;
  columnIndex: number;
}

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function buildGridLayout(dayCounts: readonly DayCount[], columnCount: number): GridLayout {
  const blockCapacity = columnCount * MAX_ROWS_PER_BLOCK;
  const layout: GridLayout = { blocks: [], columnCount, itemCount: 0, rowCount: 0 };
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
      layout.rowCount += rowCount;
      previousMonth = month;
    }
  }
  return layout;
}

/** The block that holds `itemIndex`, or the nearest block when the index is out of range. */
function findBlockIndex({ blocks }: GridLayout, itemIndex: number): number {
  let lowIndex = 0;
  let highIndex = blocks.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getBlock(blocks, middleIndex).firstItemIndex <= itemIndex) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export function getBlock(blocks: readonly GridBlock[], blockIndex: number): GridBlock {
  const block = blocks[blockIndex];
  if (!block) throw new RangeError(`blockIndex ${blockIndex} is outside ${blocks.length} blocks`);
  return block;
}

export function findBlock(layout: GridLayout, itemIndex: number): GridBlock {
  return getBlock(layout.blocks, findBlockIndex(layout, itemIndex));
}

/** The cell of `itemIndex`, or of the last item when the index is beyond it. */
export function findCell(layout: GridLayout, itemIndex: number): GridCell {
  const blockIndex = findBlockIndex(layout, itemIndex);
  const block = getBlock(layout.blocks, blockIndex);
  const indexInBlock = Math.min(itemIndex - block.firstItemIndex, block.itemCount - 1);
  return {
    blockIndex,
    rowIndex: Math.floor(indexInBlock / layout.columnCount),
    columnIndex: indexInBlock % layout.columnCount,
  };
}

/**
 * The item in `cell`. A cell outside the block's items gives the nearest of them, with `isExact`
 * false. A negative `rowIndex` is a position in the block's header.
 */
export function findItemInCell(
  layout: GridLayout,
  cell: GridCell,
): { itemIndex: number; isExact: boolean } {
  const block = getBlock(layout.blocks, cell.blockIndex);
  const columnIndex = Math.min(Math.max(cell.columnIndex, 0), layout.columnCount - 1);
  const indexInBlock = cell.rowIndex * layout.columnCount + columnIndex;
  const nearestIndex = Math.min(Math.max(indexInBlock, 0), block.itemCount - 1);
  return { itemIndex: block.firstItemIndex + nearestIndex, isExact: nearestIndex === indexInBlock };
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

/** Its limit is the block's capacity, so the query keeps its key when the day gains or loses items. */
export function getBlockWindow(
  { columnCount }: GridLayout,
  { day, offset }: GridBlock,
): ItemWindow {
  return { day, offset, limit: columnCount * MAX_ROWS_PER_BLOCK };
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
