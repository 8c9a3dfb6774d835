import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../../services/types';
import { getAuthHeaders } from '../client';
import { listNotifications, listReminders, registerDeviceToken } from '../generated';
import { scheduleReminders, showMissedNotifications } from './notificationDelivery';
import { clearDeliveryState } from './deliveryState';
import { getSessionRefusal, restoreSession } from '../session';

/** Repeating the call is harmless. It rejects when the server cannot be reached. */
export async function startNotifications({
  pushGateway,
  backgroundRefresh,
}: Services): Promise<void> {
  const token = (await pushGateway.getToken()) ?? randomUUID();
  await pushGateway.register(token);
  await Promise.all([
    backgroundRefresh.enable(),
    registerDeviceToken({ body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' } }),
  ]);
}

/** Never rejects. The server removes the device token itself, together with the session. */
export async function stopNotifications({
  pushGateway,
  backgroundRefresh,
}: Services): Promise<void> {
  await Promise.allSettled([
    // clearDeliveryState waits for scheduling that is in progress, which `unregister` must follow.
    clearDeliveryState().finally(() => pushGateway.unregister()),
    backgroundRefresh.disable(),
  ]);
}

/** The background task. It can run without React, so it restores the session itself. */
export async function syncNotificationsInBackground(services: Services): Promise<void> {
  if (!(await restoreSession(services.tokenStore))) return;
  const { Authorization: authorization } = getAuthHeaders();
  // The member may open the app and sign out during the requests.
  const hasSessionEnded = () => getAuthHeaders().Authorization !== authorization;
  try {
    const [inbox, reminders] = await Promise.all([listNotifications(), listReminders()]);
    if (hasSessionEnded()) return;
    await showMissedNotifications(services.localNotifications, inbox.data.items);
    await scheduleReminders(services.localNotifications, reminders.data.items);
  } catch (error) {
    if (!getSessionRefusal(error)) throw error;
    if (!hasSessionEnded()) await stopNotifications(services);
  }
}
