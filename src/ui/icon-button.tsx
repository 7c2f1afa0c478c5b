import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { AppPressable } from './app-pressable';
import { Icon } from './icon';
import type { ColorName } from './theme/colors';
import { radii, sizes } from './theme/tokens';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

/** `label` is spoken by the screen reader and not shown. */
export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
