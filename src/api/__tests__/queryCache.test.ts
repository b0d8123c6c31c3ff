import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { setSession } from '@/stores/session';
import { HOUR_MS } from '@/utils/time';
import { getUser } from '@dev/fake-server/fixtures';

import { createAccountStorage, eraseOtherAccounts } from '../accountStorage';
import { createPersistOptions, createQueryClient } from '../queryCache';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

const guest = getUser('guest');
const storage = createAccountStorage(guest.id);
let queryClient: QueryClient;

function addQuery(key: string, data: unknown, { isPersisted = true, updatedAt = 1 } = {}) {
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey: [key], meta: { isPersisted } })
    .setData(data, { updatedAt, manual: true });
}

const saveCache = () =>
  persistQueryClientSave({ queryClient, ...createPersistOptions(storage, '1.0.0') });

async function restoreCache(appVersion = '1.0.0') {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage, appVersion),
  });
  const queries = restoredClient.getQueryCache().getAll();
  return Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey[0], state.data]));
}

beforeEach(() => {
  queryClient = createQueryClient();
  setSession({ token: 'token', user: guest });
});

describe('while the app runs', () => {
  const waitForWrites = () => new Promise((resolve) => setImmediate(resolve));

  async function changeQuery(key: string, data: unknown, options?: { isPersisted: boolean }) {
    addQuery(key, data, options);
    await waitForWrites();
  }

  beforeEach(() => {
    persistQueryClientSubscribe({ queryClient, ...createPersistOptions(storage, '1.0.0') });
  });

  it('stores a change that directly follows another without delay', async () => {
    await changeQuery('/tickets', []);

    await changeQuery('/tickets', ['ticket']);

    expect(await restoreCache()).toEqual({ '/tickets': ['ticket'] });
  });

  it('stores a change after the clock was set back', async () => {
    await changeQuery('/tickets', []);
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR_MS);

    await changeQuery('/tickets', ['ticket']);
    getNow.mockRestore();

    expect(await restoreCache()).toEqual({ '/tickets': ['ticket'] });
  });

  it('does not write when only a query that is not stored changes', async () => {
    await changeQuery('/tickets', []);
    const setItem = jest.spyOn(storage, 'setItem');

    await changeQuery('/admin/users', [], { isPersisted: false });

    expect(setItem).not.toHaveBeenCalled();
  });
});

it('stores only the queries that opt in', async () => {
  addQuery('/wallet', { balanceCents: 500 });
  addQuery('/admin/users', { items: [] }, { isPersisted: false });

  await saveCache();

  expect(await restoreCache()).toEqual({ '/wallet': { balanceCents: 500 } });
});

it('stores the first page of a list', async () => {
  addQuery('/posts', { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  await saveCache();

  expect(await restoreCache()).toEqual({ '/posts': { pages: ['first'], pageParams: [null] } });
});

it('discards the cache of another app version', async () => {
  addQuery('/wallet', { balanceCents: 500 });
  await saveCache();

  expect(await restoreCache('1.1.0')).toEqual({});
  expect(await storage.getItem('query-cache')).toBeNull();
});

it('drops the oldest queries to stay inside Android’s row limit', async () => {
  const text = '€'.repeat(250_000);
  for (const updatedAt of [1, 2, 3, 4]) addQuery(`query-${updatedAt}`, { text }, { updatedAt });

  await saveCache();

  const storedText = (await storage.getItem('query-cache')) ?? '';
  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(Object.keys(await restoreCache())).toEqual(['query-4', 'query-3']);
});

it('stores nothing after the sign-out', async () => {
  addQuery('/wallet', { balanceCents: 500 });
  setSession(null);

  await saveCache();

  expect(await storage.getItem('query-cache')).toBeNull();
});

it('keeps the current account’s data when it erases the others’', async () => {
  await storage.setItem('key', 'value');

  await eraseOtherAccounts(guest.id);

  expect(await storage.getItem('key')).toBe('value');
});
