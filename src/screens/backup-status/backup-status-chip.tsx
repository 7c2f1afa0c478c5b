import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '../../ui/chip';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsDemo } from '../shell/use-is-demo';
import { useStatusDescription } from './use-status-description';

/** Opens Backup Status. Hidden in the demo. */
export function BackupStatusChip(): ReactElement | null {
  const isDemo = useIsDemo();
  const isFocused = useIsFocused();
  const { chipLabel, title, icon, tone } = useStatusDescription();
  useAnnouncement(isFocused && !isDemo ? title : null);
  if (isDemo) return null;
  return (
    <Chip
      label={chipLabel}
      accessibilityLabel={`Backup status: ${chipLabel}`}
      icon={icon}
      tone={tone}
      onPress={() => router.push('/backup-status')}
    />
  );
}
