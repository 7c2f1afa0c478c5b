import { FakeClock } from '../../../test/fakes/fake-clock';
import type { PhoneAsset } from '../ports/media-library';
import { getCaptureDay, getCaptureMonth, type CaptureTime } from './capture-time';
import { parseRecordedTime } from './recorded-time';
import { resolveCaptureTime } from './resolve-capture-time';

const MODIFIED_AT_MS = Date.parse('2025-11-05T08:00:00Z');

interface Sources extends Partial<PhoneAsset> {
  timeZone?: string;
  embedded?: string;
}

function resolveSources({ timeZone = 'UTC', embedded = '', ...fields }: Sources): CaptureTime {
  const clock = new FakeClock(Date.parse('2026-06-15T12:00:00Z'));
  clock.setTimeZone(timeZone);
  const asset = { fileName: 'IMG_0001.JPG', createdAtMs: null, modifiedAtMs: MODIFIED_AT_MS };
  return resolveCaptureTime(
    { ...asset, ...fields } as PhoneAsset,
    clock,
    parseRecordedTime(embedded),
  );
}

describe('the order of sources', () => {
  test("prefers the library's time to the embedded time", () => {
    const createdAtMs = Date.parse('1962-08-01T10:00:00Z');

    const time = resolveSources({ createdAtMs, embedded: '2024:03:01 09:00:00' });

    expect(time.takenAtMs).toBe(createdAtMs);
  });

  test('prefers the embedded time to the file name', () => {
    const time = resolveSources({ embedded: '2024:03:01 09:00:00', fileName: '20200130.jpg' });

    expect(getCaptureDay(time)).toBe('2024-03-01');
  });

  test("dates a messenger image by its name, in the phone's zone", () => {
    const fileName = 'photo_2020-01-30_09-57-18.jpg';

    const time = resolveSources({ fileName, timeZone: 'Asia/Tokyo' });

    expect(time).toEqual({ takenAtMs: Date.parse('2020-01-30T00:57:18Z'), utcOffsetMinutes: 540 });
  });

  test.each([null, 0, -3_600_000, 1_700_000_000, NaN, Date.UTC(1904, 0), Date.UTC(2040, 0), 9e18])(
    'skips the library time %s',
    (createdAtMs) => {
      expect(resolveSources({ createdAtMs }).takenAtMs).toBe(MODIFIED_AT_MS);
    },
  );

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '1970:01:01 00:00:00',
    '2023:02:30 10:00:00',
    '2099:01:01 10:00:00',
  ])('skips the embedded time "%s"', (embedded) => {
    expect(resolveSources({ embedded }).takenAtMs).toBe(MODIFIED_AT_MS);
  });

  test('uses the current time when no source is plausible', () => {
    expect(getCaptureDay(resolveSources({ modifiedAtMs: 0 }))).toBe('2026-06-15');
  });
});

describe('a photo from Lisbon on a phone set to Auckland', () => {
  test.each([
    ['the right instant', '2024-07-10T20:00:00Z', '+01:00'],
    ['the right instant, with no embedded offset', '2024-07-10T20:00:00Z', ''],
    ["the local time in the phone's zone", '2024-07-10T09:00:00Z', '+01:00'],
    ["the local time in the phone's zone, with no embedded offset", '2024-07-10T09:00:00Z', ''],
    ['no time', '', '+01:00'],
    ['no time, with no embedded offset', '', ''],
  ])('keeps its local time when the library reports %s', (_, libraryTime, offset) => {
    const time = resolveSources({
      createdAtMs: Date.parse(libraryTime),
      embedded: `2024:07:10 21:00:00${offset}`,
      timeZone: 'Pacific/Auckland',
    });

    expect(time.takenAtMs + time.utcOffsetMinutes * 60_000).toBe(Date.UTC(2024, 6, 10, 21));
  });
});

test('keeps a video from the last evening of a month in that month', () => {
  const createdAtMs = Date.parse('2024-04-01T04:15:00Z');

  const time = resolveSources({ createdAtMs, embedded: '2024-03-31T21:15:00-0700' });

  expect(getCaptureMonth(time)).toBe('2024-03');
});

test("shows a UTC time in the phone's zone", () => {
  const time = resolveSources({ embedded: '2024-04-01T04:15:00Z', timeZone: 'America/Phoenix' });

  expect(getCaptureDay(time)).toBe('2024-03-31');
});

test.each([
  ['2024:03:10 01:30:00', -480],
  ['2024:03:10 03:30:00', -420],
])('applies the daylight saving offset in force at %s', (embedded, expectedOffsetMinutes) => {
  const time = resolveSources({ embedded, timeZone: 'America/Los_Angeles' });

  expect(time.utcOffsetMinutes).toBe(expectedOffsetMinutes);
});

test('ignores an embedded offset that no time zone has', () => {
  const time = resolveSources({ embedded: '2024:03:01 09:00:00+99:00', timeZone: 'Asia/Tokyo' });

  expect(time.utcOffsetMinutes).toBe(540);
});
