import type { ManifestEntry, Resource, StoredFile } from '../../cloud-library/manifest-entry';
import type { StorableFile } from '../../media/apply-quality';
import type { Thumbnail } from '../../media/create-thumbnail';
import type { InspectedFile } from '../../media/inspect-media-file';
import type { QueuedJob } from '../queue/queued-job';
import type { PhoneFiles } from './copy-phone-files';

/** A local file that is ready to be stored. */
export interface PreparedFile extends StorableFile {
  /** The `hash` that its record or resource has. */
  hash: string;
  storedHash: string;
  fileName: string;
  /** The item's capture month, `YYYY-MM`. */
  month: string;
  /** The file that it repairs, as the record described it during preparation. */
  damagedFile: StoredFile | null;
}

export interface PreparedResource extends PreparedFile {
  role: Resource['role'];
}

/** What the repository lacked of one item when it was prepared. */
export interface ItemUpload {
  main: PreparedFile | null;
  resources: PreparedResource[];
  thumbnail: Thumbnail | null;
  /** Set when `thumbnail` replaces a damaged one, even if no new one could be made. */
  damagedThumbnail: Pick<ManifestEntry, 'thumbBlobId'> | null;
}

export interface PreparedItem {
  job: QueuedJob;
  files: PhoneFiles;
  inspectedOriginal: InspectedFile;
  /** The record that the item joins, or its own hash. */
  itemHash: string;
  /** Null when another asset with the same bytes is already being uploaded. */
  upload: ItemUpload | null;
}

export function listPreparedFiles({ upload }: PreparedItem): PreparedFile[] {
  return upload ? [...(upload.main ? [upload.main] : []), ...upload.resources] : [];
}

export function hasChanges(item: PreparedItem): boolean {
  return listPreparedFiles(item).length > 0 || Boolean(item.upload?.damagedThumbnail);
}

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((total, { byteCount }) => total + byteCount, 0);
}

export function getStoredName(file: PreparedFile): string {
  return `${file.hash}.${file.extension}`;
}
