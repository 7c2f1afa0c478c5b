import type { ItemBackupState, LibraryItem } from '../../domain/library/library-item';
import { formatDateTime } from '../../ui/format/dates';
import { formatSpokenDuration } from '../../ui/format/durations';

const BACKUP_LABELS: Record<ItemBackupState | 'uploading', string> = {
  none: 'not backed up',
  queued: 'queued',
  uploading: 'uploading',
  done: 'backed up',
  failed: 'backup failed',
};

/** For the screen reader: "Video, 42 seconds, 3 May 2026, 10:12, favourite, backed up". */
export function describeItem(
  item: LibraryItem,
  backupState: ItemBackupState | 'uploading' | null,
): string {
  const isVideo = item.kind === 'video';
  const photoKind = item.isLivePhoto ? 'Live Photo' : 'Photo';
  return [
    isVideo ? 'Video' : photoKind,
    isVideo && item.durationSec !== null && formatSpokenDuration(item.durationSec),
    formatDateTime(item),
    item.isFavourite && 'favourite',
    backupState && BACKUP_LABELS[backupState],
  ]
    .filter(Boolean)
    .join(', ');
}
