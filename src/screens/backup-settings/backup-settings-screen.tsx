import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { formatApproximateBytes, formatCount } from '../../ui/format/numbers';
import { FormScreen } from '../../ui/form-screen';
import { Notice } from '../../ui/notice';
import { PageTitle } from '../../ui/page-title';
import { spacing } from '../../ui/theme/tokens';
import { QualitySection, ScheduleSection, ScopeSection } from '../settings/backup-sections';
import { useApp } from '../shell/use-app';
import { usePendingAction } from '../shell/use-pending-action';

const LIMITS_NOTICE =
  'GitHub is built for code, not backups. It recommends small repositories and can limit or remove very large ones. Your photos are private, but not end-to-end encrypted. Keep another copy.';

export function BackupSettingsScreen(): ReactElement {
  const { account, backup, settings } = useApp();
  const isScopeEmpty = useStore(
    settings.state,
    ({ scope, scopeAlbumIds }) => scope === 'albums' && scopeAlbumIds.length === 0,
  );

  const startAction = usePendingAction(async () => {
    await backup.requestPermission();
    await account.completeFirstRun();
    await backup.backUpNow();
  });
  const skipAction = usePendingAction(async () => {
    await settings.updateSettings({ autoBackup: false });
    await account.completeFirstRun();
  });

  return (
    <FormScreen
      isGrouped
      footer={
        <>
          <BackupEstimate />
          <View style={styles.buttons}>
            <Button label="Start backup" isDisabled={isScopeEmpty} {...startAction} />
            <Button label="Not now" variant="text" {...skipAction} />
          </View>
        </>
      }
    >
      <View style={styles.introduction}>
        <PageTitle title="Choose what to back&nbsp;up" />
        <Notice icon={Info} tone="warning" message={LIMITS_NOTICE} />
      </View>
      <ScopeSection />
      <QualitySection />
      <ScheduleSection />
    </FormScreen>
  );
}

/** Shows nothing until the user has allowed photo access. */
function BackupEstimate(): ReactElement | null {
  const { backup, settings } = useApp();
  const { scope, scopeAlbumIds, excludedAlbumIds, quality } = useStore(settings.state);
  const permission = useStore(backup.state, (state) => state.permission);
  const { data: estimate } = useQuery({
    queryKey: ['backupEstimate', permission, scope, scopeAlbumIds, excludedAlbumIds, quality],
    queryFn: () => backup.estimateBackup(),
    placeholderData: keepPreviousData,
  });
  if (!estimate) return null;
  return (
    <AppText variant="bodySmall" color="textSecondary" isCentered isTabular>
      {`${formatCount(estimate.itemCount)} · about ${formatApproximateBytes(estimate.byteCount)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg, marginTop: spacing.lg },
  buttons: { gap: spacing.xs },
});
