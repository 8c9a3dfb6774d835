import type { NotificationRequest } from 'expo-notifications';

export interface PushMessage {
  /** Shared by the server's notification and the reminder that the device schedules for it. */
  key: string;
  title: string;
  body: string;
  eventId: string | null;
}

export function toPushMessage({ identifier, content }: NotificationRequest): PushMessage {
  const eventId = content.data?.eventId;
  return {
    key: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    eventId: typeof eventId === 'string' ? eventId : null,
  };
}
