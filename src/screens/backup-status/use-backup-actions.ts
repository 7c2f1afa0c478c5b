import { useStore } from 'zustand';

import type { BackupState } from '../../domain/backup/backup-scheduler';
import type { RepositoryProblem } from '../../domain/failure';
import type { Action } from '../../ui/action';
import type { StatusActions } from '../../ui/status-card';
import { useToast } from '../../ui/toast/toast-provider';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { useOpenUrl } from '../shell/use-open-url';
import { useRunAction } from '../shell/use-run-action';

/** The remedy for the current status, and Pause while work is queued. */
export function useBackupActions({ status, queuedCount, permission }: BackupState): StatusActions {
  const { account, backup, cloudLibrary, repositorySetup, services, settings } = useApp();
  const { signInAgain, openAppSettings } = useCommonActions();
  const runAction = useRunAction();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const repositoryUrl = useStore(account.state, (state) => state.repositoryUrl);

  function createAction(label: string, action: () => Promise<unknown>): Action {
    return { label, onPress: () => runAction(action) };
  }

  async function checkRepository(): Promise<void> {
    await cloudLibrary.sync();
    await backup.retryUploads();
  }

  async function recoverIndex(): Promise<void> {
    await cloudLibrary.recoverIndex();
    await backup.retryUploads();
  }

  async function createRepository(): Promise<void> {
    await repositorySetup.run();
    const { failure } = repositorySetup.state.getState();
    if (failure) showToast(describeFailure(failure, services.clock));
    else await backup.backUpNow();
  }

  function getRepositoryRemedy(problem: RepositoryProblem): Action | undefined {
    if (problem === 'deleted') return createAction('Start a new library', createRepository);
    if (problem === 'unreadableIndex') return createAction('Recover from history', recoverIndex);
    if (problem === 'needsNewerApp' || repositoryUrl === null) return undefined;
    return { label: 'Open on GitHub', onPress: () => openUrl(repositoryUrl) };
  }

  function getRemedy(): Action | undefined {
    switch (status.kind) {
      case 'unauthorized':
        return signInAgain;
      case 'repositoryUnavailable':
        return getRepositoryRemedy(status.problem);
      case 'permissionDenied':
        return permission === 'undetermined'
          ? createAction('Allow access', () => backup.requestPermission())
          : openAppSettings;
      case 'paused':
        return createAction('Resume', () => backup.resume());
      case 'cellularBlocked':
        return createAction('Back up over cellular', () =>
          settings.updateSettings({ allowCellular: true }),
        );
      case 'storageLow':
        return createAction('Try again', () => backup.retryUploads());
      case 'retryScheduled':
        return createAction('Retry now', () => backup.retryUploads());
      case 'failed':
        return createAction('Retry all', () => backup.retryUploads());
      case 'pending':
        return createAction('Back up now', () => backup.backUpNow());
      case 'offline':
      case 'rateLimited':
      case 'uploading':
      case 'scanning':
      case 'complete':
        return undefined;
    }
  }

  function getSecondaryAction(): Action | undefined {
    switch (status.kind) {
      case 'repositoryUnavailable':
        return createAction('Check again', checkRepository);
      // These statuses take precedence over `paused`, so Pause would appear to do nothing.
      case 'unauthorized':
      case 'permissionDenied':
      case 'paused':
        return undefined;
      default:
        return queuedCount > 0 ? createAction('Pause', () => backup.pause()) : undefined;
    }
  }

  return { primaryAction: getRemedy(), secondaryAction: getSecondaryAction() };
}
