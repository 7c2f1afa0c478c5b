import pLimit from 'p-limit';
import * as v from 'valibot';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';
import type { Clock } from '../ports/clock';
import { CodeHostError } from '../ports/code-host-error';

export type WriteKind = 'push' | 'rest';

interface RateLimit {
  maxWriteCount: number;
  windowMs: number;
}

const RATE_LIMITS: Record<WriteKind, RateLimit[]> = {
  push: [{ maxWriteCount: 6, windowMs: 60_000 }],
  rest: [
    { maxWriteCount: 1, windowMs: 1000 },
    { maxWriteCount: 450, windowMs: 3_600_000 },
  ],
};

/** A longer delay is reported as a rate limit, so that the user sees when it ends. */
const MAX_SILENT_DELAY_MS = 60_000;

function getResumeTimeMs(writeTimesMs: number[], limits: RateLimit[]): number {
  return Math.max(
    ...limits.map(
      ({ maxWriteCount, windowMs }) => (writeTimesMs.at(-maxWriteCount) ?? -Infinity) + windowMs,
    ),
  );
}

/** Keeps writes of one kind within GitHub's documented limits, across restarts. */
export class WritePacer {
  private readonly runExclusively = pLimit(1);
  private readonly storedWriteTimes: StoredValue<number[]>;
  private readonly limits: RateLimit[];

  constructor(
    private readonly kind: WriteKind,
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
  ) {
    this.storedWriteTimes = new StoredValue(`${kind}_write_times`, v.array(v.number()), []);
    this.limits = RATE_LIMITS[kind];
  }

  /** Waits until a write is allowed, and counts it. Rejects with `rateLimited` for a long delay. */
  reserveWrite(signal?: AbortSignal): Promise<void> {
    return this.runExclusively(async () => {
      const nowMs = this.clock.getTimeMs();
      // A time in the future means that the clock was set back.
      const writeTimesMs = (await this.storedWriteTimes.read(this.database)).filter(
        (timeMs) => timeMs <= nowMs,
      );
      const resetAtMs = getResumeTimeMs(writeTimesMs, this.limits);
      if (resetAtMs - nowMs > MAX_SILENT_DELAY_MS) {
        throw new CodeHostError('rateLimited', `The ${this.kind} write budget is used up`, {
          resetAtMs,
        });
      }
      if (resetAtMs > nowMs) await this.clock.sleep(resetAtMs - nowMs, signal);
      await this.saveWriteTimes(writeTimesMs);
    });
  }

  /** Moves the latest write to now: the server may count a long transfer when it ends. */
  completeWrite(): Promise<void> {
    return this.runExclusively(async () => {
      await this.saveWriteTimes((await this.storedWriteTimes.read(this.database)).slice(0, -1));
    });
  }

  private saveWriteTimes(earlierTimesMs: number[]): Promise<void> {
    const keptCount = Math.max(...this.limits.map(({ maxWriteCount }) => maxWriteCount));
    const writeTimesMs = [...earlierTimesMs, this.clock.getTimeMs()].slice(-keptCount);
    return this.storedWriteTimes.write(this.database, writeTimesMs);
  }
}
