import type { FileStore } from '../../src/domain/ports/file-store';
import type {
  ImageProcessor,
  ImageSize,
  JpegOptions,
} from '../../src/domain/ports/image-processor';
import { createFakeJpeg } from './create-fake-jpeg';

export const FAKE_THUMBHASH = '1QcSHQRnh493V4dIh4eXh1h4kJUI';

const VIDEO_FRAME_SIZE = { width: 1920, height: 1080 };
const START_OF_FRAME = Buffer.from([0xff, 0xc0]);
const MIN_OUTPUT_BYTE_COUNT = 64;

function readJpegSize(bytes: Uint8Array): ImageSize | null {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const frameOffset = buffer.indexOf(START_OF_FRAME);
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8 || frameOffset < 0) return null;
  return {
    width: buffer.readUInt16BE(frameOffset + 7),
    height: buffer.readUInt16BE(frameOffset + 5),
  };
}

/**
 * Decodes the output of `createFakeJpeg`, and any video. Its output is deterministic, differs for
 * each source, and shrinks with the pixel count and the quality.
 */
export class FakeImageProcessor implements ImageProcessor {
  constructor(private readonly fileStore: FileStore) {}

  async encodeJpeg(sourcePath: string, options: JpegOptions): Promise<ImageSize | null> {
    const bytes = await this.fileStore.readBytes(sourcePath);
    const size = readJpegSize(bytes);
    return size && this.writeJpeg(bytes, size, options);
  }

  encodeVideoFrame(assetId: string, options: JpegOptions): Promise<ImageSize | null> {
    return this.writeJpeg(Buffer.from(assetId), VIDEO_FRAME_SIZE, options);
  }

  async computeThumbhash(): Promise<string> {
    return FAKE_THUMBHASH;
  }

  private async writeJpeg(
    seed: Uint8Array,
    sourceSize: ImageSize,
    { destinationPath, maxLongEdge, quality }: JpegOptions,
  ): Promise<ImageSize> {
    const scale = Math.min(1, maxLongEdge / Math.max(sourceSize.width, sourceSize.height));
    const size = {
      width: Math.round(sourceSize.width * scale),
      height: Math.round(sourceSize.height * scale),
    };
    const scaledByteCount = Math.round((seed.length * scale ** 2 * quality) / 2);
    const byteCount = Math.max(MIN_OUTPUT_BYTE_COUNT, scaledByteCount);
    await this.fileStore.writeBytes(destinationPath, createFakeJpeg({ seed, byteCount, ...size }));
    return size;
  }
}
