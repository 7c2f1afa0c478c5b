import { router } from 'expo-router';

/** Opens the first screen when there is no previous one, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
