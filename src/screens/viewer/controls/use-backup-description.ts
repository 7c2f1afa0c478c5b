import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';

import type { ItemBackupState, LibraryItem } from '../../../domain/library/library-item';
import { useApp } from '../../shell/use-app';

interface BackupDescription {
  icon: LucideIcon;
  label: string;
}

const DESCRIPTIONS: Record<ItemBackupState | 'uploading' | 'trashed', BackupDescription> = {
  none: { icon: CloudOff, label: 'Not backed up' },
  queued: { icon: Clock, label: 'Waiting to back up' },
  uploading: { icon: CloudUpload, label: 'Backing up' },
  done: { icon: CloudCheck, label: 'Backed up' },
  failed: { icon: CircleAlert, label: 'Backup failed' },
  trashed: { icon: Trash, label: 'In Trash' },
};

export function useBackupDescription({
  assetId,
  backupState,
  isTrashed,
}: LibraryItem): BackupDescription {
  const isUploading = useStore(
    useApp().backup.activity,
    ({ uploadProgress }) => assetId !== null && uploadProgress.has(assetId),
  );
  if (isUploading) return DESCRIPTIONS.uploading;
  return DESCRIPTIONS[isTrashed ? 'trashed' : backupState];
}
