import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '../../ui/theme/tokens';
import { useApp } from '../shell/use-app';
import { getColumnCount } from './grid-columns';

export const TILE_GAP = spacing.xxs;

/** The width inside `Screen`. It is known before the first layout, so the first frame has tiles. */
export function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}

export function useGridMetrics(): { gridWidth: number; columnCount: number; tileSize: number } {
  const gridWidth = useContentWidth();
  const columnOffset = useStore(useApp().settings.state, (settings) => settings.gridColumnOffset);
  const columnCount = getColumnCount(gridWidth, columnOffset);
  return { gridWidth, columnCount, tileSize: (gridWidth + TILE_GAP) / columnCount - TILE_GAP };
}
