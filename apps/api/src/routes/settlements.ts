import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { settlementInputSchema, settlementSchema } from '../schemas/settlements';
import { createSettlement } from '../services/settlements/create';
import { voidSettlement } from '../services/settlements/void';
import { CREATE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const settlementRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: settlementSchema };

  app.post(
    '/settlements',
    {
      schema: {
        ...CREATE_SCHEMA,
        operationId: 'createSettlement',
        body: settlementInputSchema,
        response,
      },
    },
    (request) => createSettlement(app.db, getWriter(request), request.body),
  );

  app.post(
    '/settlements/:id/void',
    { schema: { ...UPDATE_SCHEMA, operationId: 'voidSettlement', response } },
    (request) => voidSettlement(app.db, getWriter(request), request.params.id),
  );
};
