import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet/sheet';
import { TabHeader } from '../../ui/tab-header';
import { CloudIndexGate } from '../cloud/cloud-index-gate';
import { OfflineChip } from '../cloud/offline-chip';
import { SyncBanner } from '../cloud/sync-banner';
import { AlbumNameForm } from '../item-actions/album-name-form';
import { FAVOURITES_COLLECTION } from '../media-grid/collections';
import { RefreshableView } from '../media-grid/refreshable-view';
import { useRefreshControl } from '../media-grid/use-refresh-control';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import type { AlbumCardContent } from './album-card';
import { AlbumList, AlbumListPlaceholder } from './album-list';
import { FAVOURITES_ID, openAlbum } from './album-routes';

const ERROR_TITLE = "Couldn't load albums";

export function AlbumsScreen(): ReactElement {
  const { editor } = useApp();
  const guard = useSignInGuard();
  const [isNaming, setIsNaming] = useState(false);
  const startNaming = (): void => guard(() => setIsNaming(true));
  return (
    <Screen>
      <TabHeader title="Albums">
        <OfflineChip />
        <Chip icon={Plus} label="New album" tone="accent" onPress={startNaming} />
      </TabHeader>
      <SyncBanner />
      <AlbumsContent onCreateAlbum={startNaming} />
      <Sheet isOpen={isNaming} onClose={() => setIsNaming(false)} title="New album">
        <AlbumNameForm
          submitLabel="Create"
          onSubmit={(name) => editor.createAlbum(name)}
          onSaved={openAlbum}
        />
      </Sheet>
    </Screen>
  );
}

function AlbumsContent({ onCreateAlbum }: { onCreateAlbum: () => void }): ReactElement {
  const { cloudLibrary } = useApp();
  const { browser } = useLibrary();
  const refreshControl = useRefreshControl(() => cloudLibrary.refresh());
  const albumsQuery = useLiveQuery(browser.queryAlbums());
  const favouritesQuery = useLiveQuery(browser.querySummary(FAVOURITES_COLLECTION));

  if (albumsQuery.isLoadingError || favouritesQuery.isLoadingError) {
    return (
      <LoadErrorState
        title={ERROR_TITLE}
        onRetry={() => Promise.all([albumsQuery.refetch(), favouritesQuery.refetch()])}
      />
    );
  }
  if (!albumsQuery.data || !favouritesQuery.data) return <AlbumListPlaceholder />;

  const favourites: AlbumCardContent = {
    ...favouritesQuery.data,
    id: FAVOURITES_ID,
    name: 'Favourites',
    hasPendingEdits: false,
  };
  const albums = favourites.itemCount > 0 ? [favourites, ...albumsQuery.data] : albumsQuery.data;
  if (albums.length > 0) return <AlbumList albums={albums} refreshControl={refreshControl} />;
  return (
    <RefreshableView testID="album-list" refreshControl={refreshControl}>
      <CloudIndexGate errorTitle={ERROR_TITLE} placeholder={<AlbumListPlaceholder />}>
        <EmptyState
          icon={Library}
          title="No albums yet"
          message="Albums follow you to every phone you sign&nbsp;in&nbsp;on."
          actions={[{ label: 'New album', onPress: onCreateAlbum }]}
        />
      </CloudIndexGate>
    </RefreshableView>
  );
}
