import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import { StorageFullError } from '../../domain/ports/file-store';
import { ExpoFileStore } from './expo-file-store';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('react-native-blob-util', () => ({}));

const fileStore = new ExpoFileStore();

beforeEach(resetVolume);

test('creates missing parent directories for a write', async () => {
  await fileStore.writeBytes('a/b/file', Uint8Array.of(1));

  expect(await fileStore.readBytes('a/b/file')).toEqual(Uint8Array.of(1));
});

test('replaces a longer file', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(1, 2, 3));

  await fileStore.writeBytes('file', Uint8Array.of(4));

  expect(await fileStore.readBytes('file')).toEqual(Uint8Array.of(4));
});

test('appends after the existing bytes', async () => {
  await fileStore.appendBytes('file', Uint8Array.of(1));
  await fileStore.appendBytes('file', Uint8Array.of(2));

  expect(await fileStore.readBytes('file')).toEqual(Uint8Array.of(1, 2));
});

test('reads a range up to the end of the file', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(1, 2, 3));

  expect(await fileStore.readBytes('file', { offset: 1, byteCount: 9 })).toEqual(
    Uint8Array.of(2, 3),
  );
});

test.each([
  ['a whole file', undefined, 0, 5_000_000],
  ['a range of several chunks', { offset: 7, byteCount: 4_500_000 }, 7, 4_500_007],
  ['an empty range', { offset: 7, byteCount: 0 }, 7, 7],
])('appends %s', async (_name, range, startOffset, endOffset) => {
  const sourceBytes = new Uint8Array(5_000_000).map((_byte, index) => index % 251);
  await fileStore.writeBytes('source', sourceBytes);

  await fileStore.appendFile('file', 'source', range);

  const expectedBytes = sourceBytes.subarray(startOffset, endOffset);
  expect(Buffer.compare(await fileStore.readBytes('file'), expectedBytes)).toBe(0);
});

test('overwrites bytes at an offset', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(1, 2, 3));

  await fileStore.overwriteBytes('file', 1, Uint8Array.of(9));

  expect(await fileStore.readBytes('file')).toEqual(Uint8Array.of(1, 9, 3));
});

test('reports a null size for a missing file', async () => {
  expect(await fileStore.getByteCount('missing')).toBeNull();
});

test('computes the digest of a file', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(97, 98, 99));

  expect(await fileStore.computeDigest('SHA-1', 'file')).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d',
  );
});

test('replaces the destination of a move', async () => {
  await fileStore.writeBytes('source', Uint8Array.of(1));
  await fileStore.writeBytes('destination', Uint8Array.of(2));

  await fileStore.moveFile('source', 'destination');

  expect(await fileStore.readBytes('destination')).toEqual(Uint8Array.of(1));
});

test.each(['directory', 'directory/file'])('deletes the path %s', async (path) => {
  await fileStore.writeBytes('directory/file', Uint8Array.of(1));

  await fileStore.deletePath(path);

  expect(volume.files.size).toBe(0);
});

test('accepts the deletion of a missing path', async () => {
  await expect(fileStore.deletePath('missing')).resolves.toBeUndefined();
});

describe('when a write fails', () => {
  test("reports Android's ENOSPC as StorageFullError", async () => {
    volume.writeError = new Error('write failed: ENOSPC (No space left on device)');

    await expect(fileStore.writeBytes('file', Uint8Array.of(1))).rejects.toThrow(StorageFullError);
  });

  test('reports a translated iOS error on a full volume as StorageFullError', async () => {
    volume.writeError = new Error('Die Datei konnte nicht gesichert werden.');
    volume.freeByteCount = 4096;

    await expect(fileStore.writeBytes('file', Uint8Array.of(1))).rejects.toThrow(StorageFullError);
  });

  test('passes any other error on', async () => {
    volume.writeError = new Error('EIO');

    await expect(fileStore.writeBytes('file', Uint8Array.of(1))).rejects.toBe(volume.writeError);
  });

  test('closes every handle', async () => {
    await fileStore.writeBytes('source', Uint8Array.of(1));
    await fileStore.writeBytes('file', Uint8Array.of(1));
    volume.writeError = new Error('EIO');

    await expect(fileStore.appendFile('file', 'source')).rejects.toThrow('EIO');

    expect(volume.openHandleCount).toBe(0);
  });
});
