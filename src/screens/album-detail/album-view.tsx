import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState, type ReactElement } from 'react';

import type { Collection } from '../../domain/library/collection';
import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { BackHeader } from '../../ui/back-header';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format/numbers';
import { openPicker } from '../albums/album-routes';
import { LIBRARY_ERROR_TITLE } from '../cloud/cloud-index-gate';
import { OfflineChip } from '../cloud/offline-chip';
import { SyncBanner } from '../cloud/sync-banner';
import { MediaGrid } from '../media-grid/media-grid';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { useApp } from '../shell/use-app';
import { AlbumHeading } from './album-heading';
import { AlbumMenu } from './album-menu';
import { AlbumSelectionActions } from './album-selection-actions';
import { describeAlbum } from './describe-album';

export function AlbumView({ album }: { album: AlbumSummary }): ReactElement {
  const { cloudLibrary } = useApp();
  const selection = useSelection();
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const collection = useMemo<Collection>(() => ({ type: 'album', albumId: album.id }), [album.id]);
  return (
    <>
      <SelectionHeader selection={selection} wholeCollection={collection}>
        <BackHeader title={isHeadingVisible ? undefined : album.name}>
          <OfflineChip />
          <AlbumMenu album={album} onSelect={() => selection.start()} />
        </BackHeader>
      </SelectionHeader>
      <SyncBanner fallback={<WaitingItemsBanner itemCount={album.waitingItemCount} />} />
      <MediaGrid
        collection={collection}
        selection={selection}
        header={
          <AlbumHeading name={album.name} caption={describeAlbum(album)} cover={album.cover} />
        }
        emptyState={
          <EmptyState
            icon={Images}
            title="Nothing here yet"
            actions={[
              { label: 'Add from phone', onPress: () => openPicker(album.id, 'phone') },
              { label: 'Add from cloud', onPress: () => openPicker(album.id, 'cloud') },
            ]}
          />
        }
        errorTitle={LIBRARY_ERROR_TITLE}
        onRefresh={() => cloudLibrary.refresh()}
        onHeaderVisibilityChange={setIsHeadingVisible}
      />
      <AlbumSelectionActions albumId={album.id} selection={selection} />
    </>
  );
}

function WaitingItemsBanner({ itemCount }: { itemCount: number }): ReactElement | null {
  if (itemCount === 0) return null;
  return (
    <Banner
      icon={CloudUpload}
      tone="accent"
      message={`${formatCount(itemCount)} will appear after ${itemCount === 1 ? "it's" : "they're"} backed up.`}
      action={{ label: 'View', onPress: () => router.push('/backup-status') }}
    />
  );
}
