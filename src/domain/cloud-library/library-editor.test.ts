import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import {
  launchSecondDevice,
  launchSignedInApp,
  relaunchApp,
} from '../../../test/support/launch-app';
import { listFileNames, readAlbums, readEntries } from '../../../test/support/read-library';
import { createServicesWithLibrary, toCloudItemId } from '../../../test/support/seed-library';
import { CodeHostError } from '../ports/code-host-error';

const entries = ['03', '02', '01'].map((day) =>
  createManifestEntry({ fileName: `${day}.jpg`, takenAt: `2024-05-${day}T12:00:00Z` }),
);
const itemIds = entries.map(toCloudItemId);

async function launchWithAlbum() {
  const app = await launchSignedInApp({ services: createServicesWithLibrary(entries) });
  const albumId = await app.editor.createAlbum('Trip');
  await app.editor.addToAlbum(albumId, itemIds);
  await app.waitUntilIdle();
  const album = { type: 'album', albumId };
  return { app, albumId, album, server: app.services.codeHostServer };
}

test('stores an album name with quotes, slashes and line breaks as text', async () => {
  const { app, albumId, server } = await launchWithAlbum();
  const name = `../"Zürich"\n'; --`;

  await app.editor.renameAlbum(albumId, `  ${name} `);
  await app.waitUntilIdle();

  expect(readAlbums(server)).toMatchObject([{ name }]);
});

test.each(['  ', 'x'.repeat(81)])('rejects the album name %j', async (name) => {
  const { app } = await launchWithAlbum();

  await expect(app.editor.createAlbum(name)).rejects.toThrow('1 to 80 characters');
});

test('makes the newest remaining item the cover when the cover is removed', async () => {
  const { app, albumId, server } = await launchWithAlbum();
  await app.editor.setAlbumCover(albumId, itemIds[0]);

  await app.editor.removeFromAlbum(albumId, [itemIds[0]]);
  await app.waitUntilIdle();

  expect(readAlbums(server)).toMatchObject([{ coverHash: entries[1].hash }]);
});

test('shows an offline edit at once, as waiting to sync', async () => {
  const { app, albumId } = await launchWithAlbum();
  app.services.networkMonitor.setConnectionType('offline');

  await app.editor.renameAlbum(albumId, 'Lisbon');

  expect(await app.library.browser.queryAlbum(albumId).load()).toMatchObject({
    name: 'Lisbon',
    hasPendingEdits: true,
  });
});

test('commits an offline edit after a relaunch and a reconnection', async () => {
  const { app, albumId, server } = await launchWithAlbum();
  app.services.networkMonitor.setConnectionType('offline');
  await app.editor.renameAlbum(albumId, 'Lisbon');
  const relaunchedApp = await relaunchApp(app);

  app.services.networkMonitor.setConnectionType('wifi');
  await relaunchedApp.waitUntilIdle();

  expect(readAlbums(server)).toMatchObject([{ name: 'Lisbon' }]);
});

test('commits an edit while the backup is paused on cellular', async () => {
  const { app, server } = await launchWithAlbum();
  await app.backup.pause();
  app.services.networkMonitor.setConnectionType('cellular');

  await app.editor.setFavourite([itemIds[0]], true);
  await app.waitUntilIdle();

  expect(readEntries(server).filter((entry) => entry.favourite)).toHaveLength(1);
});

test('retries an edit after an outage', async () => {
  const { app, albumId, server } = await launchWithAlbum();
  const endOutage = app.services.codeHost.failOperations('*', new CodeHostError('server', '503'));
  await app.editor.deleteAlbum(albumId);
  await app.waitUntilIdle();

  endOutage();
  app.services.clock.advanceTime(3_600_000);
  await app.waitUntilIdle();

  expect(readAlbums(server)).toEqual([]);
});

test('does not apply an edit again after its response was lost', async () => {
  const { app, albumId, album } = await launchWithAlbum();
  const otherApp = await launchSecondDevice(app);
  const { codeHost, networkMonitor } = app.services;
  codeHost.onNextOperation('createCommit', 'after', () => {
    networkMonitor.setConnectionType('offline');
    throw new CodeHostError('network', 'reset');
  });
  await app.editor.removeFromAlbum(albumId, [itemIds[0]]);
  await app.waitUntilIdle();
  await otherApp.editor.addToAlbum(albumId, [itemIds[0]]);
  await otherApp.waitUntilIdle();

  networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();

  expect(await listFileNames(app, album)).toEqual(['03.jpg', '02.jpg', '01.jpg']);
});

test('hides a trashed item from its album', async () => {
  const { app, album } = await launchWithAlbum();

  await app.editor.moveToTrash([itemIds[0]]);

  expect(await listFileNames(app, album)).toEqual(['02.jpg', '01.jpg']);
});

test('returns an item from the trash to its album', async () => {
  const { app, album } = await launchWithAlbum();
  await app.editor.moveToTrash([itemIds[0]]);
  await app.waitUntilIdle();

  await app.editor.restoreFromTrash([itemIds[0]]);
  await app.waitUntilIdle();

  expect(await listFileNames(app, album)).toEqual(['03.jpg', '02.jpg', '01.jpg']);
});

test('removes a permanently deleted item from albums.json', async () => {
  const { app, server } = await launchWithAlbum();
  await app.editor.moveToTrash([itemIds[0]]);

  await app.editor.deletePermanently([itemIds[0]]);
  await app.waitUntilIdle();

  expect(readAlbums(server)[0].itemHashes).toEqual([entries[1].hash, entries[2].hash]);
});

test('adds a phone item to each album that it waits for, after its upload', async () => {
  const app = await launchSignedInApp({ settings: { autoBackup: false } });
  const { mediaLibrary, networkMonitor, codeHostServer } = app.services;
  const asset = mediaLibrary.addAsset();
  await app.backup.scanLibrary();
  networkMonitor.setConnectionType('offline');
  for (const name of ['One', 'Two']) {
    await app.editor.addToAlbum(await app.editor.createAlbum(name), [`phone:${asset.id}`]);
  }

  networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();

  const itemHashes = readEntries(codeHostServer).map(({ hash }) => hash);
  expect(itemHashes).toHaveLength(1);
  expect(readAlbums(codeHostServer)).toMatchObject([{ itemHashes }, { itemHashes }]);
});

test('deletes an item that is still shown in the trash after its restore failed to show', async () => {
  const { app, server } = await launchWithAlbum();
  app.services.networkMonitor.setConnectionType('offline');
  await app.editor.moveToTrash([itemIds[0]]);
  const at = new Date(app.services.clock.getTimeMs()).toISOString();
  const unshownEdit = { type: 'restoreFromTrash', hashes: [entries[0].hash], at };
  await app.cloudLibrary.pendingEdits.addEdit(unshownEdit);

  await app.editor.deletePermanently([itemIds[0]]);
  app.services.networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();

  expect(readEntries(server).filter((entry) => entry.deletedAt)).toHaveLength(1);
});
