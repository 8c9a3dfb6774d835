import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionSource, PermissionStatus } from '../services/permission';

/** `status` is null until the system answers, and follows changes made in the system settings. */
export function usePermission(source: PermissionSource) {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void source.getPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void source.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [source]);

  const request = useCallback(async () => setStatus(await source.requestPermission()), [source]);

  return { status, request };
}
