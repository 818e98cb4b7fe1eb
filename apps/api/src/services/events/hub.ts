import {
  UNAUTHORIZED_CLOSE_CODE,
  type ChangedResource,
  type ServerEventType,
} from '@pitsplit/shared';
import type { WebSocket } from '@fastify/websocket';
import { SERVER_LIMITS } from '../../limits';
import type { Session } from '../accounts/sessions';
import type { Notification } from './publish';

/** Standard WebSocket close codes. */
export const POLICY_VIOLATION_CLOSE_CODE = 1008;
export const TRY_AGAIN_CLOSE_CODE = 1013;

interface Subscriber {
  socket: WebSocket;
  sessionId: string;
  isAwaitingPong: boolean;
}

interface ServerEvent {
  type: ServerEventType;
  resource?: ChangedResource;
  writeId?: string;
}

/** `ownWrite` is given when the recipient is the writer. For anyone else, the ledger changed. */
function buildEvent(type: ServerEventType, ownWrite: Notification['writer']): ServerEvent {
  if (type !== 'ledger.changed') return { type };
  return { type, resource: ownWrite?.resource ?? 'ledger', writeId: ownWrite?.idempotencyKey };
}

function sendEvent({ socket }: Subscriber, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

/** The authenticated sockets of this instance. */
export class SocketHub {
  private readonly subscribersByUser = new Map<string, Subscriber[]>();

  subscribe(socket: WebSocket, { id: sessionId, userId }: Session): void {
    const subscriber = { socket, sessionId, isAwaitingPong: false };
    const subscribers = [subscriber, ...(this.subscribersByUser.get(userId) ?? [])];
    // Evict the oldest socket, which is usually a half-open connection.
    for (const excess of subscribers.splice(SERVER_LIMITS.socketsPerUser)) {
      excess.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many sockets for this account');
    }
    this.subscribersByUser.set(userId, subscribers);

    socket.on('pong', () => (subscriber.isAwaitingPong = false));
    socket.on('close', () => this.unsubscribe(userId, subscriber));
    sendEvent(subscriber, { type: 'ready' });
  }

  dispatch({ type, ids, writer }: Notification): void {
    if (type === 'sessions.revoked') {
      for (const { socket, sessionId } of this.listSubscribers()) {
        if (ids.includes(sessionId)) socket.close(UNAUTHORIZED_CLOSE_CODE, 'Session revoked');
      }
      return;
    }
    for (const userId of ids) {
      const event = buildEvent(type, userId === writer?.userId ? writer : undefined);
      this.subscribersByUser.get(userId)?.forEach((subscriber) => sendEvent(subscriber, event));
    }
  }

  /** Drops each socket that has not answered the previous heartbeat's ping. */
  sendHeartbeats(): void {
    for (const subscriber of this.listSubscribers()) {
      if (subscriber.isAwaitingPong) {
        subscriber.socket.terminate();
        continue;
      }
      subscriber.isAwaitingPong = true;
      subscriber.socket.ping();
      sendEvent(subscriber, { type: 'heartbeat' });
    }
  }

  closeAll(reason: string): void {
    for (const { socket } of this.listSubscribers()) socket.close(TRY_AGAIN_CLOSE_CODE, reason);
  }

  private listSubscribers(): Subscriber[] {
    return [...this.subscribersByUser.values()].flat();
  }

  private unsubscribe(userId: string, subscriber: Subscriber): void {
    const remaining = this.subscribersByUser.get(userId)?.filter((other) => other !== subscriber);
    if (remaining?.length) this.subscribersByUser.set(userId, remaining);
    else this.subscribersByUser.delete(userId);
  }
}
