import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { AppPressable } from './app-pressable';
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
  /** Replaces `action` when `message` already names it: the whole banner becomes the button. */
  onPress?: () => void;
}

/**
 * Has the screen's side margins. The action moves to its own line when the message needs the width.
 */
export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, container } = TONE_COLORS[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[container] }];
  const messageRow = (
    <View style={[styles.message, isLargeText && styles.fullWidth]}>
      <Icon icon={icon} color={content} size={sizes.iconMedium} />
      <AppText variant="bodySmall" style={styles.text}>
        {message}
      </AppText>
      {onPress && <Icon icon={ChevronRight} color={content} size={sizes.iconMedium} />}
    </View>
  );
  if (onPress) {
    return (
      <AppPressable aria-label={message} onPress={() => onPress()} style={bannerStyle}>
        {messageRow}
      </AppPressable>
    );
  }
  return (
    <View style={bannerStyle}>
      {messageRow}
      {action && <Button {...action} variant="text" isCompact />}
    </View>
  );
}

const MIN_MESSAGE_WIDTH = 170;

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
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
