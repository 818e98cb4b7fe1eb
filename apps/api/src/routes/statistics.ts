import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NO_CONTENT } from '../schemas/common';
import {
  badgeListSchema,
  celebrationInputSchema,
  leaderboardQuerySchema,
  leaderboardSchema,
  monthListSchema,
  monthParamsSchema,
  monthSchema,
} from '../schemas/statistics';
import { listBadges, markBadgesCelebrated } from '../services/statistics/badges';
import { getLeaderboard } from '../services/statistics/leaderboard';
import { getMonth, listMonths } from '../services/statistics/months';

export const statisticsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/leaderboard',
    {
      schema: {
        operationId: 'getLeaderboard',
        querystring: leaderboardQuerySchema,
        response: { 200: leaderboardSchema },
      },
    },
    ({ userId, query }) => getLeaderboard(app.db, userId, query.month),
  );

  app.get(
    '/months',
    { schema: { operationId: 'listMonths', response: { 200: monthListSchema } } },
    async ({ userId }) => ({ months: await listMonths(app.db, userId) }),
  );

  app.get(
    '/months/:month',
    {
      schema: {
        operationId: 'getMonth',
        params: monthParamsSchema,
        response: { 200: monthSchema },
      },
    },
    ({ userId, params }) => getMonth(app.db, userId, params.month),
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
