import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { THEMES, useTheme } from './theme';

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const stylesByColorScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return stylesByColorScheme[useTheme().colorScheme];
  };
}
