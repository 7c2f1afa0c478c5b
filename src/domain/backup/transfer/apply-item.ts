import {
  getEntryCaptureTime,
  listAssetIds,
  listEntryHashes,
  type FileLocation,
  type ManifestEntry,
  type StoredFile,
} from '../../cloud-library/manifest-entry';
import { getCaptureMonth } from '../../media/capture-time';
import type { Thumbnail } from '../../media/create-thumbnail';
import { isHigherQuality } from '../../media/quality';
import type { ItemUpload, PreparedFile, PreparedItem } from '../prepare/prepared-item';

type ThumbnailFields = Pick<ManifestEntry, 'thumb' | 'thumbBlobId' | 'thumbhash'>;

/** Adds files to the commit that is being built, and says where they are. */
export interface DraftFileWriter {
  writeFile(file: PreparedFile, itemHash: string): Promise<FileLocation>;
  writeThumbnail(thumbnail: Thumbnail, month: string, hash: string): Promise<ThumbnailFields>;
}

const NO_THUMBNAIL: ThumbnailFields = { thumb: null, thumbBlobId: null, thumbhash: null };

/** False once any device has replaced the file that was found damaged. */
function isStillDamaged(storedFile: StoredFile, { damagedFile }: PreparedFile): boolean {
  return (
    damagedFile?.hash === storedFile.hash &&
    damagedFile.storedHash === storedFile.storedHash &&
    damagedFile.path === storedFile.path &&
    listAssetIds(damagedFile).join() === listAssetIds(storedFile).join()
  );
}

async function describeFile(
  file: PreparedFile,
  itemHash: string,
  fileWriter: DraftFileWriter,
): Promise<StoredFile> {
  const { hash, fileName, storedHash, byteCount } = file;
  return {
    hash,
    fileName,
    storedHash,
    bytes: byteCount,
    ...(await fileWriter.writeFile(file, itemHash)),
  };
}

/** Keeps the hashes of replaced reduced copies, so that a phone that restored one still matches. */
function listPreviousStoredHashes(
  record: ManifestEntry | null,
  file: PreparedFile,
): string[] | undefined {
  const hashes = record ? [...(record.previousStoredHashes ?? []), record.storedHash] : [];
  const previousHashes = hashes.filter((hash) => hash !== file.hash && hash !== file.storedHash);
  return previousHashes.length > 0 ? previousHashes : undefined;
}

async function createRecord(
  { job }: PreparedItem,
  main: PreparedFile,
  thumbnail: Thumbnail | null,
  deletedRecord: ManifestEntry | null,
  fileWriter: DraftFileWriter,
): Promise<ManifestEntry> {
  const { captureTime, width, height, durationSec, quality, month, hash } = main;
  return {
    ...deletedRecord,
    ...(await describeFile(main, main.hash, fileWriter)),
    kind: job.kind,
    takenAt: new Date(captureTime.takenAtMs).toISOString(),
    utcOffsetMinutes: captureTime.utcOffsetMinutes,
    width,
    height,
    durationSec,
    quality,
    previousStoredHashes: listPreviousStoredHashes(deletedRecord, main),
    ...(thumbnail ? await fileWriter.writeThumbnail(thumbnail, month, hash) : NO_THUMBNAIL),
    favourite: false,
    resources: undefined,
    trashedAt: undefined,
    deletedAt: undefined,
  };
}

async function replaceMainFile(
  record: ManifestEntry,
  { main }: ItemUpload,
  fileWriter: DraftFileWriter,
): Promise<ManifestEntry> {
  if (main?.hash !== record.hash) return record;
  if (!isHigherQuality(main.quality, record.quality) && !isStillDamaged(record, main)) {
    return record;
  }
  return {
    ...record,
    ...(await describeFile(main, main.hash, fileWriter)),
    fileName: record.fileName,
    width: main.width,
    height: main.height,
    quality: main.quality,
    previousStoredHashes: listPreviousStoredHashes(record, main),
  };
}

async function replaceThumbnail(
  record: ManifestEntry,
  { thumbnail, damagedThumbnail }: ItemUpload,
  fileWriter: DraftFileWriter,
): Promise<ManifestEntry> {
  if (damagedThumbnail?.thumbBlobId !== record.thumbBlobId) return record;
  const month = getCaptureMonth(getEntryCaptureTime(record));
  return {
    ...record,
    ...(thumbnail ? await fileWriter.writeThumbnail(thumbnail, month, record.hash) : NO_THUMBNAIL),
  };
}

async function putResources(
  record: ManifestEntry,
  upload: ItemUpload,
  fileWriter: DraftFileWriter,
): Promise<ManifestEntry> {
  let result = record;
  for (const file of upload.resources) {
    const resources = [...(result.resources ?? [])];
    const damagedResource = resources.find((resource) => isStillDamaged(resource, file));
    if (damagedResource) {
      resources[resources.indexOf(damagedResource)] = {
        ...damagedResource,
        ...(await describeFile(file, record.hash, fileWriter)),
        fileName: damagedResource.fileName,
      };
    } else if (!listEntryHashes(result).includes(file.hash)) {
      resources.push({ role: file.role, ...(await describeFile(file, record.hash, fileWriter)) });
    } else {
      continue;
    }
    result = { ...result, resources };
  }
  return result;
}

/**
 * Checks an item's upload against `record`, the latest one that the item belongs to. Returns the
 * record to write, or null when nothing is to change.
 */
export async function applyItem(
  item: PreparedItem,
  record: ManifestEntry | null,
  fileWriter: DraftFileWriter,
): Promise<ManifestEntry | null> {
  const { job, upload, files } = item;
  if (!upload) return null;

  if (!record || record.deletedAt !== undefined) {
    const { main, thumbnail } = upload;
    const isWholeItem = main?.hash === files.original.hash && !main.damagedFile;
    if (!isWholeItem || (record && job.purpose !== 'requested')) return null;
    const deletedRecord = record?.hash === main.hash ? record : null;
    const newRecord = await createRecord(item, main, thumbnail, deletedRecord, fileWriter);
    return putResources(newRecord, upload, fileWriter);
  }

  if (record.trashedAt !== undefined && job.purpose === 'automatic') return null;
  let result = await replaceMainFile(record, upload, fileWriter);
  result = await replaceThumbnail(result, upload, fileWriter);
  result = await putResources(result, upload, fileWriter);
  return result === record ? null : result;
}
