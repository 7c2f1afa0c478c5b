import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { IconCircle } from './icon-circle';
import type { Tone } from './theme/colors';
import { spacing } from './theme/tokens';
import { useAnnouncement } from './use-announcement';

export interface StatusSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
}

export interface StatusActions {
  /** What resolves the status. */
  primaryAction?: Action;
  secondaryAction?: Action;
}

/** The state of a long-running job, its cause and what to do. Announces each new title. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: StatusSummary & StatusActions & { children?: ReactNode }): ReactElement {
  useAnnouncement(title);
  return (
    <Card>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodySmall" color="textSecondary" isTabular>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {(primaryAction ?? secondaryAction) && (
        <View style={styles.actions}>
          {primaryAction && <Button {...primaryAction} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs }, actions: { gap: spacing.sm } });
