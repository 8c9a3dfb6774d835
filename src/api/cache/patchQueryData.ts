import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Changes a cached response, if there is one. It keeps its age, since the rest is no fresher. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  applyChange: (data: Data) => Data,
): void {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, (data) => data && applyChange(data), { updatedAt });
}
