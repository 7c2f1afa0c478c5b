import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, View, type RefreshControlProps } from 'react-native';

import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { radii, spacing, typography } from '../../ui/theme/tokens';
import { useContentWidth } from '../../ui/use-content-width';
import { AlbumCard, type AlbumCardContent } from './album-card';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;
const MOUNTED_SCREEN_COUNT = 5;
const PLACEHOLDER_COUNT = 4;
const HALF_COLUMN_GAP = spacing.md / 2;

function useColumns(): { columnCount: number; cellWidth: `${number}%` } {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(useContentWidth() / MIN_COLUMN_WIDTH));
  return { columnCount, cellWidth: `${100 / columnCount}%` };
}

interface AlbumListProps {
  albums: AlbumCardContent[];
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

export function AlbumList({ albums, refreshControl }: AlbumListProps): ReactElement {
  const styles = useStyles();
  const { columnCount, cellWidth } = useColumns();
  const listRef = useRef<FlatList<AlbumCardContent>>(null);
  useScrollToTop(listRef);
  // A FlatList cannot change its number of columns, so the key replaces it.
  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      testID="album-list"
      data={albums}
      numColumns={columnCount}
      keyExtractor={(album) => album.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: cellWidth }]}>
          <AlbumCard album={item} />
        </View>
      )}
      windowSize={MOUNTED_SCREEN_COUNT}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

export function AlbumListPlaceholder(): ReactElement {
  const styles = useStyles();
  const { cellWidth } = useColumns();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.content, styles.placeholders]}
    >
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width: cellWidth }]}>
          <View style={styles.placeholderCover} />
          <View style={styles.placeholderName} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg - HALF_COLUMN_GAP },
  cell: { paddingHorizontal: HALF_COLUMN_GAP, paddingBottom: spacing.xl },
  placeholders: { flexDirection: 'row', flexWrap: 'wrap' },
  placeholderCover: {
    aspectRatio: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  placeholderName: {
    width: '60%',
    height: typography.label.lineHeight,
    marginTop: spacing.sm,
    marginBottom: typography.caption.lineHeight,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
