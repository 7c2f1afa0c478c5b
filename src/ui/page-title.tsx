import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { spacing } from './theme/tokens';

interface PageTitleProps {
  title: string;
  message?: string;
}

export function PageTitle({ title, message }: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
