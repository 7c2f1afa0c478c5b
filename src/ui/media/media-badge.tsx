import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radii } from '../theme/tokens';
import { mediaSizes } from './media-tokens';

interface MediaBadgeProps {
  /** Pads the sides, which turns the disc into a pill. */
  hasText?: boolean;
  isError?: boolean;
  children: ReactNode;
}

/** A dark disc that keeps white content legible on any photo. */
export function MediaBadge({
  hasText = false,
  isError = false,
  children,
}: MediaBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, hasText && styles.pill, isError && styles.error]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: mediaSizes.badge,
    minHeight: mediaSizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
  pill: { paddingHorizontal: mediaSizes.overlayInset },
  error: { backgroundColor: colors.badgeError },
}));
