import { clamp } from '../../ui/clamp';

const PREFERRED_TILE_SIZE = 130;
const MIN_DEFAULT_COLUMN_COUNT = 3;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_OFFSET = 3;
/** A pinch that changes the scale by less than this factor is ignored. */
const MIN_PINCH_FACTOR = 1.1;

function getDefaultColumnCount(gridWidth: number): number {
  return Math.max(MIN_DEFAULT_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_TILE_SIZE));
}

/** `columnOffset` is `Settings.gridColumnOffset`. */
export function getColumnCount(gridWidth: number, columnOffset: number): number {
  const offset = clamp(columnOffset, -MAX_COLUMN_OFFSET, MAX_COLUMN_OFFSET);
  return Math.max(MIN_COLUMN_COUNT, getDefaultColumnCount(gridWidth) + offset);
}

/**
 * The column offset whose tiles are nearest in size to the pinched ones, at least one step away.
 */
export function computePinchedColumnOffset(
  gridWidth: number,
  columnCount: number,
  scale: number,
): number {
  let targetCount = columnCount;
  if (scale >= MIN_PINCH_FACTOR) {
    targetCount = Math.min(Math.round(columnCount / scale), columnCount - 1);
  } else if (scale <= 1 / MIN_PINCH_FACTOR) {
    targetCount = Math.max(Math.round(columnCount / scale), columnCount + 1);
  }
  const defaultCount = getDefaultColumnCount(gridWidth);
  return getColumnCount(gridWidth, targetCount - defaultCount) - defaultCount;
}
