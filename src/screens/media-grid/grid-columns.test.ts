import { computePinchedColumnOffset, getColumnCount } from './grid-columns';

test.each([
  [320, 0, 3],
  [390, 0, 3],
  [844, 0, 6],
  [390, 2, 5],
  [390, 9, 6],
  [390, -3, 2],
  [1024, -9, 4],
])('a width of %i with an offset of %i has %i columns', (width, offset, expectedCount) => {
  expect(getColumnCount(width, offset)).toBe(expectedCount);
});

test.each([
  [1.05, 0],
  [1.15, -1],
  [5, -1],
  [0.88, 1],
  [0.6, 2],
  [0.1, 3],
])('a pinch of 3 columns to a scale of %f gives an offset of %i', (scale, expectedOffset) => {
  expect(computePinchedColumnOffset(390, 3, scale)).toBe(expectedOffset);
});
