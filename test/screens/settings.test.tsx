import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_CREDITS } from '../../src/demo/sample-credits';
import { DARK_COLORS } from '../../src/ui/theme/colors';
import { createSignedInApp, createTestApp, type TestApp } from '../support/launch-app';
import { readEntries } from '../support/read-library';
import {
  confirmSheet,
  pressControl,
  renderWithServices,
  waitUntilSettled,
} from './render-with-services';

let app: TestApp;

async function renderSettings(url = '/settings'): Promise<void> {
  await renderWithServices(app, url);
  await waitUntilSettled(app);
}

describe('signed in', () => {
  beforeEach(async () => {
    app = await createSignedInApp();
  });

  test('shows the account', async () => {
    await renderSettings();

    expect(screen.getByText('octocat')).toBeOnTheScreen();
  });

  test('shows the storage used', async () => {
    app.services.mediaLibrary.addAsset({ kind: 'video', bytes: new Uint8Array(2_000_000) });

    await renderSettings();

    expect(await screen.findByText('2 MB')).toBeOnTheScreen();
  });

  test.each([
    ['Back up when the app opens', { autoBackup: false }],
    ['Back up over cellular', { allowCellular: true }],
  ])('saves the switch "%s"', async (name, expectedSettings) => {
    await renderSettings();

    await fireEvent(
      screen.getByRole('switch', { name }),
      'valueChange',
      Object.values(expectedSettings)[0],
    );
    await waitUntilSettled(app);

    expect(app.settings.state.getState()).toMatchObject(expectedSettings);
  });

  test('applies the dark theme', async () => {
    await renderSettings();

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: DARK_COLORS.textPrimary,
    });
  });

  test('reports a setting that cannot be saved', async () => {
    await renderSettings();
    jest.spyOn(app.database, 'executeStatements').mockRejectedValueOnce(new Error('Disk failure'));

    await pressControl(/^Balanced/, 'radio');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('upgrades reduced copies after the quality is raised', async () => {
    await app.settings.updateSettings({ quality: 'saver' });
    app.services.mediaLibrary.addAsset();
    await renderSettings();

    await pressControl(/^Original/, 'radio');
    await pressControl('Upgrade 1 photo');
    await waitUntilSettled(app);

    expect(readEntries(app.services.codeHostServer)).toMatchObject([{ quality: 'original' }]);
  });

  test('opens the licence of a sample photo', async () => {
    const [credit] = SAMPLE_CREDITS;
    await renderSettings();

    await pressControl('Sample photo credits');
    await pressControl(new RegExp(`^${credit.description}`), 'link');

    expect(app.services.systemUi.openedUrls).toEqual([credit.licenseUrl]);
  });

  describe('sign-out', () => {
    test('counts the queued items and unsynced changes', async () => {
      app.services.networkMonitor.setConnectionType('offline');
      app.services.mediaLibrary.addAssets(2);
      await app.editor.createAlbum('Zürich');
      await renderSettings();

      await pressControl('Sign out');

      expect(
        await screen.findByText(/2 items still waiting.*1 change not yet synced/s),
      ).toBeOnTheScreen();
    });

    test('returns to Welcome after confirmation', async () => {
      await renderSettings();

      await pressControl('Sign out');
      await confirmSheet(app, 'Sign out');

      expect(await screen.findByRole('button', { name: 'Try the demo' })).toBeOnTheScreen();
    });

    test('keeps the account after Cancel', async () => {
      await renderSettings();

      await pressControl('Sign out');
      await confirmSheet(app, 'Cancel');

      expect(app.account.state.getState().stage).toBe('ready');
    });
  });

  describe('phone albums', () => {
    test('excludes a checked album under "Everything"', async () => {
      const albumId = app.services.mediaLibrary.addAlbum('Screenshots');
      await renderSettings();

      await pressControl(/^Albums to leave out/);
      await pressControl('Screenshots, 0 items', 'checkbox');
      await waitUntilSettled(app);

      expect(app.settings.state.getState().excludedAlbumIds).toEqual([albumId]);
    });

    test('asks for an album while none is chosen', async () => {
      app.services.mediaLibrary.addAlbum('Camera');
      await app.settings.updateSettings({ scope: 'albums' });

      await renderSettings('/phone-albums');

      expect(await screen.findByText('Choose at least one album.')).toBeOnTheScreen();
    });

    test.each([
      ['denied', 'Photo access is off'],
      ['limited', 'Albums need full access'],
      ['granted', 'No albums on this phone'],
    ] as const)(
      'explains an empty list under the permission %s',
      async (permission, expectedTitle) => {
        app.services.mediaLibrary.setPermission(permission);

        await renderSettings('/phone-albums');

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      },
    );

    test('requests an undetermined permission', async () => {
      app.services.mediaLibrary.addAlbum('Camera');
      app.services.mediaLibrary.setPermission('undetermined');

      await renderSettings('/phone-albums');

      expect(await screen.findByRole('checkbox', { name: /^Camera/ })).toBeOnTheScreen();
    });

    test('reports a listing that fails', async () => {
      jest
        .spyOn(app.services.mediaLibrary, 'listAlbums')
        .mockRejectedValue(new Error('Unavailable'));

      await renderSettings('/phone-albums');

      expect(await screen.findByText("Couldn't load your albums")).toBeOnTheScreen();
    });
  });
});

describe('demo', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await renderWithServices(app);
    await pressControl('Try the demo');
    await fireEvent.press(await screen.findByLabelText('Settings'));
  });

  test('offers to sign in instead of changing a backup setting', async () => {
    await pressControl(/^Balanced/, 'radio');

    expect(await screen.findByText('Sign in to use this')).toBeOnTheScreen();
    expect(app.settings.state.getState().quality).toBe('original');
  });

  test('changes the theme', async () => {
    await pressControl('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('returns to Welcome after "Leave demo"', async () => {
    await pressControl('Leave demo');

    expect(await screen.findByRole('button', { name: 'Try the demo' })).toBeOnTheScreen();
  });
});
