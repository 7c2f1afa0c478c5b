import type { Clock } from '../ports/clock';
import type { PhoneAsset } from '../ports/media-library';
import type { CaptureTime } from './capture-time';
import { parseFileNameTime } from './parse-file-name-time';
import { MAX_UTC_OFFSET_MINUTES, type RecordedTime } from './recorded-time';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** After QuickTime's epoch of 1904, and early enough for scanned prints. */
const MIN_TIME_MS = Date.UTC(1905, 0);
/** Tolerates a phone clock that is behind. */
const MAX_FUTURE_MS = 180 * DAY_MS;
const UTC_OFFSET_STEP_MINUTES = 15;

function isPlausibleTime(timeMs: number, clock: Clock): boolean {
  // Covers zero in any time zone, and seconds stored as milliseconds.
  const isNearUnixEpoch = timeMs > -DAY_MS && timeMs < 31 * DAY_MS;
  return !isNearUnixEpoch && timeMs >= MIN_TIME_MS && timeMs <= clock.getTimeMs() + MAX_FUTURE_MS;
}

function applyPhoneTimeZone(timeMs: number, clock: Clock): CaptureTime {
  return { takenAtMs: Math.round(timeMs), utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) };
}

function getPhoneOffsetAtLocalTime(localTimeMs: number, clock: Clock): number {
  const estimatedTimeMs = localTimeMs - clock.getUtcOffsetMinutes(localTimeMs) * MINUTE_MS;
  return clock.getUtcOffsetMinutes(estimatedTimeMs);
}

/** The UTC offset at which `timeMs` reads as `localTimeMs`, to within a minute, if one exists. */
function inferUtcOffsetMinutes(localTimeMs: number, timeMs: number): number | null {
  const minutes = (localTimeMs - timeMs) / MINUTE_MS;
  // Adding 0 turns -0 into 0.
  const offset = Math.round(minutes / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES + 0;
  return Math.abs(minutes - offset) < 1 && Math.abs(offset) <= MAX_UTC_OFFSET_MINUTES
    ? offset
    : null;
}

function resolveLibraryTime(
  timeMs: number,
  embeddedTime: RecordedTime | null,
  clock: Clock,
): CaptureTime {
  const phoneTime = applyPhoneTimeZone(timeMs, clock);
  if (embeddedTime?.type !== 'local') return phoneTime;
  const { localTimeMs, utcOffsetMinutes } = embeddedTime;
  const libraryOffset = inferUtcOffsetMinutes(localTimeMs, timeMs);
  if (utcOffsetMinutes === null) {
    // The library applied the zone that the phone was in then, which can differ from today's.
    return { ...phoneTime, utcOffsetMinutes: libraryOffset ?? phoneTime.utcOffsetMinutes };
  }
  // A library that ignores the embedded offset reads the local time in the phone's zone.
  const errorMinutes =
    libraryOffset === phoneTime.utcOffsetMinutes ? libraryOffset - utcOffsetMinutes : 0;
  return { takenAtMs: phoneTime.takenAtMs + errorMinutes * MINUTE_MS, utcOffsetMinutes };
}

/** Uses the phone's time zone where `time` has no offset. Returns null when it is implausible. */
export function resolveRecordedTime(time: RecordedTime | null, clock: Clock): CaptureTime | null {
  if (!time || !isPlausibleTime(time.type === 'utc' ? time.timeMs : time.localTimeMs, clock)) {
    return null;
  }
  if (time.type === 'utc') return applyPhoneTimeZone(time.timeMs, clock);
  const offset = time.utcOffsetMinutes ?? getPhoneOffsetAtLocalTime(time.localTimeMs, clock);
  return { takenAtMs: time.localTimeMs - offset * MINUTE_MS, utcOffsetMinutes: offset };
}

/**
 * The first plausible of: the library's time, `embeddedTime`, a date in the file name, the
 * modification time, the current time. Without `embeddedTime`, it needs only the asset's listing.
 */
export function resolveCaptureTime(
  { createdAtMs, fileName, modifiedAtMs }: PhoneAsset,
  clock: Clock,
  embeddedTime: RecordedTime | null = null,
): CaptureTime {
  if (createdAtMs !== null && isPlausibleTime(createdAtMs, clock)) {
    return resolveLibraryTime(createdAtMs, embeddedTime, clock);
  }
  const fallbackTimeMs = isPlausibleTime(modifiedAtMs, clock) ? modifiedAtMs : clock.getTimeMs();
  return (
    resolveRecordedTime(embeddedTime, clock) ??
    resolveRecordedTime(parseFileNameTime(fileName), clock) ??
    applyPhoneTimeZone(fallbackTimeMs, clock)
  );
}
