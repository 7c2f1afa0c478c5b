import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getCaptureDay, type CaptureTime } from '../../domain/media/capture-time';
import type { Clock } from '../../domain/ports/clock';

/** Formats in UTC. Callers add the UTC offset first, so the phone's time zone has no effect. */
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const monthFormat = createFormat({ month: 'long', year: 'numeric' });
const weekdayFormat = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });
const weekdayWithYearFormat = createFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const dateFormat = createFormat({ day: 'numeric', month: 'long', year: 'numeric' });
const shortDateFormat = createFormat({ day: 'numeric', month: 'short' });
const timeFormat = createFormat({ hour: 'numeric', minute: '2-digit' });

function toLocalTimeMs({ takenAtMs, utcOffsetMinutes }: CaptureTime): number {
  return takenAtMs + utcOffsetMinutes * 60_000;
}

/** Pairs `timeMs` with the phone's UTC offset, for a time that is not a capture time. */
export function toPhoneTime(timeMs: number, clock: Clock): CaptureTime {
  return { takenAtMs: timeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) };
}

/** The phone's current day as `YYYY-MM-DD`. */
export function getToday(clock: Clock): string {
  return getCaptureDay(toPhoneTime(clock.getTimeMs(), clock));
}

/** "May 2026", from `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonth(month: string): string {
  return monthFormat.format(Date.parse(`${month.slice(0, 7)}-01`));
}

/** "Today", "Yesterday", "Sun 3 May" or "Sat 3 May 2025". Both parameters are `YYYY-MM-DD`. */
export function formatDay(day: string, today: string): string {
  const dayDate = parseISO(day);
  const todayDate = parseISO(today);
  const daysAgo = differenceInCalendarDays(todayDate, dayDate);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  const format = isSameYear(dayDate, todayDate) ? weekdayFormat : weekdayWithYearFormat;
  return format.format(Date.parse(day));
}

/** "3 May 2026" */
export function formatDate(time: CaptureTime): string {
  return dateFormat.format(toLocalTimeMs(time));
}

/** "10:12" */
export function formatTime(time: CaptureTime): string {
  return timeFormat.format(toLocalTimeMs(time));
}

/** "3 May 2026, 10:12" */
export function formatDateTime(time: CaptureTime): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** "3 May, 10:12" */
export function formatShortDateTime(time: CaptureTime): string {
  return `${shortDateFormat.format(toLocalTimeMs(time))}, ${formatTime(time)}`;
}

/** "Today, 10:12" or "Sun 3 May, 10:12", in the phone's time zone. */
export function formatRecentTime(timeMs: number, clock: Clock): string {
  const time = toPhoneTime(timeMs, clock);
  return `${formatDay(getCaptureDay(time), getToday(clock))}, ${formatTime(time)}`;
}
