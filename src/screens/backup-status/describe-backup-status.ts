import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { BackupCounts, BackupStatus } from '../../domain/backup/backup-status';
import type { Clock } from '../../domain/ports/clock';
import { formatTime, toPhoneTime } from '../../ui/format/dates';
import { formatTimeRemaining } from '../../ui/format/durations';
import { formatBytes, formatCount, formatNumber } from '../../ui/format/numbers';
import type { Tone } from '../../ui/theme/colors';
import { REPOSITORY_PROBLEM_MESSAGES } from '../shell/describe-failure';

export interface StatusDescription {
  chipLabel: string;
  title: string;
  message?: string;
  icon: LucideIcon;
  tone: Tone;
}

/** The text of the Timeline chip, the Settings row and the Backup Status card. */
export function describeBackupStatus(
  { status, queuedCount, failedCount, pendingCount }: BackupCounts & { status: BackupStatus },
  clock: Clock,
): StatusDescription {
  switch (status.kind) {
    case 'unauthorized':
      return {
        chipLabel: 'Sign in again',
        title: 'Sign in again',
        message: 'GitHub access has ended. Your backups are still there.',
        icon: CircleAlert,
        tone: 'error',
      };
    case 'repositoryUnavailable':
      return {
        chipLabel: 'Backup stopped',
        title: 'Backup has stopped',
        message: REPOSITORY_PROBLEM_MESSAGES[status.problem],
        icon: CircleAlert,
        tone: 'error',
      };
    case 'permissionDenied':
      return {
        chipLabel: 'No access',
        title: 'Photo access is off',
        message: 'Allow access to back up your photos.',
        icon: CircleAlert,
        tone: 'warning',
      };
    case 'paused':
      return {
        chipLabel: 'Paused',
        title: 'Backup paused',
        message: `${formatCount(queuedCount)} waiting.`,
        icon: Pause,
        tone: 'neutral',
      };
    case 'offline':
      return {
        chipLabel: 'Offline',
        title: "You're offline",
        message: 'Backup continues when you reconnect.',
        icon: WifiOff,
        tone: 'neutral',
      };
    case 'cellularBlocked':
      return {
        chipLabel: 'Waiting for Wi-Fi',
        title: 'Waiting for Wi-Fi',
        message: `${formatCount(queuedCount)} waiting.`,
        icon: WifiOff,
        tone: 'warning',
      };
    case 'rateLimited': {
      const title = `Paused until ${formatTime(toPhoneTime(status.untilMs, clock))}`;
      return {
        chipLabel: title,
        title,
        message: 'GitHub asked for a break. Backup resumes then if the app is open.',
        icon: ClockIcon,
        tone: 'warning',
      };
    }
    case 'storageLow':
      return {
        chipLabel: 'Phone is full',
        title: 'Not enough space on this phone',
        message: `Free about ${formatBytes(status.requiredByteCount)} to continue.`,
        icon: CircleAlert,
        tone: 'warning',
      };
    case 'uploading': {
      const estimate =
        status.remainingMs === null ? '' : `${formatTimeRemaining(status.remainingMs)}. `;
      return {
        chipLabel: `${formatNumber(queuedCount)} left`,
        title: 'Backing up',
        message: `${estimate}Fastest with the app open.`,
        icon: CloudUpload,
        tone: 'accent',
      };
    }
    case 'scanning':
      return {
        chipLabel: 'Checking…',
        title: 'Looking for new photos',
        icon: ClockIcon,
        tone: 'neutral',
      };
    case 'retryScheduled':
      return {
        chipLabel: 'Retrying soon',
        title: `Trying again at ${formatTime(toPhoneTime(status.retryAtMs, clock))}`,
        message: "The last attempt didn't finish.",
        icon: ClockIcon,
        tone: 'warning',
      };
    case 'failed':
      return {
        chipLabel: `${formatNumber(failedCount)} failed`,
        title: `${formatCount(failedCount)} couldn't be backed\u00A0up`,
        icon: CircleAlert,
        tone: 'error',
      };
    case 'pending':
      return {
        chipLabel: `${formatNumber(pendingCount)} new`,
        title: `${formatCount(pendingCount)} not backed\u00A0up`,
        icon: CloudUpload,
        tone: 'neutral',
      };
    case 'complete':
      return {
        chipLabel: 'Backed up',
        title: status.isPartial
          ? 'Your chosen photos are backed\u00A0up'
          : 'Everything is backed\u00A0up',
        icon: CloudCheck,
        tone: 'accent',
      };
  }
}
