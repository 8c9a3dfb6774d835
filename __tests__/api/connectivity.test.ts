import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { buildApiUrl } from '../../src/api/client';
import { trackConnectivity } from '../../src/api/connectivity';

test('reachability is probed on our own server only', () => {
  trackConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: buildApiUrl('/health'),
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j means online: %s', (state, expectedIsOnline) => {
  trackConnectivity();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;

  listener(state as NetInfoState);

  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});
