import type { LocalNotifications } from '../../services/localNotifications';
import type { PushMessage } from '../../services/pushMessage';
import type { InboxNotification, Reminder } from '../generated';
import { updateDeliveryState, type DeliveryState } from './deliveryState';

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
function recordFiredReminders(state: DeliveryState): void {
  for (const [key, dueTime] of Object.entries(state.dueTimesByKey)) {
    if (dueTime > Date.now()) continue;
    state.shownKeys.push(key);
    delete state.dueTimesByKey[key];
  }
}

async function cancelReminder(
  notifications: LocalNotifications,
  state: DeliveryState,
  key: string,
): Promise<void> {
  await notifications.cancel(key);
  delete state.dueTimesByKey[key];
}

async function showUnlessShown(
  notifications: LocalNotifications,
  state: DeliveryState,
  item: InboxNotification,
): Promise<void> {
  recordFiredReminders(state);
  if (state.shownKeys.includes(item.key)) return;
  // The server's reminder arrives first when the phone's clock is behind.
  if (item.key in state.dueTimesByKey) await cancelReminder(notifications, state, item.key);
  if (await isPermissionGranted(notifications)) await notifications.show(toMessage(item));
  state.shownKeys.push(item.key);
}

function isRecentAndUnread({ kind, createdAt, isRead }: InboxNotification): boolean {
  const maxAgeMs = kind === 'reminder' ? MAX_MISSED_REMINDER_AGE_MS : MAX_MISSED_AGE_MS;
  return !isRead && Date.now() - Date.parse(createdAt) <= maxAgeMs;
}

export function showNotification(
  notifications: LocalNotifications,
  item: InboxNotification,
): Promise<void> {
  return updateDeliveryState((state) => showUnlessShown(notifications, state, item));
}

/** `items` is newest first. What arrived before this device signed in stays in the inbox only. */
export function showMissedNotifications(
  notifications: LocalNotifications,
  items: InboxNotification[],
): Promise<void> {
  return updateDeliveryState(async (state) => {
    const missedItems = items.filter(isRecentAndUnread).reverse();
    if (!state.hasFetchedInbox) state.shownKeys.push(...missedItems.map(({ key }) => key));
    state.hasFetchedInbox = true;
    for (const item of missedItems) await showUnlessShown(notifications, state, item);
  });
}

/** Makes the device's schedule match `reminders`, which is soonest first. */
export function scheduleReminders(
  notifications: LocalNotifications,
  reminders: Reminder[],
): Promise<void> {
  return updateDeliveryState(async (state) => {
    recordFiredReminders(state);
    const maxCount = (await isPermissionGranted(notifications)) ? MAX_SCHEDULED_COUNT : 0;
    const pending = reminders
      .filter(({ key }) => !state.shownKeys.includes(key))
      .slice(0, maxCount);

    for (const key of Object.keys(state.dueTimesByKey)) {
      const isPending = pending.some((reminder) => reminder.key === key);
      if (!isPending) await cancelReminder(notifications, state, key);
    }
    // Scheduling a key again replaces it, which applies a changed title.
    for (const reminder of pending) {
      const dueTime = Date.parse(reminder.dueAt);
      if (dueTime - Date.now() < MIN_LEAD_TIME_MS) continue;
      await notifications.schedule(toMessage(reminder), new Date(dueTime));
      state.dueTimesByKey[reminder.key] = dueTime;
    }
  });
}
