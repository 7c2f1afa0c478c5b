import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../ui/banner';
import { useApp } from './use-app';
import { useIsDemo } from './use-is-demo';
import { useRunAction } from './use-run-action';

interface AppBannerProps {
  /** For a screen that lists the phone's photos. */
  shouldShowLimitedAccess?: boolean;
  /** The screen's own banner, shown when no app-wide one applies. */
  fallback?: ReactNode;
}

/** Shows at most one banner: authentication, then demo, then limited access, then `fallback`. */
export function AppBanner({
  shouldShowLimitedAccess = false,
  fallback,
}: AppBannerProps): ReactNode {
  const { access, backup, services } = useApp();
  const runAction = useRunAction();
  const isDemo = useIsDemo();
  const isUnauthorized = useStore(access.state, (state) => state.isUnauthorized);
  const isAccessLimited = useStore(backup.state, (state) => state.permission === 'limited');
  const openSignIn = (): void => router.push('/sign-in');

  if (isUnauthorized && !isDemo) {
    return (
      <Banner
        icon={CircleAlert}
        tone="error"
        message="Backup has stopped."
        action={{ label: 'Sign in again', onPress: openSignIn }}
      />
    );
  }
  if (isDemo) {
    return <Banner icon={Eye} tone="accent" message="Demo – sign in" onPress={openSignIn} />;
  }
  if (isAccessLimited && shouldShowLimitedAccess) {
    return (
      <Banner
        icon={ImagePlus}
        message="Only some photos are shared."
        action={{
          label: 'Choose more photos',
          onPress: () => runAction(() => services.mediaLibrary.presentLimitedPicker()),
        }}
      />
    );
  }
  return fallback;
}
