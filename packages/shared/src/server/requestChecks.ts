import type { Payment } from '../settlements';
import { ApiError } from './apiError';

/** The same refusal covers a missing row and someone else's, so that ids cannot be probed. */
export function requireFound<Row>(row: Row | undefined, resourceName: string): Row {
  if (row === undefined) throw new ApiError('not_found', `No such ${resourceName}`);
  return row;
}

export function assertBelowLimit(count: number, limit: number, resourceName: string): void {
  if (count >= limit) {
    throw new ApiError('limit_reached', `An account can have at most ${limit} ${resourceName}`);
  }
}

export function assertSameId(params: { id: string }, body: { id: string }): void {
  if (params.id !== body.id) {
    throw new ApiError('validation_failed', 'body/id must equal the id in the path');
  }
}

/** True when a create repeats an earlier one. Throws when its id was used for other content. */
export function isRepeatedCreate(
  existing: { createHash: string | null } | undefined,
  createHash: string,
): boolean {
  if (existing && existing.createHash !== createHash) {
    throw new ApiError('id_conflict', 'The id is already in use with different content');
  }
  return existing !== undefined;
}

/** `lastSettlementId` is a precondition and not content, so a retry may carry a different one. */
export function isSamePayment(
  stored: Payment & { currency: string },
  input: Payment & { currency: string },
): boolean {
  const fields = ['fromUser', 'toUser', 'amountCents', 'currency'] as const;
  return fields.every((field) => stored[field] === input[field]);
}
