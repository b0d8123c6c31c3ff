import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { AccountStorage } from './accountStorage';
import { isRefusal } from './ApiError';
import type { GetPath } from './operations';

const STALE_TIME_MS = 10_000;
const MAXIMUM_AGE_MS = 365 * 24 * 60 * 60 * 1000;
/** Stays inside Android's 2 MB row limit even at 3 bytes a character. */
const MAXIMUM_CHARACTER_COUNT = 600_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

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
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: MAXIMUM_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

/** Keeps the most recently fetched queries that fit into MAXIMUM_CHARACTER_COUNT. */
export function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const nextCount = characterCount + JSON.stringify(query).length;
      if (nextCount > MAXIMUM_CHARACTER_COUNT) return false;
      characterCount = nextCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps a paged list's first page, and the last good data of a query whose refetch failed. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
      : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}
