import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../ui/banner';
import { AppBanner } from '../shell/app-banner';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useIsOffline } from './use-is-offline';

/** The app-wide banner, else why the cached library may be out of date, else `fallback`. */
export function SyncBanner({ fallback }: { fallback?: ReactNode }): ReactElement {
  const { access, cloudLibrary, services } = useApp();
  const isOffline = useIsOffline();
  const failure = useStore(cloudLibrary.state, (state) => (state.hasIndex ? state.failure : null));
  const resetAtMs = useStore(access.state, (state) => state.rateLimitedUntilMs);

  function renderBanner(): ReactNode {
    if (resetAtMs !== null) {
      return (
        <Banner
          icon={Clock}
          tone="warning"
          message={describeFailure({ kind: 'rateLimited', resetAtMs }, services.clock)}
        />
      );
    }
    if (!failure || isOffline) return fallback;
    if (failure.kind === 'repositoryUnavailable') {
      return (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={describeFailure(failure, services.clock)}
          action={{ label: 'View', onPress: () => router.push('/backup-status') }}
        />
      );
    }
    return (
      <Banner
        icon={CircleAlert}
        tone="warning"
        message="Couldn't refresh your library."
        action={{ label: 'Try again', onPress: () => void cloudLibrary.refresh() }}
      />
    );
  }

  return <AppBanner fallback={renderBanner()} />;
}
