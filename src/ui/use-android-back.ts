import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const consumeBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      consumeBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
