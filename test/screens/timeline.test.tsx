import { fireEvent, screen } from '@testing-library/react-native';

import { formatDay, formatMonth } from '../../src/ui/format/dates';
import { createPhone, createSecondPhone } from '../support/launch-app';
import { readAlbums, readEntries } from '../support/read-library';
import {
  BEACH,
  createAlbum,
  createBackedUpPhone,
  createPhoto,
  findTile,
  FOREST,
  formatPhotoTime,
  getTiles,
  HARBOUR,
  listShownPhotos,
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

describe('grid', () => {
  test('shows the photos newest first', async () => {
    await renderSettled(await createPhone([FOREST, BEACH, HARBOUR]));

    expect(listShownPhotos()).toEqual([BEACH, HARBOUR, FOREST]);
  });

  test('has a header for each month and each day', async () => {
    await renderSettled(await createPhone(PHOTOS));

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Timeline',
      formatMonth('2026-06'),
      'Yesterday',
      formatMonth('2024-05'),
      formatDay('2024-05-03', '2026-06-15'),
    ]);
  });

  test("reads out a video's duration, date and backup state", async () => {
    const video = createPhoto('clip.mov', '2026-05-03T10:12', { durationSec: 42 });

    await renderSettled(await createPhone([video]));

    expect(await findTile(video)).toHaveProp(
      'accessibilityLabel',
      `Video, 42 seconds, ${formatPhotoTime(video)}, backed up`,
    );
  });

  test('opens the Viewer on the tapped photo', async () => {
    await renderSettled(await createPhone(PHOTOS));

    await fireEvent.press(await findTile(HARBOUR));

    expect(
      await screen.findByRole('img', { name: `Photo, ${formatPhotoTime(HARBOUR)}` }),
    ).toBeOnTheScreen();
  });

  test('keeps the photos when the phone goes offline', async () => {
    const app = await renderSettled(await createPhone(PHOTOS));

    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));

    expect(listShownPhotos()).toEqual(PHOTOS);
  });

  test('finds a photo that the system did not announce on pull to refresh', async () => {
    const app = await createPhone([BEACH]);
    jest.spyOn(app.services.mediaLibrary, 'subscribe').mockReturnValue(() => {});
    await renderSettled(app);
    app.services.mediaLibrary.addAsset(FOREST);

    await pullToRefresh(app);

    expect(await findTile(FOREST)).toBeOnTheScreen();
  });
});

describe('badges', () => {
  test('marks a photo outside the queue as not backed up', async () => {
    await renderSettled(await createPhone([BEACH], { settings: { autoBackup: false } }));

    expect(await findTile(BEACH)).toHaveAccessibleName(/, not backed up$/);
  });

  test('marks a photo that waits for Wi-Fi as queued', async () => {
    const app = await createPhone([BEACH]);
    app.services.networkMonitor.setConnectionType('cellular');

    await renderSettled(app);

    expect(await findTile(BEACH)).toHaveAccessibleName(/, queued$/);
  });

  test('marks a photo in the current transfer as uploading', async () => {
    const app = await createPhone([BEACH]);
    const { release } = app.services.codeHost.holdNextOperation('createCommit');

    await renderWithServices(app);

    expect(await screen.findByRole('button', { name: /^Photo, .*, uploading$/ })).toBeOnTheScreen();
    await waitUntilSettled(app, release);
  });

  test('marks an empty file as failed', async () => {
    await renderSettled(await createPhone([{ ...BEACH, bytes: new Uint8Array() }]));

    expect(await findTile(BEACH)).toHaveAccessibleName(/, backup failed$/);
  });
});

describe('without photos', () => {
  test('shows placeholders until the first scan ends', async () => {
    const app = await createPhone([]);
    const listing = Promise.withResolvers<[]>();
    jest.spyOn(app.services.mediaLibrary, 'listAssets').mockReturnValue(listing.promise);

    await renderWithServices(app);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await waitUntilSettled(app, () => listing.resolve([]));
  });

  test('says that the phone has no photos', async () => {
    await renderSettled(await createPhone([]));

    expect(screen.getByText('New photos and videos will appear here.')).toBeOnTheScreen();
  });

  test('offers a restore when the cloud has items', async () => {
    const app = await renderSettled(await createSecondPhone(await createBackedUpPhone(PHOTOS)));

    await pressAndSettle(app, 'Restore from backup');

    expect(screen).toHavePathname('/restore');
  });

  test('shows the photos after "Try again" when a scan failed', async () => {
    const app = await createPhone(PHOTOS);
    const listing = jest
      .spyOn(app.services.mediaLibrary, 'listAssets')
      .mockRejectedValue(new Error('The library is busy'));
    await renderSettled(app);
    await screen.findByText("Couldn't load your photos");
    listing.mockRestore();

    await pressAndSettle(app, 'Try again');

    expect(getTiles()).toHaveLength(3);
  });
});

