import { getExistingByteCount } from '../get-existing-byte-count';
import type { PhoneAsset } from '../ports/media-library';
import type { CaptureTime } from './capture-time';
import { getFileType } from './media-format';
import { createDisplayedSize } from './media-metadata';
import type { MediaServices } from './media-services';
import { readMediaMetadata } from './read-media-metadata';
import { resolveCaptureTime } from './resolve-capture-time';

/** What the bytes of a copied file say about it. */
export interface InspectedFile {
  path: string;
  byteCount: number;
  /** Lowercase, without the dot, chosen by content. */
  extension: string;
  contentType: string;
  /** As displayed, after orientation. */
  width: number | null;
  height: number | null;
  durationSec: number | null;
  captureTime: CaptureTime;
}

/** Reads only metadata, in bounded memory. Never rejects because of the file's content. */
export async function inspectMediaFile(
  { clock, fileStore }: MediaServices,
  path: string,
  asset: PhoneAsset,
): Promise<InspectedFile> {
  const byteCount = await getExistingByteCount(fileStore, path);
  const metadata = await readMediaMetadata(fileStore, path, byteCount);
  const size = metadata.size ?? createDisplayedSize(asset.width, asset.height, false);
  return {
    path,
    byteCount,
    ...getFileType(metadata.format, asset.fileName),
    width: size?.width ?? null,
    height: size?.height ?? null,
    durationSec: metadata.durationSec ?? asset.durationSec,
    captureTime: resolveCaptureTime(asset, clock, metadata.recordedTime),
  };
}
