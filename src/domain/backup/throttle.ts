import type { Clock } from '../ports/clock';

/** Calls `callback` once for all the requests that arrive during a delay. */
export class Throttle {
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  requestCall(delayMs: number): void {
    this.cancelTimer ??= this.clock.setTimer(delayMs, () => this.flushCall());
  }

  /** Makes the requested call now, if there is one. */
  flushCall(): void {
    if (!this.cancelTimer) return;
    this.cancelCall();
    this.callback();
  }

  cancelCall(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
