import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { blockMember, unblockMember } from './generated';
import { listBlockedMembersInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { createTagFilter, invalidateTags, type ApiTag } from './cache/invalidateTags';
import type { NoteQueue } from './notes/noteQueue';
import { cursorPagination, selectItems } from './pagination';
import { evictSavedPerson } from './savedPeopleCache';

const VISIBILITY_TAGS: ApiTag[] = ['attendees', 'members', 'photos', 'points', 'suggestions'];

function refreshVisibleMembers(queryClient: QueryClient): void {
  // A closed screen would show its cached list, blocked member included, while it refetches.
  queryClient.removeQueries({ ...createTagFilter(VISIBILITY_TAGS), type: 'inactive' });
  void invalidateTags(queryClient, [...VISIBILITY_TAGS, 'events', 'saved']);
}

export function useBlockedMembers() {
  return useInfiniteQuery({
    ...listBlockedMembersInfiniteOptions(),
    ...cursorPagination,
    select: selectItems,
  });
}

export function useBlockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => blockMember({ path: { member_id: memberId } }),
    onSuccess: async (_response, memberId) => {
      await evictSavedPerson(queryClient, memberId);
      refreshVisibleMembers(queryClient);
      void invalidateTags(queryClient, ['blocks']);
    },
  });
}

export function useUnblockMember(queue: NoteQueue) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => unblockMember({ path: { member_id: memberId } }),
    onSuccess: (_response, memberId) => {
      queue.updateDraft(memberId, { status: 'pending' });
      refreshVisibleMembers(queryClient);
      return invalidateTags(queryClient, ['blocks']);
    },
  });
}
