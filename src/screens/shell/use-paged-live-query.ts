import { useState } from 'react';

import type { LiveQuery } from '../../domain/library/live-query';
import { useLiveQuery } from './use-live-query';

const PAGE_ROW_COUNT = 50;

interface PagedRows<Row> {
  rows: Row[];
  isLoading: boolean;
  loadMoreRows: () => void;
}

/** Reads the first rows of a list of any length, and one more page on each `loadMoreRows`. */
export function usePagedLiveQuery<Row>(
  createQuery: (limit: number) => LiveQuery<Row[]>,
): PagedRows<Row> {
  const [limit, setLimit] = useState(PAGE_ROW_COUNT);
  const { data: rows = [], error, isPending } = useLiveQuery(createQuery(limit));
  // An empty list would hide failures from the user, so the error boundary reports it instead.
  if (error) throw error;
  return {
    rows,
    isLoading: isPending,
    loadMoreRows: () => {
      if (rows.length >= limit) setLimit(limit + PAGE_ROW_COUNT);
    },
  };
}
