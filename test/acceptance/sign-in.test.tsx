import { screen } from '@testing-library/react-native';

import { approveSignIn, USER_CODE_PATTERN } from '../screens/approve-sign-in';
import {
  pressControl,
  renderWithServices,
  waitUntilSettled,
} from '../screens/render-with-services';
import { createTestApp, launchSignedInApp, type TestApp } from '../support/launch-app';
import { listItems, readEntries } from '../support/read-library';

const CODE_LIFETIME_MS = 15 * 60_000;

async function renderDeviceCode(): Promise<TestApp> {
  const app = await createTestApp();
  await renderWithServices(app);
  await pressControl('Sign in');
  await screen.findByText(USER_CODE_PATTERN);
  return app;
}

describe('background approval', () => {
  test('reaches Repository Setup without a tap after 20 s in the background', async () => {
    const app = await renderDeviceCode();
    const { appLifecycle, clock, codeHost, codeHostServer } = app.services;
    const { release: releaseSetup } = codeHost.holdNextOperation('getUser');

    await waitUntilSettled(app, () => appLifecycle.setInForeground(false));
    codeHostServer.approveDeviceCode();
    // The wall clock advances, but a suspended app's timers do not fire.
    clock.setTime(clock.getTimeMs() + 20_000);
    appLifecycle.setInForeground(true);

    expect(await screen.findByText('Setting up your library')).toBeOnTheScreen();
    await waitUntilSettled(app, releaseSetup);
  });
});

describe('expired code', () => {
  test('shows "Code expired" with "Get new code"', async () => {
    const app = await renderDeviceCode();

    await waitUntilSettled(app, () => app.services.clock.advanceTime(CODE_LIFETIME_MS));

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get new code' })).toBeOnTheScreen();
  });

  test('shows another code after "Get new code"', async () => {
    const app = await renderDeviceCode();
    const expiredCode = screen.getByText(USER_CODE_PATTERN).props.children;
    await waitUntilSettled(app, () => app.services.clock.advanceTime(CODE_LIFETIME_MS));

    await pressControl('Get new code');

    expect(await screen.findByText(USER_CODE_PATTERN)).not.toHaveTextContent(expiredCode);
  });
});

describe('first sign-in', () => {
  async function completeSignIn(): Promise<TestApp> {
    const app = await renderDeviceCode();
    await approveSignIn(app);
    await screen.findByText('Choose what to back up');
    return app;
  }

  test('creates a private repository', async () => {
    const app = await completeSignIn();

    expect(app.services.codeHostServer.getRepository('photo-library').isPrivate).toBe(true);
  });

  test('writes manifest.json and albums.json', async () => {
    const app = await completeSignIn();

    expect(app.services.codeHostServer.getRepository().listPaths()).toEqual(
      expect.arrayContaining(['manifest.json', 'albums.json']),
    );
  });
});

describe('revoked token', () => {
  /** The phone has one backed-up photo and one new photo. */
  async function renderWithRevokedToken(): Promise<TestApp> {
    const firstLaunch = await launchSignedInApp();
    const { services } = firstLaunch;
    services.mediaLibrary.addAsset();
    await firstLaunch.backup.scanLibrary();
    await firstLaunch.waitUntilIdle();
    await firstLaunch.close();
    services.mediaLibrary.addAsset();
    services.codeHostServer.revokeTokens();
    const app = await createTestApp({ services });
    await renderWithServices(app);
    await waitUntilSettled(app);
    return app;
  }

  test('shows "Sign in again"', async () => {
    await renderWithRevokedToken();

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  test('stops the queue', async () => {
    const app = await renderWithRevokedToken();

    expect(readEntries(app.services.codeHostServer)).toHaveLength(1);
  });

  test('keeps the local index', async () => {
    const app = await renderWithRevokedToken();

    expect(await listItems(app, { type: 'cloud' })).toHaveLength(1);
  });

  test('continues the queue after the user signs in again', async () => {
    const app = await renderWithRevokedToken();

    await pressControl('Sign in again');
    await approveSignIn(app);
    await waitUntilSettled(app);

    expect(
      await screen.findByRole('button', { name: 'Backup status: Backed up' }),
    ).toBeOnTheScreen();
    expect(readEntries(app.services.codeHostServer)).toHaveLength(2);
  });
});
