import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { getToday } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { spacing } from '../../ui/theme/tokens';
import { CardRow, type Card } from '../media-grid/card-row';
import { openViewer } from '../media-grid/viewer-link';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

/** A card for today's date in each earlier year that has items. */
export function OnThisDay(): ReactElement | null {
  const today = getToday(useApp().services.clock);
  const memories = useLiveQuery(useLibrary().browser.queryMemories(today)).data ?? [];
  const cards = memories.flatMap(({ day, yearsAgo, itemCount, cover }): Card[] =>
    cover
      ? [
          {
            title: `${formatCount(yearsAgo, 'year')} ago`,
            caption: formatCount(itemCount),
            cover,
            onPress: () => openViewer({ type: 'day', day }, cover.id),
          },
        ]
      : [],
  );
  if (cards.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading" style={styles.title}>
        On this day
      </AppText>
      <CardRow cards={cards} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  title: { paddingHorizontal: spacing.lg },
});
