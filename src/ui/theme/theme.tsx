import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
