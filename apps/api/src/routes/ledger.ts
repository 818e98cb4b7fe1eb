import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { RATE_LIMITS, scaleRateLimit } from '../limits';
import { userIdParamsSchema } from '../schemas/common';
import {
  activityPageSchema,
  csvStreamSchema,
  exportQuerySchema,
  ledgerQuerySchema,
  ledgerSchema,
} from '../schemas/ledger';
import { pageQuerySchema } from '../schemas/pagination';
import { listActivity } from '../services/ledger/activity';
import { exportLedger } from '../services/ledger/export';
import { getLedger } from '../services/ledger/summary';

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
    ({ userId, query }) => getLedger(app.db, userId, query.writeIds ?? []),
  );

  app.get(
    '/ledger/:userId/activity',
    {
      schema: {
        operationId: 'listActivity',
        params: userIdParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    ({ userId, params, query }) => listActivity(app.db, userId, params.userId, query),
  );

  app.get(
    '/export',
    {
      schema: {
        operationId: 'exportLedger',
        querystring: exportQuerySchema,
        produces: ['text/csv'],
        response: { 200: csvStreamSchema },
      },
      config: { rateLimit: scaleRateLimit(RATE_LIMITS.export, app.config.rateLimitMultiplier) },
    },
    async ({ userId, query }, reply) => {
      const csv = await exportLedger(app.db, userId, query.userId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="pitsplit.csv"')
        .send(csv);
    },
  );
};
