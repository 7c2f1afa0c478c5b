import { copyAsync } from 'expo-file-system/legacy';

import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import {
  addNativeAsset,
  nativeLibrary,
  resetNativeLibrary,
} from '../../../test/fakes/expo/fake-expo-media-library';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { AssetNotFoundError } from '../../domain/ports/media-library';
import { getCacheFile } from '../files/cache-files';
import { IosMediaLibrary } from './ios-media-library';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-media-library', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-media-library'),
);

const ASSET_ID = 'ph://A1/L0/001';
const ORIGINAL_URI = 'file:///Media/DCIM/100APPLE/IMG_0001.HEIC';
const EDITED_URI = 'file:///Media/Mutations/IMG_0001/Adjustments/FullSizeRender.jpg';
const ORIGINAL_BYTES = Uint8Array.of(1);
const EDITED_BYTES = Uint8Array.of(2);

const library = new IosMediaLibrary(new FakeClock());

function addAsset(overrides: Parameters<typeof addNativeAsset>[0] = {}): void {
  addNativeAsset({ id: ASSET_ID, originalUri: ORIGINAL_URI, ...overrides });
}

function readCopy(): Promise<Uint8Array> {
  return getCacheFile('copy').bytes();
}

beforeEach(() => {
  resetVolume();
  resetNativeLibrary();
  volume.files.set(ORIGINAL_URI, ORIGINAL_BYTES).set(EDITED_URI, EDITED_BYTES);
  // The legacy copy prefers the edit and refuses an existing destination.
  jest.mocked(copyAsync).mockImplementation(async ({ to }) => {
    if (volume.files.has(to)) throw new Error('The destination exists');
    volume.files.set(to, nativeLibrary.assets[0].currentUri ? EDITED_BYTES : ORIGINAL_BYTES);
  });
});

describe('copyOriginal', () => {
  test('copies the unedited bytes of an edited photo', async () => {
    addAsset({ currentUri: EDITED_URI });

    await library.copyOriginal(ASSET_ID, 'copy');

    expect(await readCopy()).toEqual(ORIGINAL_BYTES);
  });

  test('leaves the file in the Photos store', async () => {
    addAsset();

    await library.copyOriginal(ASSET_ID, 'copy');

    expect(volume.files.has(ORIGINAL_URI)).toBe(true);
  });

  test('ignores the fragment that iOS 18 appends', async () => {
    addAsset({ originalUri: ORIGINAL_URI + '#YnBsaXN0' });

    expect(await library.copyOriginal(ASSET_ID, 'copy')).toEqual({ fileName: 'IMG_0001.HEIC' });
  });

  test('exports an unedited asset whose file is unreadable', async () => {
    addAsset();
    volume.unreadableUris.add(ORIGINAL_URI);

    await library.copyOriginal(ASSET_ID, 'copy');

    expect(await readCopy()).toEqual(ORIGINAL_BYTES);
  });

  test('never substitutes the edit for an unreadable original', async () => {
    addAsset({ currentUri: EDITED_URI });
    volume.unreadableUris.add(ORIGINAL_URI);

    await expect(library.copyOriginal(ASSET_ID, 'copy')).rejects.toThrow('Cannot read');
  });

  test('reports a deleted asset as AssetNotFoundError', async () => {
    await expect(library.copyOriginal(ASSET_ID, 'copy')).rejects.toThrow(AssetNotFoundError);
  });
});

describe('copyEdit', () => {
  test('replaces the destination with the edit', async () => {
    addAsset({ currentUri: EDITED_URI });
    volume.files.set(getCacheFile('copy').uri, Uint8Array.of(9));

    await library.copyEdit(ASSET_ID, 'copy');

    expect(await readCopy()).toEqual(EDITED_BYTES);
  });

  test("combines the asset's name with the edit's extension", async () => {
    addAsset({ currentUri: EDITED_URI });

    expect(await library.copyEdit(ASSET_ID, 'copy')).toEqual({ fileName: 'IMG_0001.jpg' });
  });

  test('is null when the two versions differ only by their fragments', async () => {
    addAsset({ originalUri: ORIGINAL_URI + '#first', currentUri: ORIGINAL_URI + '#second' });

    expect(await library.copyEdit(ASSET_ID, 'copy')).toBeNull();
  });

  test('is null for slow motion, without encoding it', async () => {
    addAsset({ mediaSubtypes: ['highFrameRate'], currentUri: EDITED_URI });

    expect(await library.copyEdit(ASSET_ID, 'copy')).toBeNull();
    expect(nativeLibrary.requestedUriVersions).not.toContain('current');
  });

  test('discards a composition that was encoded for this request', async () => {
    const currentUri = 'file:///tmp/MediaLibraryUriExtractorDirectory/slowMoVideo-1.mov';
    volume.files.set(currentUri, EDITED_BYTES);
    addAsset({ currentUri });

    expect(await library.copyEdit(ASSET_ID, 'copy')).toBeNull();
    expect(volume.files.has(currentUri)).toBe(false);
  });
});

describe('copyPairedVideo', () => {
  const livePhotoVideoUri = 'file:///tmp/5F2C.MOV';

  beforeEach(() => {
    volume.files.set(livePhotoVideoUri, Uint8Array.of(3));
  });

  test('moves the temporary file to the destination', async () => {
    addAsset({ livePhotoVideoUri });

    await library.copyPairedVideo(ASSET_ID, 'copy');

    expect(await readCopy()).toEqual(Uint8Array.of(3));
    expect(volume.files.has(livePhotoVideoUri)).toBe(false);
  });

  test('names the video after the photo', async () => {
    addAsset({ livePhotoVideoUri });

    expect(await library.copyPairedVideo(ASSET_ID, 'copy')).toEqual({ fileName: 'IMG_0001.MOV' });
  });

  test('is null for a still photo', async () => {
    addAsset();

    expect(await library.copyPairedVideo(ASSET_ID, 'copy')).toBeNull();
  });
});

test.each([
  ['an ordinary video by its id', [], ASSET_ID],
  ['slow motion from its original file', ['highFrameRate'], ORIGINAL_URI],
])('plays %s', async (_name, mediaSubtypes, expectedUri) => {
  addAsset({ mediaSubtypes });

  expect(await library.getVideoUri(ASSET_ID)).toBe(expectedUri);
});
