import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RestoreState } from '../../domain/restore/restore-engine';
import { formatRecentTime } from '../../ui/format/dates';
import { formatBytes, formatCount, formatNumber } from '../../ui/format/numbers';
import { ListSection } from '../../ui/list/list-section';
import { NavigationRow, ValueRow } from '../../ui/list/rows';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

function describeRestoreProgress({
  status,
  restoredItemCount,
  totalItemCount,
}: RestoreState): string | undefined {
  if (status.kind === 'idle') return undefined;
  return `${formatNumber(restoredItemCount)} of ${formatNumber(totalItemCount)} restored`;
}

export function LibrarySection(): ReactElement {
  const { restore, verifier, services } = useApp();
  const guard = useSignInGuard();
  const { data: totals } = useLiveQuery(useLibrary().browser.queryCloudTotals());
  const restoreProgress = useStore(restore.state, describeRestoreProgress);
  const lastCheckAtMs = useStore(verifier.state, (state) => state.lastReport?.finishedAtMs);
  return (
    <ListSection title="Your library">
      <ValueRow
        icon={HardDrive}
        title="Storage used"
        value={totals && formatBytes(totals.byteCount)}
      />
      <NavigationRow
        icon={CloudDownload}
        title="Restore to this phone"
        subtitle={restoreProgress}
        onPress={() => guard(() => router.push('/restore'))}
      />
      <NavigationRow
        icon={ShieldCheck}
        title="Verify backup"
        subtitle={
          lastCheckAtMs === undefined
            ? undefined
            : `Last checked: ${formatRecentTime(lastCheckAtMs, services.clock)}`
        }
        onPress={() => guard(() => router.push('/verify'))}
      />
      <NavigationRow
        icon={Trash}
        title="Trash"
        value={totals?.trashedItemCount ? formatCount(totals.trashedItemCount) : undefined}
        onPress={() => router.push('/trash')}
      />
    </ListSection>
  );
}
