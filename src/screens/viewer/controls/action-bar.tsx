import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../ui/app-pressable';
import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { radii, sizes, spacing } from '../../../ui/theme/tokens';
import type { BarAction } from './list-viewer-actions';

interface ActionBarProps {
  actions: BarAction[];
  /** Shows icons only. */
  isCompact?: boolean;
}

export function ActionBar({ actions, isCompact = false }: ActionBarProps): ReactElement {
  return (
    <View role="toolbar" style={[styles.bar, !isCompact && styles.regularBar]}>
      {actions.map(({ icon, label, isSelected, onPress }) => (
        <AppPressable
          key={label}
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => onPress()}
          style={isCompact ? styles.compactAction : styles.action}
        >
          <Icon icon={icon} color="onMedia" isFilled={isSelected} />
          {!isCompact && (
            <AppText variant="badge" color="onMedia" isCentered>
              {label}
            </AppText>
          )}
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  regularBar: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center' },
  action: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
  },
  compactAction: {
    width: sizes.touchTarget + spacing.sm,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
