import { formatDate, formatDay, formatTime } from './dates';

const EVENING_AT_UTC_MINUS_7 = {
  takenAtMs: Date.parse('2026-05-31T21:15:00-07:00'),
  utcOffsetMinutes: -420,
};

test('formats the time in the UTC offset of the capture', () => {
  expect(formatTime(EVENING_AT_UTC_MINUS_7)).toMatch(/(9|21)\D15/);
});

test('formats the date in the UTC offset of the capture', () => {
  expect(formatDate(EVENING_AT_UTC_MINUS_7)).toContain('31');
});

test.each([
  ['2026-05-01', 'Today'],
  ['2026-04-30', 'Yesterday'],
])('formats %s as "%s" on 2026-05-01', (day, expected) => {
  expect(formatDay(day, '2026-05-01')).toBe(expected);
});

test('omits the year for a day of the current year', () => {
  expect(formatDay('2026-01-03', '2026-05-01')).not.toContain('2026');
});

test('includes the year for a day of another year', () => {
  expect(formatDay('2025-01-03', '2026-05-01')).toContain('2025');
});
