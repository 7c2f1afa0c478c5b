import { MemorySqlStorage } from '../../test/fakes/memory-sql-storage';
import type { Collection } from '../domain/library/collection';
import type { Library } from '../domain/library/library';
import { openDemoLibrary } from './open-demo-library';

const sqlStorage = new MemorySqlStorage();
let library: Library;

async function listItems(collection: Collection) {
  return library.browser.listItems(await library.browser.listItemIds(collection));
}

beforeAll(async () => {
  library = await openDemoLibrary({
    openSqlConnection: (storage) => sqlStorage.openConnection(storage),
  });
});

test.each([
  ['phone', 62],
  ['cloud', 62],
  ['favourites', 12],
] as const)('fills the %s collection with %d items', async (type, expectedCount) => {
  expect(await listItems({ type })).toHaveLength(expectedCount);
});

test('shows every phone item as backed up', async () => {
  const items = await listItems({ type: 'phone' });

  expect(new Set(items.map(({ backupState }) => backupState))).toEqual(new Set(['done']));
});

test('lists the albums, newest first, with their covers', async () => {
  const albums = await library.browser.queryAlbums().load();

  expect(albums.map(({ name, itemCount, cover }) => [name, itemCount, cover?.fileName])).toEqual([
    ['Autumn in the mountains', 6, 'lake-sherburne-snowy-peaks.jpg'],
    ['Pets', 9, 'white-dogs-in-park.jpg'],
    ['France', 7, 'chateau-de-chenonceau.jpg'],
    ['Spring garden', 9, 'butterfly-on-purple-flower.jpg'],
    ['India', 7, 'taj-mahal.jpg'],
  ]);
});

test('has a bundled thumbnail for every item', async () => {
  const items = await listItems({ type: 'cloud' });

  const thumbnails = items.map((item) => library.mediaSources.getAvailableThumbnail(item));

  expect(thumbnails.filter(Boolean)).toHaveLength(62);
});

test("leaves the phone's own database empty", async () => {
  const connection = await sqlStorage.openConnection('persistent');

  expect(await connection.selectRows('select name from sqlite_master', [])).toEqual([]);
});