describe('photo access', () => {
  test('shows the photos after the user grants access', async () => {
    const app = await createPhone(PHOTOS);
    app.services.mediaLibrary.setPermission('undetermined');
    await renderSettled(app);
    await screen.findByText('See your photos here');

    await pressAndSettle(app, 'Continue');

    expect(getTiles()).toHaveLength(3);
  });

  test('opens the system settings when access is denied', async () => {
    const app = await createPhone(PHOTOS);
    app.services.mediaLibrary.setPermission('denied');
    await renderSettled(app);
    await screen.findByText('Photo access is off');

    await pressControl('Open Settings');

    expect(app.services.systemUi.hasOpenedAppSettings).toBe(true);
  });

  test('offers to choose more photos under limited access, also when none is shared', async () => {
    const app = await createPhone(PHOTOS);
    app.services.mediaLibrary.setPermission('limited');
    await renderSettled(app);

    await pressControl('Choose more photos');

    expect(app.services.mediaLibrary.hasPresentedLimitedPicker).toBe(true);
  });
});

describe('selection actions', () => {
  test('favourites the selected photos', async () => {
    const app = await renderSettled(await createPhone(PHOTOS));
    await selectPhotos(BEACH, FOREST);

    await pressAndSettle(app, 'Favourite');
    await waitUntilSettled(app);

    const favourites = readEntries(app.services.codeHostServer).filter((entry) => entry.favourite);
    expect(favourites.map((entry) => entry.fileName).sort()).toEqual(['beach.jpg', 'forest.jpg']);
  });

  test('unfavourites a selection of favourites', async () => {
    const app = await renderSettled(await createPhone(PHOTOS));
    await selectPhotos(BEACH);
    await pressAndSettle(app, 'Favourite');
    await selectPhotos(BEACH);

    await pressAndSettle(app, 'Unfavourite');

    expect(await findTile(BEACH)).not.toHaveAccessibleName(/favourite/);
  });

  test('adds the selection to an existing album', async () => {
    const app = await renderSettled(
      await createBackedUpPhone(PHOTOS, (phone) => createAlbum(phone, 'Zürich')),
    );
    await selectPhotos(BEACH, HARBOUR);
    await pressControl('Add to album');

    await pressAndSettle(app, 'Zürich, 0 items');

    expect(screen.getByText('Added to Zürich')).toBeOnTheScreen();
  });

  test('adds the selection to a new album', async () => {
    const app = await renderSettled(await createPhone(PHOTOS));
    await selectPhotos(BEACH, HARBOUR);
    await pressControl('Add to album');
    await pressControl('New album');

    await fireEvent.changeText(screen.getByLabelText('Album name'), 'Coast');
    await pressAndSettle(app, 'Create');
    await waitUntilSettled(app);

    expect(readAlbums(app.services.codeHostServer)).toMatchObject([
      { name: 'Coast', itemHashes: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('keeps the selection when an action fails', async () => {
    const app = await renderSettled(await createPhone(PHOTOS));
    jest.spyOn(app.editor, 'setFavourite').mockRejectedValue(new Error('The database is locked'));
    await selectPhotos(BEACH, HARBOUR);

    await pressControl('Favourite');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  const LAST_YEAR = createPhoto('picnic.jpg', '2025-06-15T13:00');
  const THREE_YEARS_AGO = createPhoto('lake.jpg', '2023-06-15T08:00');

  test('has a card for each earlier year, most recent first', async () => {
    await renderSettled(await createPhone([BEACH, THREE_YEARS_AGO, LAST_YEAR]));

    const cards = screen.getAllByRole('button', { name: / ago, / });
    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      '1 year ago, 1 item',
      '3 years ago, 1 item',
    ]);
  });

  test('includes a photo that is only in the cloud', async () => {
    await renderSettled(await createSecondPhone(await createBackedUpPhone([LAST_YEAR])));

    expect(screen.getByRole('button', { name: '1 year ago, 1 item' })).toBeOnTheScreen();
  });

  test('opens the Viewer on that day', async () => {
    await renderSettled(await createPhone([BEACH, LAST_YEAR]));

    await pressControl('1 year ago, 1 item');

    expect(
      await screen.findByRole('img', { name: `Photo, ${formatPhotoTime(LAST_YEAR)}` }),
    ).toBeOnTheScreen();
  });

  test('is hidden when no earlier year has the date', async () => {
    await renderSettled(await createPhone(PHOTOS));

    expect(screen.queryByText('On this day')).not.toBeOnTheScreen();
  });
});
