import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasLibraryAccess } from '../../domain/has-library-access';
import { CountGroup } from '../../ui/count-group';
import { formatRecentTime } from '../../ui/format/dates';
import { ListScreen } from '../../ui/list/list-screen';
import { ListSection } from '../../ui/list/list-section';
import { ValueRow } from '../../ui/list/rows';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { StatusCard } from '../../ui/status-card';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { usePagedLiveQuery } from '../shell/use-paged-live-query';
import { describeBackupStatus } from './describe-backup-status';
import { CurrentUploadSection, FailedUploadRow } from './upload-rows';
import { useBackupActions } from './use-backup-actions';

export function BackupStatusScreen(): ReactElement {
  const { backup } = useApp();
  const { rows, loadMoreRows } = usePagedLiveQuery((limit) => backup.queryFailedUploads(limit));
  return (
    <ListScreen
      title="Backup status"
      rowsTitle="Failed"
      rows={rows}
      getRowKey={({ item }) => item.id}
      renderRow={(failedUpload) => <FailedUploadRow {...failedUpload} />}
      onEndReached={loadMoreRows}
    >
      <BackupSummary />
    </ListScreen>
  );
}

function BackupSummary(): ReactElement {
  const { backup, services } = useApp();
  const { openAppSettings } = useCommonActions();
  const state = useStore(backup.state);
  const actions = useBackupActions(state);
  const { backedUpCount, queuedCount, failedCount, pendingCount, lastBackupAtMs, permission } =
    state;
  const totalCount = backedUpCount + queuedCount + failedCount + pendingCount;
  const hasPhotoAccess = hasLibraryAccess(permission);

  return (
    <>
      <StatusCard {...describeBackupStatus(state, services.clock)} {...actions}>
        <ProgressBar
          fraction={backedUpCount / Math.max(totalCount, 1)}
          accessibilityLabel="Backup progress"
        />
        <CountGroup
          counts={[
            { label: 'Backed up', count: backedUpCount },
            { label: 'Queued', count: queuedCount },
            { label: 'Failed', count: failedCount, isFailure: true },
          ]}
        />
      </StatusCard>
      {hasPhotoAccess && !state.hasLocationAccess && (
        <Notice
          icon={MapPinOff}
          tone="warning"
          message="Locations are missing from your backups, because this app isn't allowed to read where photos were taken."
          action={openAppSettings}
        />
      )}
      <CurrentUploadSection />
      {lastBackupAtMs !== null && (
        <ListSection>
          <ValueRow title="Last backup" value={formatRecentTime(lastBackupAtMs, services.clock)} />
        </ListSection>
      )}
    </>
  );
}
