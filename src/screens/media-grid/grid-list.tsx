import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../../ui/theme/tokens';
import { useContentWidth } from '../../ui/use-content-width';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useRunAction } from '../shell/use-run-action';
import { DateScrubber, type DateScrubberHandle } from './date-scrubber';
import { GridBlockView } from './grid-block-view';
import { computePinchedColumnOffset } from './grid-columns';
import type { GridContext } from './grid-context';
import { GridGeometry } from './grid-geometry';
import type { GridBlock } from './grid-layout';
import { GridViewport, type Point } from './grid-viewport';
import { ListScroller } from './list-scroller';
import { PinchableView } from './pinchable-view';
import { useDragSelection } from './use-drag-selection';
import { useLatestTask } from './use-latest-task';
import { useScrollAnchor } from './use-scroll-anchor';
import { subscribeToViewedItem } from './viewer-link';

const MIN_SCREEN_COUNT_FOR_SCRUBBER = 4;
/** The visible screen and one on each side load their items and thumbnails. */
const MOUNTED_SCREEN_COUNT = 3;
const BLOCK_COUNT_PER_RENDER = 4;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface GridListProps {
  grid: GridContext;
  header: ReactElement | undefined;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  bottomInset: number;
  onHeaderVisibilityChange: ((isVisible: boolean) => void) | undefined;
}

function getBlockKey({ day, offset }: GridBlock): string {
  return `${day}:${offset}`;
}

/**
 * The scrolling list of a grid that has at least one item, with its gestures. It is a FlatList
 * because that accepts exact offsets. FlashList 2 estimates the height of what it has not drawn,
 * and among 100,000 items its error after a jump or a pinch is weeks or months.
 */
export function GridList({
  grid,
  header,
  refreshControl,
  bottomInset,
  onHeaderVisibilityChange,
}: GridListProps): ReactElement {
  const { settings } = useApp();
  const runAction = useRunAction();
  const gridWidth = useContentWidth();
  const windowHeight = useWindowDimensions().height;
  const { layout, metrics } = grid;
  const footerHeight = bottomInset + spacing.lg;

  const scrubberRef = useRef<DateScrubberHandle>(null);
  const [scroller] = useState(() => new ListScroller());
  const [height, setHeight] = useState(windowHeight);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isMultiTouch, setIsMultiTouch] = useState(false);
  const geometry = useMemo(() => new GridGeometry(layout, metrics), [layout, metrics]);
  const viewport = useMemo(
    () => new GridViewport(geometry, scroller, { height, headerHeight, footerHeight }),
    [geometry, scroller, height, headerHeight, footerHeight],
  );
  const dragSelection = useDragSelection(grid, viewport);
  const { setAnchorPoint, repeatCorrection } = useScrollAnchor(viewport, scroller);
  const hasScrubber = geometry.height > height * MIN_SCREEN_COUNT_FOR_SCRUBBER;
  const { listRef } = scroller;
  useScrollToTop(listRef);
  useViewedItemReveal(grid, viewport);

  const renderBlock = useCallback(
    ({ item }: { item: GridBlock }) => <GridBlockView grid={grid} block={item} />,
    [grid],
  );

  function getBlockFrame(
    _: unknown,
    index: number,
  ): { index: number; offset: number; length: number } {
    const top = geometry.getBlockTop(index);
    return { index, offset: headerHeight + top, length: geometry.getBlockTop(index + 1) - top };
  }

  function followScroll(offset: number): void {
    scroller.recordOffset(offset);
    scrubberRef.current?.followScroll();
    onHeaderVisibilityChange?.(offset < headerHeight);
  }

  function changeColumnCount(scale: number, focalPoint: Point): void {
    setAnchorPoint(focalPoint);
    const gridColumnOffset = computePinchedColumnOffset(gridWidth, layout.columnCount, scale);
    runAction(() => settings.updateSettings({ gridColumnOffset }));
  }

  return (
    <View style={styles.fill}>
      <PinchableView onPinchEnd={changeColumnCount} onMultiTouchChange={setIsMultiTouch}>
        <GestureDetector gesture={dragSelection}>
          <View style={styles.fill}>
            <FlatList
              ref={listRef}
              testID="media-grid"
              data={layout.blocks}
              renderItem={renderBlock}
              keyExtractor={getBlockKey}
              getItemLayout={getBlockFrame}
              initialNumToRender={geometry.findBlockIndexAt(windowHeight) + 1}
              maxToRenderPerBatch={BLOCK_COUNT_PER_RENDER}
              windowSize={MOUNTED_SCREEN_COUNT}
              ListHeaderComponent={
                <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                  {header}
                </View>
              }
              contentContainerStyle={{ paddingBottom: footerHeight }}
              refreshControl={refreshControl}
              scrollEnabled={!isMultiTouch}
              showsVerticalScrollIndicator={!hasScrubber}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
              onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
              onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
              onContentSizeChange={repeatCorrection}
            />
          </View>
        </GestureDetector>
      </PinchableView>
      {hasScrubber && (
        <DateScrubber ref={scrubberRef} viewport={viewport} bottomInset={bottomInset} />
      )}
    </View>
  );
}

/**
 * Scrolls to the item that the Viewer shows, so that its tile is visible when the Viewer closes.
 */
function useViewedItemReveal({ collection }: GridContext, viewport: GridViewport): void {
  const { browser } = useLibrary();
  const runLatestTask = useLatestTask();
  useEffect(
    () =>
      subscribeToViewedItem(collection, (itemId) =>
        runLatestTask(async () => {
          const itemIndex = await browser.findItemIndex(collection, itemId);
          if (itemIndex !== null) viewport.revealItem(itemIndex);
        }),
      ),
    [browser, collection, viewport, runLatestTask],
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
