import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * A `DELETE /me` that may have reached the server. The server refuses a deleted member's token
 * exactly as it refuses an expired one, so only this record tells the two apart.
 */
interface DeletionAttempt {
  memberId: string;
  /** Epoch milliseconds. */
  sentAt: number;
}

const STORAGE_KEY = 'deletionAttempt';
/** The server can still commit a deletion after the request has timed out on the device. */
const MAX_DELETION_DURATION_MS = 5 * 60_000;

/** Never rejects: full or failing storage must not prevent a deletion. */
export function storeDeletionAttempt(memberId: string): Promise<void> {
  const attempt: DeletionAttempt = { memberId, sentAt: Date.now() };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(attempt)).catch(() => undefined);
}

/** Resolves to null also when storage is unreadable, which keeps the note queue. */
export async function readDeletionAttempt(): Promise<DeletionAttempt | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return json ? (JSON.parse(json) as DeletionAttempt) : null;
}

export function clearDeletionAttempt(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Removes an attempt that must have failed, because the account existed at `accountSeenAt`. */
export async function clearFailedDeletionAttempt(accountSeenAt: number): Promise<void> {
  const attempt = await readDeletionAttempt();
  if (attempt && accountSeenAt - attempt.sentAt > MAX_DELETION_DURATION_MS) {
    await clearDeletionAttempt();
  }
}
