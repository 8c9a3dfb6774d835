import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosError } from 'axios';

import type { TokenStore } from '../services/tokenStore';
import { getAuthHeaders, httpClient, setSessionToken } from './client';
import { getErrorCode } from './errors';
import type { Me, SignInResult } from './generated';
import { clearPersistedQueries } from './cache/queryPersistence';

const MEMBER_KEY = 'sessionMember';

type SessionRefusal = 'expired' | 'suspended';

/** Reads the error's code, because a proxy can also answer with 401 or 403. */
export function getSessionRefusal(error: unknown): SessionRefusal | null {
  const code = getErrorCode(error);
  if (code === 'unauthenticated') return 'expired';
  return code === 'account_suspended' ? 'suspended' : null;
}

export async function readSessionMember(): Promise<Me | null> {
  const json = await AsyncStorage.getItem(MEMBER_KEY);
  return json ? (JSON.parse(json) as Me) : null;
}

/** Authenticates the API client from storage. Resolves to the member, or null when signed out. */
export async function restoreSession(tokenStore: TokenStore): Promise<Me | null> {
  const [token, member] = await Promise.all([tokenStore.getToken(), readSessionMember()]);
  // The iOS keychain persists after an uninstall, so a token alone is not a session.
  if (!token || !member) return null;
  setSessionToken(token);
  return member;
}

export function storeSessionMember(member: Me): Promise<void> {
  return AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(member));
}

export async function storeSession(
  tokenStore: TokenStore,
  { token, member }: SignInResult,
): Promise<void> {
  // In this order, a failed write cannot pair one member's token with another's cache and notes.
  await AsyncStorage.removeItem(MEMBER_KEY);
  await tokenStore.setToken(token);
  await storeSessionMember(member);
  setSessionToken(token);
}

/** Never rejects: without either the token or the member, no session can be restored. */
export async function clearSession(tokenStore: TokenStore): Promise<void> {
  setSessionToken(null);
  await Promise.allSettled([
    tokenStore.clearToken(),
    AsyncStorage.removeItem(MEMBER_KEY),
    clearPersistedQueries(),
  ]);
}

/** Calls `listener` when the server refuses the current session. Returns the unsubscribe function. */
export function subscribeToSessionRefusal(listener: (refusal: SessionRefusal) => void): () => void {
  const interceptorId = httpClient.interceptors.response.use(null, (error: AxiosError) => {
    const sentAuthorization = error.config?.headers.Authorization;
    const refusal = getSessionRefusal(error);
    // A late response to an earlier session does not apply to the current one.
    const isCurrentSession = sentAuthorization === getAuthHeaders().Authorization;
    // Only a suspension applies without a token, as the response to a sign-in.
    const isApplicable = refusal === 'suspended' || sentAuthorization !== undefined;
    if (refusal && isCurrentSession && isApplicable) listener(refusal);
    throw error;
  });
  return () => httpClient.interceptors.response.eject(interceptorId);
}
