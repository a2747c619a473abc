import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the cache that is stored on the device. */
      skipsPersistence?: boolean;
    };
    mutationMeta: {
      /** For a mutation that changes nothing on the server or updates the cache itself. */
      skipsInvalidation?: boolean;
    };
  }
}

/** How long unused data stays available offline, in memory and on the device. */
export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The retry of an offline failure stays paused until the app is online again. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount === 0 && error instanceof ApiError && error.kind === 'offline';
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
      // A write made offline fails at once instead of waiting, so that its form can say so.
      mutations: { networkMode: 'always' },
    },
    // One write changes figures on many screens, so every write marks every query stale.
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => {
        if (!mutation.meta?.skipsInvalidation) void queryClient.invalidateQueries();
      },
      // A write that timed out may have been saved, and a stale screen would invite repeating it.
      onError: (error, _variables, _result, mutation) => {
        const isTimeout = error instanceof ApiError && error.kind === 'timeout';
        if (isTimeout && !mutation.meta?.skipsInvalidation) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
