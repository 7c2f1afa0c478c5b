import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { AppPressable } from '../app-pressable';
import { Icon } from '../icon';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/create-themed-styles';
import { useTheme } from '../theme/theme';
import { radii, sizes } from '../theme/tokens';
import { getRowLabel, RowLayout, type RowContent } from './row-layout';

interface PressableRowProps extends RowContent {
  onPress: () => void;
}

/** A static row. `trailing` can hold a control, which stays reachable by the screen reader. */
export function ValueRow(props: RowContent & { trailing?: ReactNode }): ReactElement {
  return (
    <View accessible={!props.trailing}>
      <RowLayout {...props} />
    </View>
  );
}

export function ActionRow({
  onPress,
  ...content
}: PressableRowProps & { color?: ColorName }): ReactElement {
  return (
    <AppPressable aria-label={getRowLabel(content)} onPress={() => onPress()}>
      <RowLayout {...content} />
    </AppPressable>
  );
}

export function NavigationRow({
  onPress,
  isExternal = false,
  ...content
}: PressableRowProps & { isExternal?: boolean }): ReactElement {
  return (
    <AppPressable
      role={isExternal ? 'link' : 'button'}
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
    >
      <RowLayout
        {...content}
        trailing={
          <Icon
            icon={isExternal ? ExternalLink : ChevronRight}
            color="outline"
            size={sizes.iconMedium}
          />
        }
      />
    </AppPressable>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RowLayout
      {...content}
      trailing={
        <View>
          <Switch
            accessible
            accessibilityLabel={content.title}
            value={isOn}
            onValueChange={onChange}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.outline, true: colors.accent }}
          />
        </View>
      }
    />
  );
}

interface ChoiceRowProps extends PressableRowProps {
  isChecked: boolean;
}

export function RadioRow({ isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="radio"
      aria-checked={isChecked}
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
    >
      <RowLayout
        {...content}
        trailing={
          <View style={[styles.radio, isChecked && styles.checkedRadio]}>
            {isChecked && <View style={styles.radioDot} />}
          </View>
        }
      />
    </AppPressable>
  );
}

export function CheckboxRow({ isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
    >
      <RowLayout
        {...content}
        trailing={
          <View style={[styles.radio, styles.checkbox, isChecked && styles.checkedCheckbox]}>
            {isChecked && <Icon icon={Check} color="onAccent" size={sizes.iconSmall} />}
          </View>
        }
      />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  radio: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  checkedRadio: { borderColor: colors.accent },
  radioDot: {
    width: sizes.icon / 2,
    height: sizes.icon / 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  checkbox: { borderRadius: radii.sm },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
