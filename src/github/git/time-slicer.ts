import { throwIfAborted } from '../../domain/ports/abort-error';
import type { Clock } from '../../domain/ports/clock';

const SLICE_DURATION_MS = 20;

/** Splits one CPU-bound operation into JavaScript tasks that are short enough not to drop input. */
export class TimeSlicer {
  private sliceStartMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly signal?: AbortSignal,
  ) {
    this.sliceStartMs = clock.getTimeMs();
  }

  /** Ends the task when its slice is used up. Rejects with `AbortError` once `signal` aborts. */
  async yieldIfDue(): Promise<void> {
    // The wall clock can jump backwards.
    if (Math.abs(this.clock.getTimeMs() - this.sliceStartMs) >= SLICE_DURATION_MS) {
      await this.clock.yieldToEventLoop();
      this.sliceStartMs = this.clock.getTimeMs();
    }
    throwIfAborted(this.signal);
  }
}
