import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { LibraryItem } from '../../../domain/library/library-item';
import { useAnnouncement } from '../../../ui/use-announcement';
import { describeItem } from '../../media-grid/describe-item';
import { viewerSizes, type Size } from '../viewer-tokens';
import type { Cursor } from './cursor';
import type { Dismissal } from './use-dismissal';
import { SETTLE_TIMING, usePagerGesture } from './use-pager-gesture';

const MOUNTED_OFFSETS = [-1, 0, 1];
const DISMISSED_SCALE = 0.7;

interface PagerProps {
  cursor: Cursor;
  size: Size;
  dismissal: Dismissal;
  /** A zoomed page handles drags itself, and calls `turnPage` for a swipe past its edge. */
  isZoomed: boolean;
  renderPage: (item: LibraryItem, turnPage: (stepCount: number) => void) => ReactElement;
  onMove: (stepCount: number) => void;
  onDismiss: () => void;
  onSwipeUp: () => void;
}

/**
 * Mounts the current page and its two neighbours in a row of slots. Only turning a page changes the
 * current slot, so any other change of `cursor` replaces the pages without scrolling.
 */
export function Pager({
  cursor,
  size,
  dismissal,
  isZoomed,
  renderPage,
  onMove,
  onDismiss,
  onSwipeUp,
}: PagerProps): ReactElement {
  const { items } = cursor.neighbourhood;
  const isMotionReduced = useReducedMotion();
  const [currentSlot, setCurrentSlot] = useState(0);
  const position = useSharedValue(0);
  const targetSlot = useSharedValue(0);
  const slotWidth = size.width + viewerSizes.pageGap;
  const label = describeItem(cursor.item, null);
  useAnnouncement(label);

  function commitPage(stepCount: number): void {
    setCurrentSlot((slot) => slot + stepCount);
    onMove(stepCount);
  }

  function turnPage(stepCount: number): void {
    if (!items[cursor.index + stepCount]) return;
    targetSlot.set(currentSlot + stepCount);
    position.set(withTiming(currentSlot + stepCount, SETTLE_TIMING));
    commitPage(stepCount);
  }

  const gesture = usePagerGesture({
    isEnabled: !isZoomed,
    position,
    targetSlot,
    firstSlot: currentSlot - cursor.index,
    lastSlot: currentSlot - cursor.index + items.length - 1,
    slotWidth,
    dismissal,
    onPage: commitPage,
    onDismiss,
    onSwipeUp,
  });

  const { offsetX, offsetY, progress } = dismissal;
  const dismissalStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: isMotionReduced ? 1 : 1 - (1 - DISMISSED_SCALE) * progress.get() },
    ],
  }));

  const pageActions = [
    { name: 'next', label: 'Next', stepCount: 1 },
    { name: 'previous', label: 'Previous', stepCount: -1 },
  ].filter(({ stepCount }) => items[cursor.index + stepCount]);

  function runPageAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = pageActions.find(({ name }) => name === nativeEvent.actionName);
    if (action) turnPage(action.stepCount);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        {/* One element for all pages, so that the screen reader keeps its focus while paging. */}
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={pageActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={runPageAction}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.frame, dismissalStyle]}>
          {MOUNTED_OFFSETS.map((offset) => {
            const item = items[cursor.index + offset];
            return (
              item && (
                <Slot
                  key={item.id}
                  slot={currentSlot + offset}
                  isCurrent={offset === 0}
                  position={position}
                  size={size}
                >
                  {renderPage(item, turnPage)}
                </Slot>
              )
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface SlotProps {
  slot: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  size: Size;
  children: ReactElement;
}

function Slot({ slot, isCurrent, position, size, children }: SlotProps): ReactElement {
  const slotWidth = size.width + viewerSizes.pageGap;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * slotWidth }],
  }));
  // `left` is a layout property, so it changes in the same frame as the rest of React's commit.
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.slot, size, { left: slot * slotWidth }, scrollStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  slot: { position: 'absolute', top: 0, overflow: 'hidden' },
});
