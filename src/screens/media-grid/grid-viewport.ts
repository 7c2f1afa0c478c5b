import type { FlashListRef } from '@shopify/flash-list';

import { findCell, findItemInCell, getBlock, type GridBlock, type GridLayout } from './grid-layout';

/** Relative to the top left of the grid's visible area. */
export interface Point {
  x: number;
  y: number;
}

/**
 * Converts between item indexes and positions on screen. FlashList knows only the heights of the
 * blocks that it has drawn, and a header grows with the text size, so every position is measured
 * up from the bottom of a block, where its rows end.
 */
export class GridViewport {
  constructor(
    private readonly list: FlashListRef<GridBlock>,
    readonly layout: GridLayout,
    /** The size of a tile plus the gap. */
    private readonly tilePitch: number,
  ) {}

  getHeight(): number {
    return this.list.getWindowSize().height;
  }

  isAtTop(): boolean {
    return this.list.getAbsoluteLastScrollOffset() <= 0;
  }

  isHeaderVisible(): boolean {
    return this.list.getAbsoluteLastScrollOffset() < this.list.getFirstItemOffset();
  }

  /** The item nearest to `point`. `isExact` tells whether the point is on its tile. */
  findItemAt({ x, y }: Point): { itemIndex: number; isExact: boolean } {
    const lastBlockIndex = this.layout.blocks.length - 1;
    let blockIndex = Math.min(Math.max(this.list.getFirstVisibleIndex(), 0), lastBlockIndex);
    while (blockIndex < lastBlockIndex && this.getRowTop(blockIndex + 1, 0) <= y) blockIndex += 1;
    return findItemInCell(this.layout, {
      blockIndex,
      rowIndex: Math.floor((y - this.getRowTop(blockIndex, 0)) / this.tilePitch),
      columnIndex: Math.floor(x / this.tilePitch),
    });
  }

  getVisibleItemRange(): { firstIndex: number; lastIndex: number } {
    return {
      firstIndex: this.findItemAt({ x: 0, y: 0 }).itemIndex,
      lastIndex: this.findItemAt({ x: Infinity, y: this.getHeight() }).itemIndex,
    };
  }

  /** The distance from the top of the visible area to the item's tile. */
  getItemTop(itemIndex: number): number {
    const { blockIndex, rowIndex } = findCell(this.layout, itemIndex);
    return this.getRowTop(blockIndex, rowIndex);
  }

  /** Scrolls until `getItemTop(itemIndex)` is `top`, as far as the content allows. */
  scrollToItem(itemIndex: number, top: number): Promise<void> {
    const { blockIndex, rowIndex } = findCell(this.layout, itemIndex);
    return this.list.scrollToIndex({
      index: blockIndex,
      viewPosition: 1,
      viewOffset: this.getHeight() - this.getHeightFromRow(blockIndex, rowIndex) - top,
    });
  }

  /** From 0 to 1. The inverse of `scrollToFraction`. */
  getScrollFraction(): number {
    const { firstIndex, lastIndex } = this.getVisibleItemRange();
    const hiddenItemCount = this.layout.itemCount - (lastIndex - firstIndex + 1);
    return hiddenItemCount > 0 ? firstIndex / hiddenItemCount : 0;
  }

  /** Shows the item at `fraction` of the collection at the same fraction of the visible area. */
  async scrollToFraction(fraction: number): Promise<void> {
    if (fraction === 0) {
      this.list.scrollToTop({ animated: false });
      return;
    }
    const itemIndex = getItemIndexAtFraction(this.layout, fraction);
    await this.scrollToItem(itemIndex, fraction * (this.getHeight() - this.tilePitch));
  }

  /** Centres the item, unless its whole tile is visible. */
  async revealItem(itemIndex: number): Promise<void> {
    const maxTop = this.getHeight() - this.tilePitch;
    const top = this.getItemTop(itemIndex);
    if (top < 0 || top > maxTop) await this.scrollToItem(itemIndex, maxTop / 2);
  }

  scrollBy(distance: number): void {
    const offset = Math.max(this.list.getAbsoluteLastScrollOffset() + distance, 0);
    this.list.scrollToOffset({ offset, animated: false });
  }

  private getHeightFromRow(blockIndex: number, rowIndex: number): number {
    return (getBlock(this.layout.blocks, blockIndex).rowCount - rowIndex) * this.tilePitch;
  }

  private getRowTop(blockIndex: number, rowIndex: number): number {
    const { y, height } = this.list.getLayout(blockIndex) ?? { y: 0, height: 0 };
    const blocksTop = this.list.getFirstItemOffset() - this.list.getAbsoluteLastScrollOffset();
    return blocksTop + y + height - this.getHeightFromRow(blockIndex, rowIndex);
  }
}

export function getItemIndexAtFraction(layout: GridLayout, fraction: number): number {
  return Math.round(fraction * (layout.itemCount - 1));
}
