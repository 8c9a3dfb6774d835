import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MemberProfile, MemberSummary } from './generated';
import {
  getMemberDiscoveryOptions,
  getMemberProfileOptions,
} from './generated/@tanstack/react-query.gen';
import { createTagFilter, type ApiTag } from './cache/invalidateTags';

/** The resources whose responses list members. `saved` is first, because it holds the most fields. */
const MEMBER_LIST_TAGS: ApiTag[] = ['saved', 'members', 'suggestions', 'attendees', 'points'];

export type MemberPreview = MemberSummary & Partial<MemberProfile>;

export function useMemberDiscovery() {
  return useQuery(getMemberDiscoveryOptions());
}

export function useMemberProfile(memberId: string) {
  // The profile carries the note, so opening it always checks for an edit from another device.
  return useQuery({ ...getMemberProfileOptions({ path: { member_id: memberId } }), staleTime: 0 });
}

/** Searches a response depth-first, so that it works for any page or group shape. */
function findMember(value: unknown, memberId: string): MemberPreview | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if ('id' in value && value.id === memberId && 'company' in value) return value as MemberPreview;
  for (const child of Object.values(value)) {
    const member = findMember(child, memberId);
    if (member) return member;
  }
  return undefined;
}

function findCachedMember(queryClient: QueryClient, memberId: string): MemberPreview | undefined {
  const responses = MEMBER_LIST_TAGS.flatMap((tag) =>
    queryClient.getQueriesData(createTagFilter([tag])).map(([, data]) => data),
  );
  return findMember(responses, memberId);
}

/** Returns what a cached list holds of the member, to show before the profile loads and offline. */
export function useMemberPreview(memberId: string): MemberPreview | undefined {
  const queryClient = useQueryClient();
  return useMemo(() => findCachedMember(queryClient, memberId), [queryClient, memberId]);
}
