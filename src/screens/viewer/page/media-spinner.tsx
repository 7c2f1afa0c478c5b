import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { useTheme } from '../../../ui/theme/theme';
import { durationsMs, radii, spacing } from '../../../ui/theme/tokens';

/** A spinner on a disc, legible on any picture. It appears late, so a quick load does not flash. */
export function MediaSpinner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsVisible, durationsMs.loadingDelay, true);
    return () => clearTimeout(timer);
  }, []);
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
