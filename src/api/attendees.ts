import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';

import { listAttendeesInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { cursorPagination, selectItems } from './pagination';
import { SEARCH_GC_TIME_MS } from './cache/queryClient';

export function useAttendees(eventId: string, searchQuery: string) {
  return useInfiniteQuery({
    ...listAttendeesInfiniteOptions({ path: { event_id: eventId }, query: { q: searchQuery } }),
    ...cursorPagination,
    select: selectItems,
    gcTime: searchQuery ? SEARCH_GC_TIME_MS : Infinity,
    // Offline, the previous rows would remain and read as the new search's results.
    placeholderData: (previousData) => (onlineManager.isOnline() ? previousData : undefined),
  });
}
