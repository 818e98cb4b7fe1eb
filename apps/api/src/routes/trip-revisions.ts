import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../schemas/common';
import {
  changedTripListSchema,
  tripRevisionPageSchema,
  tripRevisionQuerySchema,
} from '../schemas/trip-revisions';
import { listChangedTrips } from '../services/trip-changes';
import { listTripRevisions } from '../services/trips/revisions';

export const tripRevisionRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/trip-changes',
    { schema: { operationId: 'listTripChanges', response: { 200: changedTripListSchema } } },
    async ({ userId }) => ({ trips: await listChangedTrips(app.db, userId) }),
  );

  app.get(
    '/trips/:id/revisions',
    {
      schema: {
        operationId: 'listTripRevisions',
        params: idParamsSchema,
        querystring: tripRevisionQuerySchema,
        response: { 200: tripRevisionPageSchema },
      },
    },
    ({ userId, params, query }) => listTripRevisions(app.db, userId, params.id, query),
  );
};
