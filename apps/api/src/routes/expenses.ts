import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const expenseRoutes: FastifyPluginAsyncZod = async () => {};
