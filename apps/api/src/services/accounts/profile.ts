import { randomInt } from 'node:crypto';
import { generateCode, INVITE_CODE_LENGTH } from '@pitsplit/shared';
import { eq, sql } from 'drizzle-orm';
import {
  defineQuery,
  getOnlyRow,
  type Database,
  type Queryable,
  type Transaction,
} from '../../db/client';
import { users } from '../../db/schema';
import type { Profile, ProfileInput } from '../../schemas/accounts';
import { listWithContacts, resetHistories } from '../contacts';
import { publishToUsers } from '../events/publish';
import { assertWriterHasName, runWrite } from '../writes';

const selectUser = defineQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user'),
);

export async function getProfile(db: Queryable, userId: string): Promise<Profile> {
  const user = getOnlyRow(await selectUser(db).execute({ userId }));
  return {
    id: user.id,
    displayName: user.displayName,
    inviteCode: user.inviteCode,
    distanceUnit: user.distanceUnit,
    currency: user.currency,
    hasRecoveryCode: user.recoveryCodeHash !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

async function assignInviteCode(tx: Transaction, userId: string): Promise<void> {
  let inviteCode: string;
  do {
    inviteCode = generateCode(INVITE_CODE_LENGTH, randomInt);
  } while ((await tx.$count(users, eq(users.inviteCode, inviteCode))) > 0);
  await tx.update(users).set({ inviteCode }).where(eq(users.id, userId));
}

export function updateProfile(db: Database, userId: string, input: ProfileInput): Promise<Profile> {
  const { displayName } = input;
  // A name also appears in the contacts' ledgers and histories.
  const hasName = displayName !== undefined;
  const writer = { userId, resource: 'profile' } as const;
  const otherUserIds = hasName ? (source: Queryable) => listWithContacts(source, [userId]) : [];

  return runWrite(db, writer, otherUserIds, async (write) => {
    const { tx, lockedUsers } = write;
    const previousName = lockedUsers.get(userId)?.displayName;
    if (Object.keys(input).length > 0) {
      await tx.update(users).set(input).where(eq(users.id, userId));
    }
    if (hasName && previousName === null) await assignInviteCode(tx, userId);
    else if (hasName && previousName !== displayName) {
      await resetHistories(write);
      await publishToUsers(tx, 'ledger.changed', [userId]);
    }
    return getProfile(tx, userId);
  });
}

export function replaceInviteCode(db: Database, userId: string): Promise<Profile> {
  return runWrite(db, { userId, resource: 'profile' }, [], async (write) => {
    assertWriterHasName(write);
    await assignInviteCode(write.tx, userId);
    return getProfile(write.tx, userId);
  });
}
