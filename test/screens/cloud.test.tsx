import { act, screen } from '@testing-library/react-native';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { SERVER_ERROR } from '../support/backup-fixtures';
import { createPhone, createSecondPhone, type TestApp } from '../support/launch-app';
import { readEntries } from '../support/read-library';
import {
  BEACH,
  createBackedUpPhone,
  createPhoto,
  findTile,
  FOREST,
  getTiles,
  HARBOUR,
  listShownPhotos,
  listThumbnailUris,
  PHOTOS,
  pullToRefresh,
  selectPhotos,
} from './grid-fixtures';
import {
  pressAndSettle,
  pressControl,
  renderSettled,
  renderWithServices,
  waitUntilSettled,
} from './render-with-services';

/** A phone whose cloud has `photos` and whose own library is empty. */
async function createNewPhone(photos = PHOTOS): Promise<TestApp> {
  return createSecondPhone(await createBackedUpPhone(photos));
}

async function createPhoneWithoutIndex(): Promise<TestApp> {
  const app = await createPhone([]);
  await app.cloudLibrary.clearIndex();
  return app;
}

describe('grid', () => {
  test('shows every backed-up item, newest first', async () => {
    await renderSettled(await createNewPhone(), '/cloud');

    expect(listShownPhotos()).toEqual(PHOTOS);
  });

  test('shows the number of items and their size', async () => {
    await renderSettled(await createNewPhone(), '/cloud');

    expect(screen.getByText(/^3 items · [\d.]+ KB$/)).toBeOnTheScreen();
  });

  test('has no backup badges', async () => {
    await renderSettled(await createNewPhone(), '/cloud');

    expect(await findTile(BEACH)).not.toHaveAccessibleName(/backed up/);
  });

  test("shows another phone's backup after pull to refresh", async () => {
    const firstPhone = await createBackedUpPhone([BEACH]);
    const app = await renderSettled(await createSecondPhone(firstPhone), '/cloud');
    firstPhone.services.mediaLibrary.addAsset(FOREST);
    await waitUntilSettled(firstPhone, () => firstPhone.start());

    await pullToRefresh(app);

    expect(await findTile(FOREST)).toBeOnTheScreen();
  });
});

describe('thumbnails', () => {
  test("uses the phone's own copy without a download", async () => {
    const app = await renderSettled(await createBackedUpPhone([BEACH]), '/cloud');

    expect(listThumbnailUris()).toEqual([app.services.mediaLibrary.getImageUri('asset-1')]);
  });

  test('shows the thumbhash until the thumbnail arrives', async () => {
    const app = await createNewPhone([BEACH]);
    const { release } = app.services.codeHost.holdNextOperation('downloadBlobs');

    await renderWithServices(app, '/cloud');
    await findTile(BEACH);

    expect(screen.getByTestId('thumbnail').props).toMatchObject({
      source: [],
      placeholder: [{ uri: expect.stringMatching(/^thumbhash:/) }],
    });
    await waitUntilSettled(app, release);
  });

  test('aborts the download when the tile leaves the grid', async () => {
    const app = await createNewPhone([BEACH]);
    const loadThumbnail = jest
      .spyOn(app.mediaLoader, 'loadThumbnail')
      .mockReturnValue(new Promise(() => {}));
    await renderSettled(app, '/cloud');
    const itemIds = await app.library.browser.listItemIds({ type: 'cloud' });

    await waitUntilSettled(app, () => app.editor.moveToTrash(itemIds));

    expect(loadThumbnail.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true]);
  });

  test('marks an uncached tile while offline', async () => {
    const app = await createNewPhone([BEACH]);
    app.services.networkMonitor.setConnectionType('offline');

    await renderSettled(app, '/cloud');

    expect(await screen.findByTestId('thumbnail-unreachable')).toBeOnTheScreen();
  });

  test('loads the missing thumbnails when the connection returns', async () => {
    const app = await createNewPhone();
    app.services.networkMonitor.setConnectionType('offline');
    await renderSettled(app, '/cloud');
    await screen.findAllByTestId('thumbnail-unreachable');

    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('wifi'));

    expect(listThumbnailUris()).toHaveLength(3);
  });

  test('marks an item that has no thumbnail', async () => {
    const undecodablePhoto = { ...BEACH, bytes: new TextEncoder().encode('not an image') };

    await renderSettled(await createNewPhone([undecodablePhoto]), '/cloud');

    expect(await screen.findByTestId('thumbnail-unavailable')).toBeOnTheScreen();
  });
});

