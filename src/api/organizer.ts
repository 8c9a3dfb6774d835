import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  dismissReport,
  type ModerationActionKind,
  type NewsRequest,
  reinstateMember,
  removePhoto,
  removeReportedProfilePhoto,
  sendNews,
  suspendMember,
} from './generated';
import {
  getServerStatusOptions,
  listAuditEntriesInfiniteOptions,
  listReportsInfiniteOptions,
  listSuspendedMembersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags } from './cache/invalidateTags';
import { cursorPagination, selectItems } from './pagination';

export interface ModerationAction {
  kind: ModerationActionKind;
  /** The id of the photo, report or member that the request for `kind` takes. */
  targetId: string;
  memberName: string;
}

const REQUESTS_BY_KIND: Record<ModerationActionKind, (id: string) => Promise<unknown>> = {
  remove_photo: (photoId) => removePhoto({ path: { photo_id: photoId } }),
  remove_profile_photo: (reportId) => removeReportedProfilePhoto({ path: { report_id: reportId } }),
  dismiss_report: (reportId) => dismissReport({ path: { report_id: reportId } }),
  suspend_member: (memberId) => suspendMember({ path: { member_id: memberId } }),
  reinstate_member: (memberId) => reinstateMember({ path: { member_id: memberId } }),
};

// Other organizers work on the same data, so it is refetched at every mount.
const ALWAYS_STALE = { staleTime: 0 };
const LIST_OPTIONS = { ...cursorPagination, ...ALWAYS_STALE };

export function useReports() {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions(),
    ...LIST_OPTIONS,
    select: selectItems,
  });
}

export function useSuspendedMembers() {
  return useInfiniteQuery({
    ...listSuspendedMembersInfiniteOptions(),
    ...LIST_OPTIONS,
    select: selectItems,
  });
}

export function useAuditEntries() {
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions(),
    ...LIST_OPTIONS,
    select: selectItems,
  });
}

export function useServerStatus() {
  return useQuery({ ...getServerStatusOptions(), ...ALWAYS_STALE });
}

export function useModerationAction() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, targetId }: ModerationAction) => REQUESTS_BY_KIND[kind](targetId),
    // A refusal usually means that another organizer acted first, so it refetches too.
    onSettled: () =>
      void invalidateTags(queryClient, [
        'attendees',
        'events',
        'me',
        'members',
        'organizer',
        'photos',
        'points',
        'saved',
        'suggestions',
      ]),
  });
}

export function useSendNews() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (news: NewsRequest) => sendNews({ body: news }),
    onSuccess: () => void invalidateTags(queryClient, ['notifications']),
  });
}
