import { STORAGE_LIMITS } from '../storage-limits';
import { BatchSizer } from './batch-sizer';

const MB = 1_000_000;

test('grows the item count fourfold up to the limit', () => {
  const sizer = new BatchSizer(STORAGE_LIMITS);

  const itemCounts = Array.from({ length: 7 }, () => {
    const { itemCount } = sizer.getMaxSize(Infinity);
    sizer.recordPreparation(itemCount);
    return itemCount;
  });

  expect(itemCounts).toEqual([1, 4, 16, 64, 256, 500, 500]);
});

test.each([
  ['30 s of a fast link', 10 * MB, 4000, 75 * MB],
  ['30 s of a slow link', 10 * MB, 100_000, 3 * MB],
  ['the limit', 100 * MB, 1000, 200 * MB],
  ['its previous size after a short transfer', 1000, 500, 20 * MB],
])('sizes a batch to %s', (_, byteCount, durationMs, expectedByteCount) => {
  const sizer = new BatchSizer(STORAGE_LIMITS);

  sizer.recordTransfer(byteCount, durationMs);

  expect(sizer.getMaxSize(Infinity).byteCount).toBe(expectedByteCount);
});

test('uses at most a quarter of the free space', () => {
  expect(new BatchSizer(STORAGE_LIMITS).getMaxSize(8 * MB).byteCount).toBe(2 * MB);
});

test('halves the batch that failed', () => {
  const sizer = new BatchSizer(STORAGE_LIMITS);
  sizer.recordPreparation(1);
  sizer.recordPreparation(4);

  sizer.recordFailure({ itemCount: 4, byteCount: 12 * MB });

  expect(sizer.getMaxSize(Infinity)).toEqual({ itemCount: 2, byteCount: 6 * MB });
});
