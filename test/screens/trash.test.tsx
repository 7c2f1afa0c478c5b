import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, createSecondPhone, type TestApp } from '../support/launch-app';
import { listFileNames, readAlbums, readEntries } from '../support/read-library';
import {
  BEACH,
  createAlbum,
  createBackedUpPhone,
  FOREST,
  getCloudIds,
  getTiles,
  HARBOUR,
  listShownPhotos,
  PHOTOS,
  pullToRefresh,
  renderDemo,
  selectFirstTile,
  selectPhotos,
} from './grid-fixtures';
import {
  pressAndSettle,
  pressControl,
  renderSettled,
  waitUntilLoaded,
  waitUntilSettled,
} from './render-with-services';

/** `BEACH` was a favourite and in the album "Coast" before it was moved to the trash. */
function createPhoneWithTrash(): Promise<TestApp> {
  return createBackedUpPhone(PHOTOS, async (app) => {
    const itemIds = await getCloudIds(app, [BEACH]);
    await app.editor.setFavourite(itemIds, true);
    await createAlbum(app, 'Coast', [BEACH, HARBOUR]);
    await app.editor.moveToTrash(itemIds);
  });
}

function getAlbumId(app: TestApp): string {
  return readAlbums(app.services.codeHostServer)[0]?.id ?? '';
}

describe('moving to the trash', () => {
  async function trashFromCloud(app: TestApp): Promise<TestApp> {
    await renderSettled(app, '/cloud');
    await selectPhotos(BEACH, HARBOUR);
    await pressAndSettle(app, 'Trash');
    return app;
  }

  test('takes the selection out of Cloud', async () => {
    await trashFromCloud(await createBackedUpPhone(PHOTOS));

    expect(listShownPhotos()).toEqual([FOREST]);
  });

  test('is reversed by Undo', async () => {
    const app = await trashFromCloud(await createBackedUpPhone(PHOTOS));

    await pressAndSettle(app, 'Undo');

    expect(listShownPhotos()).toEqual(PHOTOS);
  });

  test("leaves the phone's copy on the Timeline", async () => {
    const app = await trashFromCloud(await createBackedUpPhone(PHOTOS));

    await fireEvent.press(screen.getByLabelText('Timeline'));
    await waitUntilLoaded(app);

    expect(listShownPhotos()).toEqual(PHOTOS);
  });

  test('takes the item out of its album on a second device', async () => {
    const app = await createSecondPhone(await createPhoneWithTrash());

    await renderSettled(app, `/album/${getAlbumId(app)}`);

    expect(listShownPhotos()).toEqual([HARBOUR]);
  });

  test('keeps the item out of Cloud on a second device that has the file', async () => {
    const app = await createSecondPhone(await createPhoneWithTrash());
    app.services.mediaLibrary.addAsset(BEACH);
    await renderSettled(app, '/cloud');

    await pullToRefresh(app);

    expect(listShownPhotos()).toEqual([HARBOUR, FOREST]);
  });

  test('is refused for a favourite that is not backed up yet', async () => {
    const app = await createPhone([BEACH]);
    app.services.networkMonitor.setConnectionType('offline');
    await renderSettled(app, '/album/favourites');
    await waitUntilSettled(app, () => app.editor.setFavourite(['phone:asset-1'], true));
    await selectPhotos(BEACH);

    await pressControl('Trash');

    expect(await screen.findByText('Only backed-up items can be moved to Trash')).toBeOnTheScreen();
  });

  test('asks to sign in during the demo', async () => {
    await renderDemo();
    await fireEvent.press(screen.getByLabelText('Cloud'));
    await selectFirstTile();

    await pressControl('Trash');

    expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  test('says that it is empty', async () => {
    await renderSettled(await createBackedUpPhone(PHOTOS), '/trash');

    expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
  });

  test('still has an item a year later', async () => {
    const app = await createPhoneWithTrash();
    app.services.clock.setTime(Date.parse('2027-06-15T12:00Z'));

    await renderSettled(app, '/trash');

    expect(listShownPhotos()).toEqual([BEACH]);
  });

  test('shows its items with a chip while offline', async () => {
    const app = await createPhoneWithTrash();
    app.services.networkMonitor.setConnectionType('offline');

    await renderSettled(app, '/trash');

    expect(getTiles()).toHaveLength(1);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('restores an item to its album', async () => {
    const app = await renderSettled(await createPhoneWithTrash(), '/trash');
    await selectPhotos(BEACH);

    await pressAndSettle(app, 'Restore');

    expect(await listFileNames(app, { type: 'album', albumId: getAlbumId(app) })).toEqual([
      'beach.jpg',
      'harbour.jpg',
    ]);
  });

  test('restores an item to the favourites', async () => {
    const app = await renderSettled(await createPhoneWithTrash(), '/trash');
    await selectPhotos(BEACH);

    await pressAndSettle(app, 'Restore');

    expect(await listFileNames(app, { type: 'favourites' })).toEqual(['beach.jpg']);
  });
});

describe('permanent deletion', () => {
  async function openConfirmation(): Promise<TestApp> {
    const app = await renderSettled(await createPhoneWithTrash(), '/trash');
    await selectPhotos(BEACH);
    await pressControl('Delete');
    await screen.findByText('Delete 1 item permanently?');
    return app;
  }

  async function deleteBeach(): Promise<TestApp> {
    const app = await openConfirmation();
    await pressAndSettle(app, 'Delete permanently');
    await waitUntilSettled(app);
    return app;
  }

  test("says that a copy stays in the repository's history", async () => {
    await openConfirmation();

    expect(screen.getByText(/A copy stays in your repository's history/)).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    const app = await openConfirmation();

    await pressAndSettle(app, 'Cancel');

    expect(listShownPhotos()).toEqual([BEACH]);
  });

  test('records the deletion in the manifest', async () => {
    const app = await deleteBeach();

    expect(
      readEntries(app.services.codeHostServer).filter((entry) => entry.deletedAt),
    ).toHaveLength(1);
  });

  test("removes the item's file from the tree", async () => {
    const app = await deleteBeach();

    expect(app.services.codeHostServer.getRepository().listPaths('media/')).toHaveLength(2);
  });

  test("does not touch the phone's copy", async () => {
    const app = await deleteBeach();

    expect(await app.services.mediaLibrary.listAssets()).toHaveLength(3);
  });
});
