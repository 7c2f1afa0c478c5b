import type { PhoneAsset } from '../ports/media-library';
import type { InspectedFile } from './inspect-media-file';
import type { MediaServices } from './media-services';
import { THUMBNAIL_PRESET } from './quality';

export interface Thumbnail {
  path: string;
  thumbhash: string;
}

/** Returns null when the file cannot be decoded. */
export async function createThumbnail(
  { imageProcessor }: MediaServices,
  file: InspectedFile,
  asset: PhoneAsset,
  destinationPath: string,
): Promise<Thumbnail | null> {
  const options = { ...THUMBNAIL_PRESET, destinationPath };
  const size =
    asset.kind === 'video'
      ? await imageProcessor.encodeVideoFrame(asset.id, options)
      : await imageProcessor.encodeJpeg(file.path, options);
  if (!size) return null;
  return {
    path: destinationPath,
    thumbhash: await imageProcessor.computeThumbhash(destinationPath),
  };
}
