import { SECOND_MS } from './limits';
import type { ServerClock } from './server-context';

interface Quota {
  /** Identifies the counter. */
  key: string;
  limit: number;
  windowMs: number;
  /** Defaults to 1. */
  cost?: number;
}

interface FixedWindowUsage {
  isExceeded: boolean;
  usedCount: number;
  resetAtMs: number;
}

export class RateLimiter {
  private readonly slidingWindows = new Map<string, { timeMs: number; cost: number }[]>();
  private readonly fixedWindows = new Map<string, { usedCount: number; resetAtMs: number }>();

  constructor(private readonly clock: ServerClock) {}

  /**
   * Charges a request to every sliding window of `quotas` and returns null. When one of them is
   * full, charges nothing and returns the seconds to wait.
   */
  chargeSlidingWindows(quotas: Quota[]): number | null {
    const nowMs = this.clock.getTimeMs();
    const windows = quotas.map(({ key, limit, windowMs, cost = 1 }) => {
      const charges = (this.slidingWindows.get(key) ?? []).filter(
        ({ timeMs }) => timeMs > nowMs - windowMs,
      );
      const isFull = charges.reduce((sum, charge) => sum + charge.cost, cost) > limit;
      const waitMs = isFull ? (charges[0]?.timeMs ?? nowMs) + windowMs - nowMs : 0;
      return { key, cost, charges, waitMs };
    });

    const waitMs = Math.max(...windows.map((window) => window.waitMs));
    if (waitMs > 0) return Math.ceil(waitMs / SECOND_MS);
    for (const { key, cost, charges } of windows) {
      this.slidingWindows.set(key, [...charges, { timeMs: nowMs, cost }]);
    }
    return null;
  }

  /** Charges one request to a window that starts with its first request. */
  chargeFixedWindow({ key, limit, windowMs }: Quota): FixedWindowUsage {
    const nowMs = this.clock.getTimeMs();
    let window = this.fixedWindows.get(key);
    if (!window || nowMs >= window.resetAtMs) {
      window = { usedCount: 0, resetAtMs: nowMs + windowMs };
      this.fixedWindows.set(key, window);
    }
    const isExceeded = window.usedCount >= limit;
    if (!isExceeded) window.usedCount += 1;
    return { ...window, isExceeded };
  }
}
