import Images from 'lucide-react-native/icons/images';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';

import type { Collection } from '../../domain/library/collection';
import type { LibraryItem } from '../../domain/library/library-item';
import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { useToast } from '../../ui/toast/toast-provider';
import { LIBRARY_ERROR_TITLE } from '../cloud/cloud-index-gate';
import { MediaGrid } from '../media-grid/media-grid';
import { useSelection } from '../media-grid/use-selection';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';
import { PickerHeader } from './picker-header';

export function CoverPicker({ album }: { album: AlbumSummary }): ReactElement {
  const { editor } = useApp();
  const guard = useSignInGuard();
  const runAction = useRunAction();
  const showToast = useToast();
  const selection = useSelection('never');
  const hasClosedRef = useRef(false);
  const albumId = album.id;
  const collection = useMemo<Collection>(() => ({ type: 'album', albumId }), [albumId]);

  const setCover = useCallback(
    (item: LibraryItem) =>
      guard(() =>
        runAction(async () => {
          await editor.setAlbumCover(albumId, item.id);
          // A double tap would otherwise close the album as well.
          if (hasClosedRef.current) return;
          hasClosedRef.current = true;
          navigateBack();
          showToast('Cover updated');
        }),
      ),
    [albumId, editor, guard, runAction, showToast],
  );

  return (
    <>
      <PickerHeader title="Set cover" albumName={album.name} />
      <MediaGrid
        collection={collection}
        selection={selection}
        emptyState={
          <EmptyState
            icon={Images}
            title="Nothing here yet"
            message="Add items to this album first."
          />
        }
        errorTitle={LIBRARY_ERROR_TITLE}
        onPressItem={setCover}
      />
    </>
  );
}
