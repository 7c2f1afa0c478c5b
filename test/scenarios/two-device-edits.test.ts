import { createTestServices } from '../fakes/create-test-services';
import { DEFAULT_TIME_MS, FakeClock } from '../fakes/fake-clock';
import { createManifestEntry } from '../support/create-manifest-entry';
import { launchSecondDevice, launchSignedInApp } from '../support/launch-app';
import { listFileNames, readAlbums } from '../support/read-library';
import { createServicesWithLibrary, toCloudItemId } from '../support/seed-library';

const YEAR_MS = 365 * 86_400_000;
const entries = ['03', '02', '01'].map((day) =>
  createManifestEntry({ fileName: `${day}.jpg`, takenAt: `2024-05-${day}T12:00:00Z` }),
);
const itemIds = entries.map(toCloudItemId);

async function launchDevices(clockSkewMs = 0) {
  const first = await launchSignedInApp({ services: createServicesWithLibrary(entries) });
  const { codeHostServer } = first.services;
  codeHostServer.tokenLifetimeMs = null;
  const albumId = await first.editor.createAlbum('Trip');
  await first.editor.addToAlbum(albumId, [itemIds[0]]);
  await first.waitUntilIdle();
  const clock = new FakeClock(DEFAULT_TIME_MS + clockSkewMs);
  const services = createTestServices({ codeHostServer, clock });
  const second = await launchSecondDevice(first, { services });
  const syncDevices = async () => {
    for (const app of [first, second]) await app.waitUntilIdle();
    for (const app of [first, second]) await app.cloudLibrary.sync();
  };
  return { first, second, albumId, codeHostServer, syncDevices };
}

test('keeps both additions to an album when one device was offline', async () => {
  const { first, second, albumId, syncDevices } = await launchDevices();
  second.services.networkMonitor.setConnectionType('offline');
  await second.editor.addToAlbum(albumId, [itemIds[1]]);
  await first.editor.addToAlbum(albumId, [itemIds[2]]);
  await first.waitUntilIdle();

  second.services.networkMonitor.setConnectionType('wifi');
  await syncDevices();

  const fileNames = await listFileNames(first, { type: 'album', albumId });
  expect(fileNames).toEqual(['03.jpg', '02.jpg', '01.jpg']);
});

test('applies a removal and a rename whose pushes conflict', async () => {
  const { first, second, albumId, codeHostServer } = await launchDevices();
  const push = first.services.codeHost.holdNextOperation('createCommit', 'before');
  await first.editor.removeFromAlbum(albumId, [itemIds[0]]);
  await push.reached;

  await second.editor.renameAlbum(albumId, 'Lisbon');
  await second.waitUntilIdle();
  push.release();
  await first.waitUntilIdle();

  expect(readAlbums(codeHostServer)).toMatchObject([{ name: 'Lisbon', itemHashes: [] }]);
});

test('applies a later rename although the other clock is a year ahead', async () => {
  const { first, second, albumId, codeHostServer, syncDevices } = await launchDevices(YEAR_MS);
  await second.editor.renameAlbum(albumId, 'Earlier');
  await syncDevices();

  await first.editor.renameAlbum(albumId, 'Later');
  await syncDevices();

  expect(readAlbums(codeHostServer)).toMatchObject([{ name: 'Later' }]);
});

test('applies a later unfavourite although the other clock is a year ahead', async () => {
  const { first, second, syncDevices } = await launchDevices(YEAR_MS);
  await second.editor.setFavourite([itemIds[0]], true);
  await syncDevices();

  await first.editor.setFavourite([itemIds[0]], false);
  await syncDevices();

  expect(await listFileNames(second, { type: 'favourites' })).toEqual([]);
});

test('does not delete an item that the other device restored from the trash first', async () => {
  const { first, second, syncDevices } = await launchDevices();
  await first.editor.moveToTrash([itemIds[0]]);
  await syncDevices();
  first.services.networkMonitor.setConnectionType('offline');
  await first.editor.deletePermanently([itemIds[0]]);
  await second.editor.restoreFromTrash([itemIds[0]]);
  await second.waitUntilIdle();

  first.services.networkMonitor.setConnectionType('wifi');
  await syncDevices();

  expect(await listFileNames(first, { type: 'cloud' })).toContain('03.jpg');
});
