import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getClientAddress } from '../plugins/rate-limit';
import { inviteInputSchema, invitePreviewSchema } from '../schemas/invites';
import { previewInvite } from '../services/invites';
import { inviteLinkRoutes } from './invite-links';

export const inviteRoutes: FastifyPluginAsyncZod = async (app) => {
  // A POST, so that the code is in no URL that a proxy might log.
  app.post(
    '/invites/preview',
    {
      schema: {
        operationId: 'previewInvite',
        body: inviteInputSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    (request) =>
      previewInvite(app.db, request.userId, request.body.code, getClientAddress(request)),
  );

  await app.register(inviteLinkRoutes);
};
