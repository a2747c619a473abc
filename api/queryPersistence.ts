import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { ApiError } from './errors';
import { getListAttendanceSheetsQueryKey } from './generated/attendance';
import { CACHE_MAX_AGE_MS } from './queryClient';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export const QUERY_CACHE_STORAGE_KEY = 'query-cache';

/** Android cannot read an AsyncStorage value of about 2 MB. */
const MAX_CACHE_BYTES = 1_500_000;

/** Keeps data whose refetch failed, unless the server has revoked access to it or deleted it. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  const errorStatus = state.error instanceof ApiError ? state.error.status : undefined;
  if (meta?.skipsPersistence || errorStatus === 403 || errorStatus === 404) return false;
  return state.data !== undefined && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

/** An `ApiError` does not survive JSON, and a failure of one launch says nothing about the next. */
function removeFailure(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Orders by priority: the prefetched sheets, the queries on screen, then the most recent. */
function sortByPriority(queries: PersistedQuery[], queryClient: QueryClient): PersistedQuery[] {
  const sheetsHash = hashKey(getListAttendanceSheetsQueryKey());

  function getPriority({ queryHash }: PersistedQuery): number {
    if (queryHash === sheetsHash) return 2;
    return queryClient.getQueryCache().get(queryHash)?.isActive() ? 1 : 0;
  }

  return [...queries].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
}

/** Returns JSON of at most `MAX_CACHE_BYTES`, without the queries that do not fit. */
function serializeCache(persistedClient: PersistedClient, queryClient: QueryClient): string {
  function serializeQueries(queries: PersistedQuery[]): string {
    return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
  }

  const queries = persistedClient.clientState.queries.map(removeFailure);
  const completeJson = serializeQueries(queries);
  if (countBytes(completeJson) <= MAX_CACHE_BYTES) return completeJson;

  const keptQueries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES - countBytes(serializeQueries([]));
  for (const query of sortByPriority(queries, queryClient)) {
    const queryBytes = countBytes(`${JSON.stringify(query)},`);
    if (queryBytes > remainingBytes) continue;
    keptQueries.push(query);
    remainingBytes -= queryBytes;
  }
  return serializeQueries(keptQueries);
}

interface QueryPersistence {
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Returns a function that disables writes again, including a throttled one that is still due. */
  enableWrites: () => () => void;
}

/**
 * The buster names the account and the app version, so a restore for any other `userId`, or for
 * none after a sign-out, deletes the stored cache.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  userId: string | undefined,
): QueryPersistence {
  let isWritable = false;
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: (persistedClient) => serializeCache(persistedClient, queryClient),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        if (isWritable) await AsyncStorage.setItem(key, value);
      },
    },
  });

  return {
    persistOptions: {
      persister,
      buster: `${Constants.expoConfig?.version}:${userId}`,
      maxAge: CACHE_MAX_AGE_MS,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    },
    enableWrites() {
      isWritable = userId !== undefined;
      return () => {
        isWritable = false;
      };
    },
  };
}
