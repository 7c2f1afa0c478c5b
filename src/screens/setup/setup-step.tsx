import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { useTheme } from '../../ui/theme/theme';
import { sizes, spacing, typography } from '../../ui/theme/tokens';

export type StepStatus = 'waiting' | 'running' | 'done' | 'failed';

const STATUS_ICONS = {
  waiting: { icon: Circle, color: 'outline' },
  done: { icon: CircleCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'error' },
} as const;

interface SetupStepProps {
  label: string;
  status: StepStatus;
  /** Shown when `status` is `failed`. */
  failureMessage: string | null;
}

export function SetupStep({ label, status, failureMessage }: SetupStepProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.step}>
      <View style={[styles.indicator, { height: typography.body.lineHeight * fontScale }]}>
        {status === 'running' ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon {...STATUS_ICONS[status]} />
        )}
      </View>
      <View style={styles.text}>
        <AppText
          aria-label={`${label}, ${status}`}
          color={status === 'waiting' ? 'textSecondary' : 'textPrimary'}
        >
          {label}
        </AppText>
        {status === 'failed' && (
          <AppText variant="bodySmall" color="error">
            {failureMessage}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.lg },
  indicator: {
    width: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: spacing.xs },
});
