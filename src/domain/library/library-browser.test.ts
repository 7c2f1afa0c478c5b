import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { launchSignedInApp } from '../../../test/support/launch-app';
import { listFileNames } from '../../../test/support/read-library';
import { createServicesWithLibrary, toCloudItemId } from '../../../test/support/seed-library';

const CLOUD = { type: 'cloud' };
const entries = [
  { fileName: 'clip.mp4', takenAt: '2024-06-01T04:15:00Z', utcOffsetMinutes: -420, kind: 'video' },
  { fileName: 'Été 100%.jpg', takenAt: '2024-05-03T11:00:00Z', favourite: true },
  { fileName: 'lake.jpg', takenAt: '2024-05-03T10:00:00Z' },
  { fileName: 'old.jpg', takenAt: '2019-05-03T10:00:00Z' },
  { fileName: 'maya.jpg', takenAt: '2019-03-05T10:00:00Z' },
].map(createManifestEntry);

async function launchWithItems() {
  const services = createServicesWithLibrary(entries);
  const createdAtMs = Date.parse('2024-05-03T10:30:00Z');
  services.mediaLibrary.addAsset({ fileName: 'local.jpg', createdAtMs });
  const app = await launchSignedInApp({ services, settings: { autoBackup: false } });
  const albumId = await app.editor.createAlbum('Zürich');
  await app.editor.addToAlbum(albumId, [entries[2], entries[3]].map(toCloudItemId));
  return { app, albumId, browser: app.library.browser };
}

test('counts items by their local capture day, newest first', async () => {
  const { browser } = await launchWithItems();

  expect(await browser.queryDayCounts(CLOUD).load()).toEqual([
    { day: '2024-05-31', itemCount: 1 },
    { day: '2024-05-03', itemCount: 2 },
    { day: '2019-05-03', itemCount: 1 },
    { day: '2019-03-05', itemCount: 1 },
  ]);
});

test('reads a window that starts inside a day and continues into older days', async () => {
  const { browser } = await launchWithItems();

  const items = await browser.queryItems(CLOUD, { day: '2024-05-03', offset: 1, limit: 2 }).load();

  expect(items.map((item) => item.fileName)).toEqual(['lake.jpg', 'old.jpg']);
});

test('ends a window with its day when it is within one day', async () => {
  const { browser, albumId } = await launchWithItems();
  const itemWindow = { day: '2024-05-03', offset: 0, limit: 2, isWithinDay: true };

  const items = await browser.queryItems({ type: 'album', albumId }, itemWindow).load();

  expect(items.map((item) => item.fileName)).toEqual(['lake.jpg']);
});

test('finds the index of an item among phone and cloud items', async () => {
  const { browser } = await launchWithItems();

  const day = { type: 'day', day: '2024-05-03' };

  expect(await browser.findItemIndex(day, toCloudItemId(entries[2]))).toBe(2);
});

test('lists an item once when both the phone and the cloud have it', async () => {
  const { app } = await launchWithItems();

  await app.backup.backUpNow();
  await app.waitUntilIdle();

  const search = { type: 'search', text: 'local', filters: [] };
  expect(await listFileNames(app, search)).toEqual(['local.jpg']);
});

test('uses the newest item as the default cover of an album', async () => {
  const { browser, albumId } = await launchWithItems();

  const album = await browser.queryAlbum(albumId).load();

  expect(album).toMatchObject({ itemCount: 2, cover: { fileName: 'lake.jpg' } });
});

test('uses the chosen cover of an album', async () => {
  const { app, browser, albumId } = await launchWithItems();

  await app.editor.setAlbumCover(albumId, toCloudItemId(entries[3]));

  expect((await browser.queryAlbum(albumId).load()).cover.fileName).toBe('old.jpg');
});

test('lists the earlier years with items on the same date', async () => {
  const { browser } = await launchWithItems();

  expect(await browser.queryMemories('2026-05-03').load()).toMatchObject([
    { yearsAgo: 2, itemCount: 3 },
    { yearsAgo: 7, itemCount: 1 },
  ]);
});

test.each([
  ['may 2024', ['clip.mp4', 'Été 100%.jpg', 'local.jpg', 'lake.jpg']],
  ['2019', ['old.jpg', 'maya.jpg']],
  ['3 May', ['Été 100%.jpg', 'local.jpg', 'lake.jpg', 'old.jpg']],
  ['May 3rd, 2019', ['old.jpg']],
  ['5th of mar', ['maya.jpg']],
  ['2024-05-31', ['clip.mp4']],
  ['3/5/2019', ['old.jpg', 'maya.jpg']],
  ['may', ['clip.mp4', 'Été 100%.jpg', 'local.jpg', 'lake.jpg', 'old.jpg', 'maya.jpg']],
  ['zurich', ['lake.jpg', 'old.jpg']],
  ['Zürich 2019', ['old.jpg']],
  ['ete', ['Été 100%.jpg']],
  ['%', ['Été 100%.jpg']],
  [`' or 1=1 --`, []],
])('searches for %j', async (text, expectedFileNames) => {
  const { app } = await launchWithItems();

  const fileNames = await listFileNames(app, { type: 'search', text, filters: [] });

  expect(fileNames).toEqual(expectedFileNames);
});

test.each([
  [['videos'], ['clip.mp4']],
  [['favourites'], ['Été 100%.jpg']],
  [['notBackedUp'], ['local.jpg']],
  [['videos', 'favourites'], []],
])('filters by %j', async (filters, expectedFileNames) => {
  const { app } = await launchWithItems();

  const fileNames = await listFileNames(app, { type: 'search', text: '', filters });

  expect(fileNames).toEqual(expectedFileNames);
});
