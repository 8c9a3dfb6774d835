import type { GoogleSignIn } from '../../src/services/googleSignIn';

/** The dev server's fake verifier accepts `dev:<email>` as an ID token. */
export const fakeGoogleSignIn: GoogleSignIn = {
  isConfigured: true,
  requestIdToken: () => Promise.resolve('dev:google.member@gmail.com'),
};
