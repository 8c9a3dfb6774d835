import { useCallback, useEffect, useState } from 'react';

import type { Me, SignInResult } from '../api/generated';
import { createQueryPersistence } from '../api/queryPersistence';
import {
  clearSession,
  restoreSession,
  storeSession,
  subscribeToSessionRefusal,
} from '../api/session';
import { useServices } from './ServicesContext';

export interface SessionState {
  storedMember: Me | null;
  persistence: ReturnType<typeof createQueryPersistence> | null;
  expiredEmail: string | null;
  isSuspended: boolean;
}

function createSessionState(storedMember: Me | null): SessionState {
  const persistence = storedMember && createQueryPersistence(storedMember.id);
  return { storedMember, persistence, expiredEmail: null, isSuspended: false };
}

/** Owns the stored session. `state` is null until storage has been read. */
export function useSession() {
  const { tokenStore } = useServices();
  const [state, setState] = useState<SessionState | null>(null);

  useEffect(() => {
    void restoreSession(tokenStore)
      // An unreadable store leaves signing in again as the only way forward.
      .catch(() => null)
      .then((member) => setState(createSessionState(member)));
  }, [tokenStore]);

  const startSession = useCallback(
    async (result: SignInResult) => {
      await storeSession(tokenStore, result);
      setState(createSessionState(result.member));
    },
    [tokenStore],
  );

  const closeSession = useCallback(
    async (expiredEmail: string | null) => {
      setState({ ...createSessionState(null), expiredEmail });
      await Promise.all([clearSession(tokenStore), state?.persistence?.destroy()]);
    },
    [state, tokenStore],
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
