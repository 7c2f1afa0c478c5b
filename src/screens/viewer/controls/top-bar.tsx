import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryItem } from '../../../domain/library/library-item';
import { AppText } from '../../../ui/app-text';
import { BACK_ICON } from '../../../ui/back-header';
import { formatDate, formatTime } from '../../../ui/format/dates';
import { IconButton } from '../../../ui/icon-button';
import { sizes, spacing } from '../../../ui/theme/tokens';
import { useBackupDescription } from './use-backup-description';

interface TopBarProps {
  item: LibraryItem;
  onBack: () => void;
  /** Trailing controls. */
  children: ReactNode;
}

export function TopBar({ item, onBack, children }: TopBarProps): ReactElement {
  const backupLabel = useBackupDescription(item).label;
  return (
    <View style={styles.bar}>
      <IconButton icon={BACK_ICON} label="Back" color="onMedia" onPress={onBack} />
      <View accessible role="heading" style={styles.title}>
        <AppText variant="bodyStrong" color="onMedia">
          {formatDate(item)}
        </AppText>
        <AppText variant="caption" color="onMedia" isTabular>
          {`${formatTime(item)} · ${backupLabel}`}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  title: { flex: 1 },
});
