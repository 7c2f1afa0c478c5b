import { ImageManipulator } from 'expo-image-manipulator';

import { resetVolume, volume } from '../../../test/fakes/expo/fake-expo-file-system';
import { StorageFullError } from '../../domain/ports/file-store';
import { ExpoFileStore } from '../files/expo-file-store';
import { ExpoImageProcessor } from './expo-image-processor';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo-image', () => ({ Image: { generateThumbhashAsync: async (uri: string) => uri } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-blob-util', () => ({}));

const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const OPTIONS = { destinationPath: 'thumbnail', maxLongEdge: 400, quality: 0.7 };

const fileStore = new ExpoFileStore();
const processor = new ExpoImageProcessor(fileStore);
const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };

beforeEach(async () => {
  jest.clearAllMocks();
  resetVolume();
  await fileStore.writeBytes('source', Uint8Array.of(1));
  volume.files.set(OUTPUT_URI, JPEG_BYTES);
  image.saveAsync.mockResolvedValue({ uri: OUTPUT_URI, width: 400, height: 300 });
  context.renderAsync.mockResolvedValue(image);
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
});

test('moves the output to the destination', async () => {
  await processor.encodeJpeg('source', OPTIONS);

  expect(await fileStore.readBytes('thumbnail')).toEqual(JPEG_BYTES);
});

test("returns the output's size", async () => {
  expect(await processor.encodeJpeg('source', OPTIONS)).toEqual({ width: 400, height: 300 });
});

test("decodes a video's asset id within the bounds", async () => {
  await processor.encodeVideoFrame('ph://A1', OPTIONS);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('ph://A1', {
    maxWidth: 400,
    maxHeight: 400,
  });
});

test('returns null for an undecodable image', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await processor.encodeJpeg('source', OPTIONS)).toBeNull();
});

test('does not report a purged source as undecodable', async () => {
  await expect(processor.encodeJpeg('purged', OPTIONS)).rejects.toThrow('missing file');
});

test('reports an output that a full volume truncated as StorageFullError', async () => {
  volume.files.set(OUTPUT_URI, JPEG_BYTES.slice(0, 3));
  volume.freeByteCount = 0;

  await expect(processor.encodeJpeg('source', OPTIONS)).rejects.toThrow(StorageFullError);
});

test('releases the native objects after a failed save', async () => {
  image.saveAsync.mockRejectedValue(new Error('EIO'));

  await expect(processor.encodeJpeg('source', OPTIONS)).rejects.toThrow('EIO');

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test("computes the thumbhash from the thumbnail's URI", async () => {
  expect(await processor.computeThumbhash('thumbnail')).toBe(fileStore.getUri('thumbnail'));
});
