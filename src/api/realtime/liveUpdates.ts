import type { QueryClient } from '@tanstack/react-query';

import { updateCachedEvent } from '../events';
import { getLeaderboardQueryKey } from '../generated/@tanstack/react-query.gen';
import { createTagFilter, invalidateTags, type ApiTag } from '../cache/invalidateTags';
import type { SocketMessage } from './socket';

/** Marks queries stale without a request, because a broadcast reaches every member at once. */
function markTagsStale(queryClient: QueryClient, tags: ApiTag[]): void {
  void queryClient.invalidateQueries({ ...createTagFilter(tags), refetchType: 'none' });
}

export function applySocketMessage(queryClient: QueryClient, message: SocketMessage): void {
  switch (message.type) {
    case 'attendees.updated':
      updateCachedEvent(queryClient, message.eventId, { attendeeCount: message.attendeeCount });
      markTagsStale(queryClient, ['attendees', 'events']);
      break;
    case 'points.updated':
      markTagsStale(queryClient, ['points']);
      void queryClient.refetchQueries(
        { queryKey: getLeaderboardQueryKey(), type: 'active' },
        { cancelRefetch: false },
      );
      break;
    case 'member.updated':
      void invalidateTags(queryClient, ['me', 'points', 'events']);
      break;
    case 'notification.created': {
      const { kind } = message.notification;
      const isEventChanged = kind !== 'news' && kind !== 'reminder';
      void invalidateTags(
        queryClient,
        isEventChanged ? ['notifications', 'events'] : ['notifications'],
      );
      break;
    }
  }
}

/** Refetches everything that a message could have changed while the socket was closed. */
export function refetchLiveQueries(queryClient: QueryClient): void {
  const tags: ApiTag[] = ['attendees', 'events', 'me', 'notifications', 'points'];
  // A return to the foreground has already started some of these requests.
  void queryClient.invalidateQueries(createTagFilter(tags), { cancelRefetch: false });
}
