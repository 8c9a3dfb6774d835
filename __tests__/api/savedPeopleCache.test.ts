import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '../../src/api/cache/queryClient';
import { savedPeopleOptions } from '../../src/api/savedPeople';
import { cacheSavedEntry } from '../../src/api/savedPeopleCache';
import { buildSavedEntry, buildSavedPerson } from '../../test/fixtures/savedPeople';
import { server } from '../../test/server';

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