describe('without items', () => {
  test('starts a backup from the empty state', async () => {
    const app = await renderSettled(
      await createPhone([BEACH], { settings: { autoBackup: false } }),
      '/cloud',
    );
    await screen.findByText('Nothing backed up yet');

    await pressAndSettle(app, 'Back up now');

    expect(readEntries(app.services.codeHostServer)).toHaveLength(1);
  });

  test('shows placeholders until the index has been read', async () => {
    const app = await createPhoneWithoutIndex();
    const { release } = app.services.codeHost.holdNextOperation('getHeadId');

    await renderWithServices(app, '/cloud');
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await waitUntilSettled(app, release);
  });

  test('asks for a connection when offline without an index', async () => {
    const app = await createPhoneWithoutIndex();
    app.services.networkMonitor.setConnectionType('offline');

    await renderSettled(app, '/cloud');

    expect(screen.getByText('Connect to see your library.')).toBeOnTheScreen();
  });

  test('recovers with "Try again" when the index could not be read', async () => {
    const app = await createPhoneWithoutIndex();
    const stopFailing = app.services.codeHost.failOperations('*', SERVER_ERROR);
    await renderSettled(app, '/cloud');
    await screen.findByText("Couldn't load your library");
    stopFailing();

    await pressAndSettle(app, 'Try again');

    expect(screen.getByText('Nothing backed up yet')).toBeOnTheScreen();
  });
});

test.each([
  ['a server error', SERVER_ERROR, "Couldn't refresh your library."],
  [
    'a rate limit',
    new CodeHostError('rateLimited', 'The server answered 429', {
      resetAtMs: Date.parse('2026-06-15T14:32Z'),
    }),
    /^GitHub asked for a break until /,
  ],
  [
    'a revoked token',
    new CodeHostError('unauthorized', 'The server answered 401'),
    'Backup has stopped.',
  ],
])('keeps the cached grid under a banner after %s', async (_, error, expectedMessage) => {
  const app = await renderSettled(await createBackedUpPhone(PHOTOS), '/cloud');
  app.services.codeHost.failOperations('*', error);

  await pullToRefresh(app);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getTiles()).toHaveLength(3);
});

describe('Save', () => {
  test('adds the selected items to the phone', async () => {
    const app = await renderSettled(await createNewPhone(), '/cloud');
    await selectPhotos(BEACH, FOREST);

    await pressAndSettle(app, 'Save');

    const assets = await app.services.mediaLibrary.listAssets();
    expect(assets.map((asset) => asset.fileName).sort()).toEqual(['beach.jpg', 'forest.jpg']);
  });

  test('says when the phone has the items already', async () => {
    await renderSettled(await createBackedUpPhone(PHOTOS), '/cloud');
    await selectPhotos(BEACH);

    await pressControl('Save');

    expect(await screen.findByText('Already on this phone')).toBeOnTheScreen();
  });

  test('says that it waits for Wi-Fi on cellular', async () => {
    const app = await createNewPhone();
    app.services.networkMonitor.setConnectionType('cellular');
    await renderSettled(app, '/cloud');
    await selectPhotos(BEACH);

    await pressControl('Save');

    expect(await screen.findByText("1 item will be saved when you're on Wi-Fi")).toBeOnTheScreen();
  });

  test('keeps the selection when photo access is off', async () => {
    const app = await createNewPhone();
    app.services.mediaLibrary.setPermission('denied');
    await renderSettled(app, '/cloud');
    await selectPhotos(BEACH);

    await pressAndSettle(app, 'Save');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('passes the selected files to the share sheet under their own names', async () => {
    const app = await renderSettled(await createNewPhone(), '/cloud');
    await selectPhotos(BEACH, HARBOUR);

    await pressAndSettle(app, 'Share');

    expect(app.services.systemUi.sharedPathLists).toEqual([
      [expect.stringMatching(/\/beach\.jpg$/), expect.stringMatching(/\/harbour\.jpg$/)],
    ]);
  });

  test('opens no share sheet when the download is cancelled', async () => {
    const app = await renderSettled(await createNewPhone(), '/cloud');
    const { release } = app.services.codeHost.holdNextOperation('downloadBlobs');
    await selectPhotos(BEACH);
    await pressControl('Share');

    await pressControl('Cancel sharing');
    await waitUntilSettled(app, release);

    expect(app.services.systemUi.sharedPathLists).toEqual([]);
  });

  test('explains the limit for a large selection', async () => {
    const photos = [1, 2, 3, 4, 5].map((hour) =>
      createPhoto(`${hour}.jpg`, `2026-06-14T0${hour}:00`),
    );
    await renderSettled(await createBackedUpPhone([BEACH, ...photos]), '/cloud');
    await selectPhotos(BEACH, ...photos);

    await pressControl('Share');

    expect(screen.getByText('You can share up to 5 items at a time')).toBeOnTheScreen();
  });
});
