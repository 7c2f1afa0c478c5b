const BASE_DELAY_MS = 30_000;
const MAX_DELAY_MS = 3_600_000;

/** 30 s × 2^`previousFailureCount`, at most 1 h. */
export function computeRetryDelayMs(previousFailureCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS);
}
