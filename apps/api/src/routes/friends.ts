import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getClientAddress } from '../plugins/rate-limit';
import { addedFriendSchema, friendInputSchema } from '../schemas/accounts';
import { NO_CONTENT, userIdParamsSchema } from '../schemas/common';
import { addContactAsFriend, addFriend, removeFriend } from '../services/friends';
import { CREATE_SCHEMA, getWriter } from './write-request';

export const friendRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/friends',
    {
      schema: {
        operationId: 'addFriend',
        body: friendInputSchema,
        response: { 200: addedFriendSchema },
      },
    },
    async (request) => ({
      user: await addFriend(app.db, request.userId, request.body.code, getClientAddress(request)),
    }),
  );

  app.post(
    '/friends/:userId',
    {
      schema: {
        ...CREATE_SCHEMA,
        operationId: 'addContactAsFriend',
        params: userIdParamsSchema,
        response: { 200: addedFriendSchema },
      },
    },
    async (request) => ({
      user: await addContactAsFriend(app.db, getWriter(request), request.params.userId),
    }),
  );

  app.delete(
    '/friends/:userId',
    { schema: { operationId: 'removeFriend', params: userIdParamsSchema, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await removeFriend(app.db, userId, params.userId);
      return reply.code(204).send(null);
    },
  );
};
