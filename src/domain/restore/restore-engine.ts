import type { StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../app-context';
import type { Failure } from '../failure';
import type { ItemId } from '../library/library-item';
import type { LiveQuery } from '../library/live-query';
import type { Worker } from '../worker';

export type RestoreScope =
  | { type: 'everything' | 'favourites' }
  | { type: 'album'; albumId: string }
  | { type: 'items'; itemIds: ItemId[] };

export interface RestorePlan {
  /** Items that the phone lacks, as far as its hashes are known. */
  itemCount: number;
  byteCount: number;
  onPhoneItemCount: number;
  freeByteCount: number;
}

export type RestoreStatus =
  | { kind: 'idle' | 'paused' | 'offline' | 'cellularBlocked' | 'permissionDenied' | 'finished' }
  | { kind: 'restoring'; remainingMs: number | null }
  /** It continues by itself when `failure` is transient, and on `resume` otherwise. */
  | { kind: 'stopped'; failure: Failure };

export interface RestoreState {
  status: RestoreStatus;
  totalItemCount: number;
  restoredItemCount: number;
  /** Items that the phone turned out to have. */
  skippedItemCount: number;
  failedItemCount: number;
  totalByteCount: number;
  completedByteCount: number;
}

export interface FailedRestore {
  hash: string;
  fileName: string;
  failure: Failure;
}

/** A persisted queue that saves cloud items to the phone library, every part verified first. */
export declare class RestoreEngine implements Worker {
  readonly state: StoreApi<RestoreState>;
  constructor(context: AppContext);
  start(): Promise<void>;
  stop(): Promise<void>;
  waitUntilIdle(): Promise<void>;

  planRestore(scope: RestoreScope): Promise<RestorePlan>;
  /** Adds the items to the queue and runs it. Resolves with the number of items added. */
  restoreItems(scope: RestoreScope): Promise<number>;
  pause(): Promise<void>;
  /** Also retries the failed items. */
  resume(): Promise<void>;
  /** Empties the queue, finished or not. Files that are already saved stay on the phone. */
  clearQueue(): Promise<void>;
  queryFailedRestores(limit: number): LiveQuery<FailedRestore[]>;
}
