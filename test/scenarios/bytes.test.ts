import ExifReader from 'exifreader';
import { strToU8 } from 'fflate';
import sharp from 'sharp';

import { SharpImageProcessor } from '../../dev/stand-ins/sharp-image-processor';
import type { Quality } from '../../src/domain/media/quality';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { CAMERA_EXIF, createTestImage } from '../fakes/create-test-image';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';
import { runBackup } from '../support/backup-fixtures';
import { createPhone } from '../support/launch-app';
import { getEntry, getRepository, readStoredBytes } from '../support/read-library';

const resolvePath = setUpTemporaryDirectory();

/** Backs up one file through a real file system and a real decoder. */
async function backUpFile(bytes: Uint8Array, quality: Quality, fileName = 'PHOTO.JPG') {
  const fileStore = new NodeFileStore(resolvePath());
  const imageProcessor = new SharpImageProcessor(fileStore, { resolveImagePath: () => null });
  const services = createTestServices({ fileStore, imageProcessor } as unknown as TestServices);
  const asset = { fileName, bytes, createdAtMs: null };
  const app = await createPhone([asset], { services, settings: { quality } });
  await runBackup(app);
  await app.close();
  const entry = getEntry(app, fileName);
  return {
    entry,
    storedBytes: Buffer.from(readStoredBytes(app, entry) ?? []),
    thumbnailBytes: Buffer.from(getRepository(app).readFile(entry.thumb ?? 'none') ?? []),
  };
}

async function readDisplayedSize(bytes: Buffer): Promise<{ width: number; height: number }> {
  return (await sharp(bytes).metadata()).autoOrient;
}

describe('a rotated photo under Space saver', () => {
  const createPhoto = (): Promise<Buffer> =>
    createTestImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  test('is stored upright, with a long edge of 1600', async () => {
    const { storedBytes } = await backUpFile(await createPhoto(), 'saver');

    expect(await readDisplayedSize(storedBytes)).toEqual({ width: 800, height: 1600 });
  });

  test('has an upright thumbnail', async () => {
    const { thumbnailBytes } = await backUpFile(await createPhoto(), 'saver');

    expect(await readDisplayedSize(thumbnailBytes)).toEqual({ width: 200, height: 400 });
  });

  test('has a record that describes the stored copy', async () => {
    const { entry, storedBytes } = await backUpFile(await createPhoto(), 'saver');

    expect(entry).toMatchObject({
      width: 800,
      height: 1600,
      quality: 'saver',
      bytes: storedBytes.length,
    });
  });
});

test('keeps the time, offset, position and camera in a reduced copy', async () => {
  const photo = await createTestImage(2000, 1000).withExif(CAMERA_EXIF).jpeg().toBuffer();

  const { storedBytes } = await backUpFile(photo, 'saver');

  expect(ExifReader.load(storedBytes)).toMatchObject({
    DateTimeOriginal: { description: '2024:03:31 21:15:07' },
    OffsetTimeOriginal: { description: '-07:00' },
    GPSLongitude: { description: 70.65 },
    Model: { description: 'EOS R6' },
  });
});

test.each([
  ['a photo that would not shrink', () => createTestImage().jpeg({ quality: 5 }).toBuffer()],
  ['a transparent image', () => createTestImage(2000, 1000).ensureAlpha(0.5).png().toBuffer()],
  ['a GIF', () => createTestImage(1700, 100).gif().toBuffer()],
  ['a TIFF-based RAW file', () => createTestImage(2000, 1000).tiff().toBuffer()],
  ['an undecodable file', async () => Buffer.from('not an image')],
])('stores %s unchanged under Space saver', async (_, createFile) => {
  const bytes = await createFile();

  const { entry, storedBytes } = await backUpFile(bytes, 'saver');

  expect(entry.quality).toEqual('original');
  expect(storedBytes.equals(bytes)).toEqual(true);
});

test('stores an undecodable file without a thumbnail', async () => {
  const { entry } = await backUpFile(strToU8('not an image'), 'original');

  expect(entry).toMatchObject({ thumb: null, thumbBlobId: null, thumbhash: null });
});

test.each([
  ['PHOTO.JPEG', 'jpeg', 'jpg'],
  ['screenshot.jpg', 'png', 'png'],
] as const)('stores %s, which holds a %s, as .%s', async (fileName, format, extension) => {
  const bytes = await createTestImage().toFormat(format).toBuffer();

  const { entry } = await backUpFile(bytes, 'original', fileName);

  expect(entry.path).toMatch(new RegExp(`/${entry.hash}\\.${extension}$`));
});
