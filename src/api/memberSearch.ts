import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { MemberSummary, PageMemberSummary, SearchMemberGroupData } from './generated';
import {
  searchMemberGroupInfiniteOptions,
  searchMembersOptions,
} from './generated/@tanstack/react-query.gen';
import { SEARCH_GC_TIME_MS } from './cache/queryClient';

/** The rows per group when several groups have matches, so that the later ones stay visible. */
const COLLAPSED_ROW_COUNT = 4;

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
  collapsedRowCount: number,
): SearchGroup {
  const [expandedSearchText, setExpandedSearchText] = useState<string | null>(null);
  const cursor = firstPage?.nextCursor ?? undefined;
  const isExpanded = expandedSearchText === searchText;
  const pagesQuery = useInfiniteQuery({
    ...searchMemberGroupInfiniteOptions({
      path: { group: name },
      query: { q: searchText, cursor },
    }),
    initialPageParam: cursor ?? null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages,
    gcTime: SEARCH_GC_TIME_MS,
    enabled: isExpanded && cursor !== undefined,
    // Offline, the request fails and offers a retry instead of pausing.
    networkMode: 'always',
  });
  const laterPages = isExpanded ? (pagesQuery.data ?? []) : [];
  const pages = firstPage ? [firstPage, ...laterPages] : [];
  const members = pages.flatMap((page) => page.items);
  const rowCount = isExpanded ? members.length : collapsedRowCount;

  return {
    name,
    members: members.slice(0, rowCount),
    hasMore: members.length > rowCount || Boolean(pages.at(-1)?.nextCursor),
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
    gcTime: SEARCH_GC_TIME_MS,
    placeholderData: keepPreviousData,
  });
  const { error, isFetching, isPaused, isPlaceholderData, refetch } = searchQuery;
  // The previous results show during a request. Offline they would read as the new text's results.
  const data = isPlaceholderData && isPaused ? undefined : searchQuery.data;
  const matchedGroupCount = Object.values(data ?? {}).filter(
    ({ items }) => items.length > 0,
  ).length;
  const collapsedRowCount = matchedGroupCount > 1 ? COLLAPSED_ROW_COUNT : Infinity;

  const groups = [
    useSearchGroup('name', searchText, data?.byName, collapsedRowCount),
    useSearchGroup('company', searchText, data?.byCompany, collapsedRowCount),
    useSearchGroup('interest', searchText, data?.byInterest, collapsedRowCount),
  ];
  return { query: { data, error, isFetching, isPaused, refetch }, groups };
}
