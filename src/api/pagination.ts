import type { InfiniteData } from '@tanstack/react-query';

/** Spread into the generated infinite options of a route that returns `{items, nextCursor}`. */
export const cursorPagination = {
  // The server reads an empty cursor as the first page.
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function selectItems<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}
