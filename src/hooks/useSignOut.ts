import { revokeSession } from '../api/auth';
import { useAuth } from '../context/AuthContext';

/** Returns a function that ends the session and removes everything the device holds about the member. */
export function useClearMemberData(): () => Promise<void> {
  return useAuth().endSession;
}

export function useSignOut(): () => void {
  const { endSession } = useAuth();

  return () => {
    revokeSession();
    void endSession();
  };
}
