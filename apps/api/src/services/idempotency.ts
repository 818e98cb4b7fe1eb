import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../db/client';
import { idempotencyKeys } from '../db/schema';
import { ApiError } from '../errors';

export interface KeyedRequest {
  userId: string;
  idempotencyKey?: string;
  /** Identifies the method, path and body. */
  requestHash?: string;
}

const insertKey = defineQuery((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      // A placeholder bound to a jsonb column would store null as the JSON value.
      refusal: sql`${sql.placeholder('refusal')}`,
    })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key })
    .prepare('insert_idempotency_key'),
);

/** An error that the client treats as the write's final outcome, and so does not retry. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.statusCode < 500 && ![401, 429].includes(error.statusCode)
  );
}

/**
 * Stores the request's outcome under its key: applied, or `refusal`. The first outcome to commit is
 * final. If the key has one already, returns `isReplay` when it was applied, and throws otherwise.
 */
export async function recordOutcome(
  db: Queryable,
  { userId, idempotencyKey: key, requestHash }: KeyedRequest,
  refusal?: ApiError,
): Promise<{ isReplay: boolean }> {
  if (key === undefined) return { isReplay: false };
  const insertedRows = await insertKey(db).execute({
    userId,
    key,
    requestHash,
    refusal: refusal && { code: refusal.code, message: refusal.message },
  });
  if (insertedRows.length > 0) return { isReplay: false };

  const [stored] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (stored?.requestHash && stored.requestHash !== requestHash) {
    throw new ApiError('id_conflict', 'Idempotency-Key was used with another method, path or body');
  }
  if (stored?.refusal) throw new ApiError(stored.refusal.code, stored.refusal.message);
  return { isReplay: true };
}
