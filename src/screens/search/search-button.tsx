import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { sizes } from '../../ui/theme/tokens';

/** The last control of a `TabHeader`. */
export function SearchButton(): ReactElement {
  return (
    <View style={styles.button}>
      <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, and not its touch target, with the screen margin.
  button: { marginEnd: (sizes.icon - sizes.touchTarget) / 2 },
});
