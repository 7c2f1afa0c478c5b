import { clamp } from '../../ui/clamp';
import type { GridGeometry, ItemHit } from './grid-geometry';
import { findBlock, findItemIndex, getItemWindow, getMonth } from './grid-layout';

/** Relative to the top left of the grid's visible area. */
export interface Point {
  x: number;
  y: number;
}

export interface Scroller {
  getOffset(): number;
  scrollTo(offset: number): void;
}

interface ViewportFrame {
  height: number;
  /** The heights of what scrolls above the first block and below the last. */
  headerHeight: number;
  footerHeight: number;
}

/** The visible part of a grid, for one geometry and one frame. */
export class GridViewport {
  readonly height: number;
  readonly maxOffset: number;
  private readonly headerHeight: number;

  constructor(
    readonly geometry: GridGeometry,
    private readonly scroller: Scroller,
    { height, headerHeight, footerHeight }: ViewportFrame,
  ) {
    this.height = height;
    this.headerHeight = headerHeight;
    this.maxOffset = Math.max(headerHeight + geometry.height + footerHeight - height, 0);
  }

  findItemAt({ x, y }: Point): ItemHit {
    return this.geometry.findItemAt(x, this.scroller.getOffset() + y - this.headerHeight);
  }

  /** From 0 to 1. */
  getScrollFraction(): number {
    return this.getFractionAtOffset(this.scroller.getOffset());
  }

  /** The scroll fraction that puts the header of the item's day at the top. */
  getFractionOfDay(itemIndex: number): number {
    const { geometry } = this;
    const blockIndex = geometry.findBlockIndexAt(geometry.getItemTop(itemIndex));
    return this.getFractionAtOffset(this.headerHeight + geometry.getBlockTop(blockIndex));
  }

  /** The first item that is mostly visible at a scroll fraction. */
  findItemAtFraction(fraction: number): number {
    const y = fraction * this.maxOffset - this.headerHeight + this.geometry.metrics.tileSize / 2;
    return this.geometry.findItemAt(0, y).itemIndex;
  }

  /** `YYYY-MM`. */
  findMonthAtFraction(fraction: number): string {
    return getMonth(findBlock(this.geometry.layout, this.findItemAtFraction(fraction)).day);
  }

  scrollToFraction(fraction: number): void {
    this.scrollTo(fraction * this.maxOffset);
  }

  scrollBy(distance: number): void {
    this.scrollTo(this.scroller.getOffset() + distance);
  }

  /** Centres the item, unless its whole tile is visible. */
  revealItem(itemIndex: number): void {
    const maxTop = this.height - this.geometry.metrics.tileSize;
    const top = this.getItemTop(itemIndex);
    if (top < 0 || top > maxTop) this.scrollBy(top - maxTop / 2);
  }

  /**
   * The scroll offset that keeps the item that `previous` shows at `point` at the same height.
   * While the header is visible, the offset stays, so that new items appear at the top.
   */
  getOffsetKeepingItem(previous: GridViewport, point: Point): number {
    const offset = this.scroller.getOffset();
    if (offset <= previous.headerHeight) return offset;
    const previousIndex = previous.findItemAt(point).itemIndex;
    const position = getItemWindow(previous.geometry.layout, previousIndex, 1);
    const itemIndex = findItemIndex(this.geometry.layout, position.day, position.offset);
    const previousTop = previous.getItemTop(previousIndex);
    // The same share of a partly hidden tile stays hidden when its size changes.
    const tileScale = this.geometry.metrics.tileSize / previous.geometry.metrics.tileSize;
    const top = previousTop < 0 ? previousTop * tileScale : previousTop;
    return this.clampOffset(offset + this.getItemTop(itemIndex) - top);
  }

  private getItemTop(itemIndex: number): number {
    return this.headerHeight + this.geometry.getItemTop(itemIndex) - this.scroller.getOffset();
  }

  private getFractionAtOffset(offset: number): number {
    return this.maxOffset === 0 ? 0 : this.clampOffset(offset) / this.maxOffset;
  }

  private scrollTo(offset: number): void {
    this.scroller.scrollTo(this.clampOffset(offset));
  }

  private clampOffset(offset: number): number {
    return clamp(offset, 0, this.maxOffset);
  }
}
