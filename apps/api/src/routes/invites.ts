import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const inviteRoutes: FastifyPluginAsyncZod = async () => {};
