import { eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/client';
import { codeAttempts, users } from '../../db/schema';
import { ApiError } from '../../errors';
import { WRONG_CODE_LIMITS } from '../../limits';
import { hashText } from '../hash';

interface Attempt {
  codeKind: 'invite' | 'recovery';
  clientAddress: string;
  userId?: string;
}

/** The account comes first, so that one blocked phone does not use up its network's attempts. */
function listCounters({ codeKind, clientAddress, userId }: Attempt) {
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

async function incrementCounter(db: Database, subjectHash: string): Promise<number> {
  const expiresAt = sql`now() + make_interval(mins => ${WRONG_CODE_LIMITS.windowMinutes})`;
  const rows = await db
    .insert(codeAttempts)
    .values({ subjectHash, attemptCount: 1, expiresAt })
    .onConflictDoUpdate({
      target: codeAttempts.subjectHash,
      set: { attemptCount: sql`${codeAttempts.attemptCount} + 1` },
    })
    .returning();
  return getOnlyRow(rows).attemptCount;
}

/**
 * Finds the user who `hasCode`, unless the caller has entered too many wrong codes. The attempt is
 * counted first and refunded if the code is right, so simultaneous guesses cannot exceed the limit.
 */
export async function findUserIdByCode(
  db: Database,
  attempt: Attempt,
  hasCode: SQL,
): Promise<string | undefined> {
  const counters = listCounters(attempt);
  await deleteExpiredCounters(db);
  for (const { subjectHash, limit } of counters) {
    if ((await incrementCounter(db, subjectHash)) > limit) {
      const { windowMinutes } = WRONG_CODE_LIMITS;
      throw new ApiError(
        'too_many_attempts',
        `More than ${limit} wrong codes in ${windowMinutes} minutes`,
      );
    }
  }

  const [user] = await db.select({ id: users.id }).from(users).where(hasCode);
  if (!user) return undefined;
  for (const { subjectHash } of counters) {
    await db
      .update(codeAttempts)
      .set({ attemptCount: sql`${codeAttempts.attemptCount} - 1` })
      .where(eq(codeAttempts.subjectHash, subjectHash));
  }
  return user.id;
}
