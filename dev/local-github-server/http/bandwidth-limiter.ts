import { setTimeout as sleep } from 'node:timers/promises';

/** Idle time that still counts as capacity, which makes up for timers that fire late. */
const BURST_MS = 20;

/** One direction of a link that all connections share. It runs on real time. */
export class BandwidthLimiter {
  bytesPerSecond = Infinity;
  private availableAtMs = 0;

  async waitForTransfer(byteCount: number, signal: AbortSignal): Promise<void> {
    if (this.bytesPerSecond === Infinity) return;
    const nowMs = performance.now();
    const durationMs = (byteCount / this.bytesPerSecond) * 1000;
    this.availableAtMs = Math.max(this.availableAtMs, nowMs - BURST_MS) + durationMs;
    if (this.availableAtMs > nowMs) await sleep(this.availableAtMs - nowMs, undefined, { signal });
  }
}
