import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LibraryItem } from '../../../domain/library/library-item';
import { clamp } from '../../../ui/clamp';
import { sizes, spacing } from '../../../ui/theme/tokens';
import { ItemThumbnail } from '../../media-grid/item-thumbnail';
import { useApp } from '../../shell/use-app';
import { viewerSizes } from '../viewer-tokens';
import type { Cursor } from './cursor';
import { SETTLE_TIMING } from './use-pager-gesture';

const { filmstripCellWidth, filmstripCellHeight, filmstripCellGap } = viewerSizes;
const CELL_PITCH = filmstripCellWidth + filmstripCellGap;
/** The space added on each side of the centred cell. */
const CENTRE_MARGIN = spacing.sm;
const CENTRE_SCALE = 1.2;
const SIDE_OPACITY = 0.7;
const DECELERATION = 0.995;

export interface FilmstripProps {
  cursor: Cursor;
  width: number;
  isSkimming: boolean;
  onSkimmingChange: (isSkimming: boolean) => void;
  onMove: (stepCount: number) => void;
}

/** Thumbnails around the current item, to tap or drag. Screen readers use the pager's actions. */
export function Filmstrip({
  cursor,
  width,
  isSkimming,
  onSkimmingChange,
  onMove,
}: FilmstripProps): ReactElement {
  const { systemUi } = useApp().services;
  const { index, displacement } = cursor;
  const { items } = cursor.neighbourhood;
  /** The displacement at the centre of the strip, fractional while it moves. */
  const position = useSharedValue(displacement);
  /** The displacement last reported by a drag, or null when no drag or momentum is in progress. */
  const skimmedDisplacement = useSharedValue<number | null>(null);
  const minPosition = displacement - index;
  const maxPosition = minPosition + items.length - 1;

  useEffect(() => {
    if (!isSkimming) position.set(withTiming(displacement, SETTLE_TIMING));
  }, [position, displacement, isSkimming]);
  useEffect(() => () => onSkimmingChange(false), [onSkimmingChange]);

  function selectCell(stepCount: number): void {
    systemUi.playHaptic('selection');
    onMove(stepCount);
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (centreDisplacement) => {
      const previousDisplacement = skimmedDisplacement.get();
      if (previousDisplacement === null || previousDisplacement === centreDisplacement) return;
      skimmedDisplacement.set(centreDisplacement);
      scheduleOnRN(selectCell, centreDisplacement - previousDisplacement);
    },
  );

  const pan = usePanGesture({
    testID: 'filmstrip-pan',
    onActivate: () => {
      // Read first, because cancelling the momentum clears it.
      const startDisplacement = skimmedDisplacement.get() ?? displacement;
      cancelAnimation(position);
      skimmedDisplacement.set(startDisplacement);
      scheduleOnRN(onSkimmingChange, true);
    },
    onUpdate: ({ changeX }) =>
      position.set(clamp(position.get() - changeX / CELL_PITCH, minPosition, maxPosition)),
    onDeactivate: ({ velocityX }) => {
      const velocity = -velocityX / CELL_PITCH;
      position.set(
        withDecay(
          { velocity, deceleration: DECELERATION, clamp: [minPosition, maxPosition] },
          () => {
            skimmedDisplacement.set(null);
            scheduleOnRN(onSkimmingChange, false);
          },
        ),
      );
    },
  });
  const tap = useTapGesture({
    testID: 'filmstrip-tap',
    onActivate: ({ x }) => {
      // Stops the momentum, if there is any.
      if (skimmedDisplacement.get() !== null) return cancelAnimation(position);
      const distance = x - width / 2;
      const stepCount = Math.round(
        (distance - clamp(distance, -CENTRE_MARGIN, CENTRE_MARGIN)) / CELL_PITCH,
      );
      if (stepCount !== 0) scheduleOnRN(selectCell, stepCount);
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const sideCellCount = Math.ceil(width / 2 / CELL_PITCH) + 2;
  const startIndex = Math.max(0, index - sideCellCount);
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden style={[styles.strip, { width }]}>
        {items.slice(startIndex, index + sideCellCount + 1).map((item, offset) => (
          <Cell
            key={item.id}
            item={item}
            displacement={minPosition + startIndex + offset}
            position={position}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface CellProps {
  item: LibraryItem;
  displacement: number;
  position: SharedValue<number>;
}

function Cell({ item, displacement, position }: CellProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = displacement - position.get();
    const side = clamp(distance, -1, 1);
    const emphasis = 1 - Math.abs(side);
    return {
      opacity: SIDE_OPACITY + (1 - SIDE_OPACITY) * emphasis,
      transform: [
        { translateX: distance * CELL_PITCH + side * CENTRE_MARGIN },
        { scale: 1 + (CENTRE_SCALE - 1) * emphasis },
      ],
    };
  });
  return (
    <Animated.View style={[styles.cell, animatedStyle]}>
      <ItemThumbnail item={item} style={styles.thumbnail} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: sizes.header + spacing.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cell: { position: 'absolute', pointerEvents: 'none' },
  thumbnail: {
    width: filmstripCellWidth,
    height: filmstripCellHeight,
    borderRadius: viewerSizes.filmstripCellRadius,
  },
});
