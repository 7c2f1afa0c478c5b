import * as fc from 'fast-check';
import sharp from 'sharp';

import { createFakeJpeg } from '../../../test/fakes/create-fake-jpeg';
import { createBox, createFakeVideo } from '../../../test/fakes/create-fake-video';
import { CAMERA_EXIF, createTestImage } from '../../../test/fakes/create-test-image';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { encodeExifSegment } from './encode-exif-segment';
import type { MediaMetadata } from './media-metadata';
import { readMediaMetadata } from './read-media-metadata';

const PNG_HEADER_BYTE_COUNT = 33;
const FORMATS = ['jpeg', 'png', 'webp', 'avif'] as const;

async function readMetadata(...parts: Uint8Array[]): Promise<MediaMetadata> {
  const fileStore = new MemoryFileStore();
  await fileStore.writeBytes('file', Buffer.concat(parts));
  return readMediaMetadata(fileStore, 'file', fileStore.usedByteCount);
}

function createPhoto(format: (typeof FORMATS)[number]): Promise<Buffer> {
  return createTestImage().withExif(CAMERA_EXIF).toFormat(format).toBuffer();
}

function createAnimation() {
  const raw = { width: 8, height: 16, channels: 3, pageHeight: 8 } as const;
  return sharp(Buffer.alloc(8 * 16 * 3).fill(255, 8 * 8 * 3), { raw });
}

async function createPngWithChunk(type: string, payload: Uint8Array): Promise<Buffer> {
  const png = await createTestImage().png().toBuffer();
  const chunk = Buffer.concat([createBox(type, payload), Buffer.alloc(4)]);
  chunk.writeUInt32BE(payload.length);
  const header = png.subarray(0, PNG_HEADER_BYTE_COUNT);
  return Buffer.concat([header, chunk, png.subarray(PNG_HEADER_BYTE_COUNT)]);
}

/** Each directory is a list of tag and value pairs, and starts at offset 8 + 100 × its index. */
function createTiff(...directories: [number, number][][]): Buffer {
  const bytes = Buffer.alloc(8 + directories.length * 100);
  bytes.write('II*\0\x08');
  directories.forEach((entries, index) => {
    let offset = bytes.writeUInt16LE(entries.length, 8 + index * 100);
    for (const [tag, value] of entries) {
      offset = bytes.writeUInt16LE(4, bytes.writeUInt16LE(tag, offset));
      offset = bytes.writeUInt32LE(value, bytes.writeUInt32LE(1, offset));
    }
  });
  return bytes;
}

test.each(FORMATS)('reads the size, time, position and camera of a %s photo', async (format) => {
  expect(await readMetadata(await createPhoto(format))).toMatchObject({
    size: { width: 60, height: 40 },
    recordedTime: { localTimeMs: Date.parse('2024-03-31T21:15:07Z'), utcOffsetMinutes: -420 },
    gps: { isSouth: true, isWest: true },
    make: 'Canon',
    model: 'EOS R6',
    isReducible: true,
  });
});

test.each(FORMATS)('transposes the size of a rotated %s photo', async (format) => {
  const photo = await createTestImage()
    .withMetadata({ orientation: 6 })
    .toFormat(format)
    .toBuffer();

  expect((await readMetadata(photo)).size).toEqual({ width: 40, height: 60 });
});

test.each([
  ['a PNG with alpha', () => createTestImage().ensureAlpha(0.5).png().toBuffer()],
  ['a PNG with a transparent colour', () => createPngWithChunk('tRNS', new Uint8Array(6))],
  ['an animated PNG', () => createPngWithChunk('acTL', new Uint8Array(8))],
  ['a WebP with alpha', () => createTestImage().ensureAlpha(0.5).webp().toBuffer()],
  [
    'a lossless WebP with alpha',
    () => createTestImage().ensureAlpha(0.5).webp({ lossless: true }).toBuffer(),
  ],
  ['an animated WebP', () => createAnimation().webp().toBuffer()],
  ['an AVIF with alpha', () => createTestImage().ensureAlpha(0.5).avif().toBuffer()],
  ['a GIF', () => createAnimation().gif().toBuffer()],
  ['a TIFF', () => createTestImage().tiff().toBuffer()],
  ['a video', async () => createFakeVideo()],
  ['an empty file', async () => new Uint8Array()],
])('marks %s as not reducible', async (_, createFile) => {
  expect((await readMetadata(await createFile())).isReducible).toBe(false);
});

