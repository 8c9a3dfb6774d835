import { revokeSession } from '../api/auth';
import { hideToast } from '../components/Toast';
import { useAuth } from '../context/AuthContext';

export function useSignOut(): () => void {
  const { endSession } = useAuth();

  return () => {
    // A toast's Undo or Retry would act for a member who is no longer signed in.
    hideToast();
    revokeSession();
    void endSession();
  };
}
