import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../shell/use-app';
import { describeBackupStatus, type StatusDescription } from './describe-backup-status';

export function useStatusDescription(): StatusDescription {
  const { backup, services } = useApp();
  return useStore(
    backup.state,
    useShallow((state) => describeBackupStatus(state, services.clock)),
  );
}
