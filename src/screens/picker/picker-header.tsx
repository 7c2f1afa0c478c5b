import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { sizes, spacing } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface PickerHeaderProps {
  title: string;
  albumName: string;
  /** The confirming button. */
  children?: ReactNode;
}

export function PickerHeader({ title, albumName, children }: PickerHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const titles = (
    <View style={isLargeText ? styles.stackedTitles : styles.inlineTitles}>
      <AppText variant="bodyStrong" role="heading" isCentered={!isLargeText}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} isCentered={!isLargeText}>
        {albumName}
      </AppText>
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.button}>
          <Button label="Cancel" variant="text" isCompact onPress={navigateBack} />
        </View>
        {!isLargeText && titles}
        <View style={styles.button}>{children}</View>
      </View>
      {isLargeText && titles}
    </View>
  );
}

const MIN_BUTTON_WIDTH = 76;

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  button: { minWidth: MIN_BUTTON_WIDTH },
  inlineTitles: { flex: 1, paddingHorizontal: spacing.xs },
  stackedTitles: { paddingHorizontal: spacing.lg },
});
