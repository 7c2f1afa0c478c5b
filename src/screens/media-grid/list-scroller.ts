import type { FlatList } from 'react-native';

import type { GridBlock } from './grid-layout';
import type { Scroller } from './grid-viewport';

/** Scrolls a list, and knows its offset without waiting for the next scroll event. */
export class ListScroller implements Scroller {
  readonly listRef: { current: FlatList<GridBlock> | null } = { current: null };
  private offset = 0;

  getOffset(): number {
    return this.offset;
  }

  recordOffset(offset: number): void {
    this.offset = offset;
  }

  scrollTo(offset: number): void {
    this.offset = offset;
    this.listRef.current?.scrollToOffset({ offset, animated: false });
  }
}
