import { isCodeHostError } from '../ports/code-host-error';
import { StorageFullError } from '../ports/file-store';
import { AssetNotFoundError } from '../ports/media-library';
import type { UploadFailureReason } from './backup-status';

/** A failure that concerns one item and no other. */
export class UploadItemError extends Error {
  override readonly name = 'UploadItemError';

  constructor(
    readonly reason: UploadFailureReason,
    assetId: string,
  ) {
    super(`Asset ${assetId} cannot be backed up: ${reason}`);
  }
}

export function getFailureReason(error: unknown): UploadFailureReason {
  if (error instanceof UploadItemError) return error.reason;
  if (error instanceof StorageFullError) return 'storageFull';
  if (error instanceof AssetNotFoundError) return 'notOnPhone';
  return isCodeHostError(error) && error.reason === 'tooLarge' ? 'tooLarge' : 'unknown';
}
