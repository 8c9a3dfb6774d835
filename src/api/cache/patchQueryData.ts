import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { getErrorStatus } from '../errors';

/** Changes a cached response, if there is one. It keeps its age, since the rest is no fresher. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  applyChange: (data: Data) => Data,
): void {
  const { dataUpdatedAt: updatedAt, error } = queryClient.getQueryState(queryKey) ?? {};
  // Setting data clears the error, which would show again what the server no longer has.
  if (getErrorStatus(error) === 404) return;
  queryClient.setQueryData<Data>(queryKey, (data) => data && applyChange(data), { updatedAt });
}
