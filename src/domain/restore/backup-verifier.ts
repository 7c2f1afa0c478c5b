import type { StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../app-context';
import type { Failure } from '../failure';
import type { LiveQuery } from '../library/live-query';
import type { Worker } from '../worker';

export type CheckKind = 'quick' | 'full';

export interface CheckReport {
  kind: CheckKind;
  finishedAtMs: number;
  checkedItemCount: number;
  damagedItemCount: number;
  /** Damaged items that this phone has, and that were queued for upload. */
  repairableItemCount: number;
  invalidRecordCount: number;
  /** Index files that were restored from the repository's history. */
  recoveredPaths: string[];
}

export interface VerifyState {
  /** The unfinished check. A full one keeps its position across launches. */
  check: {
    kind: CheckKind;
    status: 'running' | 'paused' | 'offline' | 'cellularBlocked' | 'stopped';
    /** Set when `status` is `stopped`. */
    failure: Failure | null;
    checkedItemCount: number;
    totalItemCount: number;
  } | null;
  lastReport: CheckReport | null;
}

export interface DamagedItem {
  hash: string;
  fileName: string;
  problem: 'missing' | 'altered';
  /** Whether only the preview is affected. */
  isThumbnailOnly: boolean;
  isOnPhone: boolean;
}

export declare class BackupVerifier implements Worker {
  readonly state: StoreApi<VerifyState>;
  constructor(context: AppContext, requestRepair: () => Promise<void>);
  start(): Promise<void>;
  stop(): Promise<void>;
  waitUntilIdle(): Promise<void>;

  /** Starts a check, or continues the unfinished one of the same kind. Resolves once it runs. */
  startCheck(kind: CheckKind): Promise<void>;
  pauseCheck(): Promise<void>;
  cancelCheck(): Promise<void>;
  /** Items leave the list as they are repaired. */
  queryDamagedItems(limit: number): LiveQuery<DamagedItem[]>;
}
