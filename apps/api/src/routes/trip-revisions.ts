import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../schemas/common';
import { tripListSchema, tripRevisionListSchema } from '../schemas/trip-revisions';
import { listTripChanges, listTripRevisions } from '../services/trips/revisions';

export const tripRevisionRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/trip-changes',
    { schema: { operationId: 'listTripChanges', response: { 200: tripListSchema } } },
    async ({ userId }) => ({ trips: await listTripChanges(app.db, userId) }),
  );

  app.get(
    '/trips/:id/revisions',
    {
      schema: {
        operationId: 'listTripRevisions',
        params: idParamsSchema,
        response: { 200: tripRevisionListSchema },
      },
    },
    async ({ userId, params }) => ({
      revisions: await listTripRevisions(app.db, userId, params.id),
    }),
  );
};
