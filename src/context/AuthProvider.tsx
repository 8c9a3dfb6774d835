import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { clearFailedDeletionAttempt } from '../api/deletionAttempt';
import type { Me } from '../api/generated';
import { useMe } from '../api/me';
import { storeSessionMember } from '../api/session';
import { AuthContext, type AuthStage } from './AuthContext';
import { QueryProvider } from './QueryProvider';
import { useServices } from './ServicesContext';
import { useSession, type SessionState } from './useSession';

type MemberProviderProps = PropsWithChildren<
  ReturnType<typeof useSession> & { state: SessionState }
>;

function getStage({ isSuspended, expiredEmail }: SessionState, member: Me | null): AuthStage {
  if (isSuspended) return 'suspended';
  if (!member) return expiredEmail ? 'expired' : 'signedOut';
  return member.isProfileComplete ? 'active' : 'profileSetup';
}

function MemberProvider({
  state,
  startSession,
  endSession,
  setIsSuspended,
  children,
}: MemberProviderProps) {
  const { data: member = null, dataUpdatedAt } = useMe(state.storedMember);

  useEffect(() => {
    if (member) void storeSessionMember(member);
  }, [member]);

  // The server returns the member only while the account exists and is not suspended.
  useEffect(() => {
    if (dataUpdatedAt === 0) return;
    setIsSuspended(false);
    void clearFailedDeletionAttempt(dataUpdatedAt);
  }, [dataUpdatedAt, setIsSuspended]);

  const auth = useMemo(
    () => ({
      stage: getStage(state, member),
      member,
      expiredEmail: state.expiredEmail,
      startSession,
      endSession,
    }),
    [state, member, startSession, endSession],
  );

  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function AuthProvider({ children }: PropsWithChildren) {
  const { imagePicker } = useServices();
  const { state, ...actions } = useSession();

  // Uploads do not survive a restart, so every file from an earlier run is unused.
  useEffect(() => imagePicker.deleteAllFiles(), [imagePicker]);

  if (!state) return null;

  // The key gives each member a query cache and a navigation history of their own.
  return (
    <QueryProvider key={state.storedMember?.id} memberId={state.storedMember?.id}>
      <MemberProvider state={state} {...actions}>
        {children}
      </MemberProvider>
    </QueryProvider>
  );
}
