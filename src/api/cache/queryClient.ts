import { QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from '../errors';

/** Every typed text makes a query, so search results are garbage collected. */
export const SEARCH_GC_TIME_MS = 5 * 60_000;

const STALE_TIME_MS = 30_000;
const TRANSIENT_STATUSES = [502, 503, 504];

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && TRANSIENT_STATUSES.includes(getErrorStatus(error) ?? 0);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also drop a query from the persisted cache.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
      // Offline, a mutation fails with a connection error instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}
