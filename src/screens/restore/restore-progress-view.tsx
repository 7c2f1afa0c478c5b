import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RestoreState } from '../../domain/restore/restore-engine';
import { Button } from '../../ui/button';
import { CountGroup } from '../../ui/count-group';
import { ListScreen } from '../../ui/list/list-screen';
import { ValueRow } from '../../ui/list/rows';
import { navigateBack } from '../../ui/navigate-back';
import { ProgressBar } from '../../ui/progress-bar';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { StatusCard, type StatusActions } from '../../ui/status-card';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { usePagedLiveQuery } from '../shell/use-paged-live-query';
import { useRunAction } from '../shell/use-run-action';
import { describeRestoreStatus } from './describe-restore-status';

export function RestoreProgressView(): ReactElement {
  const { restore, services } = useApp();
  const state = useStore(restore.state);
  const actions = useRestoreActions(state);
  const { rows, loadMoreRows } = usePagedLiveQuery((limit) => restore.queryFailedRestores(limit));
  return (
    <ListScreen
      title="Restore"
      rowsTitle="Not restored"
      rows={rows}
      getRowKey={({ hash }) => hash}
      renderRow={({ fileName, failure }) => (
        <ValueRow
          icon={FileX}
          title={fileName}
          subtitle={describeFailure(failure, services.clock)}
        />
      )}
      onEndReached={loadMoreRows}
    >
      <StatusCard {...describeRestoreStatus(state, services.clock)} {...actions}>
        <ProgressBar
          fraction={state.completedByteCount / Math.max(state.totalByteCount, 1)}
          accessibilityLabel="Restore progress"
        />
        <CountGroup
          counts={[
            { label: 'Restored', count: state.restoredItemCount },
            state.status.kind === 'finished'
              ? { label: 'Skipped', count: state.skippedItemCount }
              : { label: 'Waiting', count: countWaitingItems(state) },
            { label: 'Failed', count: state.failedItemCount, isFailure: true },
          ]}
        />
      </StatusCard>
      {state.status.kind !== 'finished' && <StopRestoreButton />}
    </ListScreen>
  );
}

function countWaitingItems(state: RestoreState): number {
  return (
    state.totalItemCount - state.restoredItemCount - state.skippedItemCount - state.failedItemCount
  );
}

function useRestoreActions({ status, failedItemCount }: RestoreState): StatusActions {
  const { backup, restore } = useApp();
  const runAction = useRunAction();
  const { allowCellular, openAppSettings, signInAgain } = useCommonActions();
  const resume = (): void => runAction(() => restore.resume());
  const pause = { label: 'Pause', onPress: () => runAction(() => restore.pause()) };
  const tryAgain = { label: 'Try again', onPress: resume };
  const done = {
    label: 'Done',
    onPress: () => {
      navigateBack();
      runAction(() => restore.clearQueue());
    },
  };

  async function resumeWithPermission(): Promise<void> {
    await backup.requestPermission();
    await restore.resume();
  }

  switch (status.kind) {
    case 'restoring':
    case 'offline':
      return { secondaryAction: pause };
    case 'paused':
      return { primaryAction: { label: 'Resume', onPress: resume } };
    case 'cellularBlocked':
      return { primaryAction: allowCellular, secondaryAction: pause };
    case 'permissionDenied':
      return {
        primaryAction: openAppSettings,
        secondaryAction: { label: 'Try again', onPress: () => runAction(resumeWithPermission) },
      };
    case 'stopped':
      return { primaryAction: status.failure.kind === 'unauthorized' ? signInAgain : tryAgain };
    case 'idle':
    case 'finished':
      return failedItemCount > 0
        ? { primaryAction: tryAgain, secondaryAction: done }
        : { primaryAction: done };
  }
}

function StopRestoreButton(): ReactElement {
  const { restore } = useApp();
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Stop restoring" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Stop restoring?"
        message="What has been restored stays on this phone. You can restore the rest later."
        confirmLabel="Stop"
        isDestructive
        onConfirm={() => runAction(() => restore.clearQueue())}
      />
    </>
  );
}
