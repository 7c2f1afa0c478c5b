import { encodeDateFields, type RecordedTime } from './recorded-time';

const DATE = /(?:^|\D)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)/.source;
const TIME = /(?:[-_T ]| at )?(\d\d|\d(?=\D))[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\s?([AP])M)?/.source;
const DATE_TIME_PATTERN = new RegExp(DATE + TIME);
const DATE_PATTERN = new RegExp(`${DATE}(?!\\d)`);
const EPOCH_MS_PATTERN = /^(?:FB_IMG_|IMG_|mmexport|wx_camera_)?(1\d{12})\.\w+$/;
/** The digits of a UUID or a digest can form a date by chance. */
const IDENTIFIER_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}|[0-9a-f]{24}/i;
const UTC_NAME_PREFIX = 'PXL_';
/** Noon stays on the same day in most other time zones. */
const DEFAULT_HOUR = 12;

function parseDateTime(fileName: string): number | null {
  const match = DATE_TIME_PATTERN.exec(fileName);
  if (!match) return null;
  const [, year, , month, day, hourText, minute, second, meridiem] = match;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'P' ? 12 : 0) : hourText;
  return encodeDateFields([year, month, day, hour, minute, second].map(Number));
}

function parseDate(fileName: string): number | null {
  const match = DATE_PATTERN.exec(fileName);
  return match && encodeDateFields([match[1], match[3], match[4], DEFAULT_HOUR].map(Number));
}

/** The time in a name that a camera, a screenshot tool or a messenger generated. */
export function parseFileNameTime(fileName: string): RecordedTime | null {
  if (IDENTIFIER_PATTERN.test(fileName)) return null;
  const epochMatch = EPOCH_MS_PATTERN.exec(fileName);
  if (epochMatch) return { type: 'utc', timeMs: Number(epochMatch[1]) };
  const timeMs = parseDateTime(fileName) ?? parseDate(fileName);
  if (timeMs === null) return null;
  return fileName.startsWith(UTC_NAME_PREFIX)
    ? { type: 'utc', timeMs }
    : { type: 'local', localTimeMs: timeMs, utcOffsetMinutes: null };
}
