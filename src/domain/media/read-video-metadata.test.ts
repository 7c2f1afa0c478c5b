import * as fc from 'fast-check';

import { createBox, createFakeVideo, createMovieBox } from '../../../test/fakes/create-fake-video';
import type { ByteRange } from '../ports/file-store';
import { BufferedFileReader } from './buffered-file-reader';
import { readVideoMetadata } from './read-video-metadata';

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const CREATED_AT_MS = Date.parse('2024-04-01T04:15:00Z');

/** Reads a sparse file: `head`, then `gapByteCount` zeros, then `tail`. */
async function readVideo(head: Uint8Array, gapByteCount = 0, tail = new Uint8Array()) {
  const tailOffset = head.length + gapByteCount;
  const fileByteCount = tailOffset + tail.length;
  let readByteCount = 0;
  const readBytes = async (_: string, { offset, byteCount }: ByteRange) => {
    const length = Math.min(byteCount, fileByteCount - offset);
    readByteCount += length;
    return Uint8Array.from(
      { length },
      (_, index) => head[offset + index] ?? tail[offset + index - tailOffset] ?? 0,
    );
  };
  const metadata = await readVideoMetadata(
    new BufferedFileReader({ readBytes }, '', fileByteCount),
  );
  return { ...metadata, readByteCount };
}

function createLargeSampleHeader(payloadByteCount: number): Uint8Array {
  const header = Buffer.from('\0\0\0\x01mdat'.padEnd(16, '\0'));
  header.writeBigUInt64BE(BigInt(payloadByteCount + header.length), 8);
  return header;
}

test('reads back any size, rotation and duration', async () => {
  const lengths = fc.integer({ min: 1, max: 16_384 });
  const videos = fc.record({
    width: lengths,
    height: lengths,
    isRotated: fc.boolean(),
    durationMs: fc.integer({ min: 1, max: 86_400_000 }),
    has64BitFields: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(videos, async (video) => {
      const { width, height, isRotated, durationMs } = video;

      expect(await readVideo(createFakeVideo(video))).toMatchObject({
        size: isRotated ? { width: height, height: width } : { width, height },
        durationSec: durationMs / 1000,
      });
    }),
  );
});

test.each([
  ['1904', CREATED_AT_MS / 1000 + SECONDS_FROM_1904_TO_1970],
  ['1970', CREATED_AT_MS / 1000],
])('reads a header time that counts from %s as UTC', async (_, createdAtSec) => {
  const { recordedTime } = await readVideo(createFakeVideo({ createdAtSec }));

  expect(recordedTime).toEqual({ type: 'utc', timeMs: CREATED_AT_MS });
});

test('reports no time for a header time of zero', async () => {
  expect((await readVideo(createFakeVideo({ createdAtSec: 0 }))).recordedTime).toBeNull();
});

test("prefers Apple's creation date, which has the offset", async () => {
  const video = createFakeVideo({ createdAtSec: 1e9, creationDate: '2024-03-31T21:15:00-0700' });

  expect((await readVideo(video)).recordedTime).toEqual({
    type: 'local',
    localTimeMs: Date.parse('2024-03-31T21:15:00Z'),
    utcOffsetMinutes: -420,
  });
});

test('reads under 64 KB of a 5 GB file whose movie box is last', async () => {
  const sampleByteCount = 5 * 1024 ** 3;
  const header = createLargeSampleHeader(sampleByteCount);

  const video = await readVideo(header, sampleByteCount, new Uint8Array(createMovieBox()));

  expect(video.durationSec).toBe(12);
  expect(video.readByteCount).toBeLessThan(64 * 1024);
});

test('stops early in a file of 100,000 empty boxes', async () => {
  const bytes = Buffer.alloc(800_000, createBox('free'));

  expect((await readVideo(bytes)).readByteCount).toBeLessThan(64 * 1024);
});

test('reports nothing for a recording that ended before its movie box', async () => {
  const video = await readVideo(createLargeSampleHeader(1024 ** 3), 1000);

  expect(video).toMatchObject({ size: null, durationSec: null, recordedTime: null });
});
