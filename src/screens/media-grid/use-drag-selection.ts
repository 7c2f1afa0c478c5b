import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import type { ItemId } from '../../domain/library/library-item';
import { clamp } from '../../ui/clamp';
import { useLibrary } from '../shell/use-library';
import type { GridContext } from './grid-context';
import { getItemWindow } from './grid-layout';
import type { GridViewport, Point } from './grid-viewport';
import { LONG_PRESS_DELAY_MS } from './media-tile';
import { querySelectableIds } from './query-selectable-ids';
import { useLatestTask } from './use-latest-task';

/** The tile's own long press comes first, so that lifting the finger is never taken for a tap. */
const DRAG_DELAY_MS = LONG_PRESS_DELAY_MS + 100;
const AUTO_SCROLL_EDGE_HEIGHT = 72;
const AUTO_SCROLL_INTERVAL_MS = 16;
const MAX_AUTO_SCROLL_STEP = 24;
/** A finger that rests near an edge during the long press must not scroll the grid. */
const MIN_DRAG_DISTANCE = 16;

interface Drag {
  anchorIndex: number;
  /** The item under the finger. */
  currentIndex: number | null;
  /** What was selected before the drag. */
  initialIds: ItemId[];
  startPoint: Point;
  point: Point;
}

/** Grows from 0 to `MAX_AUTO_SCROLL_STEP` across each edge. Negative at the top. */
function computeAutoScrollStep(y: number, viewportHeight: number): number {
  const topDepth = Math.max(AUTO_SCROLL_EDGE_HEIGHT - y, 0);
  const bottomDepth = Math.max(y - (viewportHeight - AUTO_SCROLL_EDGE_HEIGHT), 0);
  const depthFraction = (bottomDepth - topDepth) / AUTO_SCROLL_EDGE_HEIGHT;
  return clamp(depthFraction, -1, 1) * MAX_AUTO_SCROLL_STEP;
}

/** A long press followed by a drag selects every item between its start and the finger. */
export function useDragSelection(grid: GridContext, viewport: GridViewport): PanGesture {
  const { browser } = useLibrary();
  const runLatestTask = useLatestTask();
  const dragRef = useRef<Drag | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  const selectUpToPointer = (): void => {
    const drag = dragRef.current;
    if (!drag) return;
    const y = clamp(drag.point.y, 0, viewport.height);
    const { itemIndex } = viewport.findItemAt({ x: drag.point.x, y });
    if (itemIndex === drag.currentIndex) return;
    drag.currentIndex = itemIndex;
    const itemCount = Math.abs(itemIndex - drag.anchorIndex) + 1;
    const itemWindow = getItemWindow(grid.layout, Math.min(itemIndex, drag.anchorIndex), itemCount);
    runLatestTask(async () => {
      const draggedIds = await querySelectableIds(browser, grid, itemWindow).load();
      grid.selection.replaceItems([...drag.initialIds, ...draggedIds]);
    });
  };

  const scrollNearEdge = useEffectEvent(() => {
    const drag = dragRef.current;
    if (!drag || Math.abs(drag.point.y - drag.startPoint.y) < MIN_DRAG_DISTANCE) return;
    const step = computeAutoScrollStep(drag.point.y, viewport.height);
    if (step === 0) return;
    viewport.scrollBy(step);
    selectUpToPointer();
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return usePanGesture({
    testID: 'drag-selection',
    runOnJS: true,
    enabled: grid.selection.mode !== 'never',
    maxPointers: 1,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: ({ x, y }) => {
      const point = { x, y };
      const target = viewport.findItemAt(point);
      if (!target.isExact) return;
      const initialIds = grid.selection.getItemIds();
      dragRef.current = {
        anchorIndex: target.itemIndex,
        currentIndex: null,
        initialIds,
        startPoint: point,
        point,
      };
      setIsDragging(true);
      selectUpToPointer();
    },
    onUpdate: ({ x, y }) => {
      if (dragRef.current) dragRef.current.point = { x, y };
      selectUpToPointer();
    },
    onFinalize: () => {
      dragRef.current = null;
      setIsDragging(false);
    },
  });
}
