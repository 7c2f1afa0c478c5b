import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** Takes the place of an empty list, so that pull to refresh still works. */
export function RefreshableView(
  props: Pick<ScrollViewProps, 'refreshControl' | 'testID' | 'children'>,
): ReactElement {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
