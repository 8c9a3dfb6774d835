import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../../utils/serialQueue';

/** What this device has shown and will show, so that no notification appears twice. */
export interface DeliveryState {
  /** False until the inbox has been fetched once on this device. */
  hasFetchedInbox: boolean;
  hasAskedForPermission: boolean;
  shownKeys: string[];
  /** The due time of each scheduled reminder, in epoch milliseconds. */
  dueTimesByKey: Record<string, number>;
}

const STORAGE_KEY = 'notificationDeliveryState';
const MAX_SHOWN_KEY_COUNT = 300;

// The socket, the foreground sync and the background task can all update the state at once.
const enqueue = createSerialQueue();

async function readDeliveryState(): Promise<DeliveryState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) return JSON.parse(json) as DeliveryState;
  return { hasFetchedInbox: false, hasAskedForPermission: false, shownKeys: [], dueTimesByKey: {} };
}

/** Stores the changes that `update` makes to the state, also when it rejects part-way. */
export function updateDeliveryState<Result>(
  update: (state: DeliveryState) => Promise<Result>,
): Promise<Result> {
  return enqueue(async () => {
    const state = await readDeliveryState();
    try {
      return await update(state);
    } finally {
      const shownKeys = state.shownKeys.slice(-MAX_SHOWN_KEY_COUNT);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, shownKeys }));
    }
  });
}

/** Resolves to true for the first call only. */
export function claimPermissionPrompt(): Promise<boolean> {
  return updateDeliveryState(async (state) => {
    const isFirstPrompt = !state.hasAskedForPermission;
    state.hasAskedForPermission = true;
    return isFirstPrompt;
  });
}

export function clearDeliveryState(): Promise<void> {
  return enqueue(() => AsyncStorage.removeItem(STORAGE_KEY));
}
