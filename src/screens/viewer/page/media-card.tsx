import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { radii, sizes, spacing } from '../../../ui/theme/tokens';
import { AreaBetweenBars } from './area-between-bars';

/** An opaque card for a message over a picture. It scrolls when large text does not fit. */
export function MediaCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <AreaBetweenBars alignment="center">
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </AreaBetweenBars>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
