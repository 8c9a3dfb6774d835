import { useEffect, useMemo, useState } from 'react';

import type { InboxNotification } from '../../api/generated';
import { useMarkNotificationsRead } from '../../api/notifications/notifications';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Marks `items` as read, and returns the ids that were unread at any time during this visit. */
export function useNewItemIds(items: InboxNotification[] | undefined): string[] {
  const { mutate: markAsRead } = useMarkNotificationsRead();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unreadIds = useMemo(
    () => (items ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id),
    [items],
  );

  if (unreadIds.some((id) => !markedIds.includes(id))) setMarkedIds([...markedIds, ...unreadIds]);

  useEffect(() => {
    if (isOnline && unreadIds.length > 0) markAsRead(unreadIds);
  }, [isOnline, markAsRead, unreadIds]);

  return markedIds;
}
