import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Library } from '../../domain/library/library';
import type { LiveQuery } from '../../domain/library/live-query';
import { useLibrary } from './use-library';

export const LIVE_QUERY_KEY = ['live'];

/** For `useQueries` and prefetching. The result is refreshed like that of `useLiveQuery`. */
export function createLiveQueryOptions<Result>(
  library: Library,
  query: LiveQuery<Result>,
): UseQueryOptions<Result> {
  return {
    queryKey: [...LIVE_QUERY_KEY, library.isDemo, ...query.key],
    queryFn: () => query.load(),
    meta: { tables: query.tables },
    staleTime: Infinity,
  };
}

/**
 * Loads `query` again after writes to its tables. When its key changes, the previous data stays
 * until the new data arrives.
 */
export function useLiveQuery<Result>(
  query: LiveQuery<Result>,
  { isEnabled = true } = {},
): UseQueryResult<Result> {
  return useQuery({
    ...createLiveQueryOptions(useLibrary(), query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
