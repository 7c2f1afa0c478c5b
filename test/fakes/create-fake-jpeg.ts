import { createHash } from 'node:crypto';

interface FakeJpegOptions {
  /** Equal options give equal bytes. */
  seed: string | Uint8Array;
  width?: number;
  height?: number;
  /** At least 64. */
  byteCount?: number;
}

/** A valid JPEG header before scan data that only `FakeImageProcessor` can decode. */
export function createFakeJpeg({
  seed,
  width = 4032,
  height = 3024,
  byteCount = 1024,
}: FakeJpegOptions): Uint8Array {
  const size = [height >> 8, height & 0xff, width >> 8, width & 0xff];
  const startOfImage = [0xff, 0xd8];
  const startOfFrame = [0xff, 0xc0, 0, 11, 8, ...size, 1, 1, 0x11, 0];
  const startOfScan = [0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0];
  const bytes = Buffer.alloc(byteCount, createHash('sha1').update(seed).digest('hex'));
  bytes.set([...startOfImage, ...startOfFrame, ...startOfScan]);
  bytes.set([0xff, 0xd9], byteCount - 2);
  return new Uint8Array(bytes.buffer, bytes.byteOffset, byteCount);
}
