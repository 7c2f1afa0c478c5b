import type { AccessState } from '../account/repository-access';
import { hasLibraryAccess } from '../has-library-access';
import type { MediaPermission } from '../ports/media-library';
import type { ConnectionType } from '../ports/network-monitor';
import { isTransferAllowed, type Settings } from '../settings/settings-store';
import type { BackupCounts, BackupStatus } from './backup-status';

export interface BackupConditions extends AccessState, BackupCounts {
  permission: MediaPermission;
  settings: Settings;
  connectionType: ConnectionType;
  isPaused: boolean;
  isScanning: boolean;
  isRunning: boolean;
  remainingMs: number | null;
  /** When the queue or a failed scan continues; null unless one of them is waiting. */
  retryAtMs: number | null;
  /** The space that the user has to free for an item that did not fit. */
  requiredByteCount: number | null;
}

function getQueueStatus(conditions: BackupConditions): BackupStatus | null {
  const { connectionType, settings, rateLimitedUntilMs } = conditions;
  if (conditions.isPaused) return { kind: 'paused' };
  if (connectionType === 'offline') return { kind: 'offline' };
  if (!isTransferAllowed(connectionType, settings)) return { kind: 'cellularBlocked' };
  if (rateLimitedUntilMs !== null) return { kind: 'rateLimited', untilMs: rateLimitedUntilMs };
  return null;
}

/** The first status that matches. */
export function getBackupStatus(conditions: BackupConditions): BackupStatus {
  const { repositoryProblem, permission, settings, requiredByteCount, retryAtMs } = conditions;
  const hasQueuedItems = conditions.queuedCount > 0;
  const isUploading = hasQueuedItems && (conditions.isRunning || retryAtMs === null);

  if (conditions.isUnauthorized) return { kind: 'unauthorized' };
  if (repositoryProblem) return { kind: 'repositoryUnavailable', problem: repositoryProblem };
  if (!hasLibraryAccess(permission)) return { kind: 'permissionDenied' };
  const queueStatus = hasQueuedItems ? getQueueStatus(conditions) : null;
  if (queueStatus) return queueStatus;
  // While smaller items still upload, their progress is the more useful status.
  if (requiredByteCount !== null && !isUploading) return { kind: 'storageLow', requiredByteCount };
  if (isUploading) return { kind: 'uploading', remainingMs: conditions.remainingMs };
  if (conditions.isScanning) return { kind: 'scanning' };
  if (retryAtMs !== null) return { kind: 'retryScheduled', retryAtMs };
  if (conditions.failedCount > 0) return { kind: 'failed' };
  if (conditions.pendingCount > 0) return { kind: 'pending' };
  const isPartial =
    permission === 'limited' || settings.scope === 'albums' || settings.excludedAlbumIds.length > 0;
  return { kind: 'complete', isPartial };
}
