import type { DamagedFileRow } from '../../database/tables/damaged-files';
import type { AppContext } from '../app-context';
import {
  listAssetIds,
  listStoredFiles,
  type ManifestEntry,
  type StoredFile,
} from '../cloud-library/manifest-entry';
import { splitIntoChunks } from '../split-into-chunks';

/** A file that was missing or altered, as its record described it at that time. */
export interface SuspectFile {
  itemHash: string;
  file: StoredFile | ThumbnailFile;
  problem: DamagedFileRow['problem'];
}

/** A thumbnail has no hash in its record. */
export interface ThumbnailFile {
  hash: null;
  path: string;
  blobId: string;
}

/** The main file, the resources and the thumbnail. None for a deleted record. */
export function listFilesWithThumbnail(entry: ManifestEntry): SuspectFile['file'][] {
  if (entry.deletedAt !== undefined) return [];
  const { thumb: path, thumbBlobId: blobId } = entry;
  const thumbnails = path !== null && blobId !== null ? [{ hash: null, path, blobId }] : [];
  return [...listStoredFiles(entry), ...thumbnails];
}

function getLocationKey(file: SuspectFile['file']): string {
  const assetLocation = file.hash === null ? [] : [listAssetIds(file), file.assetOffsetBytes];
  return JSON.stringify([file.hash, file.path, file.blobId, assetLocation]);
}

function isStillReferenced({ file }: SuspectFile, entry: ManifestEntry | undefined): boolean {
  const currentFiles = entry ? listFilesWithThumbnail(entry) : [];
  return currentFiles.map(getLocationKey).includes(getLocationKey(file));
}

/**
 * Syncs, then marks as damaged, and returns, the suspects that the latest records still refer to.
 * The others were replaced or deleted meanwhile, for example by another device.
 */
export async function recordDamage<Suspect extends SuspectFile>(
  { cloudLibrary, services }: AppContext,
  suspects: Suspect[],
  signal: AbortSignal | undefined,
): Promise<Suspect[]> {
  if (suspects.length === 0) return [];
  await cloudLibrary.sync(signal);
  const confirmed: Suspect[] = [];
  for (const chunk of splitIntoChunks(suspects)) {
    const entries = await cloudLibrary.index.findEntries(chunk.map(({ itemHash }) => itemHash));
    const damaged = chunk.filter((item) => isStillReferenced(item, entries.get(item.itemHash)));
    await cloudLibrary.index.markDamaged(
      damaged.map(({ itemHash, file, problem }) => ({
        item_hash: itemHash,
        file_hash: file.hash,
        problem,
      })),
    );
    confirmed.push(...damaged);
    await services.clock.yieldToEventLoop();
  }
  return confirmed;
}
