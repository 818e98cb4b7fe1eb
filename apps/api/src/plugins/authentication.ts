import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';
import { findSession } from '../services/accounts/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's ids. Both are empty on a public route. */
    userId: string;
    sessionId: string;
  }
}

/** Spread into a route's schema to serve it without a token, and to say so in the OpenAPI file. */
export const PUBLIC_ROUTE = { security: [] };

export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token === undefined ? undefined : await findSession(app.db, token);
    if (!session) throw new ApiError('unauthorized', 'The bearer token is missing or unknown');
    request.userId = session.userId;
    request.sessionId = session.id;
  });
}
