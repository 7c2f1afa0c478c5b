import { SystemClock } from '../../src/domain/system-clock';
import { DEFAULT_TIME_MS } from '../fakes/fake-clock';
import type { EventLoop } from './event-loop';

/** A wall clock that differs from the event loop's time by `skewMs`. */
export class SimulatedClock extends SystemClock {
  constructor(
    private readonly loop: EventLoop,
    public skewMs = 0,
  ) {
    super();
  }

  override getTimeMs(): number {
    return DEFAULT_TIME_MS + this.loop.timeMs + this.skewMs;
  }

  override getUtcOffsetMinutes(): number {
    return 0;
  }

  override setTimer(delayMs: number, callback: () => void): () => void {
    return this.loop.schedule(delayMs, callback);
  }
}
