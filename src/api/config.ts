import { useQuery } from '@tanstack/react-query';

import { getConfigOptions } from './generated/@tanstack/react-query.gen';

const CONFIG_STALE_TIME_MS = 60 * 60_000;

export function useConfig() {
  return useQuery({ ...getConfigOptions(), staleTime: CONFIG_STALE_TIME_MS });
}
