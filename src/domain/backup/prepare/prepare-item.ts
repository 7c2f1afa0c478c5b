import type { DamagedFileRow } from '../../../database/tables/damaged-files';
import type { AppContext } from '../../app-context';
import {
  getEntryCaptureTime,
  listEntryHashes,
  type ManifestEntry,
  type Resource,
  type StoredFile,
} from '../../cloud-library/manifest-entry';
import { applyQuality } from '../../media/apply-quality';
import { getCaptureMonth } from '../../media/capture-time';
import { createThumbnail, type Thumbnail } from '../../media/create-thumbnail';
import { inspectMediaFile, type InspectedFile } from '../../media/inspect-media-file';
import { isHigherQuality, type Quality } from '../../media/quality';
import type { PhoneAsset } from '../../ports/media-library';
import { toPhoneAsset, type QueuedJob } from '../queue/queued-job';
import { RecordMatcher } from '../record-matcher';
import { copyPhoneFiles, type PhoneFile, type PhoneFiles } from './copy-phone-files';
import type { ItemUpload, PreparedFile, PreparedItem, PreparedResource } from './prepared-item';

interface ItemRequest {
  context: AppContext;
  job: QueuedJob;
  directory: string;
  signal: AbortSignal;
  /** The item hashes of this batch and of the one in transfer. The item's own is added. */
  claimedItemHashes: Set<string>;
  getLibraryChangeCount: () => number;
  onThumbnailStage: () => void;
}

interface CopiedItem extends ItemRequest {
  asset: PhoneAsset;
  files: PhoneFiles;
  inspectedOriginal: InspectedFile;
  month: string;
}

const EMPTY_UPLOAD: ItemUpload = {
  main: null,
  resources: [],
  thumbnail: null,
  damagedThumbnail: null,
};

function isCopyOf(storedFile: StoredFile, phoneFile: PhoneFile): boolean {
  return storedFile.hash === phoneFile.hash || storedFile.storedHash === phoneFile.hash;
}

/** On Android an edit replaces the asset's file, so new bytes belong to the asset's last record. */
async function findRecord(
  { context, job }: ItemRequest,
  hash: string,
): Promise<ManifestEntry | null> {
  const previousHash = job.item_hash ?? job.previous_item_hash ?? hash;
  const { database, cloudLibrary } = context;
  const matcher = await RecordMatcher.load(database, cloudLibrary.index, [hash, previousHash]);
  const previous = matcher.findRecord(previousHash);
  const isPreviousVisible = previous?.trashedAt === undefined && previous?.deletedAt === undefined;
  return matcher.findRecord(hash) ?? (isPreviousVisible ? previous : null);
}

async function prepareMainFile(source: CopiedItem, quality: Quality): Promise<PreparedFile> {
  const { context, directory, files, inspectedOriginal, month } = source;
  const { services } = context;
  const { hash, fileName, path } = files.original;
  const file = await applyQuality(services, inspectedOriginal, quality, `${directory}/reduced`);
  const storedHash =
    file.path === path ? hash : await services.fileStore.computeDigest('SHA-256', file.path);
  return { ...file, hash, storedHash, fileName, month, damagedFile: null };
}

function prepareThumbnail(source: CopiedItem): Promise<Thumbnail | null> {
  const { context, inspectedOriginal, asset, directory } = source;
  source.onThumbnailStage();
  return createThumbnail(context.services, inspectedOriginal, asset, `${directory}/thumbnail`);
}

/** A resource has no quality of its own to upgrade later, so it is always stored unchanged. */
async function prepareResources(
  { context, asset, files, month }: CopiedItem,
  record: ManifestEntry | null,
  damagedHashes: (string | null)[],
): Promise<PreparedResource[]> {
  const candidates: [PhoneFile | null, Resource['role']][] = [
    [files.original, 'edited'],
    [files.pairedVideo, 'pairedVideo'],
    [files.edit, 'edited'],
  ];
  const heldHashes = record ? listEntryHashes(record) : [files.original.hash];
  const resources: PreparedResource[] = [];
  for (const [file, role] of candidates) {
    if (!file) continue;
    const damagedFile = record?.resources?.find(
      (resource) => damagedHashes.includes(resource.hash) && isCopyOf(resource, file),
    );
    if (!damagedFile && heldHashes.includes(file.hash)) continue;
    const { fileName, path, hash } = file;
    const kind = role === 'pairedVideo' ? 'video' : asset.kind;
    resources.push({
      ...(await inspectMediaFile(context.services, path, { ...asset, fileName, kind })),
      quality: 'original',
      hash: damagedFile?.hash ?? hash,
      storedHash: hash,
      fileName,
      month,
      damagedFile: damagedFile ?? null,
      role,
    });
  }
  return resources;
}

