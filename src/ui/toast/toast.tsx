import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Action } from '../action';
import { AppPressable } from '../app-pressable';
import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/create-themed-styles';
import { durationsMs, radii, sizes, spacing } from '../theme/tokens';
import { useOverlayBottom } from './bottom-bar-height';

export interface ToastContent {
  message: string;
  action?: Action;
}

export function Toast({ message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const bottom = useOverlayBottom();
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeIn.duration(durationsMs.medium)} style={styles.toast}>
        <AppText variant="bodySmall" color="textInverse" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color="accentInverse">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
}));
