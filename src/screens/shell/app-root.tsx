import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { App } from '../../domain/create-app';
import { AppearanceProvider } from './appearance-provider';
import { LaunchErrorScreen } from './launch-error-screen';
import { LibraryProvider } from './library-provider';
import { CurrentAppContext } from './use-app';

const UNUSED_QUERY_LIFETIME_MS = 30_000;

function createQueryClient(): QueryClient {
  // Queries read the phone, not the network, so they must also run offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: UNUSED_QUERY_LIFETIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface AppRootProps {
  openApp: () => Promise<App>;
  /** The router. It mounts once the app has started. */
  children: ReactNode;
}

export function AppRoot(props: AppRootProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <AppLauncher {...props} />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

function AppLauncher({ openApp, children }: AppRootProps): ReactElement | null {
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: async () => {
      const app = await openApp();
      await app.start();
      return app;
    },
    staleTime: 'static',
  });

  useEffect(() => {
    if (!launch.isPending) SplashScreen.hide();
  }, [launch.isPending]);

  if (launch.isPending) return null;
  if (launch.isError) {
    return (
      <AppearanceProvider theme="system">
        <SafeAreaProvider>
          <LaunchErrorScreen error={launch.error} onRetry={() => void launch.refetch()} />
        </SafeAreaProvider>
      </AppearanceProvider>
    );
  }
  return <AppProviders app={launch.data}>{children}</AppProviders>;
}

function AppProviders({ app, children }: { app: App; children: ReactNode }): ReactElement {
  const theme = useStore(app.settings.state, (settings) => settings.theme);
  return (
    <CurrentAppContext value={app}>
      <AppearanceProvider theme={theme}>
        <LibraryProvider>{children}</LibraryProvider>
      </AppearanceProvider>
    </CurrentAppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
