import { computeRetryDelayMs } from './compute-retry-delay';
import type { Clock } from './ports/clock';

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly retry: () => void,
  ) {}

  /** Counts a failure, and replaces any scheduled retry. Returns the time of the new one. */
  scheduleRetry(): number {
    this.cancelRetry();
    const delayMs = computeRetryDelayMs(this.failureCount);
    this.failureCount += 1;
    this.cancelTimer = this.clock.setTimer(delayMs, this.retry);
    return this.clock.getTimeMs() + delayMs;
  }

  cancelRetry(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  /** Gives the next failure the shortest delay. */
  resetBackoff(): void {
    this.failureCount = 0;
  }
}
