import { randomInt } from 'node:crypto';
import { formatRecoveryCode, generateCode, RECOVERY_CODE_LENGTH } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { users } from '../../db/schema';
import { ApiError } from '../../errors';
import { hashText } from '../hash';
import { runWrite } from '../writes';
import { findUserIdByCode } from './code-attempts';
import { createSession } from './sessions';

/** Replaces any earlier code. Only the hash is stored, so the code is shown once. */
export function createRecoveryCode(db: Database, userId: string): Promise<string> {
  return runWrite(db, { userId }, [], async ({ tx }) => {
    const code = generateCode(RECOVERY_CODE_LENGTH, randomInt);
    await tx
      .update(users)
      .set({ recoveryCodeHash: hashText(code) })
      .where(eq(users.id, userId));
    return formatRecoveryCode(code);
  });
}

/** Returns the token of a new session. The account's other sessions stay valid. */
export async function recoverAccount(
  db: Database,
  code: string,
  clientAddress: string,
): Promise<string> {
  const userId = await findUserIdByCode(
    db,
    { codeKind: 'recovery', clientAddress },
    eq(users.recoveryCodeHash, hashText(code)),
  );
  if (!userId) throw new ApiError('unknown_recovery_code', 'No account has this recoveryCode');
  return runWrite(db, { userId }, [], ({ tx }) => createSession(tx, userId));
}
