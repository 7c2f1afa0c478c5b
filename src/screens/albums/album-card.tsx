import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { formatCount } from '../../ui/format/numbers';
import { Icon } from '../../ui/icon';
import { MediaBadge } from '../../ui/media/media-badge';
import { mediaSizes } from '../../ui/media/media-tokens';
import { radii, spacing } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ItemThumbnail } from '../media-grid/item-thumbnail';
import { FAVOURITES_ID, openAlbum } from './album-routes';

export type AlbumCardContent = Pick<
  AlbumSummary,
  'id' | 'name' | 'itemCount' | 'cover' | 'hasPendingEdits'
>;

export function AlbumCard({ album }: { album: AlbumCardContent }): ReactElement {
  const isLargeText = useIsLargeText();
  const captions = [
    formatCount(album.itemCount),
    ...(album.hasPendingEdits ? ['Waiting to sync'] : []),
  ];
  return (
    <AppPressable
      aria-label={[album.name, ...captions].join(', ')}
      onPress={() => openAlbum(album.id)}
      style={styles.card}
    >
      <View>
        <ItemThumbnail item={album.cover} style={styles.cover} />
        {album.id === FAVOURITES_ID && (
          <View style={styles.heart}>
            <MediaBadge>
              <Icon icon={Heart} color="onMedia" size={mediaSizes.badgeGlyphSmall} isFilled />
            </MediaBadge>
          </View>
        )}
      </View>
      <View>
        <AppText variant="label" numberOfLines={isLargeText ? 4 : 2}>
          {album.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {captions.join(' · ')}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  cover: { aspectRatio: 1, borderRadius: radii.lg },
  heart: { position: 'absolute', bottom: spacing.sm, start: spacing.sm },
});
