import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useExclusiveGestures, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ResumableZoom,
  type CommonZoomState,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import type { Size } from '../viewer-tokens';

const MIN_ZOOMED_SCALE = 1.01;
const MIN_DOUBLE_TAP_SCALE = 2.5;
/** How much further than a double tap a pinch can zoom. */
const PINCH_SCALE_FACTOR = 2.5;
const MAX_TAP_DISTANCE = 16;
const MAX_DOUBLE_TAP_DELAY_MS = 220;
/** The library's long press cannot be disabled, and once active it would block paging. */
const UNUSED_LONG_PRESS_DURATION_MS = 60_000;

interface ZoomViewProps {
  pageSize: Size;
  contentSize: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onLongPress?: () => void;
  /** A swipe past the edge of the zoomed content. */
  onTurnPage: (stepCount: number) => void;
  children: ReactNode;
}

export function ZoomView({
  pageSize,
  contentSize,
  isCurrent,
  isZoomed,
  onZoomChange,
  onTap,
  onLongPress,
  onTurnPage,
  children,
}: ZoomViewProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const wasZoomed = useSharedValue(false);
  const fillScale = Math.max(
    pageSize.width / contentSize.width,
    pageSize.height / contentSize.height,
  );
  const doubleTapScale = Math.max(fillScale, MIN_DOUBLE_TAP_SCALE);

  useEffect(() => zoomRef.current?.reset(), [isCurrent, pageSize.width, pageSize.height]);

  function toggleZoom({ x, y }: { x: number; y: number }): void {
    if (isZoomed) {
      zoomRef.current?.reset();
    } else {
      zoomRef.current?.zoom(doubleTapScale, {
        x: x - (pageSize.width - contentSize.width) / 2,
        y: y - (pageSize.height - contentSize.height) / 2,
      });
    }
  }

  function reportZoom({ scale }: CommonZoomState<number>): void {
    'worklet';
    const isZoomedNow = scale >= MIN_ZOOMED_SCALE;
    if (isZoomedNow === wasZoomed.get()) return;
    wasZoomed.set(isZoomedNow);
    scheduleOnRN(onZoomChange, isZoomedNow);
  }

  function turnPage(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'left') scheduleOnRN(onTurnPage, 1);
    if (direction === 'right') scheduleOnRN(onTurnPage, -1);
  }

  // The library's own double tap always zooms to `maxScale`.
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: 2 * MAX_TAP_DISTANCE,
    onActivate: toggleZoom,
  });
  const tap = useTapGesture({
    testID: isCurrent ? 'viewer-tap' : undefined,
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: onTap,
  });
  const taps = useExclusiveGestures(doubleTap, tap);

  return (
    <GestureDetector gesture={taps}>
      <View aria-hidden style={styles.page}>
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          tapsEnabled={false}
          panEnabled={isZoomed}
          maxScale={doubleTapScale * PINCH_SCALE_FACTOR}
          longPressDuration={onLongPress ? undefined : UNUSED_LONG_PRESS_DURATION_MS}
          onLongPress={onLongPress}
          onUpdate={reportZoom}
          onSwipe={turnPage}
        >
          <View style={contentSize}>{children}</View>
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
