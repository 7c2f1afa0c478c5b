import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { LibraryItem } from '../../domain/library/library-item';
import { clamp } from '../../ui/clamp';
import { CoverCard } from '../../ui/media/cover-card';
import { spacing } from '../../ui/theme/tokens';
import { useContentWidth } from '../../ui/use-content-width';
import { ItemThumbnail } from './item-thumbnail';

const MIN_CARD_WIDTH = 140;
const MAX_CARD_WIDTH = 360;

export interface Card {
  title: string;
  caption: string;
  cover: LibraryItem | null;
  onPress: () => void;
}

/** A few cards share the screen's width; more scroll sideways. Titles must be unique. */
export function CardRow({ cards }: { cards: Card[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth() - 2 * spacing.lg;
  const sharedWidth = (rowWidth + spacing.sm) / cards.length - spacing.sm;
  const cardWidth = clamp(sharedWidth, MIN_CARD_WIDTH * fontScale, MAX_CARD_WIDTH);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {cards.map(({ cover, ...card }) => (
        <CoverCard key={card.title} {...card} width={cardWidth}>
          <ItemThumbnail item={cover} style={StyleSheet.absoluteFill} />
        </CoverCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
