import {
  CHANGED_RESOURCES,
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
} from '@pitsplit/shared';
import { z } from 'zod';
import { getBackoffDelayMs } from './backoff';
import type { RefreshScope } from './refreshQueries';

const POLL_INTERVAL_MS = 15_000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 2 + 5000;

const eventSchema = z.object({
  type: z.string(),
  resource: z.enum([...CHANGED_RESOURCES, 'all']).catch('all'),
  writeId: z.string().optional(),
});

/** An event that this release does not know refreshes everything. */
function getRefreshScope({ type, resource }: z.output<typeof eventSchema>): RefreshScope {
  if (type === 'ledger.changed') return resource;
  if (type === 'friend.added') return 'ledger';
  return type === 'leaderboard.changed' ? 'leaderboard' : 'all';
}

interface EventStreamOptions {
  apiUrl: string;
  token: string;
  /**
   * Called when the server's data may have changed: on an event, on connecting, and on each poll.
   * `writeId` is set when a write of this account made the change.
   */
  onChange: (scope: RefreshScope, writeId?: string) => void;
}

/**
 * Keeps one WebSocket open, reconnects it with backoff, and polls while it is down.
 * Returns the function that closes it.
 */
export function openEventStream({ apiUrl, token, onChange }: EventStreamOptions): () => void {
  let socket: WebSocket;
  let isReady = false;
  let failureCount = 0;
  // Holds the idle timeout while a socket exists, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;

  const pollTimer = setInterval(() => {
    if (!isReady) onChange('all');
  }, POLL_INTERVAL_MS);

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    isReady = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    failureCount += 1;
    restartTimer(connectSocket, getBackoffDelayMs(failureCount));
  }

  function handleMessage(data: unknown) {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    const event = eventSchema.parse(JSON.parse(String(data)));
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    if (event.type !== 'heartbeat') onChange(getRefreshScope(event), event.writeId);
  }

  function connectSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = (event) => handleMessage(event.data);
    socket.onclose = (event) => {
      // Only an HTTP 401 ends the session, and the refetch obtains it.
      if (event.code === UNAUTHORIZED_CLOSE_CODE) onChange('profile');
      scheduleReconnect();
    };
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  connectSocket();
  return () => {
    clearInterval(pollTimer);
    clearTimeout(timer);
    closeSocket();
  };
}
