import type { ReactElement } from 'react';

import { getToday } from '../../ui/format/dates';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { BackupStatusChip } from '../backup-status/backup-status-chip';
import { SelectionActions } from '../item-actions/selection-actions';
import { PHONE_COLLECTION } from '../media-grid/collections';
import { MediaGrid } from '../media-grid/media-grid';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { SearchButton } from '../search/search-button';
import { AppBanner } from '../shell/app-banner';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { OnThisDay } from './on-this-day';
import { PHONE_ERROR_TITLE, PhoneEmptyState } from './phone-empty-state';
import { PhotoAccessGate } from './photo-access-gate';

export function TimelineScreen(): ReactElement {
  const { backup, cloudLibrary, services } = useApp();
  const memoriesQuery = useLiveQuery(useLibrary().browser.queryMemories(getToday(services.clock)));
  const selection = useSelection();
  return (
    <Screen>
      <SelectionHeader selection={selection}>
        <TabHeader title="Timeline" trailingButton={<SearchButton />}>
          <BackupStatusChip />
        </TabHeader>
      </SelectionHeader>
      <AppBanner shouldShowLimitedAccess />
      <PhotoAccessGate>
        <MediaGrid
          collection={PHONE_COLLECTION}
          selection={selection}
          header={<OnThisDay memories={memoriesQuery.data ?? []} />}
          isHeaderLoading={memoriesQuery.isPending}
          emptyState={<PhoneEmptyState shouldOfferRestore />}
          errorTitle={PHONE_ERROR_TITLE}
          shouldShowBackupState
          isAboveTabBar
          onRefresh={() => Promise.all([backup.scanLibrary(), cloudLibrary.refresh()])}
        />
      </PhotoAccessGate>
      <SelectionActions selection={selection} actionNames={['favourite', 'addToAlbum', 'share']} />
    </Screen>
  );
}
