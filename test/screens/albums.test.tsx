import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ALBUMS } from '../../src/demo/sample-items';
import { formatMonth } from '../../src/ui/format/dates';
import { createPhone, type TestApp } from '../support/launch-app';
import { readAlbums } from '../support/read-library';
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
  PHOTOS,
  renderDemo,
  selectPhotos,
  type Photo,
} from './grid-fixtures';
import {
  confirmSheet,
  pressAndSettle,
  pressControl,
  renderSettled,
  renderWithServices,
  waitUntilLoaded,
  waitUntilSettled,
} from './render-with-services';

/** Opens the album "Zürich" on a phone that has backed up `PHOTOS`. */
async function renderAlbum(members: Photo[]): Promise<TestApp> {
  const app = await createBackedUpPhone(PHOTOS, (phone) => createAlbum(phone, 'Zürich', members));
  await renderSettled(app, '/albums');
  await pressAndSettle(app, /^Zürich, /);
  return app;
}

async function typeNewAlbumName(name: string): Promise<TestApp> {
  const app = await renderSettled(
    await createBackedUpPhone([], (phone) => createAlbum(phone, 'Zürich')),
    '/albums',
  );
  await pressControl('New album');
  await fireEvent.changeText(screen.getByLabelText('Album name'), name);
  return app;
}

