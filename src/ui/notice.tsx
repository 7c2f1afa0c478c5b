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

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: Action;
}

/** A paragraph that stands out among the cards of a form. */
export function Notice({ icon, tone, message, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <View style={styles.paragraph}>
        <Icon icon={icon} color={content} size={sizes.iconMedium} />
        <AppText variant="bodySmall" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="text" isCompact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.lg },
  paragraph: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  action: { alignItems: 'flex-end', marginTop: -spacing.md, padding: spacing.xs },
});
