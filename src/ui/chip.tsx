import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon } from './icon';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/theme';
import { radii, sizes, spacing } from './theme/tokens';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Without it, the chip is a static label. */
  onPress?: () => void;
  /** Makes the chip a filter. A selected one takes the accent tone. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  tone = 'neutral',
  onPress,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[isSelected ? 'accent' : tone];
  const chip = (
    <View style={[styles.chip, { backgroundColor: colors[container] }]}>
      {icon && <Icon icon={icon} color={content} size={sizes.iconSmall} />}
      <AppText variant="label" color={content} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return chip;
  }
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {chip}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
