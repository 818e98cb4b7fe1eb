import { UNAUTHORIZED_CLOSE_CODE, type ServerEventType } from '@pitsplit/shared';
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

function sendEvent({ socket }: Subscriber, type: ServerEventType): void {
  socket.send(JSON.stringify({ type }));
}

/** The authenticated sockets of this instance. */
export class SocketHub {
  private readonly subscribersByUser = new Map<string, Subscriber[]>();

  subscribe(socket: WebSocket, { id: sessionId, userId }: Session): void {
    const subscriber = { socket, sessionId, isAwaitingPong: false };
    const subscribers = [subscriber, ...(this.subscribersByUser.get(userId) ?? [])];
    // The oldest socket gives way, since it is usually one that a phone has lost.
    for (const excess of subscribers.splice(SERVER_LIMITS.socketsPerUser)) {
      excess.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many sockets for this account');
    }
    this.subscribersByUser.set(userId, subscribers);

    socket.on('pong', () => (subscriber.isAwaitingPong = false));
    socket.on('close', () => this.unsubscribe(userId, subscriber));
    sendEvent(subscriber, 'ready');
  }

  dispatch({ type, ids }: Notification): void {
    if (type === 'sessions.revoked') {
      for (const { socket, sessionId } of this.listSubscribers()) {
        if (ids.includes(sessionId)) socket.close(UNAUTHORIZED_CLOSE_CODE, 'Session revoked');
      }
      return;
    }
    for (const userId of ids) {
      this.subscribersByUser.get(userId)?.forEach((subscriber) => sendEvent(subscriber, type));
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
      sendEvent(subscriber, 'heartbeat');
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
