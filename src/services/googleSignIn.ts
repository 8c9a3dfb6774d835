import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

export interface GoogleSignIn {
  /** False when the build lacks a client id that this platform needs. */
  isConfigured: boolean;
  /** Opens Google's account chooser. Resolves to null when the member cancels. */
  requestIdToken(): Promise<string | null>;
}

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

export function createGoogleSignIn({ webClientId, iosClientId }: GoogleClientIds): GoogleSignIn {
  return {
    isConfigured: Boolean(webClientId && (Platform.OS !== 'ios' || iosClientId)),

    async requestIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // The server issues its own session. Google's would skip the chooser at the next sign-in.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
      return response.data.idToken;
    },
  };
}
