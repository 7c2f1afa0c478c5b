import { AbortError, throwIfAborted } from '../../ports/abort-error';
import { AssetNotFoundError, type CopiedFile } from '../../ports/media-library';
import type { Services } from '../../ports/services';
import type { ItemPart } from './cloud-file-loader';

/** `copyPairedVideo` may never settle. */
const PAIRED_VIDEO_TIMEOUT_MS = 15_000;

interface PhoneCopy {
  assetId: string;
  part: ItemPart;
  destinationPath: string;
  signal: AbortSignal;
}

async function copyFromLibrary(
  { mediaLibrary }: Services,
  { assetId, part, destinationPath }: PhoneCopy,
): Promise<CopiedFile | null> {
  try {
    if (part === 'pairedVideo') return await mediaLibrary.copyPairedVideo(assetId, destinationPath);
    return (
      (await mediaLibrary.copyEdit(assetId, destinationPath)) ??
      (await mediaLibrary.copyOriginal(assetId, destinationPath))
    );
  } catch (error) {
    if (error instanceof AssetNotFoundError) return null;
    throw error;
  }
}

/** Returns null when the phone does not have that part. An abort does not stop the native copy. */
export async function copyItemPart(
  services: Services,
  copy: PhoneCopy,
): Promise<CopiedFile | null> {
  throwIfAborted(copy.signal);
  let cancelTimer: (() => void) | undefined;
  try {
    return await new Promise((resolve, reject) => {
      copy.signal.addEventListener('abort', () => reject(new AbortError()), { once: true });
      if (copy.part === 'pairedVideo') {
        cancelTimer = services.clock.setTimer(PAIRED_VIDEO_TIMEOUT_MS, () => resolve(null));
      }
      copyFromLibrary(services, copy).then(resolve, reject);
    });
  } finally {
    cancelTimer?.();
  }
}
