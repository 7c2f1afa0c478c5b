import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createTestApp, type TestApp } from '../support/launch-app';
import { readEntries } from '../support/read-library';
import { approveSignIn, POLL_INTERVAL_MS, USER_CODE_PATTERN } from './approve-sign-in';
import { pressControl, renderWithServices, waitUntilSettled } from './render-with-services';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

describe('Welcome', () => {
  test.each(['/', '/settings', '/backup-status', '/setup'])(
    'replaces %s while signed out',
    async (url) => {
      await renderWithServices(app, url);

      expect(
        await screen.findByRole('heading', { name: 'Private Photo Backup' }),
      ).toBeOnTheScreen();
    },
  );

  test('opens the demo with its banner', async () => {
    await renderWithServices(app);

    await pressControl('Try the demo');

    expect(await screen.findByText('Demo – sign in')).toBeOnTheScreen();
  });

  test("leads from the demo's banner to the device code", async () => {
    await renderWithServices(app);
    await pressControl('Try the demo');

    await pressControl('Demo – sign in');

    expect(await screen.findByText('Enter this code on GitHub')).toBeOnTheScreen();
  });
});

describe('Device Code', () => {
  async function renderCode(): Promise<void> {
    await renderWithServices(app, '/sign-in');
    await screen.findByText(USER_CODE_PATTERN);
  }

  test('disables the buttons while the code loads', async () => {
    app.services.codeHost.holdNextOperation('requestDeviceCode');

    await renderWithServices(app, '/sign-in');

    expect(screen.getByRole('button', { name: 'Copy code and open GitHub' })).toBeDisabled();
  });

  test('counts down to the expiry', async () => {
    await renderCode();

    await waitUntilSettled(app, () => app.services.clock.advanceTime(28_000));

    expect(await screen.findByText('Waiting for approval · Expires in 14:32')).toBeOnTheScreen();
  });

  test('copies the code', async () => {
    await renderCode();

    await pressControl('Copy');

    expect(await screen.findByRole('button', { name: 'Copied' })).toBeOnTheScreen();
    expect(app.services.systemUi.clipboardText).toMatch(USER_CODE_PATTERN);
  });

  test('opens the verification page', async () => {
    await renderCode();

    await pressControl('Copy code and open GitHub');

    expect(app.services.systemUi.openedUrls).toEqual(['https://code-host.test/login/device']);
  });

  test('closes the browser after approval', async () => {
    await renderCode();
    await pressControl('Copy code and open GitHub');

    await approveSignIn(app);

    expect(app.services.systemUi.isBrowserOpen).toBe(false);
  });

  test('keeps the code while it reconnects', async () => {
    await renderCode();
    app.services.codeHost.failNextOperation(
      'pollDeviceCode',
      new CodeHostError('network', 'Offline'),
    );

    await waitUntilSettled(app, () => app.services.clock.advanceTime(POLL_INTERVAL_MS));

    expect(await screen.findByText(/^Reconnecting…/)).toBeOnTheScreen();
    expect(screen.getByText(USER_CODE_PATTERN)).toBeOnTheScreen();
  });

  test('reports a denied code', async () => {
    await renderCode();
    app.services.codeHostServer.denyDeviceCode();

    await waitUntilSettled(app, () => app.services.clock.advanceTime(POLL_INTERVAL_MS));

    expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
  });

  test('reports that GitHub is unreachable', async () => {
    app.services.networkMonitor.setConnectionType('offline');

    await renderWithServices(app, '/sign-in');

    expect(await screen.findByText("Can't reach GitHub")).toBeOnTheScreen();
  });

  test('names the variable to set in a build with no client id', async () => {
    app.services.codeHost.isConfigured = false;

    await renderWithServices(app, '/sign-in');

    expect(await screen.findByText(/EXPO_PUBLIC_GITHUB_CLIENT_ID/)).toBeOnTheScreen();
  });

  test('leaves no screen to go back to after approval', async () => {
    await renderWithServices(app);
    await pressControl('Sign in');

    await approveSignIn(app);
    await screen.findByText('Choose what to back up');

    expect(router.canGoBack()).toBe(false);
  });
});

