import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';
import { FAVOURITES_ID } from '../albums/album-routes';
import { AlbumLoader } from './album-loader';
import { AlbumView } from './album-view';
import { FavouritesView } from './favourites-view';

export function AlbumDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      {id === FAVOURITES_ID ? (
        <FavouritesView />
      ) : (
        <AlbumLoader albumId={id} renderAlbum={(album) => <AlbumView album={album} />} />
      )}
    </Screen>
  );
}
