import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Action } from '../../../ui/action';
import { Button } from '../../../ui/button';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { radii, sizes, spacing } from '../../../ui/theme/tokens';
import { AreaBetweenBars } from './area-between-bars';

interface MediaCardProps {
  action: Action;
  children: ReactNode;
}

/** An opaque card over a picture. When large text does not fit, it scrolls above `action`. */
export function MediaCard({ action, children }: MediaCardProps): ReactElement {
  const styles = useStyles();
  return (
    <AreaBetweenBars alignment="center">
      <View style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Button {...action} variant="text" isCompact />
      </View>
    </AreaBetweenBars>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    paddingBottom: spacing.sm,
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
