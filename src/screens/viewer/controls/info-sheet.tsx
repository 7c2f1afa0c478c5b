import Calendar from 'lucide-react-native/icons/calendar';
import File from 'lucide-react-native/icons/file';
import Gem from 'lucide-react-native/icons/gem';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';

import type { LibraryItem } from '../../../domain/library/library-item';
import { Button } from '../../../ui/button';
import { formatDateTime } from '../../../ui/format/dates';
import { formatDuration } from '../../../ui/format/durations';
import { formatBytes } from '../../../ui/format/numbers';
import { QUALITY_LABELS } from '../../../ui/format/quality-labels';
import { ValueRow } from '../../../ui/list/rows';
import { Sheet } from '../../../ui/sheet/sheet';
import { UPLOAD_FAILURE_MESSAGES } from '../../backup-status/upload-failure-messages';
import { useApp } from '../../shell/use-app';
import { useLiveQuery } from '../../shell/use-live-query';
import { usePendingAction } from '../../shell/use-pending-action';
import { useBackupDescription } from './use-backup-description';

interface InfoSheetProps {
  item: LibraryItem;
  isOpen: boolean;
  onClose: () => void;
}

/** "4000 × 3000 · 3.4 MB", without the parts that are unknown. */
function describeSize({ width, height, byteCount, kind, durationSec }: LibraryItem): string {
  return [
    width && height && `${width} × ${height}`,
    kind === 'video' && durationSec && formatDuration(durationSec),
    byteCount && formatBytes(byteCount),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function InfoSheet({ item, isOpen, onClose }: InfoSheetProps): ReactElement {
  const size = describeSize(item);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Info">
      <ValueRow icon={Calendar} title="Date" subtitle={formatDateTime(item)} />
      {item.fileName !== '' && <ValueRow icon={File} title="Name" subtitle={item.fileName} />}
      {size !== '' && <ValueRow icon={Scaling} title="Size" subtitle={size} />}
      <BackupRow item={item} />
      {item.quality && (
        <ValueRow icon={Gem} title="Quality" subtitle={QUALITY_LABELS[item.quality]} />
      )}
    </Sheet>
  );
}

function BackupRow({ item }: { item: LibraryItem }): ReactElement {
  const { backup } = useApp();
  const { icon, label } = useBackupDescription(item);
  const { assetId, backupState, isTrashed } = item;
  const hasFailed = backupState === 'failed';
  const { data: failureReason } = useLiveQuery(backup.queryFailureReason(assetId ?? ''), {
    isEnabled: hasFailed,
  });
  const assetIds = assetId === null ? [] : [assetId];
  const upload = usePendingAction(() =>
    hasFailed ? backup.retryUploads(assetIds) : backup.requestUpload(assetIds),
  );
  const canUpload = assetId !== null && !isTrashed && (hasFailed || backupState === 'none');

  function describeBackup(): string {
    if (hasFailed && failureReason) return `${label}. ${UPLOAD_FAILURE_MESSAGES[failureReason]}`;
    if (backupState === 'done' && assetId === null) return `${label} · Not on this phone`;
    return label;
  }

  return (
    <ValueRow
      icon={icon}
      title="Backup"
      subtitle={describeBackup()}
      trailing={
        canUpload && (
          <Button
            {...upload}
            label={hasFailed ? 'Retry' : 'Back up'}
            variant="secondary"
            isCompact
          />
        )
      }
    />
  );
}
