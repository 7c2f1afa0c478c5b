import { createStore } from 'zustand/vanilla';

import type { Clock } from '../ports/clock';
import { listPreparedFiles, sumByteCounts, type PreparedItem } from './prepare/prepared-item';

const MIN_UPDATE_INTERVAL_MS = 200;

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

const NO_ACTIVITY: BackupActivity = { uploadProgress: new Map(), current: null };

/** Publishes what the backup is doing. A transfer hides the preparation that overlaps it. */
export class ActivityReporter {
  readonly activity = createStore(() => NO_ACTIVITY);
  private transferredItems: { assetId: string; byteCount: number }[] = [];
  private updatedAtMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  reportPreparation(assetId: string, stage: 'prepare' | 'thumb'): void {
    if (this.transferredItems.length > 0) return;
    const isSameItem = this.activity.getState().current?.assetId === assetId;
    if (!isSameItem && !this.isUpdateDue()) return;
    this.publishActivity({ current: { assetId, stage, sentByteCount: 0, totalByteCount: 0 } });
  }

  startTransfer(items: PreparedItem[]): void {
    this.transferredItems = items.map((item) => ({
      assetId: item.job.id,
      byteCount: sumByteCounts(listPreparedFiles(item)),
    }));
    this.publishProgress(0);
  }

  reportProgress(sentByteCount: number): void {
    const isComplete = sentByteCount >= sumByteCounts(this.transferredItems);
    const isFinishing = this.activity.getState().current?.stage === 'manifest';
    if (isComplete ? !isFinishing : this.isUpdateDue()) this.publishProgress(sentByteCount);
  }

  clearActivity(): void {
    this.transferredItems = [];
    this.updatedAtMs = -Infinity;
    this.activity.setState(NO_ACTIVITY);
  }

  private isUpdateDue(): boolean {
    return Math.abs(this.clock.getTimeMs() - this.updatedAtMs) >= MIN_UPDATE_INTERVAL_MS;
  }

  /** Attributes the batch's sent bytes to its items in order. */
  private publishProgress(batchSentByteCount: number): void {
    const uploadProgress = new Map<string, number>();
    let current: BackupActivity['current'] = null;
    let remainingByteCount = batchSentByteCount;
    for (const { assetId, byteCount } of this.transferredItems) {
      const sentByteCount = Math.min(remainingByteCount, byteCount);
      remainingByteCount -= sentByteCount;
      uploadProgress.set(assetId, byteCount === 0 ? 1 : sentByteCount / byteCount);
      if (current === null || current.stage === 'manifest') {
        const stage = sentByteCount < byteCount ? 'upload' : 'manifest';
        current = { assetId, stage, sentByteCount, totalByteCount: byteCount };
      }
    }
    this.publishActivity({ uploadProgress, current });
  }

  private publishActivity(changes: Partial<BackupActivity>): void {
    this.updatedAtMs = this.clock.getTimeMs();
    this.activity.setState(changes);
  }
}