test.each([false, true])('reads the size of a simple WebP with lossless %s', async (lossless) => {
  const webp = await createTestImage().webp({ lossless }).toBuffer();

  expect((await readMetadata(webp)).size).toEqual({ width: 60, height: 40 });
});

test("reports a DNG's main image, not its preview", async () => {
  const tags = { subfileType: 254, width: 256, height: 257, subDirectory: 330, dngVersion: 50706 };
  const dng = createTiff(
    [
      [tags.subfileType, 1],
      [tags.width, 256],
      [tags.height, 171],
      [tags.subDirectory, 108],
      [tags.dngVersion, 1],
    ],
    [
      [tags.width, 6000],
      [tags.height, 4000],
    ],
  );

  expect(await readMetadata(dng)).toMatchObject({
    format: 'dng',
    size: { width: 6000, height: 4000 },
  });
});

test('reads the EXIF block of an AVIF photo when it follows 5 MB of other data', async () => {
  const photo = await createPhoto('avif');
  const gap = createBox('free', new Uint8Array(5_000_000));
  const exifOffset = photo.indexOf('Exif\0\0', photo.indexOf('mdat')) - 4;
  const exifBlock = Buffer.from(photo.subarray(exifOffset));
  const encodedOffset = Buffer.from([0, 0, exifOffset >> 8, exifOffset & 0xff]);
  const pointerOffset = photo.indexOf(encodedOffset, photo.indexOf('iloc'));
  photo.writeUInt32BE(photo.length + gap.length, pointerOffset);
  photo.fill(0, exifOffset);

  const metadata = await readMetadata(photo, gap, exifBlock);

  expect(metadata).toMatchObject({ model: 'EOS R6', isReducible: true });
});

test('ignores compressed PNG text', async () => {
  const png = await createPngWithChunk('zTXt', Buffer.from('Comment\0\0not deflate data'));

  expect((await readMetadata(png)).size).toEqual({ width: 60, height: 40 });
});

test('ignores a position that the system has zeroed', async () => {
  const angle = Array<[number, number]>(3).fill([0, 0]);
  const gps = { latitude: angle, longitude: angle, altitude: null };
  const flags = { isSouth: false, isWest: false, isBelowSeaLevel: false };
  const fields = { localTimeMs: 0, utcOffsetMinutes: null, make: null, model: null };
  const segment = encodeExifSegment({ ...fields, gps: { ...gps, ...flags } });
  const jpeg = createFakeJpeg({ seed: 'photo' });

  expect((await readMetadata(jpeg.subarray(0, 2), segment, jpeg.subarray(2))).gps).toBeNull();
});

describe('a JPEG with long segments before its frame header', () => {
  function readPaddedJpeg(segmentCount: number): Promise<MediaMetadata> {
    const jpeg = createFakeJpeg({ seed: 'photo', width: 60, height: 40 });
    const segment = Buffer.alloc(0x10001).fill(Buffer.from([0xff, 0xe5, 0xff, 0xff]), 0, 4);
    const padding = Buffer.alloc(segmentCount * segment.length, segment);
    return readMetadata(jpeg.subarray(0, 2), padding, jpeg.subarray(2));
  }

  test('is read up to 4 MB', async () => {
    expect((await readPaddedJpeg(60)).size).toEqual({ width: 60, height: 40 });
  });

  test('is not reducible beyond 4 MB', async () => {
    expect((await readPaddedJpeg(70)).isReducible).toBe(false);
  });
});

test.each([
  ...FORMATS.map((format) => [format, () => createPhoto(format)] as const),
  ['gif', () => createTestImage().gif().toBuffer()],
  ['tiff', () => createTestImage().tiff().toBuffer()],
  ['mov', async () => createFakeVideo({ creationDate: '2024-03-31T21:15:00-0700' })],
])('resolves for any corruption or truncation of a %s file', async (_, createFile) => {
  const file: Uint8Array = await createFile();
  const offsets = fc.nat(file.length - 1);
  const mutations = fc.array(fc.tuple(offsets, fc.nat(255)), { maxLength: 20, size: 'max' });

  await fc.assert(
    fc.asyncProperty(mutations, fc.option(offsets, { freq: 2 }), async (changes, endOffset) => {
      const bytes = new Uint8Array(file);
      for (const [offset, value] of changes) bytes[offset] = value;

      const metadata = readMetadata(bytes.subarray(0, endOffset ?? undefined));

      await expect(metadata).resolves.toHaveProperty('isReducible');
    }),
    { numRuns: 200 },
  );
});
