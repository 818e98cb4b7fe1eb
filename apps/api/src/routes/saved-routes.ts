import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  routeNameInputSchema,
  savedRouteInputSchema,
  savedRouteListSchema,
  savedRouteSchema,
  usualTripInputSchema,
} from '../schemas/saved-routes';
import { createRoute, deleteRoute, listRoutes, updateRoute } from '../services/saved-routes';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const savedRouteRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: savedRouteSchema };

  app.get(
    '/routes',
    { schema: { operationId: 'listRoutes', response: { 200: savedRouteListSchema } } },
    async ({ userId }) => ({ routes: await listRoutes(app.db, userId) }),
  );

  app.post(
    '/routes',
    {
      schema: {
        ...CREATE_SCHEMA,
        operationId: 'createRoute',
        body: savedRouteInputSchema,
        response,
      },
    },
    (request) => createRoute(app.db, getWriter(request, 'routes'), request.body),
  );

  app.patch(
    '/routes/:id',
    {
      schema: {
        ...UPDATE_SCHEMA,
        operationId: 'renameRoute',
        body: routeNameInputSchema,
        response,
      },
    },
    (request) => updateRoute(app.db, getWriter(request, 'routes'), request.params.id, request.body),
  );

  app.put(
    '/routes/:id/usual-trip',
    {
      schema: {
        ...UPDATE_SCHEMA,
        operationId: 'setUsualTrip',
        body: usualTripInputSchema,
        response,
      },
    },
    (request) =>
      updateRoute(app.db, getWriter(request, 'routes'), request.params.id, {
        usualTrip: request.body,
      }),
  );

  app.delete(
    '/routes/:id',
    { schema: { ...DELETE_SCHEMA, operationId: 'deleteRoute' } },
    async (request, reply) => {
      await deleteRoute(app.db, getWriter(request, 'routes'), request.params.id);
      return reply.code(204).send(null);
    },
  );
};
