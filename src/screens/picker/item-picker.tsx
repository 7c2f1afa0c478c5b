import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatNumber } from '../../ui/format/numbers';
import { navigateBack } from '../../ui/navigate-back';
import { CloudIndexGate, LIBRARY_ERROR_TITLE } from '../cloud/cloud-index-gate';
import { useAddToAlbum } from '../item-actions/use-add-to-album';
import { CLOUD_COLLECTION, PHONE_COLLECTION } from '../media-grid/collections';
import { MediaGrid } from '../media-grid/media-grid';
import type { Selection } from '../media-grid/selection';
import { useSelectedCount, useSelection } from '../media-grid/use-selection';
import { AppBanner } from '../shell/app-banner';
import { useSignInGuard } from '../shell/sign-in-guard';
import { usePendingAction } from '../shell/use-pending-action';
import { PHONE_ERROR_TITLE, PhoneEmptyState } from '../timeline/phone-empty-state';
import { PhotoAccessGate } from '../timeline/photo-access-gate';
import { PickerHeader } from './picker-header';

interface ItemPickerProps {
  album: AlbumSummary;
  source: 'phone' | 'cloud';
}

export function ItemPicker({ album, source }: ItemPickerProps): ReactElement {
  const selection = useSelection('always');
  return (
    <>
      <PickerHeader title={`Add from ${source}`} albumName={album.name}>
        <AddButton album={album} selection={selection} />
      </PickerHeader>
      <AppBanner shouldShowLimitedAccess={source === 'phone'} />
      {source === 'phone' ? (
        <PhotoAccessGate>
          <MediaGrid
            collection={PHONE_COLLECTION}
            selection={selection}
            lockedAlbumId={album.id}
            emptyState={<PhoneEmptyState />}
            errorTitle={PHONE_ERROR_TITLE}
          />
        </PhotoAccessGate>
      ) : (
        <MediaGrid
          collection={CLOUD_COLLECTION}
          selection={selection}
          lockedAlbumId={album.id}
          emptyState={
            <CloudIndexGate>
              <EmptyState
                icon={Cloud}
                title="Nothing backed up yet"
                message="Backed-up photos appear here."
              />
            </CloudIndexGate>
          }
          errorTitle={LIBRARY_ERROR_TITLE}
        />
      )}
    </>
  );
}

function AddButton({
  album,
  selection,
}: {
  album: AlbumSummary;
  selection: Selection;
}): ReactElement {
  const guard = useSignInGuard();
  const addToAlbum = useAddToAlbum();
  const selectedCount = useSelectedCount(selection);
  const { isLoading, onPress } = usePendingAction(async () => {
    await addToAlbum(album, selection.getItemIds());
    navigateBack();
  });
  return (
    <Button
      label={selectedCount === 0 ? 'Add' : `Add ${formatNumber(selectedCount)}`}
      isCompact
      isDisabled={selectedCount === 0}
      isLoading={isLoading}
      onPress={() => guard(onPress)}
    />
  );
}
