import { useEffect, useEffectEvent, useRef } from 'react';

import type { GridViewport, Point } from './grid-viewport';

interface Anchor {
  itemIndex: number;
  top: number;
}

/**
 * Keeps the position when `tileSize` changes, after a pinch or a rotation. Returns a function that
 * records the item at a point as the one to keep in place.
 */
export function useScrollAnchor(
  viewport: GridViewport | null,
  tileSize: number,
): (point: Point) => void {
  const anchorRef = useRef<Anchor | null>(null);

  const restoreAnchor = useEffectEvent(() => {
    const anchor = anchorRef.current;
    if (!anchor || !viewport) return;
    void viewport.scrollToItem(anchor.itemIndex, Math.max(anchor.top, -tileSize / 2));
  });
  useEffect(() => restoreAnchor(), [tileSize]);

  return (point) => {
    if (!viewport || viewport.isAtTop()) {
      anchorRef.current = null;
      return;
    }
    const { itemIndex } = viewport.findItemAt(point);
    anchorRef.current = { itemIndex, top: viewport.getItemTop(itemIndex) };
  };
}
