import ExifReader from 'exifreader';
import * as fc from 'fast-check';

import { createFakeJpeg } from '../../../test/fakes/create-fake-jpeg';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { copyJpegWithExif } from './copy-jpeg-with-exif';
import { encodeExifSegment, type ExifFields } from './encode-exif-segment';
import { readMediaMetadata } from './read-media-metadata';

const FIELDS: ExifFields = {
  localTimeMs: Date.parse('2024-03-31T21:15:07Z'),
  utcOffsetMinutes: -210,
  gps: null,
  make: null,
  model: null,
};

const MAX_UINT32 = 2 ** 32 - 1;
const rationals = fc.tuple(fc.nat(MAX_UINT32), fc.integer({ min: 1, max: MAX_UINT32 }));
const angles = fc.array(rationals, { minLength: 3, maxLength: 3 });
const names = fc.option(fc.stringMatching(/^[!-~]([ -~]{0,40}[!-~])?$/));
const exifFields = fc.record({
  localTimeMs: fc.integer({ min: -2e9, max: 4e9 }).map((seconds) => seconds * 1000),
  utcOffsetMinutes: fc.option(fc.integer({ min: -840, max: 840 })),
  gps: fc.option(
    fc.record({
      latitude: angles,
      isSouth: fc.boolean(),
      longitude: angles,
      isWest: fc.boolean(),
      altitude: rationals,
      isBelowSeaLevel: fc.boolean(),
    }),
  ),
  make: names,
  model: names,
});

async function createJpeg(fields: ExifFields, source = createFakeJpeg({ seed: 'source' })) {
  const fileStore = new MemoryFileStore();
  await fileStore.writeBytes('source', source);
  const byteCount = await copyJpegWithExif(fileStore, 'source', 'copy', fields);
  const bytes = await fileStore.readBytes('copy');
  return { bytes, metadata: await readMediaMetadata(fileStore, 'copy', byteCount) };
}

test('exifreader reads back every field', async () => {
  await fc.assert(
    fc.asyncProperty(exifFields, async (fields) => {
      const { localTimeMs, utcOffsetMinutes, ...cameraFields } = fields;

      const { metadata } = await createJpeg(fields);

      expect(metadata).toMatchObject({
        ...cameraFields,
        recordedTime: { localTimeMs, utcOffsetMinutes },
      });
    }),
  );
});

test.each([
  ['Orientation', 1],
  ['DateTimeOriginal', ['2024:03:31 21:15:07']],
  ['OffsetTimeOriginal', ['-03:30']],
])('writes %s as %j', async (tagName, expectedValue) => {
  const { bytes } = await createJpeg(FIELDS);

  expect(ExifReader.load(Buffer.from(bytes))[tagName]?.value).toEqual(expectedValue);
});

test('keeps a camera name that is not ASCII', async () => {
  const { metadata } = await createJpeg({ ...FIELDS, model: '小米 14' });

  expect(metadata.model).toBe('小米 14');
});

test('truncates a name that would overflow the segment', () => {
  expect(encodeExifSegment({ ...FIELDS, make: 'x'.repeat(70_000) }).length).toBeLessThan(1024);
});

test('replaces the EXIF segment that an encoder wrote', async () => {
  const encoderOutput = await createJpeg({ ...FIELDS, make: 'Encoder' });

  const { bytes } = await createJpeg(FIELDS, encoderOutput.bytes);

  expect(bytes).toEqual((await createJpeg(FIELDS)).bytes);
});
