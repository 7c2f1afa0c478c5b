import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { sizes, spacing, typography } from '../../ui/theme/tokens';
import { useContentWidth } from '../../ui/use-content-width';
import { useApp } from '../shell/use-app';
import { getColumnCount } from './grid-columns';
import type { GridMetrics } from './grid-geometry';

export const TILE_GAP = spacing.xxs;

export function useGridMetrics(): GridMetrics {
  const gridWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const columnOffset = useStore(useApp().settings.state, (settings) => settings.gridColumnOffset);
  const columnCount = getColumnCount(gridWidth, columnOffset);
  return useMemo(() => {
    const tilePitch = (gridWidth + TILE_GAP) / columnCount;
    return {
      columnCount,
      tileSize: tilePitch - TILE_GAP,
      tilePitch,
      dayTitleHeight: Math.max(
        sizes.touchTarget,
        Math.ceil(typography.label.lineHeight * fontScale) + 2 * spacing.sm,
      ),
      monthTitleHeight: Math.ceil(typography.title.lineHeight * fontScale),
      monthMargin: spacing.xl,
      firstMonthMargin: spacing.sm,
    };
  }, [gridWidth, columnCount, fontScale]);
}
