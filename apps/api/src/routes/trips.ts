import { assertSameId } from '@pitsplit/shared/server';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../schemas/common';
import { tripInputSchema, tripPageSchema, tripQuerySchema, tripSchema } from '../schemas/trips';
import { createTrip } from '../services/trips/create';
import { setTripDeclined } from '../services/trips/decline';
import { deleteTrip, updateTrip } from '../services/trips/edit';
import { listTrips } from '../services/trips/history';
import { getTrip } from '../services/trips/read';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const tripRoutes: FastifyPluginAsyncZod = async (app) => {
  const saveSchema = { body: tripInputSchema, response: { 200: tripSchema } };

  app.get(
    '/trips',
    {
      schema: {
        operationId: 'listTrips',
        querystring: tripQuerySchema,
        response: { 200: tripPageSchema },
      },
    },
    ({ userId, query }) => listTrips(app.db, userId, query),
  );

  app.post(
    '/trips',
    { schema: { ...CREATE_SCHEMA, ...saveSchema, operationId: 'createTrip' } },
    (request) => createTrip(app.db, getWriter(request), request.body),
  );

  app.get(
    '/trips/:id',
    { schema: { operationId: 'getTrip', params: idParamsSchema, response: { 200: tripSchema } } },
    ({ userId, params }) => getTrip(app.db, userId, params.id),
  );

  app.patch(
    '/trips/:id',
    { schema: { ...UPDATE_SCHEMA, ...saveSchema, operationId: 'updateTrip' } },
    (request) => {
      assertSameId(request.params, request.body);
      return updateTrip(app.db, getWriter(request), request.body);
    },
  );

  app.delete(
    '/trips/:id',
    { schema: { ...DELETE_SCHEMA, operationId: 'deleteTrip' } },
    async (request, reply) => {
      await deleteTrip(app.db, getWriter(request), request.params.id);
      return reply.code(204).send(null);
    },
  );

  const declineSchema = { ...UPDATE_SCHEMA, response: { 200: tripSchema } };

  app.post(
    '/trips/:id/decline',
    { schema: { ...declineSchema, operationId: 'declineTrip' } },
    (request) => setTripDeclined(app.db, getWriter(request), request.params.id, true),
  );

  app.delete(
    '/trips/:id/decline',
    { schema: { ...declineSchema, operationId: 'undeclineTrip' } },
    (request) => setTripDeclined(app.db, getWriter(request), request.params.id, false),
  );
};
