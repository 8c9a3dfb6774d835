import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '../../src/api/cache/queryClient';
import { getErrorStatus } from '../../src/api/errors';
import { getMemberProfileOptions } from '../../src/api/generated/@tanstack/react-query.gen';
import { savedPeopleOptions } from '../../src/api/savedPeople';
import { cacheSavedEntry, evictSavedPerson } from '../../src/api/savedPeopleCache';
import { buildMemberProfile } from '../../test/fixtures/members';
import { buildSavedEntry, buildSavedPerson } from '../../test/fixtures/savedPeople';
import { createErrorReply, server } from '../../test/server';

test('a late note response does not restore an unsaved person', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(savedPeopleOptions.queryKey, []);

  await cacheSavedEntry(queryClient, 'member-mei', buildSavedEntry());

  expect(queryClient.getQueryData(savedPeopleOptions.queryKey)).toEqual([]);
});

test('a list request that predates an acknowledged note is replaced', async () => {
  const queryClient = createQueryClient();
  const respondWithOldNote = server.hold('GET /saved');
  const observer = new QueryObserver(queryClient, savedPeopleOptions);
  const unsubscribe = observer.subscribe(() => {});
  await waitFor(() => expect(server.getRequests('GET /saved')).toHaveLength(1));
  server.on('GET /saved', { items: [buildSavedPerson({ note: 'New' })], nextCursor: null });

  await cacheSavedEntry(queryClient, 'member-mei', buildSavedEntry({ note: 'New' }));
  respondWithOldNote({ items: [buildSavedPerson({ note: 'Old' })], nextCursor: null });

  await waitFor(() => expect(observer.getCurrentResult().data?.[0]?.note).toBe('New'));
  unsubscribe();
});

test('evicting a deleted member does not bring back their cached profile', async () => {
  const queryClient = createQueryClient();
  const options = getMemberProfileOptions({ path: { member_id: 'member-mei' } });
  queryClient.setQueryData(options.queryKey, buildMemberProfile());
  server.on('GET /members/member-mei', createErrorReply(404, 'member_not_found'));
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });

  await evictSavedPerson(queryClient, 'member-mei');

  expect(getErrorStatus(queryClient.getQueryState(options.queryKey)?.error)).toBe(404);
});