/** The main file of an existing record, when it is to be upgraded or repaired. */
async function prepareReplacement(
  source: CopiedItem,
  record: ManifestEntry,
  isDamaged: boolean,
): Promise<PreparedFile | null> {
  const { context, job, files } = source;
  const { quality } = context.settings.state.getState();
  const isOriginal = files.original.hash === record.hash;
  const isUpgrade =
    job.purpose === 'upgrade' && isOriginal && isHigherQuality(quality, record.quality);
  if (!isUpgrade && !(isDamaged && isCopyOf(record, files.original))) return null;

  const damagedFile = isDamaged ? record : null;
  if (isOriginal) {
    return {
      ...(await prepareMainFile(source, isUpgrade ? quality : record.quality)),
      damagedFile,
    };
  }
  // The phone has a restored copy of the reduced file, which must not be reduced again.
  const restoredCopy = await prepareMainFile(source, 'original');
  return { ...restoredCopy, hash: record.hash, quality: record.quality, damagedFile };
}

async function prepareAmendment(source: CopiedItem, record: ManifestEntry): Promise<ItemUpload> {
  const damagedFiles = await source.context.database.selectRows<DamagedFileRow>(
    'select file_hash from damaged_files where item_hash = ?',
    [record.hash],
  );
  const damagedHashes = damagedFiles.map((file) => file.file_hash);
  const isThumbnailRepair = damagedHashes.includes(null) && isCopyOf(record, source.files.original);
  return {
    main: await prepareReplacement(source, record, damagedHashes.includes(record.hash)),
    resources: await prepareResources(source, record, damagedHashes),
    thumbnail: isThumbnailRepair ? await prepareThumbnail(source) : null,
    damagedThumbnail: isThumbnailRepair ? record : null,
  };
}

async function prepareUpload(
  source: CopiedItem,
  record: ManifestEntry | null,
): Promise<ItemUpload> {
  const { context, job } = source;
  if (record && record.deletedAt === undefined) {
    const isTrashed = record.trashedAt !== undefined;
    return isTrashed && job.purpose === 'automatic'
      ? EMPTY_UPLOAD
      : prepareAmendment(source, record);
  }
  if (record && job.purpose !== 'requested') return EMPTY_UPLOAD;
  return {
    main: await prepareMainFile(source, context.settings.state.getState().quality),
    resources: await prepareResources(source, null, []),
    thumbnail: await prepareThumbnail(source),
    damagedThumbnail: null,
  };
}

/** Copies and hashes an item, then produces the files that the repository lacks. */
export async function prepareItem(request: ItemRequest): Promise<PreparedItem> {
  const { context, job, claimedItemHashes } = request;
  const { services } = context;
  const asset = toPhoneAsset(job);
  const files = await copyPhoneFiles({ ...request, services, asset });
  const inspectedOriginal = await inspectMediaFile(services, files.original.path, asset);
  const record = await findRecord(request, files.original.hash);
  const existingRecord = record?.deletedAt === undefined ? record : null;
  const itemHash = existingRecord?.hash ?? files.original.hash;
  const item = { job, files, inspectedOriginal, itemHash };

  if (claimedItemHashes.has(itemHash)) return { ...item, upload: null };
  claimedItemHashes.add(itemHash);
  const month = getCaptureMonth(
    existingRecord ? getEntryCaptureTime(existingRecord) : inspectedOriginal.captureTime,
  );
  const source = { ...request, asset, files, inspectedOriginal, month };
  return { ...item, upload: await prepareUpload(source, record) };
}
