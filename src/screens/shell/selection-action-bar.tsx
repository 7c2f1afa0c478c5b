import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../../ui/action';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { sizes, spacing } from '../../ui/theme/tokens';
import { useHiddenTabBar } from './tab-bar-visibility';

export interface SelectionAction extends Action {
  icon: LucideIcon;
  isDestructive?: boolean;
}

interface SelectionActionBarProps {
  actions: SelectionAction[];
  isDisabled?: boolean;
}

/** Render it last in a screen. It replaces the tab bar while it is mounted. */
export function SelectionActionBar({
  actions,
  isDisabled = false,
}: SelectionActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHiddenTabBar();
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {actions.map(({ icon, label, onPress, isDestructive }) => {
        const color = isDestructive ? 'error' : 'textPrimary';
        return (
          <AppPressable
            key={label}
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon icon={icon} color={color} />
            <AppText variant="badge" color={color} isCentered>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  action: {
    flex: 1,
    minHeight: sizes.tabBar - 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
}));
