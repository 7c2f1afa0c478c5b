import { readdir } from 'node:fs/promises';

import ExifReader from 'exifreader';

import { createFakeVideo } from '../../../test/fakes/create-fake-video';
import { CAMERA_EXIF, createTestImage } from '../../../test/fakes/create-test-image';
import { setUpTemporaryDirectory } from '../../../test/fakes/set-up-temporary-directory';
import { findBlackQuadrant } from '../../../test/support/find-black-quadrant';
import { inspectBytes } from '../../../test/support/inspect-bytes';
import type { PhoneAsset } from '../ports/media-library';
import { applyQuality } from './apply-quality';
import { createThumbnail } from './create-thumbnail';
import type { Quality } from './quality';

const resolvePath = setUpTemporaryDirectory();

async function reduceBytes(bytes: Uint8Array, quality: Quality, fields?: Partial<PhoneAsset>) {
  const { services, file } = await inspectBytes(resolvePath(), bytes, fields);
  const storedFile = await applyQuality(services, file, quality, 'reduced');
  const paths = (await readdir(services.fileStore.rootDirectory)).sort();
  const storedBytes = Buffer.from(await services.fileStore.readBytes(storedFile.path));
  return { storedFile, storedBytes, paths };
}

describe('applyQuality', () => {
  const createLargePhoto = () => createTestImage(4400, 220);

  test.each([
    ['high', 4096, 205],
    ['balanced', 2560, 128],
    ['saver', 1600, 80],
  ] as const)('limits the long edge under %s to %d', async (quality, width, height) => {
    const { storedFile } = await reduceBytes(await createLargePhoto().png().toBuffer(), quality);

    expect(storedFile).toMatchObject({ quality, width, height, extension: 'jpg' });
  });

  test('leaves the bytes unchanged under original', async () => {
    const photo = await createLargePhoto().jpeg().toBuffer();

    expect((await reduceBytes(photo, 'original')).storedBytes).toEqual(photo);
  });

  test('never enlarges', async () => {
    const photo = await createTestImage(400, 300).png({ compressionLevel: 0 }).toBuffer();

    const { storedFile } = await reduceBytes(photo, 'saver');

    expect(storedFile).toMatchObject({ quality: 'saver', width: 400, height: 300 });
  });

  test.each([
    ['would not shrink', () => createTestImage().jpeg({ quality: 10 }).toBuffer()],
    ['has transparency', () => createLargePhoto().ensureAlpha(0.5).png().toBuffer()],
    ['is truncated', async () => (await createLargePhoto().jpeg().toBuffer()).subarray(0, 1000)],
    ['is a video', async () => createFakeVideo()],
  ])('keeps only the source when it %s', async (_, createFile) => {
    const { storedFile, paths } = await reduceBytes(await createFile(), 'saver');

    expect(storedFile).toMatchObject({ quality: 'original', path: 'source' });
    expect(paths).toEqual(['source']);
  });

  test('leaves no intermediate file', async () => {
    const { paths } = await reduceBytes(await createLargePhoto().jpeg().toBuffer(), 'saver');

    expect(paths).toEqual(['reduced', 'source']);
  });

  test('reports the byte count of the reduced copy', async () => {
    const photo = await createLargePhoto().jpeg().toBuffer();

    const { storedFile, storedBytes } = await reduceBytes(photo, 'saver');

    expect(storedFile.byteCount).toBe(storedBytes.length);
  });

  test('carries the time, offset, position and camera into the copy', async () => {
    const photo = await createLargePhoto().withExif(CAMERA_EXIF).jpeg().toBuffer();

    const { storedBytes } = await reduceBytes(photo, 'saver');

    expect(ExifReader.load(storedBytes, { expanded: true })).toMatchObject({
      exif: {
        DateTimeOriginal: { description: '2024:03:31 21:15:07' },
        OffsetTimeOriginal: { description: '-07:00' },
        Model: { description: 'EOS R6' },
      },
      gps: { Latitude: expect.closeTo(-33.8568, 4), Longitude: expect.closeTo(-70.65, 4) },
    });
  });

  test('writes the resolved time when the source has none', async () => {
    const photo = await createLargePhoto().jpeg().toBuffer();

    const { storedBytes } = await reduceBytes(photo, 'saver', { fileName: '20200130_095718.jpg' });

    expect(ExifReader.load(storedBytes).DateTimeOriginal?.description).toBe('2020:01:30 09:57:18');
  });
});

describe.each([
  [1, 0],
  [2, 1],
  [3, 3],
  [4, 2],
  [5, 0],
  [6, 1],
  [7, 3],
  [8, 2],
])('a photo with orientation %d', (orientation, expectedQuadrant) => {
  const createPhoto = () =>
    createTestImage(1700, 100).withMetadata({ orientation }).jpeg().toBuffer();

  test('has an upright reduced copy', async () => {
    const { storedBytes } = await reduceBytes(await createPhoto(), 'saver');

    expect(await findBlackQuadrant(storedBytes)).toBe(expectedQuadrant);
  });

  test('has an upright thumbnail', async () => {
    const { services, file, asset } = await inspectBytes(resolvePath(), await createPhoto());

    await createThumbnail(services, file, asset, 'thumbnail');

    expect(await findBlackQuadrant(resolvePath('thumbnail'))).toBe(expectedQuadrant);
  });
});
