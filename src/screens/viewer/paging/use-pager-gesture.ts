import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../../ui/clamp';
import { durationsMs } from '../../../ui/theme/tokens';
import { viewerSizes } from '../viewer-tokens';
import type { Dismissal } from './use-dismissal';

export const SETTLE_TIMING = { duration: durationsMs.long, easing: Easing.out(Easing.cubic) };

/** In points per second. A faster release completes the gesture, however short the drag. */
const FLING_VELOCITY = 400;
/** The fraction of a drag that is followed past the first or last page, or upwards. */
const OVERSCROLL_FACTOR = 0.3;
const MIN_DIRECTION_DISTANCE = 4;

interface PagerGestureOptions {
  isEnabled: boolean;
  /** The scroll position, in slots. */
  position: SharedValue<number>;
  /** The slot that `position` rests at, or is moving to. */
  targetSlot: SharedValue<number>;
  firstSlot: number;
  lastSlot: number;
  slotWidth: number;
  dismissal: Dismissal;
  onPage: (stepCount: number) => void;
  onDismiss: () => void;
  onSwipeUp: () => void;
}

/** One drag on the UI thread, which pages or dismisses according to its initial direction. */
export function usePagerGesture({
  isEnabled,
  position,
  targetSlot,
  firstSlot,
  lastSlot,
  slotWidth,
  dismissal: { offsetX, offsetY },
  onPage,
  onDismiss,
  onSwipeUp,
}: PagerGestureOptions): PanGesture {
  const axis = useSharedValue<'horizontal' | 'vertical' | null>(null);
  const startPosition = useSharedValue(0);

  function chooseAxis(directionX: number, directionY: number): void {
    'worklet';
    const isHorizontal = Math.abs(directionX) > Math.abs(directionY);
    axis.set(isHorizontal ? 'horizontal' : 'vertical');
    if (isHorizontal) cancelAnimation(position);
    startPosition.set(position.get());
  }

  function dragPages(translationX: number): void {
    'worklet';
    const draggedPosition = startPosition.get() - translationX / slotWidth;
    const boundedPosition = clamp(draggedPosition, firstSlot, lastSlot);
    position.set(boundedPosition + (draggedPosition - boundedPosition) * OVERSCROLL_FACTOR);
  }

  function settlePages(velocityX: number): void {
    'worklet';
    const previousSlot = targetSlot.get();
    const dragDirection = Math.sign(position.get() - startPosition.get());
    const flingDirection = -Math.sign(velocityX);
    let slot = Math.round(position.get());
    if (Math.abs(velocityX) > FLING_VELOCITY) {
      // A fling against the drag cancels it.
      slot = flingDirection === -dragDirection ? previousSlot : previousSlot + flingDirection;
    }
    slot = clamp(slot, Math.max(firstSlot, previousSlot - 1), Math.min(lastSlot, previousSlot + 1));
    targetSlot.set(slot);
    position.set(withTiming(slot, SETTLE_TIMING));
    if (slot !== previousSlot) scheduleOnRN(onPage, slot - previousSlot);
  }

  function settleDismissal(translationY: number, velocityY: number): void {
    'worklet';
    const isPastThreshold = Math.abs(translationY) >= viewerSizes.dismissDistance;
    const isFling = Math.abs(velocityY) > FLING_VELOCITY;
    const isComplete = isFling ? velocityY * translationY > 0 : isPastThreshold;
    if (isComplete && translationY > 0) {
      offsetY.set(withTiming(translationY + viewerSizes.dismissDistance, SETTLE_TIMING));
      scheduleOnRN(onDismiss);
      return;
    }
    offsetX.set(withTiming(0, SETTLE_TIMING));
    offsetY.set(withTiming(0, SETTLE_TIMING));
    if (isComplete) scheduleOnRN(onSwipeUp);
  }

  return usePanGesture({
    testID: 'viewer-pan',
    enabled: isEnabled,
    maxPointers: 1,
    onActivate: () => axis.set(null),
    onUpdate: ({ translationX, translationY }) => {
      // The translation restarts from zero at activation, so the first movement decides.
      if (axis.get() === null) {
        if (Math.hypot(translationX, translationY) < MIN_DIRECTION_DISTANCE) return;
        chooseAxis(translationX, translationY);
      }
      if (axis.get() === 'horizontal') {
        dragPages(translationX);
      } else {
        offsetX.set(translationY > 0 ? translationX : 0);
        offsetY.set(translationY > 0 ? translationY : translationY * OVERSCROLL_FACTOR);
      }
    },
    onDeactivate: ({ translationY, velocityX, velocityY, canceled }) => {
      // A very short fling can end before its first update.
      if (axis.get() === null) chooseAxis(velocityX, velocityY);
      if (axis.get() === 'horizontal') settlePages(canceled ? 0 : velocityX);
      if (axis.get() === 'vertical') settleDismissal(canceled ? 0 : translationY, velocityY);
    },
  });
}
