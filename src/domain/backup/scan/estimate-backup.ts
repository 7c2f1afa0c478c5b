import { JPEG_PRESETS, type Quality } from '../../media/quality';
import type { PhoneAsset } from '../../ports/media-library';
import type { Services } from '../../ports/services';
import type { Settings } from '../../settings/settings-store';
import { splitIntoChunks } from '../../split-into-chunks';
import { loadScope } from './load-scope';

export interface BackupEstimate {
  itemCount: number;
  byteCount: number;
}

// Typical of phone cameras: 3 MB for a 12-megapixel photo, 12 Mbit/s for a 1080p video.
const PHOTO_BYTES_PER_PIXEL: Record<Quality, number> = {
  original: 0.25,
  high: 0.22,
  balanced: 0.17,
  saver: 0.15,
};
const VIDEO_BYTES_PER_PIXEL_SECOND = 0.72;
const PAIRED_VIDEO_BYTE_COUNT = 2_500_000;
// A file this small did not come from a camera. A messenger or a website has compressed it harder.
const RECOMPRESSED_PHOTO = { maxLongEdge: 2048, bytesPerPixel: 0.14 };
const RECOMPRESSED_VIDEO = { maxLongEdge: 1280, bytesPerPixelSecond: 0.2 };

const DEFAULT_PHOTO = { width: 4032, height: 3024 };
const DEFAULT_VIDEO = { width: 1920, height: 1080, durationSec: 20 };
const ASSETS_PER_TASK = 5000;

/** The stored size of `asset`, from its listing alone. */
export function estimateByteCount(asset: PhoneAsset, quality: Quality): number {
  const defaults = asset.kind === 'video' ? DEFAULT_VIDEO : DEFAULT_PHOTO;
  const width = asset.width ?? defaults.width;
  const height = asset.height ?? defaults.height;
  const longEdge = Math.max(width, height);
  if (asset.kind === 'video') {
    const durationSec = asset.durationSec ?? DEFAULT_VIDEO.durationSec;
    const bytesPerPixelSecond =
      longEdge <= RECOMPRESSED_VIDEO.maxLongEdge
        ? RECOMPRESSED_VIDEO.bytesPerPixelSecond
        : VIDEO_BYTES_PER_PIXEL_SECOND;
    return Math.round(width * height * durationSec * bytesPerPixelSecond);
  }
  const maxLongEdge = quality === 'original' ? Infinity : JPEG_PRESETS[quality].maxLongEdge;
  const scale = Math.min(1, maxLongEdge / longEdge);
  const bytesPerPixel =
    longEdge <= RECOMPRESSED_PHOTO.maxLongEdge
      ? RECOMPRESSED_PHOTO.bytesPerPixel
      : PHOTO_BYTES_PER_PIXEL[quality];
  const stillByteCount = Math.round(width * height * scale ** 2 * bytesPerPixel);
  return stillByteCount + (asset.isLivePhoto ? PAIRED_VIDEO_BYTE_COUNT : 0);
}

export async function estimateBackup(
  services: Services,
  settings: Settings,
): Promise<BackupEstimate> {
  const assets = await services.mediaLibrary.listAssets();
  const isInScope = await loadScope(services, settings);
  const estimate = { itemCount: 0, byteCount: 0 };
  for (const chunk of splitIntoChunks(assets, ASSETS_PER_TASK)) {
    await services.clock.yieldToEventLoop();
    for (const asset of chunk.filter(({ id }) => isInScope(id))) {
      estimate.itemCount += 1;
      estimate.byteCount += estimateByteCount(asset, settings.quality);
    }
  }
  return estimate;
}
