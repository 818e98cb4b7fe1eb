import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';
import { unwrapQueryError } from './db/errors';

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Copies named fields only: a driver error's other fields can quote a row or a parameter. */
function serializeError(thrown: unknown): SerializedError {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const type = error.constructor.name;
  if (error instanceof pg.DatabaseError) {
    const { code, table, constraint, routine } = error;
    // The message of a data exception (SQLSTATE class 22) quotes the offending value.
    const message = code?.startsWith('22') ? 'Data exception' : error.message;
    return { type, message, stack: '', code, table, constraint, routine };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type, message: error.message, stack: error.stack ?? '', cause };
}

/** The route pattern stands in for the URL, whose query string can hold a street address. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };

/** Logs one line for each request, when it ends. Its arrival is logged at the debug level. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (err) request.log.error({ ...fields, err }, 'Request failed');
    else request.log.info(fields, 'Request completed');
  }
}
