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
import { listWithContacts, resetHistories } from '../history-reset';
import { publishToUsers } from '../events/publish';
import { assertWriterHasName, runWrite, type Write } from '../writes';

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
    paymentDetails: user.paymentDetails,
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

async function publishRename(write: Write): Promise<void> {
  await resetHistories(write);
  // The write's own event names only the profile, and the writer's cached trips hold the name too.
  await publishToUsers(write.tx, 'ledger.changed', [write.userId]);
}

export function updateProfile(db: Database, userId: string, input: ProfileInput): Promise<Profile> {
  const { displayName } = input;
  const hasName = displayName !== undefined;
  const isSeenByContacts = hasName || input.paymentDetails !== undefined;
  const otherUserIds = isSeenByContacts
    ? (source: Queryable) => listWithContacts(source, [userId])
    : [];

  return runWrite(db, { userId, resource: 'profile' }, otherUserIds, async (write) => {
    const { tx, lockedUsers } = write;
    if (Object.keys(input).length > 0) {
      await tx.update(users).set(input).where(eq(users.id, userId));
    }
    const previousName = lockedUsers.get(userId)?.displayName;
    if (hasName && displayName !== previousName) {
      if (previousName === null) await assignInviteCode(tx, userId);
      else await publishRename(write);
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
