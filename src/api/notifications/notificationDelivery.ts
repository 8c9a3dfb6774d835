import type { LocalNotifications } from '../../services/localNotifications';
import type { PushMessage } from '../../services/pushMessage';
import type { InboxNotification, Reminder } from '../generated';
import { updateLedger, type NotificationLedger } from './notificationLedger';

const HOUR_MS = 3_600_000;
/** The last reminder is due two hours before the start, and none may appear after the start. */
const MAX_MISSED_REMINDER_AGE_MS = HOUR_MS;
const MAX_MISSED_AGE_MS = 72 * HOUR_MS;
/** iOS keeps 64 scheduled notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** iOS rejects a trigger that is in the past by the time it is added. */
const MIN_LEAD_TIME_MS = 5_000;

function toMessage({ key, title, body, eventId }: InboxNotification | Reminder): PushMessage {
  return { key, title, body, eventId };
}

async function isPermissionGranted(notifications: LocalNotifications): Promise<boolean> {
  return (await notifications.getPermission()) === 'granted';
}

/** The system has presented every reminder whose time has passed. */
function recordFiredReminders(ledger: NotificationLedger): void {
  for (const [key, dueTime] of Object.entries(ledger.dueTimesByKey)) {
    if (dueTime > Date.now()) continue;
    ledger.shownKeys.push(key);
    delete ledger.dueTimesByKey[key];
  }
}

async function cancelReminder(
  notifications: LocalNotifications,
  ledger: NotificationLedger,
  key: string,
): Promise<void> {
  await notifications.cancel(key);
  delete ledger.dueTimesByKey[key];
}

async function showOnce(
  notifications: LocalNotifications,
  ledger: NotificationLedger,
  item: InboxNotification,
): Promise<void> {
  recordFiredReminders(ledger);
  if (ledger.shownKeys.includes(item.key)) return;
  // The server's reminder arrives first when the phone's clock is behind.
  if (item.key in ledger.dueTimesByKey) await cancelReminder(notifications, ledger, item.key);
  if (await isPermissionGranted(notifications)) await notifications.show(toMessage(item));
  ledger.shownKeys.push(item.key);
}

function isRecentAndUnread({ kind, createdAt, isRead }: InboxNotification): boolean {
  const maxAgeMs = kind === 'reminder' ? MAX_MISSED_REMINDER_AGE_MS : MAX_MISSED_AGE_MS;
  return !isRead && Date.now() - Date.parse(createdAt) <= maxAgeMs;
}

export function showNotification(
  notifications: LocalNotifications,
  item: InboxNotification,
): Promise<void> {
  return updateLedger((ledger) => showOnce(notifications, ledger, item));
}

/** `items` is newest first. What arrived before this device signed in stays in the inbox only. */
export function showMissedNotifications(
  notifications: LocalNotifications,
  items: InboxNotification[],
): Promise<void> {
  return updateLedger(async (ledger) => {
    const missedItems = items.filter(isRecentAndUnread).reverse();
    if (!ledger.hasFetchedInbox) ledger.shownKeys.push(...missedItems.map(({ key }) => key));
    ledger.hasFetchedInbox = true;
    for (const item of missedItems) await showOnce(notifications, ledger, item);
  });
}

/** Makes the device's schedule match `reminders`, which is soonest first. */
export function scheduleReminders(
  notifications: LocalNotifications,
  reminders: Reminder[],
): Promise<void> {
  return updateLedger(async (ledger) => {
    recordFiredReminders(ledger);
    const limit = (await isPermissionGranted(notifications)) ? MAX_SCHEDULED_COUNT : 0;
    const pending = reminders.filter(({ key }) => !ledger.shownKeys.includes(key)).slice(0, limit);

    for (const key of Object.keys(ledger.dueTimesByKey)) {
      const isPending = pending.some((reminder) => reminder.key === key);
      if (!isPending) await cancelReminder(notifications, ledger, key);
    }
    // Scheduling a key again replaces it, which picks up a renamed event.
    for (const reminder of pending) {
      const dueTime = Date.parse(reminder.dueAt);
      if (dueTime - Date.now() < MIN_LEAD_TIME_MS) continue;
      await notifications.schedule(toMessage(reminder), new Date(dueTime));
      ledger.dueTimesByKey[reminder.key] = dueTime;
    }
  });
}
