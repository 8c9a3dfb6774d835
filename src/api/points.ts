import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { LeaderboardPeriod } from './generated';
import { getLeaderboardOptions, getMyProgressOptions } from './generated/@tanstack/react-query.gen';
import { invalidateTags } from './cache/invalidateTags';

export function useMyProgress() {
  return useQuery(getMyProgressOptions());
}

export function useRefreshProgress() {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['me', 'points']);
}

export function useLeaderboard(period: LeaderboardPeriod) {
  return useQuery(getLeaderboardOptions({ query: { period } }));
}
