import type { AppServices } from '@/services/types';

import type { RealtimeAuthentication, RealtimeMessage } from '../schema';

export const READY_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
export const MAXIMUM_BACKOFF_MS = 30_000;
const INITIAL_BACKOFF_MS = 1000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface ConnectionOptions extends Pick<AppServices, 'apiUrl' | 'createWebSocket'> {
  token: string;
  onMessage: (message: RealtimeMessage) => void;
  /** Called when the server refuses `token`. No reconnection follows. */
  onUnauthenticated: () => void;
}

/** Keeps a WebSocket open, reconnecting after a close or a timeout. The result closes it for good. */
export function openLiveConnection(options: ConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  // The watchdog while `socket` exists, and otherwise the delay before the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect() {
    const authentication: RealtimeAuthentication = { type: 'authenticate', token: options.token };
    socket = options.createWebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket?.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onclose = ({ code }) => handleClose(code);
    restartTimer(scheduleReconnect, READY_TIMEOUT_MS);
  }

  function handleMessage(data: string) {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    const message = parseMessage(data);
    // `ready` does not reset the backoff, because an overloaded server may close right after it.
    if (message?.type === 'heartbeat') failureCount = 0;
    else if (message) options.onMessage(message);
  }

  function handleClose(code: number | undefined) {
    if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleReconnect();
    disconnect();
    options.onUnauthenticated();
  }

  function scheduleReconnect() {
    disconnect();
    const backoffMs = Math.min(MAXIMUM_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
    failureCount += 1;
    // The jitter spreads the reconnections of a whole venue after a server restart.
    restartTimer(connect, (backoffMs * (1 + Math.random())) / 2);
  }

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  connect();
  return disconnect;
}

function parseMessage(data: string): RealtimeMessage | undefined {
  try {
    return JSON.parse(data);
  } catch {
    return undefined;
  }
}
