import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { patchQueryData } from './cache/patchQueryData';
import type { MemberProfile, SavedEntry, SavedPerson } from './generated';
import {
  getMemberProfileQueryKey,
  listSavedPeopleQueryKey,
} from './generated/@tanstack/react-query.gen';

/** Applies a change that the server has confirmed to a cached response, if there is one. */
async function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  applyChange: (data: Data) => Data,
): Promise<void> {
  // A response in flight may predate the change, so its request starts again.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });
  patchQueryData(queryClient, queryKey, applyChange);
  if (wasFetching) void queryClient.invalidateQueries({ queryKey });
}

function patchSavedPeople(
  queryClient: QueryClient,
  applyChange: (people: SavedPerson[]) => SavedPerson[],
): Promise<void> {
  return patchQuery(queryClient, listSavedPeopleQueryKey(), applyChange);
}

function patchProfileEntry(
  queryClient: QueryClient,
  memberId: string,
  applyChange: (entry: SavedEntry | null) => SavedEntry | null,
): Promise<void> {
  const queryKey = getMemberProfileQueryKey({ path: { member_id: memberId } });
  return patchQuery<MemberProfile>(queryClient, queryKey, (profile) => ({
    ...profile,
    savedEntry: applyChange(profile.savedEntry),
  }));
}

export async function cacheSavedPerson(queryClient: QueryClient, person: SavedPerson) {
  const memberId = person.member.id;
  await patchProfileEntry(queryClient, memberId, () => person);
  await patchSavedPeople(queryClient, (people) =>
    [person, ...people.filter(({ member }) => member.id !== memberId)].sort(
      (first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt),
    ),
  );
}

export async function evictSavedPerson(queryClient: QueryClient, memberId: string) {
  await patchProfileEntry(queryClient, memberId, () => null);
  await patchSavedPeople(queryClient, (people) =>
    people.filter(({ member }) => member.id !== memberId),
  );
}

/** Replaces an existing entry only, so that a late response cannot restore an unsaved person. */
export async function cacheSavedEntry(
  queryClient: QueryClient,
  memberId: string,
  entry: SavedEntry,
) {
  await patchProfileEntry(queryClient, memberId, (cachedEntry) => cachedEntry && entry);
  await patchSavedPeople(queryClient, (people) =>
    people.map((person) => (person.member.id === memberId ? { ...person, ...entry } : person)),
  );
}
