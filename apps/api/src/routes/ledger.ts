import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { userIdParamsSchema } from '../schemas/common';
import {
  activityPageSchema,
  activityQuerySchema,
  ledgerQuerySchema,
  ledgerSchema,
} from '../schemas/ledger';
import { listActivity } from '../services/ledger/activity';
import { getLedger } from '../services/ledger/feed';

export const ledgerRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/ledger',
    {
      schema: {
        operationId: 'getLedger',
        querystring: ledgerQuerySchema,
        response: { 200: ledgerSchema },
      },
    },
    ({ userId, query }) => getLedger(app.db, userId, query),
  );

  app.get(
    '/ledger/:userId/activity',
    {
      schema: {
        operationId: 'listActivity',
        params: userIdParamsSchema,
        querystring: activityQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    ({ userId, params, query }) => listActivity(app.db, userId, params.userId, query),
  );
};
