import { formatApproximateBytes, formatByteProgress, formatBytes, formatCount } from './numbers';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [812_344, '812 KB'],
  [999_900, '1 MB'],
  [3_400_000, `${(3.4).toLocaleString()} MB`],
  [12_000_000_000, '12 GB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [13_740_000, '14 MB'],
  [123_400_000_000, '120 GB'],
])('approximates %d bytes as "%s"', (byteCount, expected) => {
  expect(formatApproximateBytes(byteCount)).toBe(expected);
});

test('formats progress in the unit of the total', () => {
  expect(formatByteProgress(500_000, 3_000_000)).toBe(`${(0.5).toLocaleString()} of 3 MB`);
});
