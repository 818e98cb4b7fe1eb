import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NO_CONTENT } from '../schemas/common';
import {
  notificationPageSchema,
  notificationQuerySchema,
  readPositionSchema,
} from '../schemas/notifications';
import { listNotifications } from '../services/notifications/list';
import { markNotificationsRead } from '../services/notifications/read-position';
import { CREATE_SCHEMA, getWriter } from './write-request';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: notificationQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    ({ userId, query }) => listNotifications(app.db, userId, query),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        ...CREATE_SCHEMA,
        operationId: 'markNotificationsRead',
        body: readPositionSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await markNotificationsRead(app.db, getWriter(request), request.body.readId);
      return reply.code(204).send(null);
    },
  );
};
