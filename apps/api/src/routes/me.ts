import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  profileInputSchema,
  profileSchema,
  recoveryCodeSchema,
  recoveryInputSchema,
} from '../schemas/accounts';
import { NO_CONTENT } from '../schemas/common';
import { deleteAccount } from '../services/accounts/deletion';
import { getProfile, replaceInviteCode, updateProfile } from '../services/accounts/profile';
import {
  confirmRecoveryCode,
  createPendingRecoveryCode,
  createRecoveryCode,
} from '../services/accounts/recovery';
import { deleteOtherSessions } from '../services/accounts/sessions';

export const meRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: profileSchema };

  app.get('/me', { schema: { operationId: 'getProfile', response } }, ({ userId }) =>
    getProfile(app.db, userId),
  );

  app.patch(
    '/me',
    { schema: { operationId: 'updateProfile', body: profileInputSchema, response } },
    ({ userId, body }) => updateProfile(app.db, userId, body),
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await deleteAccount(app.db, userId);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/me/invite-code',
    { schema: { operationId: 'replaceInviteCode', response } },
    ({ userId }) => replaceInviteCode(app.db, userId),
  );

  app.post(
    '/me/recovery-code',
    { schema: { operationId: 'createRecoveryCode', response: { 200: recoveryCodeSchema } } },
    async ({ userId }) => ({ recoveryCode: await createRecoveryCode(app.db, userId) }),
  );

  app.post(
    '/me/recovery-code/pending',
    { schema: { operationId: 'createPendingRecoveryCode', response: { 200: recoveryCodeSchema } } },
    async ({ userId, sessionId }) => ({
      recoveryCode: await createPendingRecoveryCode(app.db, userId, sessionId),
    }),
  );

  app.post(
    '/me/recovery-code/confirm',
    { schema: { operationId: 'confirmRecoveryCode', body: recoveryInputSchema, response } },
    ({ userId, body }) => confirmRecoveryCode(app.db, userId, body.recoveryCode),
  );

  app.delete(
    '/me/other-sessions',
    { schema: { operationId: 'deleteOtherSessions', response: NO_CONTENT } },
    async ({ userId, sessionId }, reply) => {
      await deleteOtherSessions(app.db, userId, sessionId);
      return reply.code(204).send(null);
    },
  );
};
