import { access } from 'node:fs/promises';

import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import type {
  ImageProcessor,
  ImageSize,
  JpegOptions,
} from '../../src/domain/ports/image-processor';
import type { NodeFileStore } from '../../tools/node/node-file-store';
import type { DirectoryMediaLibrary } from './directory-media-library';

/** The format keeps only the lowest frequencies, so more pixels would not change the hash. */
const THUMBHASH_EDGE = 32;

// libvips caches by file name, and the app reuses temporary paths for different content.
sharp.cache(false);

/** The prebuilt sharp decodes neither HEIC nor video. A video's frame is its poster image. */
export class SharpImageProcessor implements ImageProcessor {
  constructor(
    private readonly fileStore: NodeFileStore,
    private readonly mediaLibrary: Pick<DirectoryMediaLibrary, 'resolveImagePath'>,
  ) {}

  async encodeJpeg(sourcePath: string, options: JpegOptions): Promise<ImageSize | null> {
    return this.encodeFile(this.fileStore.resolvePath(sourcePath), options);
  }

  async encodeVideoFrame(assetId: string, options: JpegOptions): Promise<ImageSize | null> {
    const posterPath = this.mediaLibrary.resolveImagePath(assetId);
    return posterPath === null ? null : this.encodeFile(posterPath, options);
  }

  async computeThumbhash(thumbnailPath: string): Promise<string> {
    const { data, info } = await sharp(this.fileStore.resolvePath(thumbnailPath))
      .resize(THUMBHASH_EDGE, THUMBHASH_EDGE, { fit: 'inside' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
  }

  private async encodeFile(
    absolutePath: string,
    { destinationPath, maxLongEdge, quality }: JpegOptions,
  ): Promise<ImageSize | null> {
    // sharp reports a missing file and an undecodable one with the same error type.
    await access(absolutePath);
    const output = await sharp(absolutePath, { autoOrient: true, failOn: 'truncated' })
      .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true })
      .catch(() => null);
    if (!output) return null;
    await this.fileStore.writeBytes(destinationPath, output.data);
    return { width: output.info.width, height: output.info.height };
  }
}
