import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { formatDay, formatMonth } from '../../ui/format/dates';
import { spacing } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import type { GridContext } from './grid-context';
import { getHeaderHeight } from './grid-geometry';
import type { GridBlock } from './grid-layout';
import { querySelectableIds } from './query-selectable-ids';
import { useIsSelecting } from './use-selection';

interface DayHeaderProps {
  grid: GridContext;
  block: GridBlock;
}

/** The day's title, below the month's when the day is the first of its month. */
export function DayHeader({ grid, block }: DayHeaderProps): ReactElement {
  const isSelecting = useIsSelecting(grid.selection);
  const dayTitle = formatDay(block.day, grid.today);
  return (
    <View style={[styles.header, { height: getHeaderHeight(block, grid.metrics) }]}>
      {block.isFirstOfMonth && (
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.month}
        >
          {formatMonth(block.day)}
        </AppText>
      )}
      <View style={[styles.day, { height: grid.metrics.dayTitleHeight }]}>
        <AppText
          variant="label"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.dayTitle}
        >
          {dayTitle}
        </AppText>
        {isSelecting && <SelectDayButton grid={grid} block={block} dayTitle={dayTitle} />}
      </View>
    </View>
  );
}

function SelectDayButton({
  grid,
  block,
  dayTitle,
}: DayHeaderProps & { dayTitle: string }): ReactElement | null {
  const { browser } = useLibrary();
  const { selection } = grid;
  const isLargeText = useIsLargeText();
  const dayWindow = { day: block.day, offset: 0, limit: block.dayItemCount, isWithinDay: true };
  const dayIds = useLiveQuery(querySelectableIds(browser, grid, dayWindow)).data ?? [];
  const isSelected = useStore(selection.state, ({ itemIds }) =>
    dayIds.every((itemId) => itemIds.has(itemId)),
  );
  if (dayIds.length === 0) return null;

  const label = isSelected ? 'Deselect all' : 'Select all';
  const shortLabel = isSelected ? 'None' : 'All';
  return (
    <Button
      label={isLargeText ? shortLabel : label}
      accessibilityLabel={`${label}, ${dayTitle}`}
      variant="text"
      isCompact
      onPress={() => (isSelected ? selection.removeItems(dayIds) : selection.addItems(dayIds))}
    />
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end' },
  month: { paddingHorizontal: spacing.lg },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  dayTitle: { flex: 1 },
});
