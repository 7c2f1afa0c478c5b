import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { radii, sizes, spacing, typography } from '../../ui/theme/tokens';
import { TileRows } from './tile-rows';
import { useGridMetrics } from './use-grid-metrics';

const TITLE_HEIGHT = typography.title.lineHeight;
const LABEL_HEIGHT = typography.label.fontSize;

/** A screen of static tiles, where the first real ones will appear. */
export function GridPlaceholder(): ReactElement {
  const styles = useStyles();
  const { columnCount, tileSize } = useGridMetrics();
  const rowCount = Math.ceil(useWindowDimensions().height / tileSize);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <View style={[styles.line, styles.month]} />
      <View style={[styles.line, styles.day]} />
      <TileRows tileCount={rowCount * columnCount} columnCount={columnCount} tileSize={tileSize} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  line: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  month: { width: '35%', height: TITLE_HEIGHT, marginTop: spacing.sm },
  day: {
    width: '20%',
    height: LABEL_HEIGHT,
    marginVertical: (sizes.touchTarget - LABEL_HEIGHT) / 2,
  },
}));
