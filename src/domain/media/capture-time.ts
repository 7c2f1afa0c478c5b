export interface CaptureTime {
  takenAtMs: number;
  /** Positive east of UTC. With `takenAtMs`, it gives the time on the photographer's clock. */
  utcOffsetMinutes: number;
}

function toLocalIsoString({ takenAtMs, utcOffsetMinutes }: CaptureTime): string {
  return new Date(takenAtMs + utcOffsetMinutes * 60_000).toISOString();
}

/** The local capture day as `YYYY-MM-DD`. */
export function getCaptureDay(captureTime: CaptureTime): string {
  return toLocalIsoString(captureTime).slice(0, 10);
}

/** The local capture month as `YYYY-MM`. */
export function getCaptureMonth(captureTime: CaptureTime): string {
  return toLocalIsoString(captureTime).slice(0, 7);
}
