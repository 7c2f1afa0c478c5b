import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, spacing } from '../theme/tokens';

interface ListSectionProps {
  title?: string;
  footer?: string;
  /** Rows. A separator is drawn between direct children. */
  children: ReactNode;
}

export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <ListSectionTitle title={title} />}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <ListSeparator />}
            {row}
          </>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

export function ListSectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="label" color="textSecondary" role="heading" style={styles.text}>
      {title}
    </AppText>
  );
}

export function ListSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.lg },
  card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surface },
  separator: { height: 1, marginStart: spacing.lg, backgroundColor: colors.surfaceMuted },
}));
