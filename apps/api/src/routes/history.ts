import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { groupEntryPageSchema } from '../schemas/groups';
import { historyQuerySchema } from '../schemas/history';
import { listHistory } from '../services/history/list';

export const historyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/history',
    {
      schema: {
        operationId: 'listHistory',
        querystring: historyQuerySchema,
        response: { 200: groupEntryPageSchema },
      },
    },
    ({ userId, query }) => listHistory(app.db, userId, query),
  );
};
