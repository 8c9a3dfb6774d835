import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

/** The OpenAPI tag of each router. The generated query keys carry their operation's tags. */
export type ApiTag =
  | 'attendees'
  | 'blocks'
  | 'config'
  | 'events'
  | 'me'
  | 'members'
  | 'notifications'
  | 'organizer'
  | 'photos'
  | 'points'
  | 'saved'
  | 'suggestions';

export function hasAnyTag(queryKey: QueryKey, tags: ApiTag[]): boolean {
  const [operation] = queryKey as [{ tags?: string[] }];
  return tags.some((tag) => operation.tags?.includes(tag));
}

export function createTagFilter(tags: ApiTag[]): QueryFilters {
  return { predicate: ({ queryKey }) => hasAnyTag(queryKey, tags) };
}

export function invalidateTags(queryClient: QueryClient, tags: ApiTag[]): Promise<void> {
  return queryClient.invalidateQueries(createTagFilter(tags));
}
