import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { PUBLIC_ROUTE } from '../plugins/authentication';
import { healthSchema } from '../schemas/accounts';
import { checkDatabase } from '../services/health';

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/health',
    {
      schema: { ...PUBLIC_ROUTE, operationId: 'getHealth', response: { 200: healthSchema } },
      // A load balancer takes a 429 for a failed instance.
      config: { rateLimit: false },
    },
    async () => {
      await checkDatabase(app.db);
      return { status: 'ok' as const };
    },
  );
};
