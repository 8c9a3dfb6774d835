import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listReminders, markNotificationsRead } from '../generated';
import { listNotificationsInfiniteOptions } from '../generated/@tanstack/react-query.gen';
import { invalidateTags } from '../cache/invalidateTags';
import { cursorPagination, selectItems } from '../pagination';

export function useInbox() {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
    select: selectItems,
  });
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) => markNotificationsRead({ body: { ids } }),
    onSuccess: () => invalidateTags(queryClient, ['notifications']),
  });
}

export function useReminders() {
  return useQuery({
    // The `events` tag refetches the reminders after a registration, an event change or a toggle.
    queryKey: [{ _id: 'listReminders', tags: ['events'] }],
    queryFn: async ({ signal }) => (await listReminders({ signal })).data.items,
    staleTime: 0,
  });
}
