import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { setSessionToken } from '../../../src/api/client';
import { getMeOptions, getMeQueryKey } from '../../../src/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '../../../src/api/cache/queryClient';
import {
  clearPersistedQueries,
  createPersistOptions,
} from '../../../src/api/cache/queryPersistence';
import { buildMe } from '../../../test/fixtures/me';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

const buildKey = (tag: string, details = {}) => [{ _id: 'operation', tags: [tag], ...details }];

function saveCache(queryClient: QueryClient) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions('member-alex') });
}

async function restoreCache(memberId = 'member-alex') {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(memberId) });
  return queryClient;
}

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

function createClientWith(queryKey: readonly unknown[], data: unknown) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, data);
  return queryClient;
}

describe('1,000 saved people with full notes', () => {
  const notes = Array.from({ length: 1000 }, (_, index) => `${index}${'😀'.repeat(1000)}`);

  beforeEach(() => saveCache(createClientWith(buildKey('saved'), notes)));

  test('every note is restored', async () => {
    const queryClient = await restoreCache();

    expect(queryClient.getQueryData(buildKey('saved'))).toEqual(notes);
  });

  test("no stored value exceeds 400 kB, a fifth of Android's limit", async () => {
    const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(400_000);
  });

  test('a smaller cache leaves no chunk behind', async () => {
    await saveCache(createQueryClient());

    expect((await readStoredValues()).join('')).not.toContain('😀');
  });
});

test("another member's cache is not restored", async () => {
  await saveCache(createClientWith(buildKey('saved'), ['note']));

  const queryClient = await restoreCache('member-mei');

  expect(queryClient.getQueryData(buildKey('saved'))).toBeUndefined();
});

test.each([
  ['a search', buildKey('members', { query: { q: 'mei' } })],
  ["the organizers' data", buildKey('organizer')],
])('%s is not persisted', async (_, queryKey) => {
  await saveCache(createClientWith(queryKey, ['row']));

  expect((await restoreCache()).getQueryData(queryKey)).toBeUndefined();
});

test('the oldest optional queries are dropped beyond the size limit', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(buildKey('photos'), 'a'.repeat(300_000), { updatedAt: 1 });
  queryClient.setQueryData(buildKey('attendees'), 'b'.repeat(300_000), { updatedAt: 2 });

  await saveCache(queryClient);

  const restoredQueries = (await restoreCache()).getQueryCache().getAll();
  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([buildKey('attendees')]);
});

test('the oldest events are dropped beyond the size limit', async () => {
  const queryClient = createQueryClient();
  const [oldKey, newKey] = [buildKey('events', { id: 1 }), buildKey('events', { id: 2 })];
  queryClient.setQueryData(oldKey, 'a'.repeat(300_000), { updatedAt: 1 });
  queryClient.setQueryData(newKey, 'b'.repeat(300_000), { updatedAt: 2 });

  await saveCache(queryClient);

  const restoredQueries = (await restoreCache()).getQueryCache().getAll();
  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([newKey]);
});

test('more recent optional queries do not evict an event', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(buildKey('events'), 'a'.repeat(300_000), { updatedAt: 1 });
  queryClient.setQueryData(buildKey('photos'), 'b'.repeat(300_000), { updatedAt: 2 });

  await saveCache(queryClient);

  expect((await restoreCache()).getQueryCache().getAll()).toHaveLength(2);
});

test('only the first three pages of a list are persisted', async () => {
  const queryKey = buildKey('photos', { _infinite: true });
  const data = { pages: ['a', 'b', 'c', 'd'], pageParams: [1, 2, 3, 4] };

  await saveCache(createClientWith(queryKey, data));

  expect((await restoreCache()).getQueryData(queryKey)).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [1, 2, 3],
  });
});

describe('after a failed refetch', () => {
  async function saveAfterRefetch() {
    const queryClient = createClientWith(getMeQueryKey(), buildMe());
    await queryClient.prefetchQuery({ ...getMeOptions(), staleTime: 0 });
    await saveCache(queryClient);
  }

  test('the earlier data stays persisted', async () => {
    server.on('GET /me', NETWORK_FAILURE);

    await saveAfterRefetch();

    expect((await restoreCache()).getQueryData(getMeQueryKey())).toEqual(buildMe());
  });

  test('the session token in the error is not persisted', async () => {
    server.on('GET /me', NETWORK_FAILURE);
    setSessionToken('secret-token');

    await saveAfterRefetch();

    expect((await readStoredValues()).join('')).not.toContain('secret-token');
  });

  test('data that the server no longer has is dropped', async () => {
    server.on('GET /me', createErrorReply(404, 'not_found'));

    await saveAfterRefetch();

    expect((await restoreCache()).getQueryData(getMeQueryKey())).toBeUndefined();
  });
});

test('a write that arrives after a clear is ignored', async () => {
  const persistOptions = createPersistOptions('member-alex');
  await clearPersistedQueries();

  await persistQueryClientSave({
    queryClient: createClientWith(buildKey('saved'), ['note']),
    ...persistOptions,
  });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
