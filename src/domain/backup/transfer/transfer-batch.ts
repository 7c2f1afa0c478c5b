import type { AppContext } from '../../app-context';
import type { LibraryDraft } from '../../cloud-library/library-draft';
import {
  EMPTY_LOCATION,
  listAssetIds,
  type FileLocation,
} from '../../cloud-library/manifest-entry';
import { splitIntoChunks } from '../../split-into-chunks';
import { getArchiveEntryName, type BatchPackage } from '../prepare/package-batch';
import { getStoredName, listPreparedFiles, type PreparedItem } from '../prepare/prepared-item';
import { RecordMatcher } from '../record-matcher';
import { applyItem, type DraftFileWriter } from './apply-item';
import type { AssetUploader } from './asset-uploader';
import { uploadBatchAssets } from './upload-batch-assets';

const ITEMS_PER_TASK = 50;

interface TransferRequest {
  context: AppContext;
  items: PreparedItem[];
  batchPackage: BatchPackage;
  uploader: AssetUploader;
  signal: AbortSignal;
  /** Counts media bytes, up to about `batchPackage.byteCount`. */
  onProgress: (sentByteCount: number) => void;
}

/** Applies the items to `draft`. Returns the uploaded assets that the draft now names. */
async function applyItems(
  { context, items, batchPackage }: TransferRequest,
  assetLocations: Map<string, FileLocation>,
  draft: LibraryDraft,
): Promise<number[]> {
  const assetIds = new Set<number>();
  const getBlobId = (path: string): string => {
    const blobId = batchPackage.stagedFiles?.blobIds.get(path);
    if (!blobId) throw new Error(`The file at ${path} was neither staged nor uploaded`);
    return blobId;
  };
  const fileWriter: DraftFileWriter = {
    async writeFile(file, itemHash) {
      const location = assetLocations.get(getArchiveEntryName(file));
      if (location) {
        for (const assetId of listAssetIds(location)) assetIds.add(assetId);
        return location;
      }
      const blobId = getBlobId(file.path);
      const { month, byteCount } = file;
      const name = getStoredName(file);
      const path = await draft.addMediaFile({ itemHash, month, name, blobId, byteCount });
      return { ...EMPTY_LOCATION, path, blobId };
    },
    async writeThumbnail({ path, thumbhash }, month, hash) {
      const thumbBlobId = getBlobId(path);
      return { thumb: await draft.addThumbnail(month, hash, thumbBlobId), thumbBlobId, thumbhash };
    },
  };

  const hashes = items.flatMap(({ files, itemHash }) => [files.original.hash, itemHash]);
  const matcher = await RecordMatcher.load(context.database, draft, hashes);
  for (const chunk of splitIntoChunks(items, ITEMS_PER_TASK)) {
    await context.services.clock.yieldToEventLoop();
    for (const item of chunk) {
      const record =
        matcher.findRecord(item.files.original.hash) ?? matcher.findRecord(item.itemHash);
      const newRecord = await applyItem(item, record, fileWriter);
      if (!newRecord) continue;
      await draft.putEntry(newRecord);
      matcher.putRecord(newRecord);
    }
  }
  await context.services.clock.yieldToEventLoop();
  return [...assetIds];
}

async function clearRepairedDamage({ context, items }: TransferRequest): Promise<void> {
  const repairedFiles = items.flatMap((item) => {
    const fileHashes = [
      ...listPreparedFiles(item).flatMap(({ damagedFile }) => damagedFile?.hash ?? []),
      ...(item.upload?.damagedThumbnail ? [null] : []),
    ];
    return fileHashes.map((fileHash) => ({ item_hash: item.itemHash, file_hash: fileHash }));
  });
  if (repairedFiles.length > 0) await context.cloudLibrary.index.clearDamage(repairedFiles);
}

/** Uploads a batch's assets, then makes the one commit that names them. */
export async function transferBatch(request: TransferRequest): Promise<void> {
  const { context, items, batchPackage, uploader, signal, onProgress } = request;
  const { stagedFiles, byteCount, treeByteCount } = batchPackage;
  const assetLocations = await uploadBatchAssets(context, uploader, batchPackage, onProgress);

  let namedAssetIds: number[] = [];
  await context.cloudLibrary.commitChange({
    message: `Back up ${items.length} ${items.length === 1 ? 'item' : 'items'}`,
    stagedFiles,
    signal,
    onProgress: (sentByteCount) => onProgress(byteCount - treeByteCount + sentByteCount),
    async applyChange(draft) {
      namedAssetIds = await applyItems(request, assetLocations, draft);
      await uploader.recordPush(namedAssetIds);
    },
  });
  await clearRepairedDamage(request);
  await uploader.deleteUploadRows(namedAssetIds);
}
