import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** The middleware is built once. `@fastify/helmet` rebuilds it for every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    // Without this, a phone's HTTP cache may keep a reply on disk, or reuse an old balance.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
}
