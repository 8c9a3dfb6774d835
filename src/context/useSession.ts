import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Me, SignInResult } from '../api/generated';
import {
  clearSession,
  restoreSession,
  storeSession,
  subscribeToSessionRefusal,
} from '../api/session';
import { useServices } from './ServicesContext';

export interface SessionState {
  storedMember: Me | null;
  expiredEmail: string | null;
  isSuspended: boolean;
}

const SIGNED_OUT: SessionState = { storedMember: null, expiredEmail: null, isSuspended: false };

/** Owns the stored session. `state` is null until storage has been read. */
export function useSession() {
  const { tokenStore } = useServices();
  const [state, setState] = useState<SessionState | null>(null);
  const isRestored = state !== null;

  useEffect(() => {
    if (isRestored) return;
    const setStoredMember = (storedMember: Me | null) =>
      setState((current) => current ?? { ...SIGNED_OUT, storedMember });
    const readSession = () =>
      restoreSession(tokenStore).then(setStoredMember, () => {
        // The system can launch the app in the background while the keychain is locked. That read
        // is repeated in the foreground, where a failure requires a new sign-in.
        if (AppState.currentState === 'active') setStoredMember(null);
      });
    void readSession();
    const subscription = AppState.addEventListener('change', () => void readSession());
    return () => subscription.remove();
  }, [isRestored, tokenStore]);

  const startSession = useCallback(
    async (result: SignInResult) => {
      await storeSession(tokenStore, result);
      setState({ ...SIGNED_OUT, storedMember: result.member });
    },
    [tokenStore],
  );

  const closeSession = useCallback(
    async (expiredEmail: string | null) => {
      setState({ ...SIGNED_OUT, expiredEmail });
      await clearSession(tokenStore);
    },
    [tokenStore],
  );

  const endSession = useCallback(() => closeSession(null), [closeSession]);

  const setIsSuspended = useCallback((isSuspended: boolean) => {
    setState((current) =>
      current && current.isSuspended !== isSuspended ? { ...current, isSuspended } : current,
    );
  }, []);

  useEffect(
    () =>
      subscribeToSessionRefusal((refusal) => {
        if (refusal === 'suspended') setIsSuspended(true);
        else void closeSession(state?.storedMember?.email ?? null);
      }),
    [closeSession, setIsSuspended, state],
  );

  return { state, startSession, endSession, setIsSuspended };
}
