import type { Collection } from '../../domain/library/collection';
import type { LibraryBrowser } from '../../domain/library/library-browser';
import type { LibraryItem } from '../../domain/library/library-item';
import type { LiveQuery } from '../../domain/library/live-query';
import { getMonth } from '../media-grid/grid-layout';

const MAX_MONTH_COUNT = 6;
const EVERY_ITEM: Collection = { type: 'search', text: '', filters: [] };

interface MonthSuggestion {
  /** `YYYY-MM`. */
  month: string;
  itemCount: number;
  cover: LibraryItem | null;
}

interface DateSuggestions {
  recentMonths: MonthSuggestion[];
  years: string[];
}

/** The latest months and every year that have items, on the phone or in the cloud. */
export function queryDateSuggestions(browser: LibraryBrowser): LiveQuery<DateSuggestions> {
  const dayCountsQuery = browser.queryDayCounts(EVERY_ITEM);
  return {
    key: ['dateSuggestions'],
    tables: dayCountsQuery.tables,
    load: async () => {
      const months = new Map<string, { newestDay: string; itemCount: number }>();
      for (const { day, itemCount } of await dayCountsQuery.load()) {
        const totals = months.get(getMonth(day)) ?? { newestDay: day, itemCount: 0 };
        totals.itemCount += itemCount;
        months.set(getMonth(day), totals);
      }
      const recentMonths: MonthSuggestion[] = [];
      for (const [month, { newestDay, itemCount }] of [...months].slice(0, MAX_MONTH_COUNT)) {
        const [cover = null] = await browser
          .queryItems(EVERY_ITEM, { day: newestDay, offset: 0, limit: 1, isWithinDay: true })
          .load();
        recentMonths.push({ month, itemCount, cover });
      }
      return {
        recentMonths,
        years: [...new Set([...months.keys()].map((month) => month.slice(0, 4)))],
      };
    },
  };
}
