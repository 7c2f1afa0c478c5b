import { EMPTY_LOCATION, type FileLocation } from '../../cloud-library/manifest-entry';
import type { AppContext } from '../../app-context';
import { getArchiveEntryName, type BatchPackage } from '../prepare/package-batch';
import type { PreparedFile } from '../prepare/prepared-item';
import { UPLOAD_ID_PLACEHOLDER, type AssetSource, type AssetUploader } from './asset-uploader';

type StoreAsset = (source: Omit<AssetSource, 'onProgress'>) => Promise<number>;

/** Holds one part on disk at a time. The part numbers make the names sort in order. */
async function storeParts(
  { services: { fileStore }, limits }: AppContext,
  file: PreparedFile,
  storeAsset: StoreAsset,
): Promise<number[]> {
  const path = `${file.path}.part`;
  const assetIds: number[] = [];
  for (let offset = 0; offset < file.byteCount; offset += limits.maxAssetByteCount) {
    const byteCount = Math.min(limits.maxAssetByteCount, file.byteCount - offset);
    const partNumber = String(assetIds.length + 1).padStart(3, '0');
    await fileStore.appendFile(path, file.path, { offset, byteCount });
    const assetId = await storeAsset({
      path,
      byteCount,
      sha256: await fileStore.computeDigest('SHA-256', path),
      contentType: 'application/octet-stream',
      nameTemplate: `${file.hash}-part${partNumber}-${UPLOAD_ID_PLACEHOLDER}.${file.extension}`,
      month: file.month,
    });
    assetIds.push(assetId);
    await fileStore.deletePath(path);
  }
  return assetIds;
}

async function storeLargeFile(
  context: AppContext,
  file: PreparedFile,
  storeAsset: StoreAsset,
): Promise<FileLocation> {
  if (file.byteCount > context.limits.maxAssetByteCount) {
    const [releaseAssetId = null, ...continuationAssetIds] = await storeParts(
      context,
      file,
      storeAsset,
    );
    return { ...EMPTY_LOCATION, releaseAssetId, continuationAssetIds };
  }
  const nameTemplate = `${file.hash}-${UPLOAD_ID_PLACEHOLDER}.${file.extension}`;
  const releaseAssetId = await storeAsset({ ...file, sha256: file.storedHash, nameTemplate });
  return { ...EMPTY_LOCATION, releaseAssetId };
}

/** Uploads a batch's large files and archives. Returns locations by `getArchiveEntryName`. */
export async function uploadBatchAssets(
  context: AppContext,
  uploader: AssetUploader,
  { largeFiles, archives }: BatchPackage,
  onProgress: (sentByteCount: number) => void,
): Promise<Map<string, FileLocation>> {
  let storedByteCount = 0;
  const storeAsset: StoreAsset = async (source) => {
    const assetId = await uploader.storeAsset({
      ...source,
      onProgress: (sentByteCount) => onProgress(storedByteCount + sentByteCount),
    });
    storedByteCount += source.byteCount;
    return assetId;
  };

  const locations = new Map<string, FileLocation>();
  for (const file of largeFiles) {
    const name = getArchiveEntryName(file);
    if (!locations.has(name)) locations.set(name, await storeLargeFile(context, file, storeAsset));
  }
  for (const archive of archives) {
    const releaseAssetId = await storeAsset({
      ...archive,
      contentType: 'application/zip',
      nameTemplate: `${UPLOAD_ID_PLACEHOLDER}.zip`,
    });
    for (const [name, assetOffsetBytes] of archive.offsets) {
      locations.set(name, { ...EMPTY_LOCATION, releaseAssetId, assetOffsetBytes });
    }
  }
  return locations;
}
