import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE } from '@pitsplit/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { SERVER_LIMITS } from '../limits';
import { PUBLIC_ROUTE } from '../plugins/authentication';
import { authenticateMessageSchema } from '../schemas/events';
import { findSession } from '../services/accounts/sessions';
import {
  POLICY_VIOLATION_CLOSE_CODE,
  SocketHub,
  TRY_AGAIN_CLOSE_CODE,
} from '../services/events/hub';
import { NotificationListener } from '../services/events/listener';

const UNAVAILABLE_REASON = 'The database is unavailable';

export const eventRoutes: FastifyPluginAsyncZod = async (app) => {
  const hub = new SocketHub();
  const listener = new NotificationListener(app.config.databaseUrl, {
    onNotification: (notification) => hub.dispatch(notification),
    // Clients refetch when they reconnect, and the first of them reopens the LISTEN connection.
    onDisconnect: (err) => {
      app.log.warn({ err }, 'LISTEN connection failed');
      hub.closeAll(UNAVAILABLE_REASON);
    },
  });

  const heartbeatTimer = setInterval(() => hub.sendHeartbeats(), HEARTBEAT_INTERVAL_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.close();
  });

  async function authenticateSocket(socket: WebSocket, messageText: string): Promise<void> {
    const { data: message } = authenticateMessageSchema.safeParse(messageText);
    if (!message) return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected type=authenticate');
    const session = await findSession(app.db, message.token);
    if (!session) return socket.close(UNAUTHORIZED_CLOSE_CODE, 'Unknown token');
    await listener.ensureListening();
    if (socket.readyState !== socket.OPEN) return;
    hub.subscribe(socket, session);
    // The hub misses a revocation that was committed between the lookup and the subscription.
    if (!(await findSession(app.db, message.token))) {
      socket.close(UNAUTHORIZED_CLOSE_CODE, 'Session revoked');
    }
  }

  app.get('/events', { websocket: true, schema: { ...PUBLIC_ROUTE, hide: true } }, (socket) => {
    if (app.websocketServer.clients.size > SERVER_LIMITS.socketsPerInstance) {
      return socket.close(TRY_AGAIN_CLOSE_CODE, 'Too many sockets');
    }
    const authenticationTimer = setTimeout(
      () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Authentication timed out'),
      SERVER_LIMITS.socketAuthenticationTimeoutMs,
    );
    socket.once('close', () => clearTimeout(authenticationTimer));
    socket.once('message', (data: Buffer) => {
      clearTimeout(authenticationTimer);
      socket.once('message', () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Unexpected message'));
      authenticateSocket(socket, data.toString()).catch((err: unknown) => {
        app.log.error({ err }, 'Socket authentication failed');
        socket.close(TRY_AGAIN_CLOSE_CODE, UNAVAILABLE_REASON);
      });
    });
  });
};
