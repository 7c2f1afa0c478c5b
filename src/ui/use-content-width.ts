import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The width inside `Screen`. It is known before the first layout, so the first frame has tiles. */
export function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}
