import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import type { AccountStorage } from './accountStorage';
import { isRefusal } from './ApiError';
import { createCachePersister } from './cachePersister';
import type { GetPath } from './operations';

const STALE_TIME_MS = 10_000;
const MAXIMUM_AGE_MS = 365 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A restored query stays in memory, or the next save would drop it.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // A write is never queued for later: it succeeds or fails while the user is watching.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Marks every query of the given operations as outdated, and refetches those on screen. */
export function invalidatePaths(
  queryClient: QueryClient,
  paths: readonly GetPath[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => paths.includes(queryKey[0] as GetPath),
  });
}

/** A cache written by another `appVersion` is discarded, as is one that does not parse. */
export function createPersistOptions(
  storage: AccountStorage,
  appVersion: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createCachePersister(storage),
    buster: appVersion,
    maxAge: MAXIMUM_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
