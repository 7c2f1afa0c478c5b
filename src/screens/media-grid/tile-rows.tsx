import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { TILE_GAP } from './use-grid-metrics';

interface TileRowsProps {
  tileCount: number;
  columnCount: number;
  tileSize: number;
  /** Returns null for a tile that is still loading, which is drawn as a placeholder. */
  renderTile?: (tileIndex: number) => ReactNode;
}

/** Explicit rows, because wrapping would depend on how the platform rounds a fractional width. */
export function TileRows({
  tileCount,
  columnCount,
  tileSize,
  renderTile,
}: TileRowsProps): ReactElement {
  const styles = useStyles();
  const placeholderStyle = [styles.placeholder, { width: tileSize, height: tileSize }];
  const rows: ReactElement[] = [];
  for (let rowStart = 0; rowStart < tileCount; rowStart += columnCount) {
    const tiles: ReactNode[] = [];
    for (let index = rowStart; index < Math.min(rowStart + columnCount, tileCount); index += 1) {
      tiles.push(renderTile?.(index) ?? <View key={index} style={placeholderStyle} />);
    }
    rows.push(
      <View key={rowStart} style={styles.row}>
        {tiles}
      </View>,
    );
  }
  return <>{rows}</>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  placeholder: { backgroundColor: colors.surfaceMuted },
}));
