import * as Notifications from 'expo-notifications';

import { toPermissionStatus, type PermissionSource } from './permission';
import { toPushMessage, type PushMessage } from './pushMessage';

export interface LocalNotifications extends PermissionSource {
  show(message: PushMessage): Promise<void>;
  /** Replaces a scheduled notification that has the same key. */
  schedule(message: PushMessage, dueAt: Date): Promise<void>;
  cancel(key: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  onTap(handler: (message: PushMessage) => void): () => void;
}

const CHANNEL_ID = 'default';

/** Does nothing on iOS. Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleMessage(
  { key, title, body, eventId }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true, data: eventId ? { eventId } : {} },
    trigger,
  });
}

export const expoLocalNotifications: LocalNotifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  show: (message) => scheduleMessage(message, { channelId: CHANNEL_ID }),

  schedule: (message, dueAt) =>
    scheduleMessage(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: dueAt,
      channelId: CHANNEL_ID,
    }),

  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),

  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(response.notification.request));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
