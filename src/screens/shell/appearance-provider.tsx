import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { Settings } from '../../domain/settings/settings-store';
import { ThemeProvider, THEMES } from '../../ui/theme/theme';

interface AppearanceProviderProps {
  theme: Settings['theme'];
  children: ReactNode;
}

/** Applies `theme` to the app's components and to the system's bars, sheets and keyboard. */
export function AppearanceProvider({ theme, children }: AppearanceProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  }, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(THEMES[colorScheme].colors.background);
  }, [colorScheme]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ThemeProvider>
  );
}
