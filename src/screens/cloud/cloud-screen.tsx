import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { formatBytes, formatCount } from '../../ui/format/numbers';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { SelectionActions } from '../item-actions/selection-actions';
import { CLOUD_COLLECTION } from '../media-grid/collections';
import { MediaGrid } from '../media-grid/media-grid';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { SearchButton } from '../search/search-button';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { useRunAction } from '../shell/use-run-action';
import { CloudIndexGate, LIBRARY_ERROR_TITLE } from './cloud-index-gate';
import { OfflineChip } from './offline-chip';
import { SyncBanner } from './sync-banner';

export function CloudScreen(): ReactElement {
  const { cloudLibrary } = useApp();
  const selection = useSelection();
  return (
    <Screen>
      <SelectionHeader selection={selection}>
        <CloudHeader />
      </SelectionHeader>
      <SyncBanner />
      <MediaGrid
        collection={CLOUD_COLLECTION}
        selection={selection}
        emptyState={
          <CloudIndexGate>
            <CloudEmptyState />
          </CloudIndexGate>
        }
        errorTitle={LIBRARY_ERROR_TITLE}
        isAboveTabBar
        onRefresh={() => cloudLibrary.refresh()}
      />
      <SelectionActions
        selection={selection}
        actionNames={['favourite', 'addToAlbum', 'share', 'save', 'trash']}
      />
    </Screen>
  );
}

function CloudHeader(): ReactElement {
  const totals = useLiveQuery(useLibrary().browser.queryCloudTotals()).data;
  const caption = totals?.itemCount
    ? `${formatCount(totals.itemCount)} · ${formatBytes(totals.byteCount)}`
    : undefined;
  return (
    <TabHeader title="Cloud" caption={caption} trailingButton={<SearchButton />}>
      <OfflineChip />
    </TabHeader>
  );
}

function CloudEmptyState(): ReactElement {
  const { backup } = useApp();
  const runAction = useRunAction();

  /** Backup Status then shows the progress, or why there is none. */
  async function startBackup(): Promise<void> {
    if (backup.state.getState().permission === 'undetermined') await backup.requestPermission();
    router.push('/backup-status');
    await backup.backUpNow();
  }

  return (
    <EmptyState
      icon={Cloud}
      title="Nothing backed up yet"
      message="Backed-up photos appear here."
      actions={[{ label: 'Back up now', onPress: () => runAction(startBackup) }]}
    />
  );
}
