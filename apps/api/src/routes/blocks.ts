import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const blockRoutes: FastifyPluginAsyncZod = async () => {};
