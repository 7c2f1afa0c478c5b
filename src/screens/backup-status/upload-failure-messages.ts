import type { UploadFailureReason } from '../../domain/backup/backup-status';

export const UPLOAD_FAILURE_MESSAGES: Record<UploadFailureReason, string> = {
  timeout: 'The connection timed out.',
  notOnPhone: 'No longer on this phone.',
  tooLarge: 'Too large for GitHub.',
  storageFull: 'Not enough space on this phone.',
  emptyFile: 'The file is empty.',
  fileChanged: 'The file changed while it was being read.',
  pairedVideoMissing: "The Live Photo's motion is missing.",
  unknown: 'Upload failed.',
};
