import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppPressable } from '../app-pressable';
import { AppText } from '../app-text';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

const MIN_CARD_HEIGHT = 152;
/** Dark enough for white text on a white photo where the text starts. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.2, opacity: 0.14 },
  { offset: 0.55, opacity: 0.56 },
  { offset: 1, opacity: 0.74 },
];

interface CoverCardProps {
  title: string;
  caption: string;
  width: number;
  onPress: () => void;
  /** The picture, which must fill the card. */
  children: ReactNode;
}

/** A picture with two lines of text over its lower edge. */
export function CoverCard({
  title,
  caption,
  width,
  onPress,
  children,
}: CoverCardProps): ReactElement {
  return (
    <AppPressable
      aria-label={`${title}, ${caption}`}
      onPress={() => onPress()}
      style={[styles.card, { width }]}
    >
      {children}
      <View>
        <FadingScrim />
        <View style={styles.text}>
          <AppText variant="label" color="onMedia">
            {title}
          </AppText>
          <AppText variant="caption" color="onMedia">
            {caption}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

function FadingScrim(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.mediaBackground}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_CARD_HEIGHT, justifyContent: 'flex-end', borderRadius: radii.lg },
  text: { padding: spacing.md, paddingTop: spacing.xxl + spacing.sm },
});
