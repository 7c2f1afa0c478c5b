import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from './theme/tokens';

/** True when horizontal groups must stack to leave room for the user's text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
