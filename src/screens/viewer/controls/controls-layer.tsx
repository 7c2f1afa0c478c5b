import { NavigationBar } from 'expo-navigation-bar';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { durationsMs, spacing } from '../../../ui/theme/tokens';
import type { VerticalBounds } from '../page/area-between-bars';
import type { Dismissal } from '../paging/use-dismissal';

const FADE = { duration: durationsMs.medium, reduceMotion: ReduceMotion.Never };
/** The controls have faded out at this fraction of the dismissal. */
const FADED_DISMISSAL_PROGRESS = 0.25;

interface ControlsLayerProps {
  isVisible: boolean;
  dismissal: Dismissal;
  top: ReactNode;
  /** Floats over the picture, below the top bar. */
  accessory: ReactNode;
  bottom: ReactNode;
  onTouch: () => void;
  onAreaBetweenBarsChange: (bounds: VerticalBounds) => void;
}

/** The bars over the picture, inside the safe area. The system's bars follow them. */
export function ControlsLayer({
  isVisible,
  dismissal: { progress },
  top,
  accessory,
  bottom,
  onTouch,
  onAreaBetweenBarsChange,
}: ControlsLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const visibility = useDerivedValue(() => withTiming(isVisible ? 1 : 0, FADE));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: visibility.get() * Math.max(0, 1 - progress.get() / FADED_DISMISSAL_PROGRESS),
  }));
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Animated.View
      aria-hidden={!isVisible}
      onTouchStart={onTouch}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden, fadeStyle]}
    >
      {isFocused && <StatusBar style="light" hidden={!isVisible} animated />}
      {isFocused && <NavigationBar style="light" />}
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>{top}</View>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          onAreaBetweenBarsChange({ top: layout.y, height: layout.height })
        }
        style={[styles.middle, sideInsets, isVisible ? styles.visible : styles.hidden]}
      >
        {accessory}
      </View>
      {bottom && (
        <View style={[styles.bar, sideInsets, { paddingBottom: insets.bottom }]}>{bottom}</View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  visible: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none' },
  bar: { backgroundColor: colors.mediaScrim },
  middle: {
    flex: 1,
    alignItems: 'flex-start',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
  },
}));
