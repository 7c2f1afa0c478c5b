import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from './clamp';
import { createThemedStyles } from './theme/create-themed-styles';
import { radii, sizes } from './theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  isThin?: boolean;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  isThin = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, isThin && styles.thin]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: sizes.progressBar,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  thin: { height: sizes.progressBarThin },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
