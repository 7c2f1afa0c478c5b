import type { StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../app-context';
import type { LibraryItem } from '../library/library-item';
import type { LiveQuery } from '../library/live-query';
import type { MediaPermission } from '../ports/media-library';
import type { Worker } from '../worker';
import type { BackupCounts, BackupStatus, UploadFailureReason } from './backup-status';

export interface BackupState extends BackupCounts {
  status: BackupStatus;
  permission: MediaPermission;
  /** Whether a scan has finished since `start`. Until then, an empty Timeline is loading. */
  hasScanned: boolean;
  hasScanFailed: boolean;
  /** When false, backed-up files lack their locations. */
  hasLocationAccess: boolean;
  lastBackupAtMs: number | null;
}

/** Changes several times a second during a transfer, so subscribe with a selector. */
export interface BackupActivity {
  /** The progress, from 0 to 1, of each asset in the current transfer. */
  uploadProgress: ReadonlyMap<string, number>;
  current: {
    assetId: string;
    stage: 'prepare' | 'thumb' | 'upload' | 'manifest';
    /** Of this item, during the `upload` stage. */
    sentByteCount: number;
    totalByteCount: number;
  } | null;
}

export interface FailedUpload {
  item: LibraryItem;
  reason: UploadFailureReason;
}

/** Scans the phone library and uploads what the repository lacks. */
export declare class BackupEngine implements Worker {
  readonly state: StoreApi<BackupState>;
  readonly activity: StoreApi<BackupActivity>;
  constructor(context: AppContext);
  start(): Promise<void>;
  stop(): Promise<void>;
  waitUntilIdle(): Promise<void>;

  /** Asks the system for photo access, then scans if the engine is started. */
  requestPermission(): Promise<MediaPermission>;
  /** Reads the phone library again, and queues new items if `autoBackup` is on. Never rejects. */
  scanLibrary(): Promise<void>;
  /** Queues every item in scope that is not backed up, and resumes a paused queue. */
  backUpNow(): Promise<void>;
  /** Queues these items ahead of the others, whatever the scope, even after a deletion. */
  requestUpload(assetIds: string[]): Promise<void>;
  /** Queues the phone's copy of every item that has a damaged file, whatever the scope. */
  requestRepair(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Runs failed and delayed jobs now: those of `assetIds`, or all. Also rechecks the repository. */
  retryUploads(assetIds?: string[]): Promise<void>;
  /** Replaces the reduced copies that `queryUpgradableCount` counts. */
  upgradeQuality(): Promise<void>;
  /** One small backup without a screen. Works whether or not the engine is started. */
  runInBackground(signal: AbortSignal): Promise<void>;

  /** For the current scope and quality, without reading a file. Null without permission. */
  estimateBackup(): Promise<{ itemCount: number; byteCount: number } | null>;
  queryFailedUploads(limit: number): LiveQuery<FailedUpload[]>;
  /** Why the asset's upload failed, or null when it has not. */
  queryFailureReason(assetId: string): LiveQuery<UploadFailureReason | null>;
  /** Items stored below the current quality whose originals are on this phone. */
  queryUpgradableCount(): LiveQuery<number>;
}
