import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { sizes, spacing, typography } from './theme/tokens';

interface TabHeaderProps {
  title: string;
  caption?: string;
  /** Trailing controls. They move below the title when they do not fit beside it. */
  children?: ReactNode;
  /** An `IconButton` that stays at the end of the title's line. */
  trailingButton?: ReactNode;
}

export function TabHeader({
  title,
  caption,
  children,
  trailingButton,
}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.columns}>
        <View style={styles.row}>
          <AppText variant="headline" role="heading" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.controls}>{children}</View>
        </View>
        {trailingButton && <View style={styles.trailingButton}>{trailingButton}</View>}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" isTabular style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xs },
  // The margin aligns the glyph, and not its touch target, with the screen margin.
  trailingButton: {
    height: sizes.header,
    justifyContent: 'center',
    marginEnd: (sizes.icon - sizes.touchTarget) / 2,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { paddingVertical: (sizes.header - typography.headline.lineHeight) / 2 },
  controls: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  caption: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
