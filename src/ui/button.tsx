import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon } from './icon';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { radii, sizes, spacing } from './theme/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; container?: ColorName }> = {
  primary: { content: 'onAccent', container: 'accent' },
  secondary: { content: 'accent', container: 'accentContainer' },
  destructive: { content: 'error', container: 'errorContainer' },
  text: { content: 'accent' },
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** For a button inside a row, a header or a banner. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        container && { backgroundColor: colors[container] },
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} color={content} size={sizes.iconMedium} />}
        <AppText
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
