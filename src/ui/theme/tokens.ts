import { Platform, type TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const durationsMs = { short: 120, medium: 200, long: 280, loadingDelay: 300 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  button: 52,
  row: 52,
  chip: 32,
  header: 56,
  tabBar: 58,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 32,
  iconCircle: 56,
  iconCircleLarge: 72,
  rowThumbnail: 56,
  progressBar: 8,
  progressBarThin: 4,
  border: 2,
  maxMessageWidth: 300,
  maxFormWidth: 560,
} as const;

export const typography = {
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  bodySmall: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  userCode: {
    fontSize: 36,
    lineHeight: 44,
    fontWeight: '600',
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Above this font scale, horizontal groups stack and fixed-size text stops growing. */
export const LARGE_FONT_SCALE = 1.3;
