import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';
import { AlbumLoader } from '../album-detail/album-loader';
import type { PickerMode } from '../albums/album-routes';
import { CoverPicker } from './cover-picker';
import { ItemPicker } from './item-picker';

export function PickerScreen(): ReactElement {
  const { albumId = '', mode } = useLocalSearchParams<{ albumId?: string; mode?: PickerMode }>();
  return (
    <Screen>
      <AlbumLoader
        albumId={albumId}
        renderAlbum={(album) =>
          mode === 'cover' ? (
            <CoverPicker album={album} />
          ) : (
            <ItemPicker album={album} source={mode === 'cloud' ? 'cloud' : 'phone'} />
          )
        }
      />
    </Screen>
  );
}
