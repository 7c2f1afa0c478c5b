import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { StorageFullError } from '../../src/domain/ports/file-store';
import type { FaultEffect } from '../local-github-server/http/fault';
import type { PreviewBackend } from '../preview/preview-backend';

type Target = Pick<PreviewBackend, 'server' | 'phone' | 'sourceDirectory'>;

export const ANY_PATH = /./;
export const PUSH_PATH = /git-receive-pack/;

export const STALL: FaultEffect = { type: 'stall' };
export const SERVER_ERROR: FaultEffect = { type: 'fail', status: 500 };
export const RATE_LIMIT: FaultEffect = {
  type: 'fail',
  status: 429,
  message: 'You have exceeded a secondary rate limit.',
  headers: { 'retry-after': '1800' },
};

/** Applies `effect` to every request for `requestPath`, in place of any earlier fault. */
export function setFault({ server }: Target, requestPath: RegExp, effect: FaultEffect): void {
  server.traffic.clearFaults();
  server.traffic.addFault({ path: requestPath, effect, count: Infinity });
}

export function goOffline({ phone }: Target): void {
  phone.networkMonitor.setConnectionType('offline');
}

export function goOnline({ phone }: Target): void {
  phone.networkMonitor.setConnectionType('wifi');
}

export function stallScans({ phone }: Target): void {
  phone.mediaLibrary.listAssets = () => new Promise(() => {});
}

export function failScans({ phone }: Target): void {
  phone.mediaLibrary.listAssets = () => Promise.reject(new Error('The library is unavailable'));
}

export function fillStorage({ phone }: Target): void {
  const rejectWrite = (): Promise<never> =>
    Promise.reject(new StorageFullError('No space is left'));
  phone.fileStore.maxFreeByteCount = 0;
  phone.mediaLibrary.copyOriginal = rejectWrite;
  phone.mediaLibrary.saveAsset = rejectWrite;
}

export function refuseToSaveVideos({ phone: { mediaLibrary } }: Target): void {
  const saveAsset = mediaLibrary.saveAsset.bind(mediaLibrary);
  mediaLibrary.saveAsset = (asset) =>
    asset.fileName.endsWith('.mp4')
      ? Promise.reject(new Error('Unsupported codec'))
      : saveAsset(asset);
}

export async function executeSql({ phone }: Target, script: string): Promise<void> {
  const connection = await phone.openSqlConnection('persistent');
  await connection.executeScript(script);
  await connection.close();
}

/** As after a reinstall, which on iOS keeps the sign-in but not the phone's copy of the index. */
export function deleteCachedIndex(target: Target): Promise<void> {
  return executeSql(target, "DELETE FROM stored_values WHERE id = 'sync_position'");
}

/** Adds a file that fails to back up at the first attempt. */
export function addEmptyPhoto({ sourceDirectory }: Target): Promise<void> {
  return writeFile(path.join(sourceDirectory, 'Camera', 'IMG_20261017_200114.jpg'), '');
}

/** Replaces each photo with a copy that has random trailing bytes, and so is not backed up. */
export async function replacePhotos(
  { sourceDirectory }: Target,
  relativePaths: string[],
  extraByteCount: number,
): Promise<void> {
  for (const relativePath of relativePaths) {
    const filePath = path.join(sourceDirectory, relativePath);
    await writeFile(filePath.replace(/\.jpg$/, '-2.jpg'), [
      await readFile(filePath),
      randomBytes(extraByteCount),
    ]);
    await rm(filePath);
  }
}

/** Deletes the repository's first `fileCount` originals, as on GitHub's website. */
export async function deleteStoredFiles({ server }: Target, fileCount: number): Promise<void> {
  const repository = server.repositories.open();
  const paths = (await repository.listFiles()).filter((name) => name.startsWith('media/'));
  await repository.commitFiles(
    'Delete files',
    Object.fromEntries(paths.slice(0, fileCount).map((name) => [name, null])),
  );
}
