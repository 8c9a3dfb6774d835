import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

// The background task reads the token while the phone is locked.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const expoTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
