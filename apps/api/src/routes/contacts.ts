import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { contactListSchema } from '../schemas/contacts';
import { listContacts } from '../services/contacts';

export const contactRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/contacts',
    { schema: { operationId: 'listContacts', response: { 200: contactListSchema } } },
    async ({ userId }) => ({ contacts: await listContacts(app.db, userId) }),
  );
};
