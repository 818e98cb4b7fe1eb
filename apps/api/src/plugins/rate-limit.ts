import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import { RATE_LIMITS, scaleRateLimit } from '../limits';
import { isPublicRoute } from './authentication';

/** The client's address after TRUST_PROXY. All addresses of one IPv6 subnet count as one. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Requests without a valid token have their own counter, so they cannot block a public route. */
function getCounterKey(request: FastifyRequest): string {
  if (request.userId) return request.userId;
  const scope = isPublicRoute(request) ? request.routeOptions.url : 'unauthorized';
  return `${scope} ${getClientAddress(request)}`;
}

export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    ...scaleRateLimit(RATE_LIMITS.default, app.config.rateLimitMultiplier),
    keyGenerator: getCounterKey,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rate_limited', `Request rate exceeded, retry in ${after}`),
  });
}
