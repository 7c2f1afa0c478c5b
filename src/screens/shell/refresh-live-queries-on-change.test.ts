import { QueryClient, QueryObserver } from '@tanstack/react-query';

import type { TableName } from '../../database/schema';
import {
  MIN_REFRESH_INTERVAL_MS,
  refreshLiveQueriesOnChange,
} from './refresh-live-queries-on-change';

/** Observes a query of `phone_items` whose result is the number of writes before its load began. */
function observeWriteCount(loadDurationMs: number) {
  const queryClient = new QueryClient();
  const counts = { writeCount: 0, loadCount: 0 };
  let notifyChange: (tables: TableName[]) => void;
  refreshLiveQueriesOnChange(
    {
      subscribe: (listener) => {
        notifyChange = listener;
        return () => {};
      },
    },
    queryClient,
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: ['writeCount'],
    meta: { tables: ['phone_items'] },
    queryFn: async () => {
      const { writeCount } = counts;
      counts.loadCount += 1;
      await new Promise((resolve) => setTimeout(resolve, loadDurationMs));
      return writeCount;
    },
  });
  observer.subscribe(() => {});

  return {
    counts,
    getResult: () => observer.getCurrentResult().data,
    /** Writes once every 10 ms. */
    async writeTable(table: TableName, writeCount = 1) {
      for (let index = 0; index < writeCount; index += 1) {
        counts.writeCount += 1;
        notifyChange([table]);
        await jest.advanceTimersByTimeAsync(10);
      }
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores a write to another table', async () => {
  const { counts, writeTable } = observeWriteCount(1);

  await writeTable('cloud_items');

  expect(counts.loadCount).toBe(1);
});

test('includes a write made during the first load', async () => {
  const { getResult, writeTable } = observeWriteCount(100);

  await writeTable('phone_items');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getResult()).toBe(1);
});

test('includes the last of many writes', async () => {
  const { getResult, writeTable } = observeWriteCount(100);

  await writeTable('phone_items', 100);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getResult()).toBe(100);
});

test('completes a slow load during continuous writes', async () => {
  const { getResult, writeTable } = observeWriteCount(600);

  await writeTable('phone_items', 100);

  expect(getResult()).toBeGreaterThan(0);
});

test('reloads at most once an interval', async () => {
  const { counts, writeTable } = observeWriteCount(1);

  await writeTable('phone_items', 100);

  expect(counts.loadCount).toBeLessThanOrEqual(2 + 1_000 / MIN_REFRESH_INTERVAL_MS);
});
