import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getClientAddress } from '../plugins/rate-limit';
import { claimCodeSchema, claimInputSchema, claimResultSchema } from '../schemas/claims';
import { idParamsSchema } from '../schemas/common';
import { claimGuestByCode } from '../services/claims/claim';
import { createClaimCode } from '../services/claims/codes';
import { CREATE_SCHEMA, getWriter } from './write-request';

export const claimRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/guests/:id/claim-code',
    {
      schema: {
        operationId: 'createClaimCode',
        params: idParamsSchema,
        response: { 200: claimCodeSchema },
      },
    },
    async ({ userId, params }) => ({ code: await createClaimCode(app.db, userId, params.id) }),
  );

  app.post(
    '/guests/claim',
    {
      schema: {
        ...CREATE_SCHEMA,
        operationId: 'claimGuest',
        body: claimInputSchema,
        response: { 200: claimResultSchema },
      },
    },
    (request) =>
      claimGuestByCode(app.db, getWriter(request), request.body.code, getClientAddress(request)),
  );
};
