import { createContext, use } from 'react';

import type { Me, SignInResult } from '../api/generated';

/** Selects the set of screens that the navigator offers. */
export type AuthStage = 'signedOut' | 'expired' | 'suspended' | 'profileSetup' | 'active';

export interface Auth {
  stage: AuthStage;
  /** The session's member, or null without a session. */
  member: Me | null;
  /** The address of the session that expired, while `stage` is `expired`. */
  expiredEmail: string | null;
  startSession(result: SignInResult): Promise<void>;
  /** Removes everything that the device holds about the member, unsynced notes included. */
  endSession(): Promise<void>;
}

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth requires an AuthContext provider');
  return auth;
}

export function useCurrentMember(): Me {
  const { member } = useAuth();
  if (!member) throw new Error('useCurrentMember requires a session');
  return member;
}
