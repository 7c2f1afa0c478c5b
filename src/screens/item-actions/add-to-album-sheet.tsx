import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ItemId } from '../../domain/library/library-item';
import { formatCount } from '../../ui/format/numbers';
import { Icon } from '../../ui/icon';
import { ActionRow } from '../../ui/list/rows';
import { LoadErrorState } from '../../ui/load-error-state';
import { Sheet, useCloseSheet } from '../../ui/sheet/sheet';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { radii, sizes } from '../../ui/theme/tokens';
import { ItemThumbnail } from '../media-grid/item-thumbnail';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { useRunAction } from '../shell/use-run-action';
import { AlbumNameForm } from './album-name-form';
import { useAddToAlbum } from './use-add-to-album';

interface AddToAlbumSheetProps {
  itemIds: ItemId[];
  onAdded: () => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function AddToAlbumSheet({ itemIds, onAdded, onClose }: AddToAlbumSheetProps): ReactElement {
  const { editor } = useApp();
  const runAction = useRunAction();
  const addToAlbum = useAddToAlbum();
  const [isNaming, setIsNaming] = useState(false);

  function addItems(album: { id: string; name: string }): void {
    runAction(async () => {
      await addToAlbum(album, itemIds);
      onAdded();
    });
  }

  return (
    <Sheet isOpen onClose={onClose} title={isNaming ? 'New album' : 'Add to album'}>
      {isNaming ? (
        <AlbumNameForm
          submitLabel="Create"
          onSubmit={async (name) => ({ id: await editor.createAlbum(name), name })}
          onSaved={addItems}
        />
      ) : (
        <AlbumChoices onChooseNew={() => setIsNaming(true)} onChoose={addItems} />
      )}
    </Sheet>
  );
}

interface AlbumChoicesProps {
  onChooseNew: () => void;
  onChoose: (album: { id: string; name: string }) => void;
}

function AlbumChoices({ onChooseNew, onChoose }: AlbumChoicesProps): ReactElement {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const albumsQuery = useLiveQuery(useLibrary().browser.queryAlbums());
  if (albumsQuery.isLoadingError) {
    return <LoadErrorState title="Couldn't load albums" onRetry={albumsQuery.refetch} />;
  }
  return (
    <>
      <ActionRow
        title="New album"
        color="accent"
        leading={
          <View style={[styles.cover, styles.newCover]}>
            <Icon icon={Plus} color="accent" />
          </View>
        }
        onPress={onChooseNew}
      />
      {albumsQuery.data?.map((album) => (
        <ActionRow
          key={album.id}
          title={album.name}
          subtitle={formatCount(album.itemCount)}
          leading={<ItemThumbnail item={album.cover} style={styles.cover} />}
          onPress={() => closeSheet(() => onChoose(album))}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { width: sizes.rowThumbnail, height: sizes.rowThumbnail, borderRadius: radii.sm },
  newCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
}));
