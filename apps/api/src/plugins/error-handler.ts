import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isUniqueViolation } from '../db/errors';
import { ApiError } from '../errors';

function toApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('validation_failed', message);
  // Two accounts hold different locks, so only the primary key separates creates with one id.
  if (isUniqueViolation(error)) return new ApiError('id_conflict', 'The id is already in use');
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, message);
  void reply.code(statusCode).send({ code, message });
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such endpoint');
  });
}
