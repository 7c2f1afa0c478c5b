import { AbortError, throwIfAborted } from '../../ports/abort-error';
import { StorageFullError } from '../../ports/file-store';
import type { CopiedFile, PhoneAsset } from '../../ports/media-library';
import type { Services } from '../../ports/services';
import { UploadItemError } from '../upload-item-error';

/** A copy can include a download from iCloud, which reports no progress. */
const COPY_TIMEOUT_MS = 30 * 60_000;
export const PAIRED_VIDEO_TIMEOUT_MS = 120_000;
/** A file that was modified this recently may still be open for writing. */
const RECENT_MODIFICATION_MS = 10_000;

export interface PhoneFile extends CopiedFile {
  path: string;
  hash: string;
}

export interface PhoneFiles {
  original: PhoneFile;
  edit: PhoneFile | null;
  /** Also null for a Live Photo whose motion could not be read. */
  pairedVideo: PhoneFile | null;
}

interface CopyRequest {
  services: Services;
  asset: PhoneAsset;
  directory: string;
  signal: AbortSignal;
  getLibraryChangeCount: () => number;
}

/** The library cannot cancel a copy, so one that is abandoned deletes its file when it ends. */
function waitForCopy<Result>(
  { services, asset, signal }: CopyRequest,
  copy: Promise<Result>,
  path: string,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const removeTriggers = (): void => {
      cancelTimer();
      signal.removeEventListener('abort', abortCopy);
    };
    const abandonCopy = (error: Error): void => {
      removeTriggers();
      reject(error);
      // If this fails too, the next launch deletes the temporary directory.
      copy.finally(() => services.fileStore.deletePath(path)).catch(() => undefined);
    };
    const abortCopy = (): void => abandonCopy(new AbortError());
    const cancelTimer = services.clock.setTimer(timeoutMs, () =>
      abandonCopy(new UploadItemError('timeout', asset.id)),
    );
    signal.addEventListener('abort', abortCopy);
    copy.finally(removeTriggers).then(resolve, reject);
  });
}

async function copyFile(
  request: CopyRequest,
  method: 'copyOriginal' | 'copyEdit' | 'copyPairedVideo',
  timeoutMs = COPY_TIMEOUT_MS,
): Promise<PhoneFile | null> {
  const { services, asset, directory, signal } = request;
  const path = `${directory}/${method}`;
  throwIfAborted(signal);
  const copy = services.mediaLibrary[method](asset.id, path);
  const copiedFile = await waitForCopy(request, copy, path, timeoutMs);
  if (!copiedFile) return null;
  if ((await services.fileStore.getByteCount(path)) === 0) {
    throw new UploadItemError('emptyFile', asset.id);
  }
  return { ...copiedFile, path, hash: await services.fileStore.computeDigest('SHA-256', path) };
}

/** Reads the file a second time when it may have been changing, and requires equal bytes. */
async function copyStableOriginal(request: CopyRequest): Promise<PhoneFile> {
  const { services, asset, getLibraryChangeCount } = request;
  const changeCount = getLibraryChangeCount();
  const ageMs = Math.abs(services.clock.getTimeMs() - asset.modifiedAtMs);
  const original = await copyFile(request, 'copyOriginal');
  if (!original) throw new UploadItemError('notOnPhone', asset.id);
  if (ageMs < RECENT_MODIFICATION_MS || getLibraryChangeCount() !== changeCount) {
    const secondCopy = await copyFile(request, 'copyOriginal');
    if (secondCopy?.hash !== original.hash) throw new UploadItemError('fileChanged', asset.id);
  }
  return original;
}

/** A failure leaves the item without its motion, which is reported after the still is stored. */
async function copyPairedVideo(request: CopyRequest): Promise<PhoneFile | null> {
  try {
    return await copyFile(request, 'copyPairedVideo', PAIRED_VIDEO_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof AbortError || error instanceof StorageFullError) throw error;
    return null;
  }
}

/** Copies and hashes every part of an asset. */
export async function copyPhoneFiles(request: CopyRequest): Promise<PhoneFiles> {
  const original = await copyStableOriginal(request);
  const edit = await copyFile(request, 'copyEdit');
  return {
    original,
    edit: edit?.hash === original.hash ? null : edit,
    pairedVideo: request.asset.isLivePhoto ? await copyPairedVideo(request) : null,
  };
}
