import { useMutation } from '@tanstack/react-query';

import type { GoogleSignIn } from '../services/googleSignIn';
import { getAuthHeaders } from './client';
import { storeDeletionAttempt } from './deletionAttempt';
import {
  deleteAccount,
  getMe,
  requestSignInCode,
  signInWithIdToken,
  signOut,
  verifySignInCode,
  type CodeSignIn,
  type SignInResult,
} from './generated';
import { getSessionRefusal, readSessionMember } from './session';

type StartSession = (result: SignInResult) => Promise<void>;

export function useRequestSignInCode() {
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ body: { email } }) });
}

export function useVerifySignInCode(startSession: StartSession) {
  return useMutation({
    mutationFn: (body: CodeSignIn) => verifySignInCode({ body }),
    onSuccess: ({ data }) => startSession(data),
  });
}

export function useSignInWithGoogle(googleSignIn: GoogleSignIn, startSession: StartSession) {
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken === null) return;
      const { data } = await signInWithIdToken({ body: { idToken } });
      await startSession(data);
    },
  });
}

/** Rejects unless the server recognizes the token. A suspended member's token counts. */
async function verifySession(): Promise<void> {
  try {
    await getMe();
  } catch (error) {
    if (getSessionRefusal(error) !== 'suspended') throw error;
  }
}

async function requestDeletion(): Promise<void> {
  // Once the attempt is stored, a 401 counts as a deletion, so an earlier expiry must show first.
  await verifySession();
  const member = await readSessionMember();
  if (member) await storeDeletionAttempt(member.id);
  await deleteAccount();
}

export function useDeleteAccount(onDeleted: () => Promise<void>) {
  return useMutation({ mutationFn: requestDeletion, onSuccess: onDeleted });
}

/** Does not wait for the server: signing out works offline, and an unused session expires. */
export function revokeSession(): void {
  signOut({ headers: getAuthHeaders() }).catch(() => undefined);
}
