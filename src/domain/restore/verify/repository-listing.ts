import { listAssetIds, type StoredFile } from '../../cloud-library/manifest-entry';
import { throwIfAborted } from '../../ports/abort-error';
import type { ReleaseAsset, RepositoryClient } from '../../ports/repository-client';
import type { ThumbnailFile } from '../record-damage';

/** `intact` is proven by a digest. `present` means that the listings show nothing wrong. */
type FileCondition = 'intact' | 'present' | 'missing' | 'altered';

export interface RepositoryListing {
  headId: string | null;
  blobIdsByPath: Map<string, string>;
  /** Only complete assets. */
  assetsById: Map<number, ReleaseAsset>;
}

/** Downloads no file content. */
export async function loadRepositoryListing(
  client: RepositoryClient,
  headId: string | null,
  signal: AbortSignal,
): Promise<RepositoryListing> {
  const blobIdsByPath =
    headId === null ? new Map<string, string>() : await client.listAllFiles(headId, signal);
  const assetsById = new Map<number, ReleaseAsset>();
  for (const release of await client.listReleases()) {
    throwIfAborted(signal);
    for (const asset of await client.listAssets(release.id)) {
      if (asset.isComplete) assetsById.set(asset.id, asset);
    }
  }
  return { headId, blobIdsByPath, assetsById };
}

function getAssetFileCondition(listing: RepositoryListing, file: StoredFile): FileCondition {
  const assets = listAssetIds(file).map((assetId) => listing.assetsById.get(assetId));
  if (!assets.every((asset) => asset !== undefined)) return 'missing';

  const byteCount = assets.reduce((sum, asset) => sum + asset.byteCount, 0);
  if (file.assetOffsetBytes !== undefined) {
    return file.assetOffsetBytes + file.bytes <= byteCount ? 'present' : 'altered';
  }
  if (byteCount !== file.bytes) return 'altered';
  const sha256 = assets.length === 1 ? assets[0]?.sha256 : null;
  if (!sha256) return 'present';
  return sha256 === file.storedHash ? 'intact' : 'altered';
}

/**
 * A tree file is missing when its path holds no blob or another one. Git still has the old blob,
 * but a clone does not show it, and rewriting the history would lose it.
 */
export function getFileCondition(
  listing: RepositoryListing,
  file: StoredFile | ThumbnailFile,
): FileCondition {
  if (file.hash !== null && file.releaseAssetId !== null) {
    return getAssetFileCondition(listing, file);
  }
  const isInTree = file.path !== null && listing.blobIdsByPath.get(file.path) === file.blobId;
  return isInTree ? 'present' : 'missing';
}
