import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RestoreScope } from '../../domain/restore/queue/list-scope-items';
import type { RestorePlan } from '../../domain/restore/restore-engine';
import { BackHeader } from '../../ui/back-header';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { formatBytes, formatCount } from '../../ui/format/numbers';
import { ListSection } from '../../ui/list/list-section';
import { ValueRow } from '../../ui/list/rows';
import { Notice } from '../../ui/notice';
import { StatusCard } from '../../ui/status-card';
import { useApp } from '../shell/use-app';
import { usePendingAction } from '../shell/use-pending-action';

const TITLES: Record<RestoreScope['type'], string> = {
  everything: 'Restore everything',
  favourites: 'Restore your favourites',
  album: 'Restore this album',
  items: 'Restore these items',
};

interface RestorePlanFormProps {
  scope: RestoreScope;
  plan: RestorePlan;
  onStart: () => void;
}

export function RestorePlanForm({ scope, plan, onStart }: RestorePlanFormProps): ReactElement {
  const { backup, connection, restore } = useApp();
  const isOffline = useStore(connection, ({ connectionType }) => connectionType === 'offline');
  const missingByteCount = plan.byteCount - plan.freeByteCount;

  const startAction = usePendingAction(async () => {
    if (backup.state.getState().permission === 'undetermined') await backup.requestPermission();
    await restore.restoreItems(scope);
    onStart();
  });

  return (
    <FormScreen
      isGrouped
      header={<BackHeader title="Restore" />}
      footer={<Button label={`Restore ${formatCount(plan.itemCount)}`} {...startAction} />}
    >
      <StatusCard
        icon={CloudDownload}
        tone="accent"
        title={TITLES[scope.type]}
        message="Saves your backed-up photos and videos to this phone's library. Each file is checked first, and anything already here is skipped."
      />
      {missingByteCount > 0 && (
        <Notice
          icon={CircleAlert}
          tone="warning"
          message={`Not everything will fit. Free about ${formatBytes(missingByteCount)}, or the restore stops when the phone is full.`}
        />
      )}
      {isOffline && (
        <Notice
          icon={WifiOff}
          tone="neutral"
          message="You're offline. The restore starts when you reconnect."
        />
      )}
      <ListSection>
        <ValueRow title="To restore" value={formatCount(plan.itemCount)} />
        {plan.onPhoneItemCount > 0 && (
          <ValueRow title="Already here" value={formatCount(plan.onPhoneItemCount)} />
        )}
        <ValueRow title="Download size" value={formatBytes(plan.byteCount)} />
        <ValueRow title="Free space" value={formatBytes(plan.freeByteCount)} />
      </ListSection>
    </FormScreen>
  );
}
