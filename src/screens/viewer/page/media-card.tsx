import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { radii, sizes, spacing } from '../../../ui/theme/tokens';

/** An opaque card for a message over a picture. */
export function MediaCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
