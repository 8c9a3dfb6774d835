import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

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
// Without a scope, the key matches the list of every scope.
const EVENT_LISTS_FILTER = { queryKey: listEventsInfiniteQueryKey() };

/** Keeps the next registered event's description and speakers readable offline at the venue. */
function useNextEventPrefetch(upcomingEvents: EventSummary[] = []): void {
  useQueries({
    queries: upcomingEvents
      .filter((event) => event.registrationState === 'registered' && event.status !== 'cancelled')
      .slice(0, 1)
      .map(({ id }) => ({
        ...getEventOptions({ path: { event_id: id } }),
        notifyOnChangeProps: [],
      })),
  });
}

export function useEvents(scope: EventScope) {
  const eventsQuery = useInfiniteQuery({
    ...listEventsInfiniteOptions({ query: { scope } }),
    ...cursorPagination,
    select: selectItems,
  });
  useNextEventPrefetch(scope === 'upcoming' ? eventsQuery.data : []);
  return eventsQuery;
}

function findListedEvent(queryClient: QueryClient, eventId: string): EventSummary | undefined {
  return queryClient
    .getQueriesData<EventPages>(EVENT_LISTS_FILTER)
    .flatMap(([, pages]) => (pages ? selectItems(pages) : []))
    .find((event) => event.id === eventId);
}

/** Until the detail has loaded, `data` is the event's summary from a cached list, if there is one. */
export function useEvent(eventId: string) {
  const queryClient = useQueryClient();
  const {
    data: detail,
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
  const data: EventSummary | undefined = detail ?? findListedEvent(queryClient, eventId);
  const isMissing = getErrorStatus(error) === 404;
  return { data, detail, isMissing, error, isFetching, isPaused, refetch };
}

export type EventQuery = ReturnType<typeof useEvent>;

/** Applies `changes` to the event's cached detail and to its entry in every cached list. */
export function updateCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  changes: Partial<EventSummary>,
): void {
  queryClient.setQueryData<EventDetail>(
    getEventQueryKey({ path: { event_id: eventId } }),
    (event) => event && { ...event, ...changes },
  );
  queryClient.setQueriesData<EventPages>(
    EVENT_LISTS_FILTER,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((event) =>
            event.id === eventId ? { ...event, ...changes } : event,
          ),
        })),
      },
  );
}
