import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { applySocketMessage, refetchLiveQueries } from '../api/realtime/liveUpdates';
import { showNotification } from '../api/notifications/notificationDelivery';
import { connectSocket } from '../api/realtime/socket';
import { useServices } from '../context/ServicesContext';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';

/** Keeps the socket open while the app is in the foreground and online. */
export function RealtimeConnection() {
  const queryClient = useQueryClient();
  const { localNotifications } = useServices();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  // False for the first connection, which opens while the screens load anyway.
  const hasMissedMessages = useRef(false);

  useEffect(() => {
    if (!isAppActive || !isOnline) {
      hasMissedMessages.current = true;
      return;
    }
    return connectSocket({
      onOpen() {
        if (hasMissedMessages.current) refetchLiveQueries(queryClient);
      },
      onInterruption() {
        hasMissedMessages.current = true;
      },
      onMessage(message) {
        applySocketMessage(queryClient, message);
        if (message.type === 'notification.created') {
          void showNotification(localNotifications, message.notification);
        }
      },
    });
  }, [isAppActive, isOnline, localNotifications, queryClient]);

  return null;
}
