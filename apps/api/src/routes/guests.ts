import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { guestInputSchema, guestNameInputSchema } from '../schemas/accounts';
import { userSummarySchema } from '../schemas/common';
import { createGuest, deleteGuest, renameGuest } from '../services/guests';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const guestRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: userSummarySchema };

  app.post(
    '/guests',
    { schema: { ...CREATE_SCHEMA, operationId: 'createGuest', body: guestInputSchema, response } },
    (request) => createGuest(app.db, getWriter(request), request.body),
  );

  app.patch(
    '/guests/:id',
    {
      schema: {
        ...UPDATE_SCHEMA,
        operationId: 'renameGuest',
        body: guestNameInputSchema,
        response,
      },
    },
    (request) =>
      renameGuest(app.db, getWriter(request), request.params.id, request.body.displayName),
  );

  app.delete(
    '/guests/:id',
    { schema: { ...DELETE_SCHEMA, operationId: 'deleteGuest' } },
    async (request, reply) => {
      await deleteGuest(app.db, getWriter(request), request.params.id);
      return reply.code(204).send(null);
    },
  );
};
