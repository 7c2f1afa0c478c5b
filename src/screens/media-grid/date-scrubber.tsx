import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../ui/app-text';
import { clamp } from '../../ui/clamp';
import { formatMonth } from '../../ui/format/dates';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { durationsMs, radii, sizes, spacing } from '../../ui/theme/tokens';
import { useApp } from '../shell/use-app';
import { findAdjacentMonthStart } from './grid-layout';
import type { GridViewport } from './grid-viewport';
import { useLatestTask } from './use-latest-task';

const THUMB_WIDTH = 32;
const THUMB_HEIGHT = 48;
const TRACK_MARGIN = spacing.sm;
const HIDE_DELAY_MS = 1_500;
/** Each jump loads a screen of items, so the grid follows the thumb at this interval. */
const JUMP_INTERVAL_MS = 120;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface DateScrubberHandle {
  /** Shows the thumb at the grid's current position. */
  followScroll(): void;
}

interface DateScrubberProps {
  ref: Ref<DateScrubberHandle>;
  viewport: GridViewport;
  bottomInset: number;
}

export function DateScrubber({ ref, viewport, bottomInset }: DateScrubberProps): ReactElement {
  const styles = useStyles();
  const { systemUi } = useApp().services;
  const runLatestTask = useLatestTask();
  const [month, setMonth] = useState(() =>
    viewport.findMonthAtFraction(viewport.getScrollFraction()),
  );
  const [isScrolling, setIsScrolling] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const hideTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const trackLength = Math.max(viewport.height - bottomInset - 2 * TRACK_MARGIN - THUMB_HEIGHT, 1);
  const thumbFraction = useSharedValue(0);
  const dragStart = useSharedValue({ fraction: 0, absoluteY: 0 });
  const isVisible = isScrolling || isDragging;

  const showUntilTimeout = (): void => {
    setIsScrolling(true);
    clearTimeout(hideTimerRef.current);
    hideTimerRef.current = setTimeout(() => setIsScrolling(false), HIDE_DELAY_MS);
  };
  useEffect(() => () => clearTimeout(hideTimerRef.current), []);

  useImperativeHandle(ref, () => ({
    followScroll: () => {
      if (isDragging) return;
      const fraction = viewport.getScrollFraction();
      thumbFraction.set(fraction);
      setMonth(viewport.findMonthAtFraction(fraction));
      showUntilTimeout();
    },
  }));

  const scrubToFraction = (fraction: number): void => {
    runLatestTask(async () => {
      viewport.scrollToFraction(fraction);
      await new Promise<void>((resolve) => setTimeout(resolve, JUMP_INTERVAL_MS));
    });
    setMonth(viewport.findMonthAtFraction(fraction));
  };

  const finishDrag = (): void => {
    setIsDragging(false);
    showUntilTimeout();
  };

  const playMonthHaptic = useEffectEvent(() => {
    if (isDragging) systemUi.playHaptic('selection');
  });
  useEffect(() => playMonthHaptic(), [month]);

  function jumpToAdjacentMonth(direction: 'older' | 'newer'): void {
    const itemIndex = viewport.findItemAtFraction(viewport.getScrollFraction());
    const targetIndex = findAdjacentMonthStart(viewport.geometry.layout, itemIndex, direction);
    if (targetIndex !== null) scrubToFraction(viewport.getFractionOfDay(targetIndex));
  }

  const drag = usePanGesture({
    testID: 'date-scrubber',
    minDistance: 0,
    onBegin: ({ absoluteY }) => {
      dragStart.set({ fraction: thumbFraction.get(), absoluteY });
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: ({ absoluteY }) => {
      const start = dragStart.get();
      const fraction = clamp(start.fraction + (absoluteY - start.absoluteY) / trackLength, 0, 1);
      thumbFraction.set(fraction);
      scheduleOnRN(scrubToFraction, fraction);
    },
    onFinalize: () => {
      scheduleOnRN(finishDrag);
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: thumbFraction.get() * trackLength }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationsMs.medium }),
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.slider, positionStyle]}>
        {isDragging && (
          <View style={styles.label}>
            <AppText variant="label" color="textInverse" numberOfLines={1}>
              {formatMonth(month)}
            </AppText>
          </View>
        )}
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="slider"
            aria-label="Date"
            aria-valuetext={formatMonth(month)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              jumpToAdjacentMonth(nativeEvent.actionName === 'increment' ? 'newer' : 'older')
            }
            style={[styles.target, !isVisible && styles.inert]}
          >
            <Animated.View style={[styles.thumb, fadeStyle]}>
              <Icon icon={ChevronsUpDown} color="textInverse" size={sizes.iconMedium} />
            </Animated.View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    position: 'absolute',
    top: TRACK_MARGIN,
    bottom: 0,
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
  slider: {
    height: THUMB_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    pointerEvents: 'box-none',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
  },
  target: { width: sizes.touchTarget, alignItems: 'flex-end' },
  inert: { pointerEvents: 'none' },
  thumb: {
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: THUMB_HEIGHT / 2,
    borderBottomStartRadius: THUMB_HEIGHT / 2,
    backgroundColor: colors.surfaceInverse,
  },
}));
