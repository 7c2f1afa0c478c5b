/** Colours drawn on or behind photos, which are the same in both themes. */
const MEDIA_COLORS = {
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  onMedia: '#FFFFFF',
  onMediaMuted: 'rgba(255, 255, 255, 0.35)',
  badgeError: '#B8261E',
  switchThumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...MEDIA_COLORS,
  background: '#FFFFFF',
  backgroundGrouped: '#F3F4F5',
  surface: '#FFFFFF',
  /** A card on `background`. */
  surfaceSunken: '#F3F4F5',
  surfaceMuted: '#E9EBED',
  surfaceInverse: '#26292D',
  accentContainer: '#DDF1F2',
  warningContainer: '#FFF1D6',
  errorContainer: '#FDE9E7',
  textPrimary: '#14171A',
  textSecondary: '#565E66',
  textInverse: '#F4F5F6',
  accent: '#006B75',
  accentInverse: '#5AD1DB',
  warning: '#855200',
  error: '#B8261E',
  outline: '#7A828A',
  onAccent: '#FFFFFF',
  ripple: 'rgba(20, 23, 26, 0.12)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...MEDIA_COLORS,
  background: '#000000',
  backgroundGrouped: '#000000',
  surface: '#17191C',
  surfaceSunken: '#17191C',
  surfaceMuted: '#26292D',
  surfaceInverse: '#E9EBED',
  accentContainer: '#0C3236',
  warningContainer: '#382A0E',
  errorContainer: '#421815',
  textPrimary: '#F4F5F6',
  textSecondary: '#A4ABB3',
  textInverse: '#14171A',
  accent: '#5AD1DB',
  accentInverse: '#006B75',
  warning: '#F5BD5B',
  error: '#FF8F85',
  outline: '#7A828A',
  onAccent: '#00262A',
  ripple: 'rgba(244, 245, 246, 0.16)',
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorName; container: ColorName }> = {
  neutral: { content: 'textPrimary', container: 'surfaceMuted' },
  accent: { content: 'accent', container: 'accentContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
