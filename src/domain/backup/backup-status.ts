import type { RepositoryProblem } from '../failure';

export type BackupStatus =
  | { kind: 'unauthorized' }
  | { kind: 'repositoryUnavailable'; problem: RepositoryProblem }
  | { kind: 'permissionDenied' }
  | { kind: 'paused' | 'offline' | 'cellularBlocked' }
  | { kind: 'rateLimited'; untilMs: number }
  | { kind: 'storageLow'; requiredByteCount: number }
  | { kind: 'uploading'; remainingMs: number | null }
  | { kind: 'scanning' }
  | { kind: 'retryScheduled'; retryAtMs: number }
  | { kind: 'failed' | 'pending' }
  /** `isPartial` under limited access, an album scope or excluded albums. */
  | { kind: 'complete'; isPartial: boolean };

export interface BackupCounts {
  backedUpCount: number;
  queuedCount: number;
  failedCount: number;
  /** In scope, not backed up and not queued. */
  pendingCount: number;
}

export type UploadFailureReason =
  | 'timeout'
  | 'notOnPhone'
  | 'tooLarge'
  | 'storageFull'
  | 'emptyFile'
  | 'fileChanged'
  | 'pairedVideoMissing'
  | 'unknown';
