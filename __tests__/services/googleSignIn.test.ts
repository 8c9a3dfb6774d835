import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleSignIn } from '../../src/services/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web-id', iosClientId: 'ios-id' };

function requestIdToken(response: object) {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response as SignInResponse);
  return createGoogleSignIn(CLIENT_IDS).requestIdToken();
}

test('a build without a web client id is not configured', () => {
  const googleSignIn = createGoogleSignIn({ ...CLIENT_IDS, webClientId: undefined });

  expect(googleSignIn.isConfigured).toBe(false);
});

test('only iOS needs the iOS client id', () => {
  const googleSignIn = createGoogleSignIn({ ...CLIENT_IDS, iosClientId: undefined });

  expect(googleSignIn.isConfigured).toBe(Platform.OS === 'android');
});

test('a chosen account gives the ID token for our client ids', async () => {
  const idToken = await requestIdToken({ type: 'success', data: { idToken: 'id-token' } });

  expect(idToken).toBe('id-token');
  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test("Google's own session is not kept", async () => {
  await requestIdToken({ type: 'success', data: { idToken: 'id-token' } });

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('cancelling gives null', async () => {
  expect(await requestIdToken({ type: 'cancelled', data: null })).toBeNull();
});

test('a response without an ID token rejects', async () => {
  await expect(requestIdToken({ type: 'success', data: { idToken: null } })).rejects.toThrow(
    'check webClientId',
  );
});
