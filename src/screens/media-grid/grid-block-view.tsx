import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';

import { Banner } from '../../ui/banner';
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
  const { collection, layout, lockedAlbumId } = grid;
  const itemsQuery = useItemWindow(collection, getBlockWindow(layout, block));
  // The window continues into older days.
  const items = itemsQuery.data?.filter((item) => item.day === block.day) ?? [];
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
    // A key by position lets FlashList reuse the tile's views for another item.
    return (
      <MediaTile
        key={tileIndex}
        item={item}
        size={grid.tileSize}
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
      {itemsQuery.isLoadingError && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message="Couldn't load these items."
          action={{ label: 'Try again', onPress: () => void itemsQuery.refetch() }}
        />
      )}
      <TileRows
        tileCount={block.itemCount}
        columnCount={layout.columnCount}
        tileSize={grid.tileSize}
        renderTile={renderTile}
      />
    </>
  );
});
