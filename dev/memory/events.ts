import type { WebSocket } from '@fastify/websocket';
import {
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
  type ChangedResource,
  type ServerEventType,
} from '@pitsplit/shared';
import { z } from 'zod';
import type { Store } from './store';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

function parseToken(messageText: string): string | null {
  try {
    return authenticateMessageSchema.parse(JSON.parse(messageText)).token;
  } catch {
    return null;
  }
}

interface ServerEvent {
  type: ServerEventType;
  resource?: ChangedResource;
  writeId?: string;
}

function sendEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

export function createEventHub(store: Store) {
  const userIdsBySocket = new Map<WebSocket, string>();

  function listSockets(userIds: string[]): WebSocket[] {
    return [...userIdsBySocket].filter(([, id]) => userIds.includes(id)).map(([socket]) => socket);
  }

  function authenticateSocket(socket: WebSocket, messageText: string): void {
    const token = parseToken(messageText);
    if (token === null) {
      return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected type=authenticate');
    }
    const user = store.usersByToken.get(token);
    if (!user) return socket.close(UNAUTHORIZED_CLOSE_CODE, 'Unknown token');

    userIdsBySocket.set(socket, user.id);
    const timer = setInterval(
      () => sendEvent(socket, { type: 'heartbeat' }),
      HEARTBEAT_INTERVAL_MS,
    );
    socket.once('close', () => {
      clearInterval(timer);
      userIdsBySocket.delete(socket);
    });
    sendEvent(socket, { type: 'ready' });
  }

  return {
    acceptSocket(socket: WebSocket): void {
      socket.once('message', (data: Buffer) => authenticateSocket(socket, data.toString()));
    },
    publishEvent(event: ServerEvent, userIds: string[]): void {
      for (const socket of listSockets(userIds)) sendEvent(socket, event);
    },
    revokeSockets(userId: string): void {
      for (const socket of listSockets([userId])) socket.close(UNAUTHORIZED_CLOSE_CODE);
    },
    terminateSockets(): void {
      for (const socket of userIdsBySocket.keys()) socket.terminate();
    },
  };
}

export type EventHub = ReturnType<typeof createEventHub>;
