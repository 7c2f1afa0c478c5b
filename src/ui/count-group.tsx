import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { formatNumber } from './format/numbers';
import { spacing } from './theme/tokens';
import { useIsLargeText } from './use-is-large-text';

interface LabelledCount {
  label: string;
  count: number;
  /** Shows a count above zero in the error colour. */
  isFailure?: boolean;
}

export function CountGroup({ counts }: { counts: LabelledCount[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {counts.map(({ label, count, isFailure }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatNumber(count)}`}
          style={isLargeText ? styles.line : styles.column}
        >
          <AppText
            variant="title"
            color={isFailure && count > 0 ? 'error' : 'textPrimary'}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
