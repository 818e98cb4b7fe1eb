import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NO_CONTENT } from '../schemas/common';
import {
  badgeListSchema,
  celebrationInputSchema,
  leaderboardSchema,
  monthListSchema,
  monthQuerySchema,
} from '../schemas/statistics';
import { listBadges, markBadgesCelebrated } from '../services/statistics/badges';
import { getLeaderboard } from '../services/statistics/leaderboard';
import { listMonths } from '../services/statistics/months';

export const statisticsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/leaderboard',
    {
      schema: {
        operationId: 'getLeaderboard',
        querystring: monthQuerySchema,
        response: { 200: leaderboardSchema },
      },
    },
    ({ userId, query }) => getLeaderboard(app.db, userId, query.month),
  );

  app.get(
    '/months',
    {
      schema: {
        operationId: 'listMonths',
        querystring: monthQuerySchema,
        response: { 200: monthListSchema },
      },
    },
    async ({ userId, query }) => ({ months: await listMonths(app.db, userId, query.month) }),
  );

  app.get(
    '/badges',
    { schema: { operationId: 'listBadges', response: { 200: badgeListSchema } } },
    async ({ userId }) => ({ badges: await listBadges(app.db, userId) }),
  );

  app.post(
    '/badges/celebrations',
    {
      schema: {
        operationId: 'markBadgesCelebrated',
        body: celebrationInputSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, body }, reply) => {
      await markBadgesCelebrated(app.db, userId, body.badgeKeys);
      return reply.code(204).send(null);
    },
  );
};
