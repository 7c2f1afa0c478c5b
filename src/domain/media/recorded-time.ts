/** A time as a file or its name states it. */
export type RecordedTime =
  | { type: 'utc'; timeMs: number }
  /** `localTimeMs` is the photographer's clock reading, encoded as if it were UTC. */
  | { type: 'local'; localTimeMs: number; utcOffsetMinutes: number | null };

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const TIMESTAMP_PATTERN =
  /^(\d{4})[-:/](\d\d)[-:/](\d\d)[T ](\d\d):(\d\d):(\d\d)(?:\.\d+)? ?(Z|[+-]\d\d:?\d\d)?/;

/** `fields` is year, month (from 1), day, hour, minute, second. Null for a nonexistent date. */
export function encodeDateFields(fields: number[]): number | null {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = fields;
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const isValidDate = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValidDate && hour < 24 && minute < 60 && second < 60 ? date.getTime() : null;
}

function parseUtcOffsetMinutes(text: string): number | null {
  const match = /^([+-])(\d\d):?([0-5]\d)/.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  if (minutes > MAX_UTC_OFFSET_MINUTES) return null;
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Parses an EXIF or ISO 8601 timestamp. `offsetText` applies when `text` has no offset. */
export function parseRecordedTime(text: string, offsetText = ''): RecordedTime | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  const timeMs = match && encodeDateFields(match.slice(1, 7).map(Number));
  if (!match || timeMs === null) return null;
  const zone = match[7] ?? offsetText;
  if (zone === 'Z') return { type: 'utc', timeMs };
  return { type: 'local', localTimeMs: timeMs, utcOffsetMinutes: parseUtcOffsetMinutes(zone) };
}
