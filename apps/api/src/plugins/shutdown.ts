import type { FastifyInstance } from 'fastify';
import { SERVER_LIMITS } from '../limits';

const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Bounds `app.close()`, which waits for every HTTP connection. By itself, Node keeps a keep-alive
 * connection open after its last reply, and a stalled one indefinitely.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const { server } = app;
    if (!server.listening) return;
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => server.closeAllConnections(), SERVER_LIMITS.drainTimeoutMs);
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
  });
}
