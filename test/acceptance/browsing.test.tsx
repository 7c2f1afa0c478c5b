import { fireEvent, screen } from '@testing-library/react-native';

import { formatDay } from '../../src/ui/format/dates';
import {
  BEACH,
  chooseAlbumOption,
  createAlbum,
  createBackedUpPhone,
  findTile,
  FOREST,
  getCloudIds,
  getTiles,
  HARBOUR,
  listShownPhotos,
  listThumbnailUris,
  PHOTOS,
  pullToRefresh,
  renderDemo,
  selectFirstTile,
  selectPhotos,
} from '../screens/grid-fixtures';
import {
  confirmSheet,
  pressAndSettle,
  pressControl,
  renderSettled,
  waitUntilSettled,
} from '../screens/render-with-services';
import { createSecondPhone, createTestApp, type TestApp } from '../support/launch-app';
import { readAlbums, readEntries } from '../support/read-library';

function getAlbumUrl(app: TestApp): string {
  return `/album/${readAlbums(app.services.codeHostServer)[0]?.id}`;
}

describe('fresh install', () => {
  test('shows the sample items under day headers after "Try the demo"', async () => {
    await renderDemo();

    expect(
      screen.getByRole('heading', { name: formatDay('2026-10-17', '2026-06-15') }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: formatDay('2026-10-04', '2026-06-15') }),
    ).toBeOnTheScreen();
    expect(getTiles()).not.toHaveLength(0);
  });

  test.each(['Add to album', 'Favourite'])('"%s" shows "Sign in to use this"', async (action) => {
    await renderDemo();
    await selectFirstTile();

    await pressControl(action);

    expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
  });
});

describe('add from phone', () => {
  /** Adds a photo that is not backed up to an empty album, while the upload has to wait. */
  async function addWhileOffline(): Promise<TestApp> {
    const app = await createBackedUpPhone([], (phone) => createAlbum(phone, 'Zürich'));
    await app.settings.updateSettings({ autoBackup: false });
    app.services.mediaLibrary.addAsset(BEACH);
    app.services.networkMonitor.setConnectionType('offline');
    await renderSettled(app, getAlbumUrl(app));
    await pressControl('Add from phone');
    await fireEvent.press(await findTile(BEACH));
    await pressAndSettle(app, 'Add 1');
    return app;
  }

  async function finishUpload(app: TestApp): Promise<void> {
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('wifi'));
    await waitUntilSettled(app);
  }

  test('keeps the photo out of the album until it is uploaded', async () => {
    await addWhileOffline();

    expect(screen.getByText("1 item will appear after it's backed up.")).toBeOnTheScreen();
    expect(getTiles()).toEqual([]);
  });

  test('shows the photo in the album after its upload', async () => {
    const app = await addWhileOffline();

    await finishUpload(app);

    expect(await findTile(BEACH)).toBeOnTheScreen();
  });

  test("lists the uploaded photo's hash in albums.json", async () => {
    const app = await addWhileOffline();

    await finishUpload(app);

    const { codeHostServer } = app.services;
    const [entry] = readEntries(codeHostServer);
    expect(readAlbums(codeHostServer)[0]?.itemHashes).toEqual([entry?.hash]);
  });
});

describe('album edits on a second device', () => {
  /**
   * The first device renames the album and removes its cover item. The second device, which had
   * read the album before, then shows it and refreshes.
   */
  async function editAlbumAndRefreshSecondDevice(): Promise<void> {
    const firstDevice = await createBackedUpPhone(PHOTOS, async (app) => {
      const [coverId = ''] = await getCloudIds(app, [HARBOUR]);
      await app.editor.setAlbumCover(await createAlbum(app, 'Zürich', PHOTOS), coverId);
    });
    const secondDevice = await createSecondPhone(firstDevice);
    await secondDevice.cloudLibrary.sync();

    await renderSettled(firstDevice, getAlbumUrl(firstDevice));
    await screen.findByTestId('album-cover-harbour.jpg');
    await chooseAlbumOption('Rename');
    await fireEvent.changeText(screen.getByLabelText('Album name'), 'Bern');
    await pressAndSettle(firstDevice, 'Save');
    await selectPhotos(HARBOUR);
    await pressControl('Remove');
    await confirmSheet(firstDevice, 'Remove');
    await waitUntilSettled(firstDevice);
    await screen.unmount();

    await renderSettled(secondDevice, getAlbumUrl(secondDevice));
    await pullToRefresh(secondDevice);
  }

  test('shows the new name', async () => {
    await editAlbumAndRefreshSecondDevice();

    expect(screen.getByRole('heading', { name: 'Bern' })).toBeOnTheScreen();
  });

  test('no longer shows the removed item', async () => {
    await editAlbumAndRefreshSecondDevice();

    expect(listShownPhotos()).toEqual([BEACH, FOREST]);
  });

  test('uses the newest remaining item as the cover', async () => {
    await editAlbumAndRefreshSecondDevice();

    expect(screen.getByTestId('album-cover-beach.jpg')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  /** A phone without the photos has seen Cloud once, and is launched again offline. */
  async function openCloudOffline(): Promise<void> {
    const app = await renderSettled(
      await createSecondPhone(await createBackedUpPhone(PHOTOS)),
      '/cloud',
    );
    await screen.unmount();
    await app.close();
    app.services.networkMonitor.setConnectionType('offline');
    await renderSettled(await createTestApp({ services: app.services }), '/cloud');
  }

  test('shows the cached thumbnails in Cloud', async () => {
    await openCloudOffline();

    expect(listThumbnailUris()).toHaveLength(3);
  });

  test('shows the "Offline" chip in Cloud', async () => {
    await openCloudOffline();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});
