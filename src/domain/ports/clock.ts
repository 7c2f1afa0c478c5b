export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can jump in either direction. */
  getTimeMs(): number;
  /** The offset of the phone's time zone at `timeMs`, positive east of UTC. */
  getUtcOffsetMinutes(timeMs: number): number;
  /** Delays an operation that is in progress. Rejects with `AbortError` when `signal` aborts. */
  sleep(durationMs: number, signal?: AbortSignal): Promise<void>;
  /** Schedules future work, such as a retry or a timeout. Returns a function that cancels it. */
  setTimer(delayMs: number, callback: () => void): () => void;
  /** Ends the current JavaScript task, so that a long loop does not block rendering. */
  yieldToEventLoop(): Promise<void>;
}
