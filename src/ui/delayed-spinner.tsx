import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { sizes } from './theme/tokens';
import { useIsLoadingDelayOver } from './use-is-loading-delay-over';

interface DelayedSpinnerProps {
  color?: ColorName;
  /** Shows a large spinner in the centre of the remaining space. */
  shouldFill?: boolean;
}

/** Stays invisible at first, so that a quick load does not flash. */
export function DelayedSpinner({
  color = 'textSecondary',
  shouldFill = false,
}: DelayedSpinnerProps): ReactElement {
  const { colors } = useTheme();
  const isVisible = useIsLoadingDelayOver();
  return (
    <View style={[styles.container, shouldFill && styles.fill]}>
      {isVisible && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          color={colors[color]}
          size={shouldFill ? 'large' : 'small'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flexGrow: 1 },
});