describe('Albums', () => {
  test('says that there are no albums', async () => {
    await renderSettled(await createPhone(PHOTOS), '/albums');

    expect(screen.getByText('No albums yet')).toBeOnTheScreen();
  });

  test('lists Favourites first, with the counts', async () => {
    const app = await createBackedUpPhone(PHOTOS, async (phone) => {
      await phone.editor.setFavourite(await getCloudIds(phone, [FOREST]), true);
      await createAlbum(phone, 'Zürich', [BEACH, HARBOUR]);
    });

    await renderSettled(app, '/albums');

    const cards = screen.getAllByRole('button', { name: /, \d items?$/ });
    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      'Favourites, 1 item',
      'Zürich, 2 items',
    ]);
  });

  test('shows the cached albums with a chip while offline', async () => {
    const app = await createBackedUpPhone(PHOTOS, (phone) => createAlbum(phone, 'Zürich'));
    app.services.networkMonitor.setConnectionType('offline');

    await renderSettled(app, '/albums');

    expect(screen.getByText('Zürich')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('shows placeholders while the albums load', async () => {
    const app = await createPhone([]);
    jest
      .spyOn(app.library.browser, 'queryAlbums')
      .mockReturnValue({ key: ['albums'], tables: [], load: () => new Promise(() => {}) });

    await renderWithServices(app, '/albums');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers to try again when the albums cannot be read', async () => {
    const app = await createPhone([]);
    const load = (): Promise<never> => Promise.reject(new Error('The database is locked'));
    jest
      .spyOn(app.library.browser, 'queryAlbums')
      .mockReturnValue({ key: ['albums'], tables: [], load });

    await renderSettled(app, '/albums');

    expect(screen.getByText("Couldn't load albums")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('name sheet', () => {
  test('opens the new album under its trimmed name', async () => {
    const app = await typeNewAlbumName('  Lisbon ');

    await pressAndSettle(app, 'Create');

    expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();
  });

  test('disables Create while the name is blank', async () => {
    await typeNewAlbumName('   ');

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('explains the limit of 80 characters', async () => {
    await typeNewAlbumName('a'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps the text when saving fails', async () => {
    const app = await typeNewAlbumName('Lisbon');
    jest.spyOn(app.editor, 'createAlbum').mockRejectedValue(new Error('The database is locked'));

    await pressControl('Create');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Album name')).toHaveDisplayValue('Lisbon');
  });
});

describe('Album Detail', () => {
  test.each([
    ['wifi', 1],
    ['cellular', 0],
  ] as const)(
    'on %s, shows %i full-size covers from the cloud',
    async (connectionType, expectedCount) => {
      const app = await createBackedUpPhone(PHOTOS, (phone) =>
        createAlbum(phone, 'Zürich', PHOTOS),
      );
      const { mediaLibrary, networkMonitor } = app.services;
      for (const { id } of await mediaLibrary.listAssets()) mediaLibrary.removeAsset(id);
      networkMonitor.setConnectionType(connectionType);
      await renderSettled(app, '/albums');

      await pressAndSettle(app, /^Zürich, /);

      expect(screen.queryAllByTestId('album-cover-image')).toHaveLength(expectedCount);
    },
  );

  test('shows only the members', async () => {
    await renderAlbum([BEACH, FOREST]);

    expect(listShownPhotos()).toEqual([BEACH, FOREST]);
  });

  test('shows the count and the range of months', async () => {
    await renderAlbum([BEACH, FOREST]);

    expect(
      screen.getByText(`2 items · ${formatMonth('2024-05')} – ${formatMonth('2026-06')}`),
    ).toBeOnTheScreen();
  });

  test('offers both pickers when the album is empty', async () => {
    await renderAlbum([]);

    expect(screen.getAllByRole('button', { name: /^Add from (phone|cloud)$/ })).toHaveLength(2);
  });

  test('shows an offline edit at once, as waiting to sync', async () => {
    const app = await renderAlbum([BEACH]);
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));
    await chooseAlbumOption('Rename');

    await fireEvent.changeText(screen.getByLabelText('Album name'), 'Bern');
    await pressAndSettle(app, 'Save');

    expect(screen.getByRole('heading', { name: 'Bern' })).toBeOnTheScreen();
    expect(screen.getByText(/^1 item · .* · Waiting to sync$/)).toBeOnTheScreen();
  });

  test('removes the selected items after a confirmation', async () => {
    const app = await renderAlbum(PHOTOS);
    await selectPhotos(BEACH, HARBOUR);
    await pressControl('Remove');
    await screen.findByText('Remove 2 items from this album?');

    await confirmSheet(app, 'Remove');

    expect(listShownPhotos()).toEqual([FOREST]);
  });

  test('selects every item from the menu', async () => {
    const app = await renderAlbum(PHOTOS);
    await chooseAlbumOption('Select');

    await pressAndSettle(app, 'Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('deletes the album after a confirmation', async () => {
    const app = await renderAlbum([BEACH]);
    await chooseAlbumOption('Delete album');

    await pressAndSettle(app, 'Delete album');

    expect(screen.getByText('No albums yet')).toBeOnTheScreen();
  });

  test('opens Restore for the album', async () => {
    const app = await renderAlbum([BEACH]);

    await chooseAlbumOption('Save album to phone');
    await waitUntilLoaded(app);

    expect(screen).toHavePathnameWithParams(
      `/restore?albumId=${readAlbums(app.services.codeHostServer)[0]?.id}`,
    );
  });

  test('says that an unknown album was deleted', async () => {
    await renderSettled(await createPhone([]), '/album/unknown');

    expect(screen.getByText('This album was deleted')).toBeOnTheScreen();
  });
});

describe('pickers', () => {
  test('adds the items chosen from the cloud', async () => {
    const app = await renderAlbum([BEACH]);
    await chooseAlbumOption('Add from cloud');
    await fireEvent.press(await findTile(FOREST));

    await pressAndSettle(app, 'Add 1');

    expect(listShownPhotos()).toEqual([BEACH, FOREST]);
  });

  test('shows a member as checked and disabled', async () => {
    const app = await renderAlbum([BEACH]);

    await chooseAlbumOption('Add from phone');
    await waitUntilLoaded(app);

    expect(await findTile(BEACH)).toBeSelected();
    expect(await findTile(BEACH)).toBeDisabled();
  });

  test("leaves members out of a day's Select all", async () => {
    await renderAlbum([BEACH]);
    await chooseAlbumOption('Add from cloud');

    await pressControl('Select all, Yesterday');

    expect(screen.getByRole('button', { name: 'Add 1' })).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const app = await renderAlbum([BEACH]);
    await chooseAlbumOption('Add from cloud');
    await fireEvent.press(await findTile(FOREST));

    await pressAndSettle(app, 'Cancel');

    expect(listShownPhotos()).toEqual([BEACH]);
  });

  test('sets the cover with one tap', async () => {
    await renderAlbum(PHOTOS);
    await chooseAlbumOption('Set cover');

    await fireEvent.press(await findTile(FOREST));

    await screen.findByText('Cover updated');
    expect(await screen.findByTestId('album-cover-forest.jpg')).toBeOnTheScreen();
  });
});

describe('Favourites', () => {
  test('shows the favourite items', async () => {
    const app = await createBackedUpPhone(PHOTOS, async (phone) =>
      phone.editor.setFavourite(await getCloudIds(phone, [HARBOUR]), true),
    );

    await renderSettled(app, '/album/favourites');

    expect(listShownPhotos()).toEqual([HARBOUR]);
  });

  test('explains how to add one when there is none', async () => {
    await renderSettled(await createPhone(PHOTOS), '/album/favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('in the demo', () => {
  async function openSampleAlbum(): Promise<void> {
    await renderDemo();
    await fireEvent.press(screen.getByLabelText('Albums'));
    await pressControl(new RegExp(`^${SAMPLE_ALBUMS[0]?.name}, `));
    await screen.findByRole('button', { name: 'Album options' });
  }

  test('shows the items of a sample album', async () => {
    await openSampleAlbum();

    await waitFor(() => expect(getTiles()).not.toHaveLength(0));
  });

  test.each(['Add from phone', 'Set cover', 'Rename', 'Delete album'])(
    '%s asks to sign in',
    async (option) => {
      await openSampleAlbum();

      await chooseAlbumOption(option);

      expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
    },
  );
});
