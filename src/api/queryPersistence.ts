import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { chunkedStorage } from './chunkedStorage';
import { getErrorStatus } from './errors';
import { hasAnyTag, type ApiTag } from './invalidateTags';

type DehydratedQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'queryCache';
/** Increment when a persisted response changes shape. */
const CACHE_VERSION = 1;
/** Queries with these tags are always persisted. The most recent others share `MAX_OPTIONAL_LENGTH`. */
const REQUIRED_TAGS: ApiTag[] = ['config', 'events', 'me', 'saved'];
const MAX_OPTIONAL_LENGTH = 500_000;

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const [operation] = queryKey as [{ query?: { q?: string } }];
  const isSearch = Boolean(operation.query?.q);
  const isGone = getErrorStatus(state.error) === 404;
  // A failed refetch leaves `data` in place, and that data must stay readable offline.
  return state.data !== undefined && !isGone && !isSearch && !hasAnyTag(queryKey, ['organizer']);
}

function toRestorableQuery(query: DehydratedQuery): DehydratedQuery {
  // An axios error holds its request's headers, and so the session token.
  const state = { ...query.state, error: null, fetchFailureReason: null, fetchFailureCount: 0 };
  // A restored query is shown at once and refetched, however recent it is.
  return { ...query, state: { ...state, status: 'success', isInvalidated: true } };
}

function limitQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  let remainingLength = MAX_OPTIONAL_LENGTH;
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      if (hasAnyTag(query.queryKey, REQUIRED_TAGS)) return true;
      if (remainingLength > 0) remainingLength -= JSON.stringify(query).length;
      return remainingLength > 0;
    });
}

function serializeClient(client: PersistedClient): string {
  const queries = limitQueries(client.clientState.queries.map(toRestorableQuery));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Increments at each clear. A throttled write from before the clear can still arrive after it. */
let clearCount = 0;

/** Removes the persisted cache and stops every existing persister from writing. */
export function clearPersistedQueries(): Promise<void> {
  clearCount += 1;
  return chunkedStorage.removeItem(STORAGE_KEY);
}

/** Restoring with these options discards a cache that another member wrote. */
export function createPersistOptions(memberId: string) {
  const initialClearCount = clearCount;
  const storage = {
    ...chunkedStorage,
    async setItem(key: string, value: string) {
      if (clearCount === initialClearCount) await chunkedStorage.setItem(key, value);
    },
  };

  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeClient,
    }),
    buster: `${CACHE_VERSION}:${memberId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
