import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../use-is-large-text';

export interface RowContent {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, or below the title at large text sizes. */
  value?: string;
  icon?: LucideIcon;
  /** Shown before the text, for example a thumbnail. */
  leading?: ReactNode;
}

interface RowLayoutProps extends RowContent {
  color?: ColorName;
  trailing?: ReactNode;
}

export function getRowLabel({ title, subtitle, value }: RowContent): string {
  return [title, subtitle, value].filter((text) => text !== undefined).join(', ');
}

export function RowLayout({
  title,
  subtitle,
  value,
  icon,
  leading,
  color,
  trailing,
}: RowLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      {leading}
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <View style={styles.titles}>
          <AppText color={color}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="bodySmall" color="textSecondary" isTabular>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" isTabular style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
