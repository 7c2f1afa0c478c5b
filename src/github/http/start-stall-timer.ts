import type { Clock } from '../../domain/ports/clock';

export const STALL_TIMEOUT_MS = 60_000;
const TICK_INTERVAL_MS = 5_000;

interface StallTimer {
  restart(): void;
  cancel(): void;
}

/**
 * Calls `onStall` after `STALL_TIMEOUT_MS` without a restart. It counts chained ticks, because a
 * single timer would fire as soon as a suspended app resumes: a suspension costs only one tick.
 */
export function startStallTimer(clock: Clock, onStall: () => void): StallTimer {
  let cancelTick: () => void;

  function scheduleTick(remainingMs: number): void {
    cancelTick = clock.setTimer(TICK_INTERVAL_MS, () => {
      if (remainingMs > TICK_INTERVAL_MS) scheduleTick(remainingMs - TICK_INTERVAL_MS);
      else onStall();
    });
  }

  scheduleTick(STALL_TIMEOUT_MS);
  return {
    restart() {
      cancelTick();
      scheduleTick(STALL_TIMEOUT_MS);
    },
    cancel: () => cancelTick(),
  };
}
