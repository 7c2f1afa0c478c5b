import { PermissionsAndroid, Platform } from 'react-native';

import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import {
  addNativeAsset,
  resetNativeLibrary,
} from '../../../test/fakes/expo/fake-expo-media-library';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { StorageFullError } from '../../domain/ports/file-store';
import { AssetNotFoundError } from '../../domain/ports/media-library';
import { getCacheFile } from '../files/cache-files';
import { AndroidMediaLibrary } from './android-media-library';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo-media-library', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-media-library'),
);

const ASSET_ID = 'content://media/external/images/media/7';
const library = new AndroidMediaLibrary(new FakeClock());

beforeEach(() => {
  resetVolume();
  resetNativeLibrary();
  addNativeAsset({ id: ASSET_ID, filename: 'PXL_1.jpg' });
  volume.files.set(ASSET_ID, Uint8Array.of(1, 2));
});

test('copies the bytes of the content URI', async () => {
  await library.copyOriginal(ASSET_ID, 'staging/file');

  expect(await getCacheFile('staging/file').bytes()).toEqual(Uint8Array.of(1, 2));
});

test('names the copy after the asset, not its URI', async () => {
  expect(await library.copyOriginal(ASSET_ID, 'file')).toEqual({ fileName: 'PXL_1.jpg' });
});

test('reports a deleted asset as AssetNotFoundError', async () => {
  volume.files.delete(ASSET_ID);

  await expect(library.copyOriginal(ASSET_ID, 'file')).rejects.toThrow(AssetNotFoundError);
});

test('reports a full volume as StorageFullError', async () => {
  volume.writeError = new Error('ENOSPC');

  await expect(library.copyOriginal(ASSET_ID, 'file')).rejects.toThrow(StorageFullError);
});

test.each([
  [28, false, true],
  [34, false, false],
  [34, true, true],
])(
  'on API level %d with the permission %s, location access is %s',
  async (apiLevel, isGranted, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    expect(await library.hasLocationAccess()).toBe(expected);
  },
);
