import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False in the background, and while iOS covers the app with the switcher or a system prompt. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  );
}
