import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import { RATE_LIMITS, scaleRateLimit } from '../limits';

/** The client's address after TRUST_PROXY. All addresses of one IPv6 subnet count as one. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    ...scaleRateLimit(RATE_LIMITS.default, app.config.rateLimitMultiplier),
    keyGenerator: (request) => request.userId || getClientAddress(request),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rate_limited', `Request rate exceeded, retry in ${after}`),
  });
}
