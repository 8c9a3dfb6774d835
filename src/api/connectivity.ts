import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { buildApiUrl } from './client';

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function trackConnectivity(): void {
  // By default NetInfo probes a Google URL, and Android reports the result of its own probe.
  NetInfo.configure({
    reachabilityUrl: buildApiUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both are null until known; requests must not wait for the first probe.
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
