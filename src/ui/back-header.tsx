import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { sizes, spacing } from './theme/tokens';

export const BACK_ICON = Platform.OS === 'android' ? ArrowLeft : ChevronLeft;

interface BackHeaderProps {
  title?: string;
  /** Replaces the Back button, for example with Close during a selection. */
  leadingButton?: ComponentProps<typeof IconButton>;
  /** Trailing controls. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  leadingButton = { icon: BACK_ICON, label: 'Back', onPress: navigateBack },
  children,
}: BackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton {...leadingButton} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="bodyStrong" role="heading" numberOfLines={2} isTabular>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
