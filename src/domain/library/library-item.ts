import type { CaptureTime } from '../media/capture-time';
import type { Quality } from '../media/quality';
import type { MediaKind } from '../ports/media-library';

/** `phone:<asset id>` or `cloud:<hash>`. */
export type ItemId = string;

/** Whether an item is uploading right now is in `BackupEngine.activity`. */
export type ItemBackupState = 'none' | 'queued' | 'done' | 'failed';

/** A tile of any grid: a phone asset, a cloud record, or both. */
export interface LibraryItem extends CaptureTime {
  id: ItemId;
  /** The phone's copy, if it has one. */
  assetId: string | null;
  /** Changes when the phone's copy changes. */
  modifiedAtMs: number | null;
  /** The cloud record, if it has one that is not deleted. */
  hash: string | null;
  kind: MediaKind;
  fileName: string;
  /** The local capture day, `YYYY-MM-DD`. */
  day: string;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  byteCount: number | null;
  isLivePhoto: boolean;
  isFavourite: boolean;
  isTrashed: boolean;
  backupState: ItemBackupState;
  /** Of the cloud copy. */
  quality: Quality | null;
  thumbBlobId: string | null;
  thumbhash: string | null;
}

export const PHONE_ID_PREFIX = 'phone:';
export const CLOUD_ID_PREFIX = 'cloud:';

export function splitItemIds(itemIds: readonly ItemId[]): { assetIds: string[]; hashes: string[] } {
  const stripPrefix = (prefix: string): string[] =>
    itemIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
  return { assetIds: stripPrefix(PHONE_ID_PREFIX), hashes: stripPrefix(CLOUD_ID_PREFIX) };
}
