import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';

import { listAttendeesInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { cursorPagination, selectItems } from './pagination';

const SEARCH_CACHE_TIME_MS = 5 * 60_000;

export function useAttendees(eventId: string, searchQuery: string) {
  return useInfiniteQuery({
    ...listAttendeesInfiniteOptions({ path: { event_id: eventId }, query: { q: searchQuery } }),
    ...cursorPagination,
    select: selectItems,
    gcTime: searchQuery ? SEARCH_CACHE_TIME_MS : Infinity,
    // Offline, the previous rows would remain and pass for the result of the new search.
    placeholderData: (previousData) => (onlineManager.isOnline() ? previousData : undefined),
  });
}
