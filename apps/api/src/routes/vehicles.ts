import { assertSameId } from '@pitsplit/shared/server';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { vehicleInputSchema, vehicleListSchema, vehicleSchema } from '../schemas/vehicles';
import { createVehicle, deleteVehicle, listVehicles, updateVehicle } from '../services/vehicles';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const vehicleRoutes: FastifyPluginAsyncZod = async (app) => {
  const saveSchema = { body: vehicleInputSchema, response: { 200: vehicleSchema } };

  app.get(
    '/vehicles',
    { schema: { operationId: 'listVehicles', response: { 200: vehicleListSchema } } },
    async ({ userId }) => ({ vehicles: await listVehicles(app.db, userId) }),
  );

  app.post(
    '/vehicles',
    { schema: { ...CREATE_SCHEMA, ...saveSchema, operationId: 'createVehicle' } },
    (request) => createVehicle(app.db, getWriter(request, 'vehicles'), request.body),
  );

  app.patch(
    '/vehicles/:id',
    { schema: { ...UPDATE_SCHEMA, ...saveSchema, operationId: 'updateVehicle' } },
    (request) => {
      assertSameId(request.params, request.body);
      return updateVehicle(app.db, getWriter(request, 'vehicles'), request.body);
    },
  );

  app.delete(
    '/vehicles/:id',
    { schema: { ...DELETE_SCHEMA, operationId: 'deleteVehicle' } },
    async (request, reply) => {
      await deleteVehicle(app.db, getWriter(request, 'vehicles'), request.params.id);
      return reply.code(204).send(null);
    },
  );
};
