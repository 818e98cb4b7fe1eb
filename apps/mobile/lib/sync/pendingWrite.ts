import { ERROR_CODES } from '@pitsplit/shared';
import { z } from 'zod';
import { RESOURCES, writeOperationSchema } from './resources';
import type { Resource, WriteKind } from './resources/resource';

const writeProgressSchema = z.object({
  /**
   * - `queued`: never sent.
   * - `attempted`: sent with no definite answer, so the server may have applied it.
   * - `acknowledged`: applied, and kept until the cached data includes it.
   * - `failed`: refused, and kept until the user fixes or discards it.
   */
  status: z.enum(['queued', 'attempted', 'acknowledged', 'failed']),
  serverErrorCount: z.number(),
  failureCode: z.enum(ERROR_CODES).nullable().catch(null),
});

export const pendingWriteSchema = writeOperationSchema.and(
  writeProgressSchema.extend({
    /** Sent as the Idempotency-Key header. */
    id: z.string(),
    /** Position in the queue. */
    sequence: z.number(),
    createdAt: z.string(),
  }),
);

export type WriteOperation = z.output<typeof writeOperationSchema>;
export type WriteProgress = z.output<typeof writeProgressSchema>;
export type PendingWrite = z.output<typeof pendingWriteSchema>;
export type TripWrite = Extract<PendingWrite, { kind: `trip.${string}` }>;

const DEFINITIONS_BY_KIND = new Map(
  RESOURCES.flatMap((resource) =>
    Object.entries(resource.kinds).map(([name, kind]) => [name, { resource, kind }] as const),
  ),
);

function getDefinition({ kind }: WriteOperation) {
  const definition = DEFINITIONS_BY_KIND.get(kind);
  if (!definition) throw new Error(`No resource defines the write kind "${kind}"`);
  return definition;
}

export function getResource(operation: WriteOperation): Resource<WriteOperation> {
  return getDefinition(operation).resource;
}

export function getWriteKind(operation: WriteOperation): WriteKind {
  return getDefinition(operation).kind;
}

export function isCreateWrite(operation: WriteOperation): boolean {
  return getWriteKind(operation).action === 'create';
}

/** True for a write of a record that has an effect on balances. */
export function isBalanceWrite(operation: WriteOperation): boolean {
  return (
    getResource(operation).changedResource === 'ledger' && listAffectedUserIds(operation).length > 0
  );
}

export function getEntityId(operation: WriteOperation): string {
  return operation.payload.entity.id;
}

/** The users whom the write names. */
export function listAffectedUserIds(operation: WriteOperation): string[] {
  return getResource(operation).listAffectedUserIds?.(operation) ?? [];
}

/** The users and the group that must exist before the write can be applied. */
export function listRequiredIds(operation: WriteOperation): string[] {
  const groupId = getResource(operation).getGroupId?.(operation);
  return [...listAffectedUserIds(operation), ...(groupId ? [groupId] : [])];
}
