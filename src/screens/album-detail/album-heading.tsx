import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { LibraryItem } from '../../domain/library/library-item';
import { isTransferAllowed } from '../../domain/settings/settings-store';
import { AppText } from '../../ui/app-text';
import { durationsMs, radii, spacing } from '../../ui/theme/tokens';
import { useContentWidth } from '../../ui/use-content-width';
import { ItemThumbnail } from '../media-grid/item-thumbnail';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';

const COVER_ASPECT_RATIO = 3 / 2;
/** Leaves room for the first items in landscape and on a tablet. */
const MAX_COVER_HEIGHT_FRACTION = 0.35;

interface AlbumHeadingProps {
  name: string;
  caption: string;
  cover: LibraryItem | null;
}

export function AlbumHeading({ name, caption, cover }: AlbumHeadingProps): ReactElement {
  const coverWidth = useContentWidth() - 2 * spacing.lg;
  const coverHeight = Math.min(
    coverWidth / COVER_ASPECT_RATIO,
    useWindowDimensions().height * MAX_COVER_HEIGHT_FRACTION,
  );
  return (
    <View style={styles.heading}>
      {cover && (
        <View
          testID={`album-cover-${cover.fileName}`}
          style={[styles.cover, { height: coverHeight }]}
        >
          <ItemThumbnail item={cover} style={StyleSheet.absoluteFill} />
          {cover.kind === 'photo' && <FullImage item={cover} />}
        </View>
      )}
      <AppText variant="headline" role="heading">
        {name}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" isTabular>
        {caption}
      </AppText>
    </View>
  );
}

/**
 * A thumbnail is too small for the cover. It stays visible until this has loaded, or if it fails.
 */
function FullImage({ item }: { item: LibraryItem }): ReactElement | null {
  const { isDemo, mediaSources } = useLibrary();
  const { connection, settings } = useApp();
  const connectionType = useStore(connection, (state) => state.connectionType);
  const isDownloadAllowed = useStore(settings.state, (state) =>
    isTransferAllowed(connectionType, state),
  );
  const { data: source } = useQuery({
    queryKey: ['albumCover', isDemo, item.id, item.thumbBlobId],
    queryFn: ({ signal }) => mediaSources.loadImage(item, { signal }),
    enabled: isDemo || item.assetId !== null || isDownloadAllowed,
  });
  if (source === undefined) return null;
  return (
    <Image
      testID="album-cover-image"
      source={source}
      contentFit="cover"
      cachePolicy="memory"
      transition={durationsMs.medium}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cover: { marginBottom: spacing.md, overflow: 'hidden', borderRadius: radii.lg },
});
