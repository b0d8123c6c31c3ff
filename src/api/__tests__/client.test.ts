import { useConnectivityStore } from '@/stores/connectivity';
import { useServerClockStore } from '@/stores/serverClock';
import { setSession, useSessionStore } from '@/stores/session';
import { createFakeServer } from '@dev/fake-server/createFakeServer';
import { getUser } from '@dev/fake-server/fixtures';
import { createTestServices } from '@test/createTestServices';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../client';

const guest = getUser('guest');
const otherSession = { token: 'other-token', user: getUser('door') };

function createClient(fetch: (url: string, init: RequestInit) => Promise<Response>) {
  return createApiClient({ ...createTestServices(createFakeServer()), fetch }, guest.id);
}

const createErrorResponse = (status: number, code: string) =>
  new Response(JSON.stringify({ code, message: code }), { status });

const waitForAbort = (_url: string, { signal }: RequestInit) =>
  new Promise<Response>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('aborted'))),
  );

const isServerReachable = () => useConnectivityStore.getState().isServerReachable;
const getToken = () => useSessionStore.getState().session?.token;

beforeEach(() => setSession({ token: 'token', user: guest }));
afterEach(() => jest.useRealTimers());

describe('reachability', () => {
  it('counts 15 s without a response as unreachable, although the phone has a network', async () => {
    jest.useFakeTimers();
    const result = createClient(waitForAbort)
      .GET('/wallet')
      .catch((error) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(isServerReachable()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toMatchObject({ code: 'UNREACHABLE' });
    expect(useConnectivityStore.getState()).toEqual({ hasNetwork: true, isServerReachable: false });
  });

  it('counts a proxy’s error page as unreachable', async () => {
    const api = createClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

    await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'UNREACHABLE' });
    expect(isServerReachable()).toBe(false);
  });

  it('counts the server’s own 503 as reachable', async () => {
    useConnectivityStore.setState({ isServerReachable: false });
    const api = createClient(async () => createErrorResponse(503, 'SERVICE_UNAVAILABLE'));

    await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
    expect(isServerReachable()).toBe(true);
  });
});

describe('token', () => {
  it('sends a renewed token with the next request', async () => {
    const fetch = jest.fn(
      async (_url: string, _init: RequestInit) =>
        new Response('{}', { headers: { 'X-Renewed-Token': 'renewed-token' } }),
    );
    const api = createClient(fetch);

    await api.GET('/wallet');
    await api.GET('/wallet');

    const headers = fetch.mock.calls.map(([, init]) => new Headers(init.headers));
    expect(headers.map((header) => header.get('Authorization'))).toEqual([
      'Bearer token',
      'Bearer renewed-token',
    ]);
  });

  it('keeps the session when the refused token has been replaced', async () => {
    const api = createClient(async () => {
      setSession({ token: 'renewed-token', user: guest });
      return createErrorResponse(401, 'UNAUTHENTICATED');
    });

    await expect(api.GET('/wallet')).rejects.toMatchObject({ status: 401 });
    expect(getToken()).toBe('renewed-token');
  });

  it('never sends the next account’s token', async () => {
    const fetch = jest.fn(async (_url: string, _init: RequestInit) => new Response('{}'));
    const api = createClient(fetch);
    setSession(otherSession);

    await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(new Headers(fetch.mock.lastCall?.[1].headers).has('Authorization')).toBe(false);
  });

  it('discards a response, and its renewed token, that arrives after the sign-out', async () => {
    const api = createClient(async () => {
      setSession(otherSession);
      return new Response('{}', { headers: { 'X-Renewed-Token': 'renewed-token' } });
    });

    await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(getToken()).toBe(otherSession.token);
  });
});

it('does not set the server clock from a cacheable response', async () => {
  const headers = { Date: 'Sat, 01 Jan 2000 00:00:00 GMT', ETag: 'W/"1"' };

  await createClient(async () => new Response('[]', { headers })).GET('/venues');

  expect(useServerClockStore.getState().offsetMs).toBe(0);
});
