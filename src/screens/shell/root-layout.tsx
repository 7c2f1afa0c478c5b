import { DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AccountState } from '../../domain/account/account-manager';
import { useTheme, type Theme } from '../../ui/theme/theme';
import { ToastProvider } from '../../ui/toast/toast-provider';
import { ErrorScreen } from './error-screen';
import { SignInGuardProvider } from './sign-in-guard';
import { useApp } from './use-app';
import { useIsDemo } from './use-is-demo';

const FIRST_ROUTE_BY_STAGE: Record<AccountState['stage'], string> = {
  signedOut: 'welcome',
  repositorySetup: 'setup',
  backupSettings: 'backup-settings',
  ready: '(tabs)',
};

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.surfaceMuted,
      notification: colors.error,
    },
  };
}

export function RootLayout(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <ThemeProvider value={navigationTheme}>
      <SafeAreaProvider>
        <ToastProvider>
          <RootStack />
        </ToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

/** The account's stage decides which routes exist, so no screen navigates after a stage change. */
function RootStack(): ReactElement {
  const { account, access, repositorySetup } = useApp();
  const isDemo = useIsDemo();
  const stage = useStore(account.state, (state) => state.stage);
  const isUnauthorized = useStore(access.state, (state) => state.isUnauthorized);
  const setupFailure = useStore(repositorySetup.state, (state) => state.failure);
  const firstRoute = isDemo ? '(tabs)' : FIRST_ROUTE_BY_STAGE[stage];
  const isReady = stage === 'ready';
  const canSignIn =
    stage === 'signedOut' ||
    (isReady && isUnauthorized) ||
    (stage === 'repositorySetup' && setupFailure?.kind === 'unauthorized');

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ErrorScreen}
      screenLayout={({ children }) => <SignInGuardProvider>{children}</SignInGuardProvider>}
    >
      <Stack.Protected guard={isReady || isDemo} redirectTo={firstRoute}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="album/[id]" />
        <Stack.Screen name="search" />
        <Stack.Screen name="trash" />
        <Stack.Screen name="credits" />
        <Stack.Screen name="pick" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen
          name="viewer"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack.Protected>
      <Stack.Protected guard={isReady} redirectTo={firstRoute}>
        <Stack.Screen name="backup-status" />
        <Stack.Screen name="restore" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={firstRoute === 'welcome'} redirectTo={firstRoute}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={canSignIn} redirectTo={firstRoute}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'repositorySetup'} redirectTo={firstRoute}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'backupSettings'} redirectTo={firstRoute}>
        <Stack.Screen name="backup-settings" />
      </Stack.Protected>
      <Stack.Protected guard={isReady || stage === 'backupSettings'} redirectTo={firstRoute}>
        <Stack.Screen name="phone-albums" />
      </Stack.Protected>
    </Stack>
  );
}
