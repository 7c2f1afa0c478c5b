import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { LARGE_FONT_SCALE, typography, type TextVariant } from './theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const hasFixedSpace = variant === 'badge' || variant === 'userCode';
  return (
    <Text
      maxFontSizeMultiplier={hasFixedSpace ? LARGE_FONT_SCALE : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
