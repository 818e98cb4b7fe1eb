import { idParamsSchema, NO_CONTENT, writeHeadersSchema } from '../schemas/common';
import type { Writer } from '../services/writes';

/** Schema fields of the writes that accept an Idempotency-Key header. */
export const CREATE_SCHEMA = { headers: writeHeadersSchema };
export const UPDATE_SCHEMA = { ...CREATE_SCHEMA, params: idParamsSchema };
export const DELETE_SCHEMA = { ...UPDATE_SCHEMA, response: NO_CONTENT };

interface WriteRequest {
  userId: string;
  headers: { 'idempotency-key'?: string };
}

export function getWriter({ userId, headers }: WriteRequest): Writer {
  return { userId, idempotencyKey: headers['idempotency-key'] };
}
