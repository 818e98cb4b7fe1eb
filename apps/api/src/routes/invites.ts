import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { inviteLinkRoutes } from './invite-links';

export const inviteRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(inviteLinkRoutes);
};
