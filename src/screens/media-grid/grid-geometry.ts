import { clamp } from '../../ui/clamp';
import {
  findBlockIndex,
  findLastBlockIndex,
  getBlock,
  type GridBlock,
  type GridLayout,
} from './grid-layout';

export interface GridMetrics {
  columnCount: number;
  tileSize: number;
  /** The size of a tile plus the gap. */
  tilePitch: number;
  dayTitleHeight: number;
  monthTitleHeight: number;
  /** The space above a month's title. */
  monthMargin: number;
  firstMonthMargin: number;
}

export interface ItemHit {
  itemIndex: number;
  /** False when the point is beside the item's tile, for example in a header. */
  isExact: boolean;
}

export function getHeaderHeight(block: GridBlock, metrics: GridMetrics): number {
  if (block.offset > 0) return 0;
  if (!block.isFirstOfMonth) return metrics.dayTitleHeight;
  const margin = block.firstItemIndex === 0 ? metrics.firstMonthMargin : metrics.monthMargin;
  return margin + metrics.monthTitleHeight + metrics.dayTitleHeight;
}

/** The exact position of every block and tile, measured from the top of the first block. */
export class GridGeometry {
  readonly height: number;
  private readonly blockTops: number[] = [];

  constructor(
    readonly layout: GridLayout,
    readonly metrics: GridMetrics,
  ) {
    let top = 0;
    for (const block of layout.blocks) {
      this.blockTops.push(top);
      top += getHeaderHeight(block, metrics) + block.rowCount * metrics.tilePitch;
    }
    this.height = top;
  }

  /** The index after the last block gives the bottom of the grid. */
  getBlockTop(blockIndex: number): number {
    return this.blockTops[blockIndex] ?? this.height;
  }

  findBlockIndexAt(y: number): number {
    return findLastBlockIndex(this.layout, (_, blockIndex) => this.getBlockTop(blockIndex) <= y);
  }

  getItemTop(itemIndex: number): number {
    const blockIndex = findBlockIndex(this.layout, itemIndex);
    const { firstItemIndex } = getBlock(this.layout, blockIndex);
    const rowIndex = Math.floor((itemIndex - firstItemIndex) / this.layout.columnCount);
    return this.getFirstRowTop(blockIndex) + rowIndex * this.metrics.tilePitch;
  }

  /** The item at the point, or the nearest item of the block there. */
  findItemAt(x: number, y: number): ItemHit {
    const { columnCount } = this.layout;
    const { tilePitch } = this.metrics;
    const blockIndex = this.findBlockIndexAt(y);
    const block = getBlock(this.layout, blockIndex);
    const rowIndex = Math.floor((y - this.getFirstRowTop(blockIndex)) / tilePitch);
    const indexInBlock =
      rowIndex * columnCount + clamp(Math.floor(x / tilePitch), 0, columnCount - 1);
    const nearestIndex = clamp(indexInBlock, 0, block.itemCount - 1);
    return {
      itemIndex: block.firstItemIndex + nearestIndex,
      isExact: nearestIndex === indexInBlock,
    };
  }

  private getFirstRowTop(blockIndex: number): number {
    return (
      this.getBlockTop(blockIndex) +
      getHeaderHeight(getBlock(this.layout, blockIndex), this.metrics)
    );
  }
}
