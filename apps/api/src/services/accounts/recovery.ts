import { randomInt } from 'node:crypto';
import { formatRecoveryCode, generateCode, RECOVERY_CODE_LENGTH } from '@pitsplit/shared';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { pendingRecoveryCodes, sessions, users } from '../../db/schema';
import { ApiError } from '../../errors';
import type { Profile } from '../../schemas/accounts';
import { hashText } from '../hash';
import { runWrite, type Write } from '../writes';
import { findUserIdByCode } from './code-attempts';
import { getProfile } from './profile';
import { createSession } from './sessions';

const generateRecoveryCode = () => generateCode(RECOVERY_CODE_LENGTH, randomInt);

/** A condition on `users`: `code` is the user's current code, or one of their pending codes. */
function matchRecoveryCode(db: Queryable, code: string): SQL {
  const codeHash = hashText(code);
  const pendingCodeOwner = db
    .select({ userId: sessions.userId })
    .from(pendingRecoveryCodes)
    .innerJoin(sessions, eq(sessions.id, pendingRecoveryCodes.sessionId))
    .where(eq(pendingRecoveryCodes.codeHash, codeHash));
  return sql`(${eq(users.recoveryCodeHash, codeHash)} or ${eq(users.id, pendingCodeOwner)})`;
}

/** Makes `code` the writer's only recovery code. */
async function replaceRecoveryCode({ tx, userId }: Write, code: string): Promise<void> {
  await tx
    .update(users)
    .set({ recoveryCodeHash: hashText(code) })
    .where(eq(users.id, userId));
  const sessionIds = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await tx.delete(pendingRecoveryCodes).where(inArray(pendingRecoveryCodes.sessionId, sessionIds));
}

/** Makes a pending `code` the writer's only code. The current code is accepted with no change. */
async function activateRecoveryCode(write: Write, code: string): Promise<void> {
  const { tx, userId } = write;
  const [user] = await tx
    .select({ currentCodeHash: users.recoveryCodeHash })
    .from(users)
    .where(and(eq(users.id, userId), matchRecoveryCode(tx, code)));
  if (!user) {
    throw new ApiError('unknown_recovery_code', 'recoveryCode is neither pending nor current');
  }
  if (user.currentCodeHash !== hashText(code)) await replaceRecoveryCode(write, code);
}

/** Replaces every earlier code at once. Only the hash is stored, so the code is returned once. */
export function createRecoveryCode(db: Database, userId: string): Promise<string> {
  return runWrite(db, { userId, resource: 'profile' }, [], async (write) => {
    const code = generateRecoveryCode();
    await replaceRecoveryCode(write, code);
    return formatRecoveryCode(code);
  });
}

/**
 * Replaces the session's pending code, and leaves the current code valid. A pending code restores
 * the account too: the app may be killed after the user has saved it and before they confirm.
 */
export function createPendingRecoveryCode(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<string> {
  return runWrite(db, { userId, resource: 'profile' }, [], async ({ tx }) => {
    if ((await tx.$count(sessions, eq(sessions.id, sessionId))) === 0) {
      throw new ApiError('unauthorized', 'The session was revoked during the request');
    }
    const code = generateRecoveryCode();
    const codeHash = hashText(code);
    await tx
      .insert(pendingRecoveryCodes)
      .values({ sessionId, codeHash })
      .onConflictDoUpdate({ target: pendingRecoveryCodes.sessionId, set: { codeHash } });
    return formatRecoveryCode(code);
  });
}

/** Idempotent, so the request can be repeated after a lost reply. */
export function confirmRecoveryCode(db: Database, userId: string, code: string): Promise<Profile> {
  return runWrite(db, { userId, resource: 'profile' }, [], async (write) => {
    await activateRecoveryCode(write, code);
    return getProfile(write.tx, userId);
  });
}

/**
 * Returns the token of a new session. The account's other sessions stay valid. Entering a pending
 * code proves that the user has saved it, and so confirms it.
 */
export async function recoverAccount(
  db: Database,
  code: string,
  clientAddress: string,
): Promise<string> {
  const userId = await findUserIdByCode(
    db,
    { codeKind: 'recovery', clientAddress },
    matchRecoveryCode(db, code),
  );
  if (!userId) throw new ApiError('unknown_recovery_code', 'No account has this recoveryCode');
  return runWrite(db, { userId, resource: 'profile' }, [], async (write) => {
    await activateRecoveryCode(write, code);
    return createSession(write.tx, userId);
  });
}
