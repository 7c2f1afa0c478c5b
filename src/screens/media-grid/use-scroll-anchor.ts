import { useLayoutEffect, useRef } from 'react';

import type { GridViewport, Point, Scroller } from './grid-viewport';

const TOP_LEFT: Point = { x: 0, y: 0 };

interface ScrollAnchor {
  /**
   * Keeps the item at `point` in place through the next change, instead of the first visible one.
   */
  setAnchorPoint: (point: Point) => void;
  /** Call it when the content's size changes: a scroll view clamps an offset to its old size. */
  repeatCorrection: () => void;
}

/**
 * Keeps the same items on screen after a pinch, a rotation, or a change to the items above them.
 */
export function useScrollAnchor(viewport: GridViewport, scroller: Scroller): ScrollAnchor {
  const previousViewportRef = useRef(viewport);
  const anchorPointRef = useRef(TOP_LEFT);
  const pendingOffsetRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    const previous = previousViewportRef.current;
    const offset = viewport.getOffsetKeepingItem(previous, anchorPointRef.current);
    previousViewportRef.current = viewport;
    anchorPointRef.current = TOP_LEFT;
    // Scrolling would stop a fling, so an offset that is already right is left alone.
    if (Math.abs(offset - scroller.getOffset()) < 1) return;
    pendingOffsetRef.current = offset > previous.maxOffset ? offset : null;
    scroller.scrollTo(offset);
  }, [viewport, scroller]);

  return {
    setAnchorPoint: (point) => {
      anchorPointRef.current = point;
    },
    repeatCorrection: () => {
      if (pendingOffsetRef.current !== null) scroller.scrollTo(pendingOffsetRef.current);
      pendingOffsetRef.current = null;
    },
  };
}
