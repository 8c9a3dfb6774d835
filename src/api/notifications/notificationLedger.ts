import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../../utils/serialQueue';

/** What this device has shown and will show, so that no notification appears twice. */
export interface NotificationLedger {
  /** False until the inbox has been fetched once on this device. */
  hasFetchedInbox: boolean;
  hasAskedForPermission: boolean;
  shownKeys: string[];
  /** The due time of each scheduled reminder, in epoch milliseconds. */
  dueTimesByKey: Record<string, number>;
}

const STORAGE_KEY = 'notificationLedger';
const MAX_SHOWN_KEY_COUNT = 300;

// The socket, the foreground sync and the background task can all update the ledger at once.
const enqueue = createSerialQueue();

async function readLedger(): Promise<NotificationLedger> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) return JSON.parse(json) as NotificationLedger;
  return { hasFetchedInbox: false, hasAskedForPermission: false, shownKeys: [], dueTimesByKey: {} };
}

/** Stores the changes that `update` makes to the ledger, also when it rejects part-way. */
export function updateLedger<Result>(
  update: (ledger: NotificationLedger) => Promise<Result>,
): Promise<Result> {
  return enqueue(async () => {
    const ledger = await readLedger();
    try {
      return await update(ledger);
    } finally {
      const shownKeys = ledger.shownKeys.slice(-MAX_SHOWN_KEY_COUNT);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...ledger, shownKeys }));
    }
  });
}

/** Resolves to true for the first call only. */
export function claimPermissionPrompt(): Promise<boolean> {
  return updateLedger(async (ledger) => {
    const isFirstPrompt = !ledger.hasAskedForPermission;
    ledger.hasAskedForPermission = true;
    return isFirstPrompt;
  });
}

export function clearLedger(): Promise<void> {
  return enqueue(() => AsyncStorage.removeItem(STORAGE_KEY));
}
