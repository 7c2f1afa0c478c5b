import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { AppText } from './app-text';
import { Button } from './button';
import { IconCircle } from './icon-circle';
import type { Tone } from './theme/colors';
import { sizes, spacing } from './theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The first is the primary button. */
  actions?: Action[];
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  actions = [],
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.content}>
        <IconCircle icon={icon} tone={tone} isLarge />
        <View style={styles.text}>
          <AppText variant="title" role="heading" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="bodySmall" color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                variant={index === 0 ? 'primary' : 'secondary'}
              />
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  content: {
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { maxWidth: '100%', marginTop: spacing.sm, gap: spacing.md },
});
