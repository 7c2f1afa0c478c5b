import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { useTheme } from '../../../ui/theme/theme';
import { radii, spacing } from '../../../ui/theme/tokens';
import { useIsLoadingDelayOver } from '../../../ui/use-is-loading-delay-over';

/** A spinner on a disc, legible on any picture. It appears late, so a quick load does not flash. */
export function MediaSpinner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const isVisible = useIsLoadingDelayOver();
  if (!isVisible) return null;
  return (
    <View style={styles.disc}>
      <ActivityIndicator aria-label="Loading" color={colors.onMedia} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
