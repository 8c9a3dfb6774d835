import { Image } from 'expo-image';

import { revokeSession } from '../api/auth';
import { clearNoteQueue } from '../api/notes/noteQueue';
import { stopNotifications } from '../api/notifications/notificationSync';
import { useAuth, useCurrentMember } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';

/** Returns a function that ends the session and removes everything the device holds about the member. */
export function useClearMemberData(): () => Promise<void> {
  const services = useServices();
  const { endSession } = useAuth();
  const member = useCurrentMember();

  return async () => {
    await endSession();
    await Promise.allSettled([
      stopNotifications(services),
      clearNoteQueue(member.id),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  };
}

export function useSignOut(): () => void {
  const clearMemberData = useClearMemberData();

  return () => {
    revokeSession();
    void clearMemberData();
  };
}
