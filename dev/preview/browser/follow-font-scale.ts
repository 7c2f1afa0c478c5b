import { Dimensions, type ScaledSize } from 'react-native';

/**
 * A browser has no system text size, so react-native-web always reports a `fontScale` of 1. From
 * the next resize on, this reports the root element's `--font-scale` property instead.
 */
export function followFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    const value = getComputedStyle(document.documentElement).getPropertyValue('--font-scale');
    window.fontScale = Number(value || 1);
  });
}
