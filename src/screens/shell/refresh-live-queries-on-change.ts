import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { LibraryBrowser } from '../../domain/library/library-browser';

export const MIN_REFRESH_INTERVAL_MS = 250;

/**
 * Reloads the live queries whose tables change. The first change is handled at once. Later ones
 * wait for that reload and for an idle delay after it, so continuous writes can neither cancel
 * every reload nor occupy the database with reads. Returns a function that unsubscribes.
 */
export function refreshLiveQueriesOnChange(
  browser: Pick<LibraryBrowser, 'subscribe'>,
  queryClient: QueryClient,
): () => void {
  let changedTables = new Set<unknown>();
  let isBusy = false;

  async function refreshChangedQueries(): Promise<void> {
    isBusy = true;
    while (changedTables.size > 0) {
      const tables = changedTables;
      changedTables = new Set();
      const filters: QueryFilters = {
        predicate: ({ meta }) =>
          Array.isArray(meta?.tables) && meta.tables.some((table) => tables.has(table)),
      };
      const startedAtMs = performance.now();
      // Invalidation alone would reuse a first load that began before the write.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
      const idleDelayMs = Math.max(MIN_REFRESH_INTERVAL_MS, performance.now() - startedAtMs);
      await new Promise((resolve) => setTimeout(resolve, idleDelayMs));
    }
    isBusy = false;
  }

  return browser.subscribe((tables) => {
    for (const table of tables) changedTables.add(table);
    if (!isBusy) void refreshChangedQueries();
  });
}
