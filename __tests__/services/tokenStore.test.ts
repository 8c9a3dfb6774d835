import * as SecureStore from 'expo-secure-store';

import { expoTokenStore } from '../../src/services/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a stored token is read back', async () => {
  await expoTokenStore.setToken('token');

  expect(await expoTokenStore.getToken()).toBe('token');
});

test('a cleared token reads as null', async () => {
  await expoTokenStore.setToken('token');

  await expoTokenStore.clearToken();

  expect(await expoTokenStore.getToken()).toBeNull();
});

test('the token stays readable while the phone is locked', async () => {
  await expoTokenStore.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
