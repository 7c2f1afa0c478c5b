import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Clock } from '../../domain/ports/clock';
import type { VerifyState } from '../../domain/restore/backup-verifier';
import type { DamagedItem } from '../../domain/restore/verify/damaged-items';
import type { CheckKind, CheckReport } from '../../domain/restore/verify/stored-check';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import type { StatusSummary } from '../../ui/status-card';
import { describeFailure } from '../shell/describe-failure';

export type Check = NonNullable<VerifyState['check']>;

export const CHECK_LABELS: Record<CheckKind, string> = { quick: 'Quick check', full: 'Full check' };

export function describeCheck(check: Check, clock: Clock): StatusSummary {
  const progress = `${formatNumber(check.checkedItemCount)} of ${formatCount(check.totalItemCount)} checked.`;
  switch (check.status) {
    case 'running':
      return {
        icon: Shield,
        tone: 'accent',
        title: 'Checking your backup',
        message: `${progress} Keep the app open.`,
      };
    case 'paused':
      return { icon: Pause, tone: 'neutral', title: 'Check paused', message: progress };
    case 'offline':
      return {
        icon: WifiOff,
        tone: 'neutral',
        title: "You're offline",
        message: 'The check continues when you reconnect.',
      };
    case 'cellularBlocked':
      return {
        icon: WifiOff,
        tone: 'warning',
        title: 'Waiting for Wi-Fi',
        message: 'A full check downloads everything. Allowing cellular also applies to backups.',
      };
    case 'stopped':
      return {
        icon: CircleAlert,
        tone: 'error',
        title: 'The check has stopped',
        message: describeFailure(check.failure ?? { kind: 'unknown' }, clock),
      };
  }
}

/** `hasDamagedItems` is the current state: repairs continue after `report` was written. */
export function describeReport(
  report: CheckReport | null,
  hasDamagedItems: boolean,
): StatusSummary {
  if (hasDamagedItems && !report?.damagedItemCount) {
    return {
      icon: ShieldAlert,
      tone: 'error',
      title: 'Some files need repair',
      message: "The files below couldn't be read from your backup. Run a check to repair them.",
    };
  }
  if (!report) {
    return {
      icon: Shield,
      tone: 'neutral',
      title: 'Not checked yet',
      message: 'Find out whether everything can be restored, before you need it.',
    };
  }
  const { kind, checkedItemCount, damagedItemCount, invalidRecordCount } = report;
  const checkedItems = formatCount(checkedItemCount);
  if (hasDamagedItems) {
    return {
      icon: ShieldAlert,
      tone: 'error',
      title: 'Some files need repair',
      message: `${formatNumber(damagedItemCount)} of ${checkedItems} had a missing or damaged file. Those not yet repaired are listed below.`,
    };
  }
  if (invalidRecordCount > 0) {
    return {
      icon: ShieldAlert,
      tone: 'warning',
      title: "Some items couldn't be checked",
      message: `${formatCount(invalidRecordCount, 'entry', 'entries')} in your library's index can't be read. Everything else is in place.`,
    };
  }
  if (damagedItemCount > 0) {
    return {
      icon: ShieldCheck,
      tone: 'accent',
      title: 'Your backup is repaired',
      message: `The last check found problems with ${formatCount(damagedItemCount)}. None remain.`,
    };
  }
  return {
    icon: ShieldCheck,
    tone: 'accent',
    title: 'No problems found',
    message:
      kind === 'full'
        ? `${checkedItems} downloaded and compared, byte for byte.`
        : `${checkedItems} checked. Every file is on GitHub.`,
  };
}

function describeRemedy({ isOnPhone, isQueued }: DamagedItem): string {
  if (isQueued) return 'Queued to upload again from this phone.';
  return isOnPhone
    ? 'Run a check to upload it again from this phone.'
    : 'Run this check on a phone that has the original.';
}

export function describeDamage(item: DamagedItem): string {
  const subject = item.isThumbnailOnly ? 'Only the preview' : 'The file';
  const problem = item.problem === 'missing' ? 'missing' : 'damaged';
  return `${subject} is ${problem}. ${describeRemedy(item)}`;
}
