import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { blockInputSchema, blockListSchema, blockReversalSchema } from '../schemas/blocks';
import { NO_CONTENT, userIdParamsSchema } from '../schemas/common';
import { blockUser, listBlockedUsers, unblockUser } from '../services/blocks/manage';
import { previewReversal } from '../services/blocks/reversal';
import { CREATE_SCHEMA, getWriter } from './write-request';

export const blockRoutes: FastifyPluginAsyncZod = async (app) => {
  const writeSchema = { ...CREATE_SCHEMA, response: NO_CONTENT };

  app.get(
    '/blocks',
    { schema: { operationId: 'listBlockedUsers', response: { 200: blockListSchema } } },
    async ({ userId }) => ({ users: await listBlockedUsers(app.db, userId) }),
  );

  app.get(
    '/blocks/:userId/reversal',
    {
      schema: {
        operationId: 'previewBlockReversal',
        params: userIdParamsSchema,
        response: { 200: blockReversalSchema },
      },
    },
    ({ userId, params }) => previewReversal(app.db, userId, params.userId),
  );

  app.post(
    '/blocks',
    { schema: { ...writeSchema, operationId: 'blockUser', body: blockInputSchema } },
    async (request, reply) => {
      await blockUser(app.db, getWriter(request), request.body);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { ...writeSchema, operationId: 'unblockUser', params: userIdParamsSchema } },
    async (request, reply) => {
      await unblockUser(app.db, getWriter(request), request.params.userId);
      return reply.code(204).send(null);
    },
  );
};
