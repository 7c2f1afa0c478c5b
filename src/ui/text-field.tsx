import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { createThemedStyles } from './theme/create-themed-styles';
import { useTheme } from './theme/theme';
import { radii, sizes, spacing, typography } from './theme/tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to the screen reader, as in a search field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon icon={icon} color="textSecondary" size={sizes.iconMedium} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {trailing}
      </View>
      {hasError && (
        <AppText variant="caption" color="error" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingStart: 0,
    paddingEnd: spacing.md,
    // A line height misplaces the text of a single-line input on iOS.
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
