import { createFakeServer } from '@dev/fake-server/createFakeServer';

import {
  HEARTBEAT_TIMEOUT_MS,
  MAXIMUM_BACKOFF_MS,
  openLiveConnection,
  READY_TIMEOUT_MS,
} from '../connection';

const ABNORMAL_CLOSE_CODE = 1006;

function openConnection() {
  const server = createFakeServer();
  const options = {
    apiUrl: 'https://api.example.com',
    token: 'token',
    createWebSocket: jest.fn(server.createWebSocket),
    onMessage: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const close = openLiveConnection(options);
  const getSocket = () => server.sockets.at(-1)!;

  /** Closes the current socket, and returns the delay before the next one. */
  function measureBackoffMs(): number {
    const startMs = Date.now();
    getSocket().emitClose(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  }

  return { ...options, sockets: server.sockets, close, getSocket, measureBackoffMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first message and not in the URL', () => {
  const { getSocket, createWebSocket } = openConnection();

  getSocket().emitOpen();

  expect(createWebSocket).toHaveBeenCalledWith('wss://api.example.com/ws');
  expect(getSocket().sentMessages).toEqual([{ type: 'authenticate', token: 'token' }]);
});

it('doubles the backoff up to its maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { measureBackoffMs } = openConnection();

  const delaysMs = Array.from({ length: 7 }, measureBackoffMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('shortens the backoff by up to half as jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(openConnection().measureBackoffMs()).toBe(500);
});

it('resets the backoff after a heartbeat', () => {
  const { getSocket, measureBackoffMs } = openConnection();
  Array.from({ length: 5 }, measureBackoffMs);

  getSocket().emitMessage({ type: 'heartbeat' });

  expect(measureBackoffMs()).toBeLessThanOrEqual(1000);
});

it('replaces a socket that never becomes ready', () => {
  const { sockets } = openConnection();

  jest.advanceTimersByTime(READY_TIMEOUT_MS + 1000);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('closes a socket 60 s after its last message', () => {
  const socket = openConnection().getSocket();
  socket.emitMessage({ type: 'ready' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  socket.emitMessage({ type: 'heartbeat' });

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  expect(socket.isClosed).toBe(false);
  jest.advanceTimersByTime(1);

  expect(socket.isClosed).toBe(true);
});

it('does not reconnect with a refused token', () => {
  const { getSocket, sockets, onUnauthenticated } = openConnection();

  getSocket().emitClose(4401);
  jest.advanceTimersByTime(MAXIMUM_BACKOFF_MS);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('does not reconnect after it was closed during the backoff', () => {
  const { getSocket, sockets, close } = openConnection();
  getSocket().emitClose(ABNORMAL_CLOSE_CODE);

  close();
  jest.advanceTimersByTime(MAXIMUM_BACKOFF_MS);

  expect(sockets).toHaveLength(1);
});

it('skips a message that is not JSON', () => {
  const { getSocket, onMessage } = openConnection();

  getSocket().onmessage?.({ data: '<html>' });
  getSocket().emitMessage({ type: 'ready' });

  expect(onMessage.mock.calls).toEqual([[{ type: 'ready' }]]);
});
