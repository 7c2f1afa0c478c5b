import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme/theme';

interface ScreenProps {
  /** For a screen of `ListSection` cards. */
  isGrouped?: boolean;
  children: ReactNode;
}

/** Applies the top and side insets. Scrolling content adds the bottom inset to its own padding. */
export function Screen({ isGrouped = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: isGrouped ? colors.backgroundGrouped : colors.background,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
