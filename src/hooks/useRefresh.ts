import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { showErrorToast } from '../components/Toast';
import { useTheme } from '../styles/theme';
import { useIsOnline } from './useIsOnline';

/** The `refetch` of a TanStack Query result. */
export type Refetch = (options?: { throwOnError: boolean }) => Promise<unknown>;

/** Returns RefreshControl props whose spinner follows a pull only, not background refetches. */
export function useRefresh(refetch?: Refetch): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refetch?.({ throwOnError: true }).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return {
    // A refetch that starts offline is paused and does not settle until reconnection.
    refreshing: isRefreshing && isOnline,
    onRefresh: () => void refresh(),
    tintColor: colors.brand,
    colors: [colors.brand],
    progressBackgroundColor: colors.surface,
  };
}
