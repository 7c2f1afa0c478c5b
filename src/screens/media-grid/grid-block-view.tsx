import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme/tokens';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { DayHeader } from './day-header';
import type { GridContext } from './grid-context';
import { getBlockWindow, type GridBlock } from './grid-layout';
import { MediaTile } from './media-tile';
import { TileRows } from './tile-rows';
import { useItemWindow } from './use-item-window';

interface GridBlockViewProps {
  grid: GridContext;
  block: GridBlock;
}

export const GridBlockView = memo(function GridBlockView({
  grid,
  block,
}: GridBlockViewProps): ReactElement {
  const { browser } = useLibrary();
  const { collection, layout, metrics, lockedAlbumId } = grid;
  const itemsQuery = useItemWindow(collection, getBlockWindow(layout, block));
  const items = itemsQuery.data ?? [];
  const lockedIds = useLiveQuery(
    browser.queryAlbumMembers(
      lockedAlbumId ?? '',
      items.map((item) => item.id),
    ),
    { isEnabled: lockedAlbumId !== null },
  ).data;

  function renderTile(tileIndex: number): ReactElement | null {
    const item = items[tileIndex];
    if (!item) return null;
    return (
      <MediaTile
        key={item.id}
        item={item}
        size={metrics.tileSize}
        selection={grid.selection}
        shouldShowBackupState={grid.shouldShowBackupState}
        isLocked={lockedIds?.includes(item.id) ?? false}
        onPress={grid.onPressItem}
      />
    );
  }

  return (
    <>
      {block.offset === 0 && <DayHeader grid={grid} block={block} />}
      <View>
        <TileRows
          tileCount={block.itemCount}
          columnCount={layout.columnCount}
          tileSize={metrics.tileSize}
          renderTile={renderTile}
        />
        {itemsQuery.isLoadingError && (
          <View style={styles.error}>
            <Banner
              icon={CircleAlert}
              tone="error"
              message="Couldn't load these items."
              action={{ label: 'Try again', onPress: () => void itemsQuery.refetch() }}
            />
          </View>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // Covers the placeholders, because a block's height must not depend on its content.
  error: { position: 'absolute', top: spacing.sm, start: 0, end: 0 },
});
