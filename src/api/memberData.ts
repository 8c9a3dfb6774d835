import { Image } from 'expo-image';

import type { Services } from '../services/types';
import { clearDeletionAttempt, readDeletionAttempt } from './deletionAttempt';
import { clearNoteQueue } from './notes/noteQueue';
import { stopNotifications } from './notifications/notificationSync';
import { clearSession } from './session';

/** Removes everything that the device holds about a member except the note queue. Never rejects. */
export async function clearSessionData(services: Services): Promise<void> {
  services.imagePicker.deleteAllFiles();
  await Promise.allSettled([
    clearSession(services.tokenStore),
    stopNotifications(services),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Removes everything that the device holds about the member. Never rejects. */
export async function clearMemberData(services: Services, memberId: string): Promise<void> {
  await Promise.allSettled([clearSessionData(services), clearNoteQueue(memberId)]);
  // Last, so that the next launch can finish the removal if the app is killed during it.
  await clearDeletionAttempt().catch(() => undefined);
}

/** Call at a launch without a session, when a remaining attempt means an unfinished removal. */
export async function clearDeletedMemberData(services: Services): Promise<void> {
  const attempt = await readDeletionAttempt();
  if (attempt) await clearMemberData(services, attempt.memberId);
}
