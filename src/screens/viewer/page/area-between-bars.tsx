import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../ui/theme/tokens';

export interface VerticalBounds {
  top: number;
  height: number;
}

/** The part of the Viewer that its bars leave uncovered, or null until it is measured. */
export const AreaBetweenBarsContext = createContext<VerticalBounds | null>(null);

interface AreaBetweenBarsProps {
  alignment: 'center' | 'flex-end';
  children: ReactNode;
}

/** Keeps a message clear of the bars, whose height depends on the text size and the item. */
export function AreaBetweenBars({ alignment, children }: AreaBetweenBarsProps): ReactElement {
  const bounds = use(AreaBetweenBarsContext);
  const windowHeight = useWindowDimensions().height;
  const barHeightDifference = bounds ? windowHeight - bounds.height - 2 * bounds.top : 0;
  return (
    <View style={[styles.area, bounds, { justifyContent: alignment }]}>
      {/* Centres the message on the picture, and shrinks first when the message needs the space. */}
      <View style={[styles.spacer, { height: Math.max(0, barHeightDifference) }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  spacer: { flexShrink: 1_000 },
});
