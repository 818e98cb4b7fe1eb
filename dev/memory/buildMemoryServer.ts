import websocket from '@fastify/websocket';
import { ApiError } from '@pitsplit/shared/server';
import Fastify, { type FastifyError, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import openApiDocument from '../../apps/api/openapi.json';
import { SERVER_LIMITS } from '../../apps/api/src/limits';
import type { Context } from './context';
import { createEventHub, type EventHub } from './events';
import { AUTHENTICATED_HANDLERS, PUBLIC_HANDLERS } from './operations';
import { idSchema } from './schemas';
import { createStore, type Store } from './store';
import { registerSwitches } from './switches';

const pathParamsSchema = z.object({ id: idSchema.optional(), userId: idSchema.optional() });

function listOperations() {
  const paths: Record<string, Record<string, { operationId: string }>> = openApiDocument.paths;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
      method,
      url: path.replace(/\{(\w+)\}/g, ':$1'),
      operationId,
    })),
  );
}

function createContext(store: Store, events: EventHub, request: FastifyRequest): Context {
  const { headers, body, query } = request;
  const user = store.usersByToken.get(headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '');
  if (!user) throw new ApiError('unauthorized', 'The bearer token is missing or unknown');
  const { id, userId } = pathParamsSchema.parse(request.params);
  const idempotencyKey = idSchema.optional().parse(headers['idempotency-key']);
  return { store, events, user, pathId: id ?? userId ?? '', body, query, idempotencyKey };
}

function toApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError('validation_failed', z.prettifyError(error));
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('validation_failed', message);
  console.error(error);
  return new ApiError('internal_error', message);
}

/** Serves the operations in `operations.ts`, and the WebSocket, from an empty store. */
export async function buildMemoryServer() {
  const store = createStore();
  const events = createEventHub(store);
  const app = Fastify({ bodyLimit: SERVER_LIMITS.bodyBytes, forceCloseConnections: true });

  function runOperation(operationId: string, request: FastifyRequest): unknown {
    const publicHandler = PUBLIC_HANDLERS[operationId];
    if (publicHandler) return publicHandler(store);
    const handler = AUTHENTICATED_HANDLERS[operationId];
    if (handler) return handler(createContext(store, events, request));
    throw new ApiError('unsupported_route', `${operationId} needs the real API: npm run dev`);
  }

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const { statusCode, code, message } = toApiError(error);
    return reply.code(statusCode).send({ code, message });
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such endpoint');
  });
  // HTTP clients often send a Content-Type with an empty POST, which Fastify refuses.
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, _body, done) => done(null));

  await app.register(websocket);
  const switches = registerSwitches(app, () => events.terminateSockets());
  app.get('/events', { websocket: true }, (socket) => events.acceptSocket(socket));

  for (const { operationId, ...route } of listOperations()) {
    app.route({
      ...route,
      handler: (request, reply) => {
        const result = runOperation(operationId, request);
        return reply.code(result === undefined ? 204 : 200).send(result);
      },
    });
  }
  return { app, switches };
}
