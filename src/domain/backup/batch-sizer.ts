import type { StorageLimits } from '../storage-limits';

const TARGET_TRANSFER_MS = 30_000;
const GROWTH_FACTOR = 4;
/** Applies until a transfer has measured the link. */
const INITIAL_BYTE_COUNT = 20_000_000;
/** Two batches are on disk at once, each as its files and as a request body. */
const FREE_SPACE_FRACTION = 1 / 4;

export interface BatchSize {
  itemCount: number;
  byteCount: number;
}

/** Starts small, so that the first item is safe at once, and grows to fill the link. */
export class BatchSizer {
  private itemCount = 1;
  private byteCount = INITIAL_BYTE_COUNT;

  constructor(private readonly limits: StorageLimits) {}

  getMaxSize(freeByteCount: number): BatchSize {
    return {
      itemCount: this.itemCount,
      byteCount: Math.min(
        this.byteCount,
        this.limits.maxBatchByteCount,
        freeByteCount * FREE_SPACE_FRACTION,
      ),
    };
  }

  /** The next batch is prepared before this one's transfer ends, so the item count grows now. */
  recordPreparation(itemCount: number): void {
    if (itemCount < this.itemCount) return;
    this.itemCount = Math.min(this.itemCount * GROWTH_FACTOR, this.limits.maxBatchItemCount);
  }

  recordTransfer(byteCount: number, durationMs: number): void {
    const targetByteCount =
      durationMs > 0 ? (byteCount * TARGET_TRANSFER_MS) / durationMs : Infinity;
    // Latency dominates a short transfer, so only a long one can lower the limit.
    this.byteCount =
      durationMs > TARGET_TRANSFER_MS ? targetByteCount : Math.max(this.byteCount, targetByteCount);
  }

  recordFailure({ itemCount, byteCount }: BatchSize): void {
    this.itemCount = Math.min(this.itemCount, Math.ceil(itemCount / 2));
    this.byteCount = Math.min(this.byteCount, byteCount / 2);
  }
}
