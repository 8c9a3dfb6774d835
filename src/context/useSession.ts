import { useCallback, useEffect, useState } from 'react';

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

  useEffect(() => {
    void restoreSession(tokenStore)
      // An unreadable store leaves signing in again as the only way forward.
      .catch(() => null)
      .then((storedMember) => setState({ ...SIGNED_OUT, storedMember }));
  }, [tokenStore]);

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
