import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '@/services/types';
import { useConnectivityStore } from '@/stores/connectivity';
import { recordServerTime } from '@/stores/serverClock';
import { setSession, updateSession, useSessionStore } from '@/stores/session';

import { ApiError, isGatewayError, parseApiError } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

/**
 * Returns a client that acts for `userId` only, so a request that outlives a sign-out never carries
 * the next account's token. Each call resolves with `data` or rejects with an ApiError.
 */
export function createApiClient(services: AppServices, userId: string | undefined): ApiClient {
  const getToken = () => {
    const { session } = useSessionStore.getState();
    return session && session.user.id === userId ? session.token : undefined;
  };

  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const { status, headers, text } = await fetchWithTimeout(services.fetch, request);
    // Rejecting keeps a late response from running its success handlers for the next account.
    if (userId && !getToken()) {
      throw new ApiError(0, {
        code: 'UNAUTHENTICATED',
        message: `${request.method} was answered after the sign-out`,
      });
    }

    // A response with an ETag can come from the system's HTTP cache, with the date of its first fetch.
    if (!headers.has('ETag')) recordServerTime(Date.parse(headers.get('Date') ?? ''));
    const renewedToken = headers.get('X-Renewed-Token');
    if (userId && renewedToken) updateSession(userId, { token: renewedToken });
    if (status < 400) return new Response(text || null, { status });

    const error = parseApiError(status, text);
    if (error.code === 'UNAUTHENTICATED' && token && token === getToken()) setSession(null);
    throw error;
  }

  return createClient<paths>({ baseUrl: services.apiUrl, fetch: sendRequest });
}

async function fetchWithTimeout(fetch: AppServices['fetch'], request: Request) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: Object.fromEntries(request.headers.entries()),
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    const text = await response.text();
    if (isGatewayError(response.status, text)) throw new Error(`gateway status ${response.status}`);
    useConnectivityStore.setState({ isServerReachable: true });
    return { status: response.status, headers: response.headers, text };
  } catch (error) {
    useConnectivityStore.setState({ isServerReachable: false });
    throw new ApiError(0, {
      code: 'UNREACHABLE',
      message: `${request.method} got no response: ${String(error)}`,
    });
  } finally {
    clearTimeout(timer);
  }
}
