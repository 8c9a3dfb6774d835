import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to `state` and calls the listeners that are still subscribed. */
export function setAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = state;
  act(() => listeners.forEach((listener) => listener(state)));
}
