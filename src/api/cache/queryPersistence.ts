import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { chunkedStorage } from './chunkedStorage';
import { getErrorStatus } from '../errors';
import { hasAnyTag, type ApiTag } from './invalidateTags';

type DehydratedQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'queryCache';
/** Increment when a persisted response changes shape. */
const CACHE_VERSION = 1;
/** Queries with these tags are persisted whatever their size. */
const REQUIRED_TAGS: ApiTag[] = ['config', 'me', 'saved'];
/** Applies to the event queries and, separately, to all other optional queries. */
const MAX_GROUP_LENGTH = 500_000;
/** A refetch requests every cached page of a list, one after another. */
const MAX_PAGE_COUNT = 3;

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const [operation] = queryKey as [{ query?: { q?: string } }];
  const isSearch = Boolean(operation.query?.q);
  const isGone = getErrorStatus(state.error) === 404;
  // A failed refetch leaves `data` in place, and that data must stay readable offline.
  return state.data !== undefined && !isGone && !isSearch && !hasAnyTag(queryKey, ['organizer']);
}

function limitPages({ queryKey, state }: DehydratedQuery): unknown {
  const [operation] = queryKey as [{ _infinite?: boolean }];
  if (!operation._infinite) return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function toRestorableQuery(query: DehydratedQuery): DehydratedQuery {
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: limitPages(query),
    status: 'success',
    // An axios error holds its request's headers, and so the session token.
    error: null,
    fetchFailureReason: null,
    fetchFailureCount: 0,
    // A restored query is shown at once and refetched, however recent it is.
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Keeps the required queries, and the most recent ones of each group up to `MAX_GROUP_LENGTH`. */
function limitQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const remainingLengths = { events: MAX_GROUP_LENGTH, others: MAX_GROUP_LENGTH };
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      if (hasAnyTag(query.queryKey, REQUIRED_TAGS)) return true;
      const group = hasAnyTag(query.queryKey, ['events']) ? 'events' : 'others';
      if (remainingLengths[group] > 0) remainingLengths[group] -= JSON.stringify(query).length;
      return remainingLengths[group] > 0;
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
