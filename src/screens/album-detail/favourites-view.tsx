import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../ui/back-header';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format/numbers';
import { IconButton } from '../../ui/icon-button';
import { MenuSheet } from '../../ui/sheet/menu-sheet';
import { CloudIndexGate, LIBRARY_ERROR_TITLE } from '../cloud/cloud-index-gate';
import { OfflineChip } from '../cloud/offline-chip';
import { SyncBanner } from '../cloud/sync-banner';
import { SelectionActions } from '../item-actions/selection-actions';
import { FAVOURITES_COLLECTION } from '../media-grid/collections';
import { MediaGrid } from '../media-grid/media-grid';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { AlbumHeading } from './album-heading';

const NAME = 'Favourites';

export function FavouritesView(): ReactElement {
  const { cloudLibrary } = useApp();
  const selection = useSelection();
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const summary = useLiveQuery(useLibrary().browser.querySummary(FAVOURITES_COLLECTION)).data;
  return (
    <>
      <SelectionHeader selection={selection} wholeCollection={FAVOURITES_COLLECTION}>
        <BackHeader title={isHeadingVisible ? undefined : NAME}>
          <OfflineChip />
          {summary && summary.itemCount > 0 && (
            <FavouritesMenu onSelect={() => selection.start()} />
          )}
        </BackHeader>
      </SelectionHeader>
      <SyncBanner />
      <MediaGrid
        collection={FAVOURITES_COLLECTION}
        selection={selection}
        header={
          summary && (
            <AlbumHeading
              name={NAME}
              caption={formatCount(summary.itemCount)}
              cover={summary.cover}
            />
          )
        }
        emptyState={
          <CloudIndexGate>
            <EmptyState
              icon={Heart}
              title="No favourites yet"
              message="Tap the heart on a photo or video to keep it here."
            />
          </CloudIndexGate>
        }
        errorTitle={LIBRARY_ERROR_TITLE}
        onRefresh={() => cloudLibrary.refresh()}
        onHeaderVisibilityChange={setIsHeadingVisible}
      />
      <SelectionActions
        selection={selection}
        actionNames={['favourite', 'addToAlbum', 'share', 'save', 'trash']}
      />
    </>
  );
}

function FavouritesMenu({ onSelect }: { onSelect: () => void }): ReactElement {
  const guard = useSignInGuard();
  const [isOpen, setIsOpen] = useState(false);
  const openRestore = (): void =>
    router.push({ pathname: '/restore', params: { scope: 'favourites' } });
  return (
    <>
      <IconButton icon={Ellipsis} label="Album options" onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { icon: CircleCheck, label: 'Select', onPress: onSelect },
          { icon: Download, label: 'Save album to phone', onPress: () => guard(openRestore) },
        ]}
      />
    </>
  );
}
