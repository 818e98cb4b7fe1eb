import { assertSameId } from '@pitsplit/shared/server';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../schemas/common';
import { expenseInputSchema, expenseRevisionPageSchema, expenseSchema } from '../schemas/expenses';
import { tripRevisionQuerySchema } from '../schemas/trip-revisions';
import { createExpense } from '../services/expenses/create';
import { deleteExpense, setExpenseDeclined, updateExpense } from '../services/expenses/edit';
import { listExpenseRevisions } from '../services/expenses/revisions';
import { getExpense } from '../services/expenses/select';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const expenseRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: expenseSchema };
  const saveSchema = { body: expenseInputSchema, response };

  app.post(
    '/expenses',
    { schema: { ...CREATE_SCHEMA, ...saveSchema, operationId: 'createExpense' } },
    (request) => createExpense(app.db, getWriter(request), request.body),
  );

  app.get(
    '/expenses/:id',
    { schema: { operationId: 'getExpense', params: idParamsSchema, response } },
    ({ userId, params }) => getExpense(app.db, userId, params.id),
  );

  app.patch(
    '/expenses/:id',
    { schema: { ...UPDATE_SCHEMA, ...saveSchema, operationId: 'updateExpense' } },
    (request) => {
      assertSameId(request.params, request.body);
      return updateExpense(app.db, getWriter(request), request.body);
    },
  );

  app.delete(
    '/expenses/:id',
    { schema: { ...DELETE_SCHEMA, operationId: 'deleteExpense' } },
    async (request, reply) => {
      await deleteExpense(app.db, getWriter(request), request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/expenses/:id/decline',
    { schema: { ...UPDATE_SCHEMA, response, operationId: 'declineExpense' } },
    (request) => setExpenseDeclined(app.db, getWriter(request), request.params.id, true),
  );

  app.delete(
    '/expenses/:id/decline',
    { schema: { ...UPDATE_SCHEMA, response, operationId: 'undeclineExpense' } },
    (request) => setExpenseDeclined(app.db, getWriter(request), request.params.id, false),
  );

  app.get(
    '/expenses/:id/revisions',
    {
      schema: {
        operationId: 'listExpenseRevisions',
        params: idParamsSchema,
        querystring: tripRevisionQuerySchema,
        response: { 200: expenseRevisionPageSchema },
      },
    },
    ({ userId, params, query }) => listExpenseRevisions(app.db, userId, params.id, query),
  );
};
