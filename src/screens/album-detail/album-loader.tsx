import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';

import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { BackHeader } from '../../ui/back-header';
import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { navigateBack } from '../../ui/navigate-back';
import { CloudIndexGate } from '../cloud/cloud-index-gate';
import { GridPlaceholder } from '../media-grid/grid-placeholder';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

const ERROR_TITLE = "Couldn't load this album";

interface AlbumLoaderProps {
  albumId: string;
  renderAlbum: (album: AlbumSummary) => ReactElement;
}

/** The content of a screen that needs an album, which another device can delete at any time. */
export function AlbumLoader({ albumId, renderAlbum }: AlbumLoaderProps): ReactElement {
  const albumQuery = useLiveQuery(useLibrary().browser.queryAlbum(albumId));
  if (albumQuery.data) return renderAlbum(albumQuery.data);
  return (
    <>
      <BackHeader />
      {albumQuery.isPending && <GridPlaceholder />}
      {albumQuery.isLoadingError && (
        <LoadErrorState title={ERROR_TITLE} onRetry={albumQuery.refetch} />
      )}
      {albumQuery.data === null && (
        <CloudIndexGate errorTitle={ERROR_TITLE}>
          <EmptyState
            icon={Library}
            tone="neutral"
            title="This album was deleted"
            message="Its items stay backed up."
            actions={[{ label: 'Go back', onPress: navigateBack }]}
          />
        </CloudIndexGate>
      )}
    </>
  );
}
