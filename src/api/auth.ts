import { useMutation } from '@tanstack/react-query';

import type { GoogleSignIn } from '../services/googleSignIn';
import { getAuthHeaders } from './client';
import {
  deleteAccount,
  requestSignInCode,
  signInWithIdToken,
  signOut,
  verifySignInCode,
  type CodeSignIn,
  type SignInResult,
} from './generated';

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

export function useDeleteAccount(onDeleted: () => Promise<void>) {
  return useMutation({ mutationFn: () => deleteAccount(), onSuccess: onDeleted });
}

/** Does not wait for the server: signing out works offline, and an unused session expires. */
export function revokeSession(): void {
  signOut({ headers: getAuthHeaders() }).catch(() => undefined);
}
