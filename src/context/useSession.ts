import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { readDeletionAttempt } from '../api/deletionAttempt';
import type { Me, SignInResult } from '../api/generated';
import { clearDeletedMemberData, clearMemberData, clearSessionData } from '../api/memberData';
import { restoreSession, storeSession, subscribeToSessionRefusal } from '../api/session';
import { useServices } from './ServicesContext';

export interface SessionState {
  storedMember: Me | null;
  expiredEmail: string | null;
  isSuspended: boolean;
}

const SIGNED_OUT: SessionState = { storedMember: null, expiredEmail: null, isSuspended: false };

/** Owns the stored session. `state` is null until storage has been read. */
export function useSession() {
  const services = useServices();
  const [state, setState] = useState<SessionState | null>(null);
  const isRestored = state !== null;
  const member = state?.storedMember;

  useEffect(() => {
    if (isRestored) return;
    const setStoredMember = (storedMember: Me | null) =>
      setState((current) => current ?? { ...SIGNED_OUT, storedMember });

    async function readSession() {
      try {
        const storedMember = await restoreSession(services.tokenStore);
        if (!storedMember) await clearDeletedMemberData(services);
        setStoredMember(storedMember);
      } catch {
        // The system can launch the app in the background while the keychain is locked. That read
        // is repeated in the foreground, where a failure requires a new sign-in.
        if (AppState.currentState === 'active') setStoredMember(null);
      }
    }

    void readSession();
    const subscription = AppState.addEventListener('change', () => void readSession());
    return () => subscription.remove();
  }, [isRestored, services]);

  const startSession = useCallback(
    async (result: SignInResult) => {
      await storeSession(services.tokenStore, result);
      setState({ ...SIGNED_OUT, storedMember: result.member });
    },
    [services],
  );

  const endSession = useCallback(async () => {
    setState(SIGNED_OUT);
    if (member) await clearMemberData(services, member.id);
  }, [member, services]);

  const handleInvalidToken = useCallback(async () => {
    if (!member) return;
    const isDeleted = (await readDeletionAttempt())?.memberId === member.id;
    if (isDeleted) {
      await endSession();
    } else {
      setState({ ...SIGNED_OUT, expiredEmail: member.email });
      await clearSessionData(services);
    }
  }, [endSession, member, services]);

  const setIsSuspended = useCallback((isSuspended: boolean) => {
    setState((current) =>
      current && current.isSuspended !== isSuspended ? { ...current, isSuspended } : current,
    );
  }, []);

  useEffect(
    () =>
      subscribeToSessionRefusal((refusal) => {
        if (refusal === 'suspended') setIsSuspended(true);
        else void handleInvalidToken();
      }),
    [handleInvalidToken, setIsSuspended],
  );

  return { state, startSession, endSession, setIsSuspended };
}
