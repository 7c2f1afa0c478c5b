import * as fc from 'fast-check';

import { parseFileNameTime } from './parse-file-name-time';

function createLocalTime(isoTime: string) {
  return { type: 'local', localTimeMs: Date.parse(`${isoTime}Z`), utcOffsetMinutes: null };
}

test.each([
  ['IMG_20200130_095718.jpg', '2020-01-30T09:57:18'],
  ['VID20200130095718.mp4', '2020-01-30T09:57:18'],
  ['20200130_095718(1).jpg', '2020-01-30T09:57:18'],
  ['photo_2020-01-30_09-57-18.jpg', '2020-01-30T09:57:18'],
  ['signal-2020-01-30-095718_002.jpeg', '2020-01-30T09:57:18'],
  ['Screenshot_2020-01-30-09-57-18-123_com.android.chrome.jpg', '2020-01-30T09:57:18'],
  ['WhatsApp Image 2020-01-30 at 21.57.18.jpeg', '2020-01-30T21:57:18'],
  ['Screenshot 2020-01-30 at 9.57.18\u202fPM.png', '2020-01-30T21:57:18'],
  ['Screen Shot 2020-01-30 at 12.05.00 AM.png', '2020-01-30T00:05:00'],
  ['IMG-20200130-WA0007.jpg', '2020-01-30T12:00:00'],
  ['IMG_20200130_999999.jpg', '2020-01-30T12:00:00'],
])('reads %s as the local time %s', (fileName, expectedTime) => {
  expect(parseFileNameTime(fileName)).toEqual(createLocalTime(expectedTime));
});

test.each([
  ['PXL_20200130_095718123.MP.jpg', '2020-01-30T09:57:18Z'],
  ['FB_IMG_1580378238000.jpg', '2020-01-30T09:57:18Z'],
])('reads %s as the UTC time %s', (fileName, expectedTime) => {
  expect(parseFileNameTime(fileName)).toEqual({ type: 'utc', timeMs: Date.parse(expectedTime) });
});

test.each([
  '',
  'IMG_2020.JPG',
  'IMG_20200230_095718.jpg',
  'IMG_20201301.jpg',
  'received_7720200130.jpeg',
  '20200130-6B59-4799-96E6-9C8484D873C7.jpg',
  'ab20200130cdef0123456789abcdef01.jpg',
])('finds no time in "%s"', (fileName) => {
  expect(parseFileNameTime(fileName)).toBeNull();
});

test('reads back any time in the Android camera pattern', () => {
  const dates = fc.date({ min: new Date('1990'), max: new Date('2099'), noInvalidDate: true });

  fc.assert(
    fc.property(dates, (date) => {
      const isoTime = date.toISOString().slice(0, 19);
      const fileName = `IMG_${isoTime.replace(/[-:]/g, '').replace('T', '_')}.jpg`;

      expect(parseFileNameTime(fileName)).toEqual(createLocalTime(isoTime));
    }),
  );
});

test('never returns an invalid number', () => {
  const fileNames = fc.stringMatching(/^(19|20)[0-3_.: -]{0,24}[AP]?M?$/);

  fc.assert(
    fc.property(fileNames, (fileName) => {
      expect(Object.values(parseFileNameTime(fileName) ?? {})).not.toContainEqual(NaN);
    }),
  );
});
