import { formatDuration, formatSpokenDuration, formatTimeRemaining } from './durations';

test.each([
  [-1, '0:00'],
  [42, '0:42'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('formats %d seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0 seconds'],
  [60, '1 minute'],
  [102, '1 minute 42 seconds'],
])('formats %d seconds for the screen reader as "%s"', (durationSec, expected) => {
  expect(formatSpokenDuration(durationSec)).toBe(expected);
});

test.each([
  [0.5, 'Less than a minute left'],
  [12, 'About 12 minutes left'],
  [180, 'About 3 hours left'],
  [4320, 'About 3 days left'],
])('formats %d remaining minutes as "%s"', (minutes, expected) => {
  expect(formatTimeRemaining(minutes * 60_000)).toBe(expected);
});
