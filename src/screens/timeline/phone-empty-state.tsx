import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format/numbers';
import { LoadErrorState } from '../../ui/load-error-state';
import { GridPlaceholder } from '../media-grid/grid-placeholder';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

export const PHONE_ERROR_TITLE = "Couldn't load your photos";

const TITLE = 'No photos on this phone';

/** For a grid of the phone's library that has no items. */
export function PhoneEmptyState({
  shouldOfferRestore = false,
}: {
  shouldOfferRestore?: boolean;
}): ReactElement {
  const { backup } = useApp();
  const hasScanned = useStore(backup.state, (state) => state.hasScanned);
  const hasScanFailed = useStore(backup.state, (state) => state.hasScanFailed);
  // The engine can count new items before the grid has read them.
  const hasCountedItems = useStore(
    backup.state,
    (state) => state.backedUpCount + state.queuedCount + state.pendingCount > 0,
  );
  // Under limited access, the phone can hold photos that the app does not see.
  const hasFullAccess = useStore(backup.state, (state) => state.permission === 'granted');
  const cloudItemCount = useLiveQuery(useLibrary().browser.queryCloudTotals()).data?.itemCount ?? 0;

  if (hasScanFailed) {
    return <LoadErrorState title={PHONE_ERROR_TITLE} onRetry={() => backup.scanLibrary()} />;
  }
  if (!hasScanned || hasCountedItems) return <GridPlaceholder />;
  if (shouldOfferRestore && hasFullAccess && cloudItemCount > 0) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={TITLE}
        message={`Your backup has ${formatCount(cloudItemCount)} that you can bring to this phone.`}
        actions={[
          { label: 'Restore from backup', onPress: () => router.push('/restore') },
          { label: 'Browse your backup', onPress: () => router.navigate('/cloud') },
        ]}
      />
    );
  }
  return (
    <EmptyState icon={Images} title={TITLE} message="New photos and videos will appear here." />
  );
}
