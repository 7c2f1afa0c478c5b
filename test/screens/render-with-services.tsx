import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { App } from '../../src/domain/create-app';
import { AppRoot } from '../../src/screens/shell/app-root';
import { MIN_REFRESH_INTERVAL_MS } from '../../src/screens/shell/refresh-live-queries-on-change';

// renderRouter installs Jest's fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 10_000 });

/**
 * Mounts the real routes on `app`, which starts it, and waits for the first screen. Create `app`
 * with `createTestApp` (signed out) or `createSignedInApp`, after filling its fake services.
 */
export async function renderWithServices(
  app: App,
  initialUrl = '/',
): ReturnType<typeof renderRouter> {
  const openApp = async (): Promise<App> => app;
  function Wrapper({ children }: { children: ReactNode }): ReactNode {
    return <AppRoot openApp={openApp}>{children}</AppRoot>;
  }
  const result = await renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
  await waitFor(() => expect(screen.root).not.toBeEmptyElement());
  return result;
}

/** Runs `change`, then waits until the workers are idle and the screens show the result. */
export async function waitUntilSettled(app: App, change?: () => unknown): Promise<void> {
  await act(async () => {
    await change?.();
    await app.waitUntilIdle();
    await jest.advanceTimersByTimeAsync(2 * MIN_REFRESH_INTERVAL_MS);
  });
}

/** Waits for the control to appear, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
