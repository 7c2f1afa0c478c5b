import type { DayCount } from '../../domain/library/collection';
import { GridGeometry } from './grid-geometry';
import { buildGridLayout } from './grid-layout';
import { GridViewport, type Scroller } from './grid-viewport';

const DAY_COUNTS = [
  { day: '2026-05-03', itemCount: 4 },
  { day: '2026-05-01', itemCount: 30 },
  { day: '2026-04-30', itemCount: 30 },
];

function createScroller(initialOffset = 0): Scroller {
  let offset = initialOffset;
  return { getOffset: () => offset, scrollTo: (newOffset) => void (offset = newOffset) };
}

/**
 * With the defaults, the days' first rows are at offsets 180, 420 and 1,510, and the end at 2,510.
 */
function createViewport(
  scroller: Scroller,
  dayCounts: DayCount[] = DAY_COUNTS,
  columnCount = 3,
): GridViewport {
  const tilePitch = 300 / columnCount;
  const geometry = new GridGeometry(buildGridLayout(dayCounts, columnCount), {
    columnCount,
    tilePitch,
    tileSize: tilePitch,
    dayTitleHeight: 40,
    monthTitleHeight: 30,
    monthMargin: 20,
    firstMonthMargin: 10,
  });
  return new GridViewport(geometry, scroller, { height: 500, headerHeight: 100, footerHeight: 0 });
}

describe('findItemAt', () => {
  test.each([
    ['a tile', 0, { x: 250, y: 200 }, { itemIndex: 2, isExact: true }],
    ['a tile after scrolling', 1_500, { x: 150, y: 120 }, { itemIndex: 38, isExact: true }],
    ["the empty end of a day's last row", 0, { x: 250, y: 300 }, { itemIndex: 3, isExact: false }],
    ["a day's header", 0, { x: 250, y: 400 }, { itemIndex: 4, isExact: false }],
    ["the grid's header", 0, { x: 250, y: 50 }, { itemIndex: 0, isExact: false }],
  ])('resolves a point on %s', (_, offset, point, expectedHit) => {
    expect(createViewport(createScroller(offset)).findItemAt(point)).toEqual(expectedHit);
  });
});

describe('scrolling', () => {
  test('shows the end of the grid at a fraction of 1', () => {
    const scroller = createScroller();

    createViewport(scroller).scrollToFraction(1);

    expect(scroller.getOffset()).toBe(2_010);
  });

  test("names the month whose header is at the top at that day's fraction", () => {
    const viewport = createViewport(createScroller());

    expect(viewport.findMonthAtFraction(viewport.getFractionOfDay(34))).toBe('2026-04');
  });

  test('centres an item that is out of view', () => {
    const scroller = createScroller();

    createViewport(scroller).revealItem(34);

    expect(scroller.getOffset()).toBe(1_310);
  });

  test('does not scroll for an item that is in view', () => {
    const scroller = createScroller(400);

    createViewport(scroller).revealItem(10);

    expect(scroller.getOffset()).toBe(400);
  });
});

describe('getOffsetKeepingItem', () => {
  const TOP_LEFT = { x: 0, y: 0 };
  const WITH_NEW_DAY = [{ day: '2026-05-04', itemCount: 1 }, ...DAY_COUNTS];

  test('keeps the item under a pinch at the same height', () => {
    const scroller = createScroller(1_410);
    const previous = createViewport(scroller);
    const viewport = createViewport(scroller, DAY_COUNTS, 2);

    scroller.scrollTo(viewport.getOffsetKeepingItem(previous, { x: 0, y: 350 }));

    expect(viewport.findItemAt({ x: 0, y: 301 })).toEqual({ itemIndex: 40, isExact: true });
  });

  test('compensates for a day that appears above the visible items', () => {
    const scroller = createScroller(1_000);

    const offset = createViewport(scroller, WITH_NEW_DAY).getOffsetKeepingItem(
      createViewport(scroller),
      TOP_LEFT,
    );

    expect(offset).toBe(1_140);
  });

  test('stays at the top, where a new day is then visible', () => {
    const scroller = createScroller(0);

    const offset = createViewport(scroller, WITH_NEW_DAY).getOffsetKeepingItem(
      createViewport(scroller),
      TOP_LEFT,
    );

    expect(offset).toBe(0);
  });
});
