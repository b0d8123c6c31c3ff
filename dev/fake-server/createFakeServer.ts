import type { AppServices } from '@/services/types';

import { FakeWebSocket } from './FakeWebSocket';
import { defaultResponses } from './responses';
import { FAKE_OTP_CODE } from './responses/account';
import { Refusal, type FakeRequest, type FakeResponses } from './types';

export interface FakeServer extends Pick<AppServices, 'fetch' | 'createWebSocket'> {
  /** Replaces the responses of some operations from now on. */
  setResponses: (responses: FakeResponses) => void;
  /** Returns the requests that one operation has received, oldest first. */
  listRequests: (operation: keyof FakeResponses) => FakeRequest[];
  sockets: FakeWebSocket[];
}

/** Returns a `fetch` that answers with canned responses and refusals. It knows no business rule. */
export function createFakeServer(initialResponses: FakeResponses = {}): FakeServer {
  const responders: Record<string, unknown> = {
    'GET /dev/mailbox': [{ otpCode: FAKE_OTP_CODE }],
    ...defaultResponses,
    ...initialResponses,
  };
  const requests: FakeRequest[] = [];
  const sockets: FakeWebSocket[] = [];

  function findOperation(route: string): Pick<FakeRequest, 'operation' | 'id'> {
    if (route in responders) return { operation: route, id: '' };
    for (const operation of Object.keys(responders)) {
      const id = new RegExp(`^${operation.replace('{id}', '([^/]+)')}$`).exec(route)?.[1];
      if (id) return { operation, id };
    }
    throw new Error(`the fake server has no response for ${route}`);
  }

  async function fetch(
    url: string,
    { method = 'GET', headers, body }: RequestInit,
  ): Promise<Response> {
    const { pathname, searchParams } = new URL(url, 'http://fake-server');
    const request = {
      ...findOperation(`${method} ${pathname}`),
      query: Object.fromEntries(searchParams),
      headers: new Headers(headers),
      body: typeof body === 'string' ? JSON.parse(body) : undefined,
    };
    requests.push(request);
    const responder = responders[request.operation];
    return createResponse(typeof responder === 'function' ? await responder(request) : responder);
  }

  return {
    fetch,
    sockets,
    createWebSocket() {
      const socket = new FakeWebSocket();
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    setResponses: (responses) => Object.assign(responders, responses),
    listRequests: (operation) => requests.filter((request) => request.operation === operation),
  };
}

function createResponse(answer: unknown): Response {
  if (answer instanceof Refusal) {
    const { code, fields, status } = answer;
    return new Response(JSON.stringify({ code, message: code, fields }), { status });
  }
  return answer === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(answer));
}
