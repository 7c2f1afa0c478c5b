import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type RefreshControlProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../../ui/theme/tokens';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useRunAction } from '../shell/use-run-action';
import { DateScrubber, type DateScrubberHandle } from './date-scrubber';
import { GridBlockView } from './grid-block-view';
import { computePinchedColumnOffset } from './grid-columns';
import type { GridContext } from './grid-context';
import type { GridBlock } from './grid-layout';
import { GridViewport, type Point } from './grid-viewport';
import { PinchableView } from './pinchable-view';
import { useDragSelection } from './use-drag-selection';
import { TILE_GAP, useContentWidth } from './use-grid-metrics';
import { useLatestTask } from './use-latest-task';
import { useScrollAnchor } from './use-scroll-anchor';
import { subscribeToViewedItem } from './viewer-link';

const MIN_SCREEN_COUNT_FOR_SCRUBBER = 4;
/** Blocks within this distance of the visible area load their items and thumbnails. */
const DRAW_DISTANCE = 500;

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

/** FlashList estimates the height of a block that it has not drawn from others of its type. */
function getBlockType({ rowCount }: GridBlock): number {
  return rowCount;
}

/** The scrolling list of a grid that has at least one item, with its gestures. */
export function GridList({
  grid,
  header,
  refreshControl,
  bottomInset,
  onHeaderVisibilityChange,
}: GridListProps): ReactElement {
  const { settings } = useApp();
  const { browser } = useLibrary();
  const runAction = useRunAction();
  const runLatestTask = useLatestTask();
  const gridWidth = useContentWidth();
  const windowHeight = useWindowDimensions().height;
  const { collection, layout, tileSize } = grid;
  const tilePitch = tileSize + TILE_GAP;

  const listRef = useRef<FlashListRef<GridBlock>>(null);
  const scrubberRef = useRef<DateScrubberHandle>(null);
  const [loadedList, setLoadedList] = useState<FlashListRef<GridBlock> | null>(null);
  const [isMultiTouch, setIsMultiTouch] = useState(false);
  const viewport = useMemo(
    () => loadedList && new GridViewport(loadedList, layout, tilePitch),
    [loadedList, layout, tilePitch],
  );
  const dragSelection = useDragSelection(grid, viewport);
  const setScrollAnchor = useScrollAnchor(viewport, tileSize);
  const hasScrubber = layout.rowCount * tilePitch > windowHeight * MIN_SCREEN_COUNT_FOR_SCRUBBER;
  useScrollToTop(listRef);

  useEffect(
    () =>
      subscribeToViewedItem(collection, (itemId) =>
        runLatestTask(async () => {
          const itemIndex = await browser.findItemIndex(collection, itemId);
          if (itemIndex !== null) await viewport?.revealItem(itemIndex);
        }),
      ),
    [browser, collection, viewport, runLatestTask],
  );

  const renderBlock = useCallback<ListRenderItem<GridBlock>>(
    ({ item }) => <GridBlockView grid={grid} block={item} />,
    [grid],
  );

  function followScroll(): void {
    setScrollAnchor({ x: 0, y: 0 });
    scrubberRef.current?.followScroll();
    if (viewport) onHeaderVisibilityChange?.(viewport.isHeaderVisible());
  }

  function changeColumnCount(scale: number, focalPoint: Point): void {
    setScrollAnchor(focalPoint);
    const gridColumnOffset = computePinchedColumnOffset(gridWidth, layout.columnCount, scale);
    runAction(() => settings.updateSettings({ gridColumnOffset }));
  }

  return (
    <View style={styles.fill}>
      <PinchableView onPinchEnd={changeColumnCount} onMultiTouchChange={setIsMultiTouch}>
        <GestureDetector gesture={dragSelection}>
          <View style={styles.fill}>
            <FlashList
              ref={listRef}
              testID="media-grid"
              data={layout.blocks}
              renderItem={renderBlock}
              keyExtractor={getBlockKey}
              getItemType={getBlockType}
              drawDistance={DRAW_DISTANCE}
              ListHeaderComponent={header}
              refreshControl={refreshControl}
              scrollEnabled={!isMultiTouch}
              showsVerticalScrollIndicator={!hasScrubber}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
              onLoad={() => setLoadedList(listRef.current)}
              onScroll={followScroll}
            />
          </View>
        </GestureDetector>
      </PinchableView>
      {hasScrubber && viewport && (
        <DateScrubber ref={scrubberRef} viewport={viewport} bottomInset={bottomInset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
