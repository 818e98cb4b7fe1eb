import { eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { codeAttempts, users } from '../../db/schema';
import { ApiError } from '../../errors';
import { WRONG_CODE_LIMITS } from '../../limits';
import { hashText } from '../hash';

interface Attempt {
  codeKind: 'invite' | 'recovery';
  clientAddress: string;
  userId?: string;
}

interface Counter {
  subjectHash: string;
  limit: number;
}

/** In lock order: the account, then the address. */
function listCounters({ codeKind, clientAddress, userId }: Attempt): Counter[] {
  const counters = [
    ...(userId ? [{ subject: userId, limit: WRONG_CODE_LIMITS.perAccount }] : []),
    { subject: clientAddress, limit: WRONG_CODE_LIMITS.perAddress },
  ];
  return counters.map(({ subject, limit }) => ({
    subjectHash: hashText(`${codeKind} ${subject}`),
    limit,
  }));
}

async function deleteExpiredCounters(db: Database): Promise<void> {
  const expired = db
    .select({ subjectHash: codeAttempts.subjectHash })
    .from(codeAttempts)
    .where(lt(codeAttempts.expiresAt, sql`now()`))
    .for('update', { skipLocked: true });
  await db.delete(codeAttempts).where(inArray(codeAttempts.subjectHash, expired));
}

/** An advisory lock, because a counter has no row until its first wrong code. */
async function lockCounter(tx: Transaction, { subjectHash }: Counter): Promise<void> {
  await tx
    .select({ isLocked: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${subjectHash}, 0))`);
}

async function assertAttemptAllowed(
  tx: Transaction,
  { subjectHash, limit }: Counter,
): Promise<void> {
  const [row] = await tx
    .select()
    .from(codeAttempts)
    .where(eq(codeAttempts.subjectHash, subjectHash));
  if (row && row.attemptCount >= limit) {
    throw new ApiError(
      'too_many_attempts',
      `Reached the limit of ${limit} wrong codes in ${WRONG_CODE_LIMITS.windowMinutes} minutes`,
    );
  }
}

async function incrementCounters(tx: Transaction, counters: Counter[]): Promise<void> {
  const expiresAt = sql`now() + make_interval(mins => ${WRONG_CODE_LIMITS.windowMinutes})`;
  await tx
    .insert(codeAttempts)
    .values(counters.map(({ subjectHash }) => ({ subjectHash, attemptCount: 1, expiresAt })))
    .onConflictDoUpdate({
      target: codeAttempts.subjectHash,
      set: { attemptCount: sql`${codeAttempts.attemptCount} + 1` },
    });
}

/**
 * Runs `findRecord`, unless the caller has entered too many wrong codes. Attempts that
 * share a counter are serialised, so simultaneous wrong codes cannot exceed its limit and
 * simultaneous correct codes never count toward it.
 */
export async function findByCode<Result>(
  db: Database,
  attempt: Attempt,
  findRecord: (tx: Transaction) => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const counters = listCounters(attempt);
  await deleteExpiredCounters(db);
  return runInTransaction(db, async (tx) => {
    for (const counter of counters) {
      await lockCounter(tx, counter);
      await assertAttemptAllowed(tx, counter);
    }
    const record = await findRecord(tx);
    if (record === undefined) await incrementCounters(tx, counters);
    return record;
  });
}

export function findUserIdByCode(
  db: Database,
  attempt: Attempt,
  hasCode: SQL,
): Promise<string | undefined> {
  return findByCode(db, attempt, async (tx) => {
    const [user] = await tx.select({ id: users.id }).from(users).where(hasCode);
    return user?.id;
  });
}

/** Also the answer to a blocked user, who must not be able to tell the difference. */
export function createUnknownCodeError(): ApiError {
  return new ApiError('unknown_invite_code', 'No account, group or guest has this code');
}
