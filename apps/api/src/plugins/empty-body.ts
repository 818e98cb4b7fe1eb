import type { FastifyInstance } from 'fastify';

/** HTTP clients often send a Content-Type with an empty POST or DELETE, which Fastify refuses. */
export function registerEmptyBodySupport(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
}
