import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTags } from '../api/cache/invalidateTags';
import {
  scheduleReminders,
  showMissedNotifications,
} from '../api/notifications/notificationDelivery';
import { useInbox, useReminders } from '../api/notifications/notifications';
import { startNotifications, stopNotifications } from '../api/notifications/notificationSync';
import { subscribeToSessionRefusal } from '../api/session';
import { useServices } from '../context/ServicesContext';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePermission } from '../hooks/usePermission';
import type { PermissionStatus } from '../services/permission';
import { NotificationPermissionSheet } from './NotificationPermissionSheet';

function useDeviceRegistration(): void {
  const services = useServices();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed request is repeated at the next foreground or reconnection.
    if (isAppActive) startNotifications(services).catch(() => undefined);
  }, [isAppActive, isOnline, services]);

  // Without a session the reminders can no longer follow the member's events.
  useEffect(() => subscribeToSessionRefusal(() => void stopNotifications(services)), [services]);
}

function useMissedNotifications(): void {
  const { localNotifications } = useServices();
  const { data: items } = useInbox();

  useEffect(() => {
    if (items) void showMissedNotifications(localNotifications, items);
  }, [items, localNotifications]);
}

function useScheduledReminders(permission: PermissionStatus | null): void {
  const { localNotifications } = useServices();
  const { data: reminders, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useReminders();
  // A list restored from storage can be older than what the background task has scheduled since.
  const isCurrent = isSuccess && isFetchedAfterMount;

  useEffect(() => {
    if (isCurrent && permission) void scheduleReminders(localNotifications, reminders);
  }, [dataUpdatedAt, isCurrent, localNotifications, permission, reminders]);
}

function useNotificationListeners(): void {
  const { localNotifications, pushGateway } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      localNotifications.onTap(({ eventId }) => {
        if (eventId) navigation.navigate('EventDetail', { eventId });
        else navigation.navigate('Inbox');
      }),
    [localNotifications, navigation],
  );

  useEffect(
    () => pushGateway.onMessage(() => void invalidateTags(queryClient, ['notifications'])),
    [pushGateway, queryClient],
  );
}

/** Synchronizes the device's notifications with the server while a member is signed in. */
export function NotificationSync() {
  const permission = usePermission(useServices().localNotifications);
  useDeviceRegistration();
  useMissedNotifications();
  useScheduledReminders(permission.status);
  useNotificationListeners();

  return (
    <NotificationPermissionSheet
      canRequest={permission.status === 'requestable'}
      onRequest={permission.request}
    />
  );
}
