import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { patchQueryData } from './cache/patchQueryData';
import { getErrorStatus } from './errors';
import type { EventDetail, EventScope, EventSummary, ListEventsResponse } from './generated';
import {
  getEventOptions,
  getEventQueryKey,
  listEventsInfiniteOptions,
  listEventsInfiniteQueryKey,
} from './generated/@tanstack/react-query.gen';
import { cursorPagination, selectItems } from './pagination';

type EventPages = InfiniteData<ListEventsResponse>;

const PENDING_POLL_INTERVAL_MS = 3000;
const MAX_PREFETCH_COUNT = 20;
const MAX_PREFETCHED_AGE_MS = 12 * 3_600_000;
// Without a scope, the key matches the list of every scope.
const EVENT_LISTS_FILTER = { queryKey: listEventsInfiniteQueryKey() };

function getEventListOptions(scope: EventScope) {
  return {
    ...listEventsInfiniteOptions({ query: { scope } }),
    ...cursorPagination,
    select: selectItems<EventSummary>,
  };
}

/** Requests one detail at a time, and none that is cached and recent, even if invalidated. */
async function prefetchDetails(queryClient: QueryClient, signal: AbortSignal): Promise<void> {
  const list = queryClient.getQueryData<EventPages>(getEventListOptions('registered').queryKey);
  const events = list ? selectItems(list) : [];
  for (const { id } of events.slice(0, MAX_PREFETCH_COUNT)) {
    if (signal.aborted) return;
    const options = getEventOptions({ path: { event_id: id } });
    const updatedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - updatedAt > MAX_PREFETCHED_AGE_MS) await queryClient.prefetchQuery(options);
  }
}

/** Keeps the Going list, and the description and speakers of its events, readable offline. */
function useRegisteredEventsPrefetch(): void {
  const queryClient = useQueryClient();
  const { dataUpdatedAt } = useInfiniteQuery(getEventListOptions('registered'));

  useEffect(() => {
    const abortController = new AbortController();
    void prefetchDetails(queryClient, abortController.signal);
    return () => abortController.abort();
  }, [dataUpdatedAt, queryClient]);
}

export function useEvents(scope: EventScope) {
  const eventsQuery = useInfiniteQuery(getEventListOptions(scope));
  useRegisteredEventsPrefetch();
  return eventsQuery;
}

/** Searches the cached lists that were fetched after `fetchedAfter`, the most recent first. */
function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
  fetchedAfter: number,
): EventSummary | undefined {
  return queryClient
    .getQueryCache()
    .findAll(EVENT_LISTS_FILTER)
    .filter(({ state }) => state.dataUpdatedAt > fetchedAfter)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => selectItems(state.data as EventPages))
    .find((event) => event.id === eventId);
}

/** Until the detail has been fetched, `data` is the most recent copy in a cached list or detail. */
export function useEvent(eventId: string) {
  const queryClient = useQueryClient();
  const {
    data: detail,
    dataUpdatedAt,
    error,
    isFetching,
    isPaused,
    refetch,
  } = useQuery({
    ...getEventOptions({ path: { event_id: eventId } }),
    // The socket also reports a settled booking, but it may be disconnected.
    refetchInterval: ({ state }) =>
      state.data?.registrationState === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
  const isDetailCurrent = !isFetching && !isPaused && !error;
  const summary = isDetailCurrent
    ? undefined
    : findListedEvent(queryClient, eventId, dataUpdatedAt);
  const isMissing = getErrorStatus(error) === 404;
  return { data: summary ?? detail, detail, isMissing, error, isFetching, isPaused, refetch };
}

export type EventQuery = ReturnType<typeof useEvent>;

/** Applies `changes` to the event's cached detail and to its entry in every cached list. */
export function updateCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  changes: Partial<EventSummary>,
): void {
  const detailKey = getEventQueryKey({ path: { event_id: eventId } });
  patchQueryData<EventDetail>(queryClient, detailKey, (event) => ({ ...event, ...changes }));
  for (const { queryKey } of queryClient.getQueryCache().findAll(EVENT_LISTS_FILTER)) {
    patchQueryData<EventPages>(queryClient, queryKey, (list) => ({
      ...list,
      pages: list.pages.map((page) => ({
        ...page,
        items: page.items.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
      })),
    }));
  }
}
