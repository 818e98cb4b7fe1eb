import type { FastifyInstance, FastifyRequest } from 'fastify';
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

export function isPublicRoute(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.schema?.security?.length === 0;
}

export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token === undefined || isPublicRoute(request)) return;
    const session = await findSession(app.db, token);
    if (!session) return;
    request.userId = session.userId;
    request.sessionId = session.id;
  });

  // The rate limit runs between the two hooks, so it counts refused requests too, by address.
  app.addHook('preParsing', async (request) => {
    if (request.userId === '' && !isPublicRoute(request)) {
      throw new ApiError('unauthorized', 'The bearer token is missing or unknown');
    }
  });
}
