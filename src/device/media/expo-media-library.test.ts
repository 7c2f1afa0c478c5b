import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import {
  addNativeAsset,
  Album,
  Asset,
  createCodedError,
  MediaLibrary,
  nativeLibrary,
  resetNativeLibrary,
} from '../../../test/fakes/expo/fake-expo-media-library';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { getCacheFile } from '../files/cache-files';
import { AndroidMediaLibrary } from './android-media-library';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo-media-library', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-media-library'),
);

const clock = new FakeClock();
/** Either subclass serves: these tests cover the operations that both inherit. */
const library = new AndroidMediaLibrary(clock);

beforeEach(() => {
  resetVolume();
  resetNativeLibrary();
});

test.each([
  ['undetermined', 'none', 'undetermined'],
  ['denied', 'none', 'denied'],
  ['granted', 'limited', 'limited'],
  ['granted', 'all', 'granted'],
])('reports status %s with privileges %s as %s', async (status, accessPrivileges, expected) => {
  MediaLibrary.getPermissions.mockResolvedValue({ status, accessPrivileges });

  expect(await library.getPermission()).toBe(expected);
});

test('requests no access to audio', async () => {
  MediaLibrary.requestPermissions.mockResolvedValue({ status: 'granted' });

  await library.requestPermission();

  expect(MediaLibrary.requestPermissions).toHaveBeenLastCalledWith(false, ['photo', 'video']);
});

describe('subscribe', () => {
  async function createLibrary(status: string): Promise<AndroidMediaLibrary> {
    MediaLibrary.getPermissions.mockResolvedValue({ status });
    const newLibrary = new AndroidMediaLibrary(clock);
    await newLibrary.getPermission();
    return newLibrary;
  }

  test.each([
    ['undetermined', 0],
    ['denied', 0],
    ['granted', 1],
  ])('with status %s, adds %d native listeners', async (status, expectedCount) => {
    const newLibrary = await createLibrary(status);

    newLibrary.subscribe(jest.fn());

    expect(nativeLibrary.listeners.size).toBe(expectedCount);
  });

  test('reports changes to an earlier listener once permission is granted', async () => {
    const newLibrary = await createLibrary('undetermined');
    const listener = jest.fn();
    newLibrary.subscribe(listener);
    MediaLibrary.requestPermissions.mockResolvedValue({ status: 'granted' });

    await newLibrary.requestPermission();
    nativeLibrary.listeners.forEach((nativeListener) => nativeListener());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('removes a listener that unsubscribes', async () => {
    const unsubscribe = (await createLibrary('granted')).subscribe(jest.fn());

    unsubscribe();

    expect(nativeLibrary.listeners.size).toBe(0);
  });
});

describe('listAssets', () => {
  test.each([
    [
      { mediaType: 'video', duration: 1500 },
      { kind: 'video', durationSec: 1.5 },
    ],
    [
      { width: 0, height: null },
      { width: null, height: null },
    ],
    [{ creationTime: null }, { createdAtMs: null, modifiedAtMs: 2000 }],
    [{ modificationTime: null }, { modifiedAtMs: 1000 }],
    [{ mediaSubtypes: ['livePhoto'] }, { kind: 'photo', isLivePhoto: true }],
  ])('maps %j to %j', async (metadata, expectedFields) => {
    addNativeAsset(metadata);

    expect(await library.listAssets()).toMatchObject([expectedFields]);
  });

  test('leaves out files that are not photos or videos', async () => {
    addNativeAsset({ mediaType: 'audio' });

    expect(await library.listAssets()).toEqual([]);
  });

  test('returns the newest assets for a limit', async () => {
    addNativeAsset({ id: 'old', creationTime: 1 });
    addNativeAsset({ id: 'new', creationTime: 2 });

    expect(await library.listAssets({ limit: 1 })).toMatchObject([{ id: 'new' }]);
  });

  test('is empty for a deleted album', async () => {
    expect(await library.listAssets({ albumId: 'deleted' })).toEqual([]);
  });

  test('maps 100,000 assets in several tasks', async () => {
    Array.from({ length: 100_000 }, () => addNativeAsset());
    const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');

    await library.listAssets();

    expect(yieldToEventLoop).toHaveBeenCalledTimes(20);
  });
});

describe('listAlbums', () => {
  const CAMERA = { id: 'camera', title: 'Camera' };

  test("merges Android's entry for each file into one album", async () => {
    addNativeAsset({ id: 'old', albumId: 'camera', creationTime: 1 });
    addNativeAsset({ id: 'new', albumId: 'camera', creationTime: 2 });
    Album.getAlbumsMetadata.mockResolvedValue([CAMERA, CAMERA]);

    expect(await library.listAlbums()).toEqual([{ ...CAMERA, assetCount: 2, coverAssetId: 'new' }]);
  });

  test('leaves out a directory without photos or videos', async () => {
    addNativeAsset({ albumId: 'music', mediaType: 'audio' });
    Album.getAlbumsMetadata.mockResolvedValue([{ id: 'music', title: 'Music' }]);

    expect(await library.listAlbums()).toEqual([]);
  });

  test('is null when iOS refuses the listing under limited access', async () => {
    Album.getAlbumsMetadata.mockRejectedValue(createCodedError('ERR_FAILED_TO_GRANT_PERMISSIONS'));

    expect(await library.listAlbums()).toBeNull();
  });

  test('is null without permission', async () => {
    MediaLibrary.getPermissions.mockResolvedValue({ status: 'denied' });

    expect(await library.listAlbums()).toBeNull();
  });
});

describe('saveAsset', () => {
  const NEW_ASSET = { sourcePath: 'download', fileName: "Mum's #1.jpg", takenAtMs: 0 };

  beforeEach(() => {
    volume.files.set(getCacheFile('download').uri, Uint8Array.of(1));
  });

  test('creates the asset from a URI whose name Android can parse', async () => {
    await library.saveAsset(NEW_ASSET);

    expect(Asset.create.mock.lastCall[0]).toMatch(/\/Mum%27s%20%231\.jpg$/);
  });

  test('leaves only the source file when the library refuses it', async () => {
    Asset.create.mockRejectedValue(new Error('Unknown media type'));

    await expect(library.saveAsset(NEW_ASSET)).rejects.toThrow('Unknown media type');

    expect([...volume.files.keys()]).toEqual([getCacheFile('download').uri]);
  });
});
