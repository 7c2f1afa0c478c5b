import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { FileStore } from '../../domain/ports/file-store';
import type { ImageProcessor, ImageSize, JpegOptions } from '../../domain/ports/image-processor';
import { detectStorageFull } from '../files/detect-storage-full';
import { moveToCache } from '../files/relocate-file';

const END_OF_IMAGE_MARKER = [0xff, 0xd9];

/** Returns null when the source cannot be decoded. The caller releases the result. */
async function decodeImage(uri: string, maxLongEdge: number): Promise<ImageRef | null> {
  // These bounds downsample while decoding and never enlarge. `resize` would decode at full size.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxLongEdge,
    maxHeight: maxLongEdge,
  });
  try {
    return await context.renderAsync();
  } catch {
    // No error code separates an unsupported format from other loading failures.
    return null;
  } finally {
    context.release();
  }
}

export class ExpoImageProcessor implements ImageProcessor {
  constructor(private readonly fileStore: FileStore) {}

  async encodeJpeg(sourcePath: string, options: JpegOptions): Promise<ImageSize | null> {
    if ((await this.fileStore.getByteCount(sourcePath)) === null) {
      throw new Error(`Cannot encode the missing file "${sourcePath}"`);
    }
    return this.encodeUri(this.fileStore.getUri(sourcePath), options);
  }

  /** PhotoKit and Glide both decode a video's asset id to a still frame. */
  encodeVideoFrame(assetId: string, options: JpegOptions): Promise<ImageSize | null> {
    return this.encodeUri(assetId, options);
  }

  computeThumbhash(thumbnailPath: string): Promise<string> {
    return Image.generateThumbhashAsync(this.fileStore.getUri(thumbnailPath));
  }

  private async encodeUri(uri: string, options: JpegOptions): Promise<ImageSize | null> {
    const image = await decodeImage(uri, options.maxLongEdge);
    if (!image) return null;
    try {
      return await detectStorageFull(0, async () => {
        const result = await image.saveAsync({
          format: SaveFormat.JPEG,
          compress: options.quality,
        });
        await moveToCache(new File(result.uri), options.destinationPath);
        await this.assertCompleteJpeg(options.destinationPath);
        return { width: result.width, height: result.height };
      });
    } finally {
      image.release();
    }
  }

  /**
   * On Android, `saveAsync` ignores the result of `Bitmap.compress` and can resolve with a
   * truncated file.
   */
  private async assertCompleteJpeg(path: string): Promise<void> {
    const fileByteCount = (await this.fileStore.getByteCount(path)) ?? 0;
    const byteCount = END_OF_IMAGE_MARKER.length;
    const offset = Math.max(0, fileByteCount - byteCount);
    const lastBytes = await this.fileStore.readBytes(path, { offset, byteCount });
    if (!END_OF_IMAGE_MARKER.every((byte, index) => lastBytes[index] === byte)) {
      throw new Error(`The encoded JPEG "${path}" is truncated at ${fileByteCount} bytes`);
    }
  }
}
