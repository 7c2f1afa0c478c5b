import * as fc from 'fast-check';

import {
  buildGridLayout,
  findAdjacentMonthStart,
  findItemIndex,
  getBlock,
  getBlockWindow,
  getItemWindow,
} from './grid-layout';

const DAY_COUNTS = [
  { day: '2026-05-03', itemCount: 14 },
  { day: '2026-05-01', itemCount: 2 },
  { day: '2026-04-30', itemCount: 1 },
  { day: '2025-04-30', itemCount: 3 },
];
const layout = buildGridLayout(DAY_COUNTS, 3);

test('splits a day of more than four rows into blocks', () => {
  expect(layout.blocks.slice(0, 2)).toMatchObject([
    { day: '2026-05-03', offset: 0, itemCount: 12, rowCount: 4 },
    { day: '2026-05-03', offset: 12, itemCount: 2, rowCount: 1 },
  ]);
});

test('marks the first block of each month of each year', () => {
  expect(layout.blocks.map((block) => block.isFirstOfMonth)).toEqual([
    true,
    false,
    false,
    true,
    true,
  ]);
});

test('maps every item index to its day and offset', () => {
  const itemCounts = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 19 });
  fc.assert(
    fc.property(itemCounts, fc.integer({ min: 2, max: 9 }), (counts, columnCount) => {
      const dayCounts = counts.map((itemCount, index) => ({
        day: `2026-05-${28 - index}`,
        itemCount,
      }));
      const expectedWindows = dayCounts.flatMap(({ day, itemCount }) =>
        Array.from({ length: itemCount }, (_, offset) => ({ day, offset, limit: 1 })),
      );

      const anyLayout = buildGridLayout(dayCounts, columnCount);

      expect(expectedWindows.map((_, index) => getItemWindow(anyLayout, index, 1))).toEqual(
        expectedWindows,
      );
    }),
  );
});

test("keeps a block's window when its day gains an item", () => {
  const smallLayout = buildGridLayout([{ day: '2026-05-03', itemCount: 2 }], 3);
  const largeLayout = buildGridLayout([{ day: '2026-05-03', itemCount: 3 }], 3);

  expect(getBlockWindow(largeLayout, getBlock(largeLayout, 0))).toEqual(
    getBlockWindow(smallLayout, getBlock(smallLayout, 0)),
  );
});

test.each([
  ['an existing item', '2026-05-03', 13, 13],
  ['an offset beyond its day', '2026-05-01', 5, 15],
  ['a day without items', '2026-05-02', 0, 13],
  ['a day after the newest', '2026-06-01', 0, 0],
])('finds the nearest item index for %s', (_, day, offset, expectedIndex) => {
  expect(findItemIndex(layout, day, offset)).toBe(expectedIndex);
});

test.each([
  [15, 'older', 16],
  [16, 'newer', 0],
  [5, 'newer', null],
  [19, 'older', null],
] as const)('from item %i, the %s month starts at %s', (itemIndex, direction, expectedIndex) => {
  expect(findAdjacentMonthStart(layout, itemIndex, direction)).toBe(expectedIndex);
});
