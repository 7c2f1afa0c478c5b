import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from './theme/theme';
import { opacities } from './theme/tokens';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the platform's press feedback: a ripple on Android, dimming on iOS. */
export function AppPressable({ style, disabled, ...props }: AppPressableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [
        styles.clipped,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the ripple inside rounded corners.
  clipped: { overflow: 'hidden' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
