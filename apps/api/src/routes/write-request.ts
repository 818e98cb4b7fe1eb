import type { ChangedResource } from '@pitsplit/shared';
import type { FastifyInstance } from 'fastify';
import { idParamsSchema, NO_CONTENT, writeHeadersSchema } from '../schemas/common';
import { hashRequest } from '../services/hash';
import type { Writer } from '../services/writes';

declare module 'fastify' {
  interface FastifyRequest {
    /** The body before validation replaces it with a copy that has the schema's defaults. */
    receivedBody: unknown;
  }
}

/** Schema fields of the writes that accept an Idempotency-Key header. */
export const CREATE_SCHEMA = { headers: writeHeadersSchema };
export const UPDATE_SCHEMA = { ...CREATE_SCHEMA, params: idParamsSchema };
export const DELETE_SCHEMA = { ...UPDATE_SCHEMA, response: NO_CONTENT };

interface WriteRequest {
  userId: string;
  method: string;
  url: string;
  headers: { 'idempotency-key'?: string };
  receivedBody: unknown;
}

/** A hash of the validated body would change when a later version adds a field with a default. */
export function registerReceivedBody(app: FastifyInstance): void {
  app.decorateRequest('receivedBody');
  app.addHook('preValidation', async (request) => {
    request.receivedBody = request.body;
  });
}

export function getWriter(request: WriteRequest, resource?: ChangedResource): Writer {
  const { userId, method, url, headers, receivedBody } = request;
  const idempotencyKey = headers['idempotency-key'];
  const requestHash = idempotencyKey && hashRequest(method, url, receivedBody);
  return { userId, idempotencyKey, requestHash, resource };
}
