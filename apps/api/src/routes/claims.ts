import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const claimRoutes: FastifyPluginAsyncZod = async () => {};
