import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { RATE_LIMITS, scaleRateLimit } from '../limits';
import { PUBLIC_ROUTE } from '../plugins/authentication';
import { getClientAddress } from '../plugins/rate-limit';
import { accountStatusQuerySchema, accountStatusSchema } from '../schemas/account-status';
import { recoveryInputSchema, sessionSchema } from '../schemas/accounts';
import { isAccountDeleted } from '../services/account-status';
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

  // Public, because a phone calls it after a 401 to distinguish a deletion from a revoked session.
  app.get(
    '/auth/account-status',
    {
      schema: {
        ...PUBLIC_ROUTE,
        operationId: 'getAccountStatus',
        querystring: accountStatusQuerySchema,
        response: { 200: accountStatusSchema },
      },
    },
    async ({ query }) => ({ isDeleted: await isAccountDeleted(app.db, query.userId) }),
  );
};
