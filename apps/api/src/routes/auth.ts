import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { RATE_LIMITS, scaleRateLimit } from '../limits';
import { PUBLIC_ROUTE } from '../plugins/authentication';
import { getClientAddress } from '../plugins/rate-limit';
import { recoveryInputSchema, sessionSchema } from '../schemas/accounts';
import { recoverAccount } from '../services/accounts/recovery';
import { createAnonymousAccount } from '../services/accounts/sessions';

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/anonymous',
    {
      schema: {
        ...PUBLIC_ROUTE,
        operationId: 'createAnonymousAccount',
        response: { 200: sessionSchema },
      },
      config: {
        rateLimit: scaleRateLimit(RATE_LIMITS.accountCreation, app.config.rateLimitMultiplier),
      },
    },
    async () => ({ token: await createAnonymousAccount(app.db) }),
  );

  app.post(
    '/auth/recover',
    {
      schema: {
        ...PUBLIC_ROUTE,
        operationId: 'recoverAccount',
        body: recoveryInputSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => ({
      token: await recoverAccount(app.db, request.body.recoveryCode, getClientAddress(request)),
    }),
  );
};
