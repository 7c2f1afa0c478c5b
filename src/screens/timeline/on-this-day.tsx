import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Memory } from '../../domain/library/library-browser';
import { AppText } from '../../ui/app-text';
import { formatCount } from '../../ui/format/numbers';
import { spacing } from '../../ui/theme/tokens';
import { CardRow, type Card } from '../media-grid/card-row';
import { openViewer } from '../media-grid/viewer-link';

/** A card for today's date in each earlier year that has items. */
export function OnThisDay({ memories }: { memories: Memory[] }): ReactElement | null {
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
