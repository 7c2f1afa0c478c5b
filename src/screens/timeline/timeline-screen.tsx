import type { ReactElement } from 'react';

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
import { OnThisDay } from './on-this-day';
import { PHONE_ERROR_TITLE, PhoneEmptyState } from './phone-empty-state';
import { PhotoAccessGate } from './photo-access-gate';

export function TimelineScreen(): ReactElement {
  const { backup, cloudLibrary } = useApp();
  const selection = useSelection();
  return (
    <Screen>
      <SelectionHeader selection={selection}>
        <TabHeader title="Timeline">
          <BackupStatusChip />
          <SearchButton />
        </TabHeader>
      </SelectionHeader>
      <AppBanner shouldShowLimitedAccess />
      <PhotoAccessGate>
        <MediaGrid
          collection={PHONE_COLLECTION}
          selection={selection}
          header={<OnThisDay />}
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
