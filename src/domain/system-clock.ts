import { AbortError, throwIfAborted } from './ports/abort-error';
import type { Clock } from './ports/clock';

/** The JavaScript runtime's own clock and timers. */
export class SystemClock implements Clock {
  getTimeMs(): number {
    return Date.now();
  }

  getUtcOffsetMinutes(timeMs: number): number {
    return 0 - new Date(timeMs).getTimezoneOffset();
  }

  async sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    await new Promise<void>((resolve, reject) => {
      const abortSleep = (): void => {
        cancelTimer();
        reject(new AbortError());
      };
      const cancelTimer = this.setTimer(durationMs, () => {
        signal?.removeEventListener('abort', abortSleep);
        resolve();
      });
      signal?.addEventListener('abort', abortSleep, { once: true });
    });
  }

  setTimer(delayMs: number, callback: () => void): () => void {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return this.sleep(0);
  }
}
