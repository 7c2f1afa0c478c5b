import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/theme';
import { radii, sizes, spacing } from './theme/tokens';
import { useIsLargeText } from './use-is-large-text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** Has the screen's side margins. The action moves to its own line when the message needs the width. */
export function Banner({ icon, message, tone = 'neutral', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View style={[styles.message, isLargeText && styles.fullWidth]}>
        <Icon icon={icon} color={content} size={sizes.iconMedium} />
        <AppText variant="bodySmall" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" isCompact />}
    </View>
  );
}

const MIN_MESSAGE_WIDTH = 170;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.md,
  },
  message: {
    flexGrow: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