describe('Repository Setup', () => {
  async function renderSetup(): Promise<void> {
    await app.account.signIn(app.services.codeHostServer.issueTokens());
    await renderWithServices(app);
  }

  test('marks the finished steps and the running one', async () => {
    const { release } = app.services.codeHost.holdNextOperation('createRepository');

    await renderSetup();

    expect(await screen.findByLabelText('Creating photo-library, running')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finding your repository, done')).toBeOnTheScreen();
    await waitUntilSettled(app, release);
  });

  test('continues after "Try again" once GitHub is reachable', async () => {
    app.services.networkMonitor.setConnectionType('offline');
    await renderSetup();
    await screen.findByText(/^Can't reach GitHub/);
    await act(() => app.services.networkMonitor.setConnectionType('wifi'));

    await pressControl('Try again');

    expect(await screen.findByText('Choose what to back up')).toBeOnTheScreen();
  });

  test('refuses a public repository', async () => {
    app.services.codeHostServer.createRepository().isPrivate = false;

    await renderSetup();

    expect(await screen.findByText(/^photo-library is public/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Found photo-library, failed')).toBeOnTheScreen();
  });

  test('opens an unrelated repository on GitHub, to be renamed', async () => {
    const repository = app.services.codeHostServer.createRepository('photo-library', {
      'main.c': 'int x;',
    });
    await renderSetup();
    await screen.findByText(/Rename it on GitHub/);

    await pressControl('Open on GitHub');

    expect(app.services.systemUi.openedUrls).toEqual([repository.describeRepository().webUrl]);
  });

  test('recovers an unreadable index from the history', async () => {
    await app.account.signIn(app.services.codeHostServer.issueTokens());
    await app.repositorySetup.run();
    app.services.codeHostServer.getRepository().writeFile('manifest.json', '{');
    await renderSetup();
    await screen.findByText(/index can't be read/);

    await pressControl('Recover from history');

    expect(await screen.findByText('Choose what to back up')).toBeOnTheScreen();
  });

  test('completes after a revoked token is replaced', async () => {
    await app.account.signIn(app.services.codeHostServer.issueTokens());
    app.services.codeHostServer.revokeTokens();
    await renderWithServices(app);

    await pressControl('Sign in again');
    await approveSignIn(app);

    expect(await screen.findByText('Choose what to back up')).toBeOnTheScreen();
  });
});

describe('first-run Backup Settings', () => {
  async function renderBackupSettings(): Promise<void> {
    app.services.mediaLibrary.addAssets(3);
    await app.account.signIn(app.services.codeHostServer.issueTokens());
    await renderWithServices(app);
    await screen.findByText('Choose what to back up');
  }

  test("states GitHub's limits as a backup service", async () => {
    await renderBackupSettings();

    expect(screen.getByText(/^GitHub is built for code, not backups/)).toBeOnTheScreen();
  });

  test('estimates the backup', async () => {
    await renderBackupSettings();

    expect(await screen.findByText(/^3 items · about /)).toBeOnTheScreen();
  });

  test('does not request photo access before the user starts', async () => {
    app.services.mediaLibrary.setPermission('undetermined');

    await renderBackupSettings();

    expect(await app.services.mediaLibrary.getPermission()).toBe('undetermined');
  });

  test('backs up the library after "Start backup"', async () => {
    app.services.mediaLibrary.setPermission('undetermined');
    await renderBackupSettings();

    await pressControl('Start backup');
    await screen.findByRole('heading', { name: 'Timeline' });
    await waitUntilSettled(app);

    expect(readEntries(app.services.codeHostServer)).toHaveLength(3);
  });

  test('uploads nothing after "Not now"', async () => {
    await renderBackupSettings();

    await pressControl('Not now');
    await screen.findByRole('button', { name: 'Backup status: 3 new' });

    expect(readEntries(app.services.codeHostServer)).toEqual([]);
  });

  test('disables "Start backup" while no album is chosen', async () => {
    await app.settings.updateSettings({ scope: 'albums' });

    await renderBackupSettings();

    expect(screen.getByRole('button', { name: 'Start backup' })).toBeDisabled();
  });
});
