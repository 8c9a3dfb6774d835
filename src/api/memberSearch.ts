import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { MemberSummary, SearchMemberGroupData, PageMemberSummary } from './generated';
import {
  searchMemberGroupInfiniteOptions,
  searchMembersOptions,
} from './generated/@tanstack/react-query.gen';

export interface SearchGroup {
  name: SearchMemberGroupData['path']['group'];
  members: MemberSummary[];
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadFailed: boolean;
  loadMore: () => void;
}

/** Appends the pages that the member requested to `firstPage`, which the search itself returned. */
function useSearchGroup(
  name: SearchGroup['name'],
  searchText: string,
  firstPage: PageMemberSummary | undefined,
): SearchGroup {
  const [expandedSearchText, setExpandedSearchText] = useState<string | null>(null);
  const cursor = firstPage?.nextCursor ?? undefined;
  const isExpanded = expandedSearchText === searchText && cursor !== undefined;
  const pagesQuery = useInfiniteQuery({
    ...searchMemberGroupInfiniteOptions({
      path: { group: name },
      query: { q: searchText, cursor },
    }),
    initialPageParam: cursor ?? null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages,
    enabled: isExpanded,
    // Offline, the request fails and offers a retry instead of pausing unseen.
    networkMode: 'always',
  });
  const laterPages = isExpanded ? (pagesQuery.data ?? []) : [];
  const pages = firstPage ? [firstPage, ...laterPages] : [];

  return {
    name,
    members: pages.flatMap((page) => page.items),
    hasMore: Boolean(pages.at(-1)?.nextCursor),
    isLoadingMore: pagesQuery.isLoading || pagesQuery.isFetchingNextPage,
    hasLoadFailed: pagesQuery.isError,
    loadMore: () =>
      isExpanded ? void pagesQuery.fetchNextPage() : setExpandedSearchText(searchText),
  };
}

/** Each text has its own query key, so a slow earlier response cannot replace a newer one. */
export function useMemberSearch(searchText: string) {
  const searchQuery = useQuery({
    ...searchMembersOptions({ query: { q: searchText } }),
    placeholderData: keepPreviousData,
  });
  const { error, isFetching, isPaused, isPlaceholderData, refetch } = searchQuery;
  // The previous results bridge a request in flight; offline they would pass for the answer.
  const data = isPlaceholderData && isPaused ? undefined : searchQuery.data;
  const resultsText = isPlaceholderData ? '' : searchText;

  const groups = [
    useSearchGroup('name', resultsText, data?.byName),
    useSearchGroup('company', resultsText, data?.byCompany),
    useSearchGroup('interest', resultsText, data?.byInterest),
  ];
  return { query: { data, error, isFetching, isPaused, refetch }, groups };
}
