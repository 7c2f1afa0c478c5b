import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { formatDay, formatMonth } from '../../ui/format/dates';
import { sizes, spacing } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import type { GridContext } from './grid-context';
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
    <View>
      {block.isFirstOfMonth && (
        <AppText
          variant="title"
          role="heading"
          style={[styles.month, block.firstItemIndex === 0 && styles.firstMonth]}
        >
          {formatMonth(block.day)}
        </AppText>
      )}
      <View style={styles.day}>
        <AppText variant="label" role="heading" style={styles.dayTitle}>
          {dayTitle}
        </AppText>
        {isSelecting && (
          <SelectDayButton key={block.day} grid={grid} block={block} dayTitle={dayTitle} />
        )}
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
  const dayWindow = { day: block.day, offset: 0, limit: block.dayItemCount };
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
  month: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  firstMonth: { paddingTop: spacing.sm },
  day: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  dayTitle: { flex: 1, paddingVertical: spacing.sm },
});
