import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listSavedPeople,
  restoreSavedPerson,
  savePerson,
  unsavePerson,
  type SavedEntry,
  type SavedPerson,
} from './generated';
import {
  getMemberProfileOptions,
  listSavedPeopleQueryKey,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, type ApiTag } from './cache/invalidateTags';
import type { NoteQueue } from './notes/noteQueue';
import type { NoteDraft } from './notes/noteStorage';
import { cacheSavedPerson, evictSavedPerson } from './savedPeopleCache';

/** The resources whose responses depend on whom the member has saved. */
const SAVED_STATE_TAGS: ApiTag[] = ['attendees', 'suggestions'];

/** Everything that Undo needs to reverse an unsave. */
export interface UnsavedPerson {
  memberId: string;
  entry: SavedEntry;
  draft: NoteDraft | undefined;
}

async function fetchAllSavedPeople(signal: AbortSignal): Promise<SavedPerson[]> {
  const people: SavedPerson[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await listSavedPeople({ query: { cursor }, signal });
    people.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return people;
}

/** Holds every page, because the whole list is read and searched offline. */
export const savedPeopleOptions = queryOptions({
  queryKey: [...listSavedPeopleQueryKey()],
  queryFn: ({ signal }) => fetchAllSavedPeople(signal),
});

/** While `isSubscribed` is false, changes to the list do not re-render the caller. */
export function useSavedPeople(isSubscribed: boolean) {
  return useQuery({ ...savedPeopleOptions, subscribed: isSubscribed });
}

/** Keeps the list cached and current, so that it is readable offline before its tab was opened. */
export function useSavedPeoplePrefetch(): void {
  useQuery({ ...savedPeopleOptions, notifyOnChangeProps: [] });
}

/**
 * Returns the viewer's entry from the cached list or profile, whichever is more recent: null when
 * the member is not saved, undefined when neither is cached.
 */
export function useSavedEntry(memberId: string): SavedEntry | null | undefined {
  const listQuery = useQuery({
    ...savedPeopleOptions,
    enabled: false,
    select: (people) => people.find(({ member }) => member.id === memberId) ?? null,
  });
  const profileQuery = useQuery({
    ...getMemberProfileOptions({ path: { member_id: memberId } }),
    enabled: false,
    select: (profile) => profile.savedEntry,
  });
  return listQuery.dataUpdatedAt > profileQuery.dataUpdatedAt ? listQuery.data : profileQuery.data;
}

export function useSavePerson(queue: NoteQueue) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => savePerson({ path: { member_id: memberId }, body: {} }),
    onSuccess: async ({ data: person }, memberId) => {
      await cacheSavedPerson(queryClient, person);
      // A refused draft resumes. Over an existing note it keeps its version, and so conflicts.
      const newBase = person.note === '' && { baseVersion: person.version };
      queue.updateDraft(memberId, { status: 'pending', ...newBase });
      void invalidateTags(queryClient, SAVED_STATE_TAGS);
    },
  });
}

export function useUnsavePerson(queue: NoteQueue) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ memberId, entry }: Omit<UnsavedPerson, 'draft'>) => {
      // During the request the draft may be edited, or acknowledged and removed.
      const draftBeforeRequest = queue.getDraft(memberId);
      await unsavePerson({ path: { member_id: memberId } });
      const draft = queue.getDraft(memberId) ?? draftBeforeRequest;
      queue.discardDraft(memberId);
      await evictSavedPerson(queryClient, memberId);
      return { memberId, entry, draft };
    },
    onSuccess: () => void invalidateTags(queryClient, SAVED_STATE_TAGS),
  });
}

export function useRestorePerson(queue: NoteQueue) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ memberId, entry: { note, source, event, savedAt } }: UnsavedPerson) =>
      restoreSavedPerson({
        path: { member_id: memberId },
        body: { note, source, eventId: event?.id ?? null, savedAt },
      }),
    onSuccess: async ({ data: person }, { memberId, entry, draft }) => {
      await cacheSavedPerson(queryClient, person);
      if (draft) {
        // A draft that started from another text keeps its version, and so still conflicts.
        const isBasedOnEntry = draft.baseVersion === entry.version;
        queue.editDraft(memberId, draft.text, isBasedOnEntry ? person.version : draft.baseVersion);
      }
      void invalidateTags(queryClient, SAVED_STATE_TAGS);
    },
  });
}
