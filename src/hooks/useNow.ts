import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time, updated every minute and when the app state changes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const interval = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
