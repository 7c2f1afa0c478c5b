import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../ui/clamp';
import { durationsMs } from '../../ui/theme/tokens';
import type { Point } from './grid-viewport';

const MIN_PREVIEW_SCALE = 0.85;
const MAX_PREVIEW_SCALE = 1.5;

interface PinchableViewProps {
  onPinchEnd: (scale: number, focalPoint: Point) => void;
  /** A scroll view inside must stop scrolling while this is true, or it takes a vertical pinch. */
  onMultiTouchChange: (isMultiTouch: boolean) => void;
  children: ReactNode;
}

/** Scales its children with the fingers, on the UI thread, and back again when they lift. */
export function PinchableView({
  onPinchEnd,
  onMultiTouchChange,
  children,
}: PinchableViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const previewScale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const pinch = usePinchGesture({
    testID: 'grid-pinch',
    onActivate: ({ focalX, focalY }) => {
      focalPoint.set({ x: focalX, y: focalY });
    },
    onUpdate: ({ scale }) => {
      if (!isMotionReduced) previewScale.set(clamp(scale, MIN_PREVIEW_SCALE, MAX_PREVIEW_SCALE));
    },
    onDeactivate: ({ scale, canceled }) => {
      previewScale.set(withTiming(1, { duration: durationsMs.medium }));
      if (!canceled) scheduleOnRN(onPinchEnd, scale, focalPoint.get());
    },
  });

  const previewStyle = useAnimatedStyle(() => {
    const scale = previewScale.get();
    const { x, y } = focalPoint.get();
    return {
      transform: [{ translateX: x * (1 - scale) }, { translateY: y * (1 - scale) }, { scale }],
    };
  });

  return (
    <GestureDetector gesture={pinch}>
      <View
        style={styles.frame}
        onTouchStart={({ nativeEvent }) => onMultiTouchChange(nativeEvent.touches.length > 1)}
        onTouchEnd={() => onMultiTouchChange(false)}
        onTouchCancel={() => onMultiTouchChange(false)}
      >
        <Animated.View style={[styles.content, previewStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
