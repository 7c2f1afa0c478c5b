import { AssetNotFoundError } from '../../src/domain/ports/media-library';
import { createFakeVideo } from '../../test/fakes/create-fake-video';
import { setUpTemporaryDirectory } from '../../test/fakes/set-up-temporary-directory';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { DirectoryMediaLibrary } from './directory-media-library';

const resolvePath = setUpTemporaryDirectory();

/** Each file contains its own path. */
async function createLibrary(...paths: string[]) {
  const source = new NodeFileStore(resolvePath('library'));
  const fileStore = new NodeFileStore(resolvePath('cache'));
  for (const path of paths) await source.writeBytes(path, Buffer.from(path));
  const library = new DirectoryMediaLibrary(source.rootDirectory, fileStore);
  const listIds = async () => (await library.listAssets()).map(({ id }) => id).sort();
  return { library, source, fileStore, listIds };
}

test.each([
  [['a.JPG', 'notes.txt', '.hidden.jpg', '.trash/b.jpg'], ['a.JPG']],
  [['a.HEIC', 'a.mov'], ['a.HEIC']],
  [['IMG_1234.HEIC', 'IMG_E1234.JPG'], ['IMG_1234.HEIC']],
  [['IMG_E1234.JPG'], ['IMG_E1234.JPG']],
  [['clip.mp4', 'clip.poster.jpg'], ['clip.mp4']],
  [
    ['a.jpg', 'trip/a.mov'],
    ['a.jpg', 'trip/a.mov'],
  ],
])('lists the files %j as the assets %j', async (paths, expectedIds) => {
  const { listIds } = await createLibrary(...paths);

  expect(await listIds()).toEqual(expectedIds);
});

test("copies a Live Photo's motion", async () => {
  const { library } = await createLibrary('a.HEIC', 'a.mov');

  expect(await library.copyPairedVideo('a.HEIC', 'copy')).toEqual({ fileName: 'a.mov' });
});

test('copies an edit', async () => {
  const { library } = await createLibrary('IMG_1.HEIC', 'IMG_E1.JPG');

  expect(await library.copyEdit('IMG_1.HEIC', 'copy')).toEqual({ fileName: 'IMG_E1.JPG' });
});

test('lists each subdirectory as an album', async () => {
  const { library } = await createLibrary('a.jpg', 'Trip/b.jpg', 'Trip/c.jpg');

  expect(await library.listAlbums()).toMatchObject([{ title: 'Trip', assetCount: 2 }]);
});

test('reports no creation time for a file without metadata', async () => {
  const { library } = await createLibrary('IMG_20200130_095718.jpg');

  expect(await library.listAssets()).toMatchObject([{ createdAtMs: null }]);
});

test('reads the embedded time again after the file changes', async () => {
  const { library, source } = await createLibrary('clip.mov');
  await library.listAssets();

  await source.writeBytes(
    'clip.mov',
    createFakeVideo({ creationDate: '2024-03-31T21:15:00-0700' }),
  );

  const createdAtMs = Date.parse('2024-04-01T04:15:00Z');
  expect(await library.listAssets()).toMatchObject([{ createdAtMs }]);
});

test('lists nothing without permission', async () => {
  const { library, listIds } = await createLibrary('a.jpg');

  library.setPermission('denied');

  expect(await listIds()).toEqual([]);
});

test('rejects a copy of an asset that was deleted after the listing', async () => {
  const { library, source } = await createLibrary('a.jpg');
  await library.listAssets();

  await source.deletePath('a.jpg');

  await expect(library.copyOriginal('a.jpg', 'copy')).rejects.toThrow(AssetNotFoundError);
});

test('rejects an id outside the library', async () => {
  const { library, fileStore } = await createLibrary();
  await fileStore.writeBytes('a.jpg', new Uint8Array(1));

  await expect(library.copyOriginal('../cache/a.jpg', 'copy')).rejects.toThrow(AssetNotFoundError);
});

test('saves under a new name when the name is taken', async () => {
  const { library, fileStore, listIds } = await createLibrary('a.jpg');
  await fileStore.writeBytes('download', new Uint8Array(1));

  await library.saveAsset({ sourcePath: 'download', fileName: 'a.jpg', takenAtMs: 1e12 });

  expect(await listIds()).toEqual(['a (2).jpg', 'a.jpg']);
});

test("sets a saved file's time to the capture time", async () => {
  const { library, fileStore } = await createLibrary();
  await fileStore.writeBytes('download', new Uint8Array(1));

  await library.saveAsset({ sourcePath: 'download', fileName: 'a.jpg', takenAtMs: 1e12 });

  expect(await library.listAssets()).toMatchObject([{ modifiedAtMs: 1e12 }]);
});

test('notifies a subscriber of a new file', async () => {
  const { library, source } = await createLibrary('Trip/a.jpg');
  const notification = Promise.withResolvers<void>();
  const unsubscribe = library.subscribe(notification.resolve);

  await source.writeBytes('Trip/b.jpg', new Uint8Array(1));

  await expect(notification.promise).resolves.toBeUndefined();
  unsubscribe();
});
