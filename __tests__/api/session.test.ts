import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreSession, storeSession } from '../../src/api/session';
import { createFakeServices } from '../../test/fakeServices';
import { buildMe } from '../../test/fixtures/me';

describe("a sign-in over another member's stored session leaves no mixed session", () => {
  const { tokenStore } = createFakeServices();

  async function failSecondSignIn() {
    const session = { token: 'priya-token', member: buildMe({ id: 'member-priya' }) };
    await expect(storeSession(tokenStore, session)).rejects.toThrow();
  }

  beforeEach(() => storeSession(tokenStore, { token: 'alex-token', member: buildMe() }));

  test('when the token cannot be stored', async () => {
    tokenStore.setToken.mockRejectedValueOnce(new Error('Keychain unavailable'));

    await failSecondSignIn();

    expect(await restoreSession(tokenStore)).toBeNull();
  });

  test('when the member cannot be stored', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await failSecondSignIn();

    expect(await restoreSession(tokenStore)).toBeNull();
  });
});
