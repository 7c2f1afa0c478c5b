import { router } from 'expo-router';

import { hasLibraryAccess } from '../../domain/has-library-access';
import type { ItemId } from '../../domain/library/library-item';
import { isTransferAllowed } from '../../domain/settings/settings-store';
import { formatCount } from '../../ui/format/numbers';
import { useToast } from '../../ui/toast/toast-provider';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';

/**
 * Returns a function that queues the items for restoring, and says when they will arrive.
 * It resolves with false when photo access is off.
 */
export function useSaveToPhone(): (itemIds: ItemId[]) => Promise<boolean> {
  const { backup, restore, connection, settings } = useApp();
  const { openAppSettings } = useCommonActions();
  const showToast = useToast();

  function describeSaving(itemCount: number): string {
    const { connectionType } = connection.getState();
    const items = formatCount(itemCount);
    if (isTransferAllowed(connectionType, settings.state.getState())) {
      return `Saving ${items} to this phone`;
    }
    return `${items} will be saved when you're ${connectionType === 'cellular' ? 'on Wi-Fi' : 'online'}`;
  }

  return async (itemIds) => {
    let { permission } = backup.state.getState();
    if (permission === 'undetermined') permission = await backup.requestPermission();
    if (!hasLibraryAccess(permission)) {
      showToast('Photo access is off', openAppSettings);
      return false;
    }
    const scope = { type: 'items', itemIds } as const;
    const { itemCount } = await restore.planRestore(scope);
    if (itemCount === 0) {
      showToast('Already on this phone');
      return true;
    }
    await restore.restoreItems(scope);
    showToast(describeSaving(itemCount), { label: 'View', onPress: () => router.push('/restore') });
    return true;
  };
}
