import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { AccountStorage } from './accountStorage';

const STORAGE_KEY = 'query-cache';
/** Stays inside Android's 2 MB row limit even at 3 bytes a character. */
const MAXIMUM_CHARACTER_COUNT = 600_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/**
 * Stores each change of data without delay, since the app can be closed at any moment. Changes that
 * arrive during a write share the next one. TanStack's own persister throttles by the wall clock,
 * so it loses the last second and stalls when the clock is set back.
 */
export function createCachePersister(storage: AccountStorage): Persister {
  let latestClient: PersistedClient;
  let storedRevision: string | undefined;
  let lastWrite = Promise.resolve();

  async function writeLatestClient(): Promise<void> {
    const revision = getRevision(latestClient);
    if (revision === storedRevision) return;
    await storage.setItem(STORAGE_KEY, serializeCache(latestClient));
    storedRevision = revision;
  }

  return {
    persistClient(client) {
      latestClient = client;
      lastWrite = lastWrite.then(writeLatestClient, writeLatestClient);
      return lastWrite;
    },
    async restoreClient() {
      const text = await storage.getItem(STORAGE_KEY);
      return text ? JSON.parse(text) : undefined;
    },
    removeClient: () => storage.removeItem(STORAGE_KEY),
  };
}

/** Changes with the stored queries' data and validity, but not with their fetch status. */
function getRevision({ clientState }: PersistedClient): string {
  return clientState.queries
    .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdateCount} ${state.isInvalidated}`)
    .join();
}

/** Keeps the most recently fetched queries that fit into MAXIMUM_CHARACTER_COUNT. */
function serializeCache(client: PersistedClient): string {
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
