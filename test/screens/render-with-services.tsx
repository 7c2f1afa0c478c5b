import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { App } from '../../src/domain/create-app';
import { AppRoot } from '../../src/screens/shell/app-root';
import { MIN_REFRESH_INTERVAL_MS } from '../../src/screens/shell/refresh-live-queries-on-change';
import type { TestApp } from '../support/launch-app';

const LOADING_STEP_COUNT = 4;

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

/** A grid loads in steps, each after a render: the day counts, the items, the thumbnails. */
export async function waitUntilLoaded(app: TestApp): Promise<void> {
  for (let step = 0; step < LOADING_STEP_COUNT; step += 1) await waitUntilSettled(app);
}

export async function renderSettled(app: TestApp, url = '/'): Promise<TestApp> {
  await renderWithServices(app, url);
  await waitUntilLoaded(app);
  return app;
}

/** Presses the control, then waits until the screens show the result. */
export async function pressAndSettle(app: TestApp, name: string | RegExp): Promise<void> {
  await pressControl(name);
  await waitUntilLoaded(app);
}

/** Presses a button of the open sheet, which can have the name of the button that opened it. */
export async function confirmSheet(app: TestApp, name: string): Promise<void> {
  await fireEvent.press(within(await screen.findByTestId('sheet')).getByRole('button', { name }));
  await waitUntilLoaded(app);
}
