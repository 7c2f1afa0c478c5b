import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme/create-themed-styles';
import { radii, spacing } from './theme/tokens';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
