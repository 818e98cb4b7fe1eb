import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config';
import type { Database } from './db/client';
import { createDatabase } from './db/pool';
import { SERVER_LIMITS } from './limits';
import { LOG_SERIALIZERS, RequestLogController } from './logging';
import { registerAuthentication } from './plugins/authentication';
import { registerEmptyBodySupport } from './plugins/empty-body';
import { registerErrorHandler, sendError } from './plugins/error-handler';
import { registerOpenApi } from './plugins/openapi';
import { registerRateLimit } from './plugins/rate-limit';
import { registerSchemaCompilers } from './plugins/schemas';
import { registerSecurityHeaders } from './plugins/security-headers';
import { registerConnectionDraining } from './plugins/shutdown';
import { authRoutes } from './routes/auth';
import { blockRoutes } from './routes/blocks';
import { claimRoutes } from './routes/claims';
import { contactRoutes } from './routes/contacts';
import { eventRoutes } from './routes/events';
import { expenseRoutes } from './routes/expenses';
import { exportRoutes } from './routes/export';
import { friendRoutes } from './routes/friends';
import { geoRoutes } from './routes/geo';
import { groupRoutes } from './routes/groups';
import { guestRoutes } from './routes/guests';
import { healthRoutes } from './routes/health';
import { historyRoutes } from './routes/history';
import { inviteRoutes } from './routes/invites';
import { ledgerRoutes } from './routes/ledger';
import { meRoutes } from './routes/me';
import { notificationRoutes } from './routes/notifications';
import { savedRouteRoutes } from './routes/saved-routes';
import { settlementRoutes } from './routes/settlements';
import { statisticsRoutes } from './routes/statistics';
import { supportRoutes } from './routes/support';
import { tripRevisionRoutes } from './routes/trip-revisions';
import { tripRoutes } from './routes/trips';
import { vehicleRoutes } from './routes/vehicles';
import { registerReceivedBody } from './routes/write-request';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    db: Database;
  }
}

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  meRoutes,
  friendRoutes,
  guestRoutes,
  contactRoutes,
  vehicleRoutes,
  savedRouteRoutes,
  tripRoutes,
  tripRevisionRoutes,
  settlementRoutes,
  groupRoutes,
  expenseRoutes,
  claimRoutes,
  inviteRoutes,
  blockRoutes,
  notificationRoutes,
  ledgerRoutes,
  historyRoutes,
  exportRoutes,
  statisticsRoutes,
  geoRoutes,
  eventRoutes,
  supportRoutes,
];

const WEBSOCKET_OPTIONS = {
  maxPayload: SERVER_LIMITS.socketMessageBytes,
  closeTimeout: SERVER_LIMITS.socketCloseTimeoutMs,
};

/** Logs go to standard output unless `logStream` is given. */
export async function buildApp(
  config: Config,
  logStream?: { write(line: string): void },
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new RequestLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: SERVER_LIMITS.bodyBytes,
    requestTimeout: SERVER_LIMITS.requestTimeoutMs,
    // Node allows a request the longer of the two timeouts.
    http: { headersTimeout: SERVER_LIMITS.requestTimeoutMs },
    frameworkErrors: sendError,
  });
  registerSchemaCompilers(app);

  const db = createDatabase(config.databaseUrl, (err) => {
    app.log.warn({ err }, 'Database connection failed');
  });
  app.decorate('config', config);
  app.decorate('db', db);
  app.addHook('onClose', () => db.$client.end());

  registerErrorHandler(app);
  await app.register(websocket, { options: WEBSOCKET_OPTIONS });
  registerConnectionDraining(app);
  registerSecurityHeaders(app);
  registerEmptyBodySupport(app);
  registerReceivedBody(app);
  registerAuthentication(app);
  await registerRateLimit(app);
  await registerOpenApi(app);
  for (const routes of ROUTE_PLUGINS) await app.register(routes);
  return app;
}
