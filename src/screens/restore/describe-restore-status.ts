import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Clock } from '../../domain/ports/clock';
import type { RestoreState } from '../../domain/restore/restore-engine';
import { formatTimeRemaining } from '../../ui/format/durations';
import { formatByteProgress, formatCount } from '../../ui/format/numbers';
import type { StatusSummary } from '../../ui/status-card';
import { describeFailure } from '../shell/describe-failure';

export function describeRestoreStatus(state: RestoreState, clock: Clock): StatusSummary {
  const { status, failedItemCount } = state;
  const progress = `${formatByteProgress(state.completedByteCount, state.totalByteCount)} done.`;
  switch (status.kind) {
    case 'restoring': {
      const estimate =
        status.remainingMs === null ? progress : `${formatTimeRemaining(status.remainingMs)}.`;
      return {
        icon: CloudDownload,
        tone: 'accent',
        title: 'Restoring',
        message: `${estimate} Keep the app open.`,
      };
    }
    case 'paused':
      return { icon: Pause, tone: 'neutral', title: 'Restore paused', message: progress };
    case 'offline':
      return {
        icon: WifiOff,
        tone: 'neutral',
        title: "You're offline",
        message: 'The restore continues when you reconnect.',
      };
    case 'cellularBlocked':
      return {
        icon: WifiOff,
        tone: 'warning',
        title: 'Waiting for Wi-Fi',
        message: 'Allowing cellular also applies to backups.',
      };
    case 'permissionDenied':
      return {
        icon: CircleAlert,
        tone: 'warning',
        title: 'Photo access is off',
        message: 'Allow access in Settings to save photos to this phone.',
      };
    case 'stopped':
      return {
        icon: CircleAlert,
        tone: 'error',
        title: 'Restore has stopped',
        message: describeFailure(status.failure, clock),
      };
    case 'idle':
    case 'finished':
      return failedItemCount > 0
        ? {
            icon: CircleAlert,
            tone: 'error',
            title: `${formatCount(failedItemCount)} couldn't be restored`,
            message: 'Everything else is on this phone.',
          }
        : {
            icon: CircleCheck,
            tone: 'accent',
            title: 'Restore complete',
            message: "Your photos are in this phone's library.",
          };
  }
}
