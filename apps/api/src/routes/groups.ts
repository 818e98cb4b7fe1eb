import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getClientAddress } from '../plugins/rate-limit';
import { idParamsSchema } from '../schemas/common';
import {
  groupDetailSchema,
  groupEntryPageSchema,
  groupInputSchema,
  groupUpdateSchema,
  joinInputSchema,
  memberInputSchema,
  memberParamsSchema,
} from '../schemas/groups';
import { pageQuerySchema } from '../schemas/pagination';
import { getGroup } from '../services/groups/detail';
import { addGroupMember, joinGroup, removeGroupMember } from '../services/groups/members';
import {
  createGroup,
  replaceJoinCode,
  setGroupArchived,
  updateGroup,
} from '../services/groups/settings';
import { listGroupEntries } from '../services/groups/timeline';
import { CREATE_SCHEMA, DELETE_SCHEMA, getWriter, UPDATE_SCHEMA } from './write-request';

export const groupRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: groupDetailSchema };

  app.post(
    '/groups',
    { schema: { ...CREATE_SCHEMA, operationId: 'createGroup', body: groupInputSchema, response } },
    (request) => createGroup(app.db, getWriter(request), request.body),
  );

  app.post(
    '/groups/join',
    { schema: { ...CREATE_SCHEMA, operationId: 'joinGroup', body: joinInputSchema, response } },
    (request) => joinGroup(app.db, getWriter(request), request.body, getClientAddress(request)),
  );

  app.get(
    '/groups/:id',
    { schema: { operationId: 'getGroup', params: idParamsSchema, response } },
    ({ userId, params }) => getGroup(app.db, userId, params.id),
  );

  app.patch(
    '/groups/:id',
    { schema: { ...UPDATE_SCHEMA, operationId: 'updateGroup', body: groupUpdateSchema, response } },
    (request) => updateGroup(app.db, getWriter(request), request.params.id, request.body),
  );

  app.get(
    '/groups/:id/entries',
    {
      schema: {
        operationId: 'listGroupEntries',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: groupEntryPageSchema },
      },
    },
    ({ userId, params, query }) => listGroupEntries(app.db, userId, params.id, query),
  );

  app.post(
    '/groups/:id/join-code',
    { schema: { ...UPDATE_SCHEMA, operationId: 'replaceJoinCode', response } },
    (request) => replaceJoinCode(app.db, getWriter(request), request.params.id),
  );

  app.post(
    '/groups/:id/members',
    {
      schema: {
        ...UPDATE_SCHEMA,
        operationId: 'addGroupMember',
        body: memberInputSchema,
        response,
      },
    },
    (request) => addGroupMember(app.db, getWriter(request), request.params.id, request.body.userId),
  );

  app.delete(
    '/groups/:id/members/:userId',
    { schema: { ...DELETE_SCHEMA, operationId: 'removeGroupMember', params: memberParamsSchema } },
    async (request, reply) => {
      await removeGroupMember(app.db, getWriter(request), request.params.id, request.params.userId);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/groups/:id/archive',
    { schema: { ...UPDATE_SCHEMA, operationId: 'archiveGroup', response } },
    (request) => setGroupArchived(app.db, getWriter(request), request.params.id, true),
  );

  app.delete(
    '/groups/:id/archive',
    { schema: { ...UPDATE_SCHEMA, operationId: 'unarchiveGroup', response } },
    (request) => setGroupArchived(app.db, getWriter(request), request.params.id, false),
  );
};
