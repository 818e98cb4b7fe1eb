import { and, eq, inArray, ne, notExists, or, type Column } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client';
import {
  badges,
  balances,
  friendships,
  groupMembers,
  idempotencyKeys,
  monthCategories,
  pairTripCounts,
  savedRoutes,
  settlements,
  users,
  userTotals,
  vehicles,
} from '../../db/schema';
import { eraseBlocks } from '../blocks/queries';
import { eraseCreatedExpenses } from '../expenses/erasure';
import { passOrEraseGroup } from '../groups/erasure';
import { listWithContacts, resetHistories } from '../history-reset';
import { IS_OUTSIDE_GROUPS } from '../ledger/settlements';
import { eraseNotifications } from '../notifications/record';
import type { Pair } from '../pairs';
import { eraseTrips } from '../trips/erasure';
import { deleteSharedTrips } from '../trips/shared-trips';
import { runWrite, type Write } from '../writes';
import { eraseUsers } from './erased-users';
import { revokeSessions } from './sessions';

/** Deletes the ledger rows of `erasedIds` that no account can read, as a party or a guest's owner. */
async function deleteLedgersWithoutAccounts(tx: Transaction, erasedIds: string[]): Promise<void> {
  const isOrphaned = ({ userA, userB }: Record<keyof Pair, Column>) => {
    const remainingUsers = tx
      .select({ id: users.id })
      .from(users)
      .where(and(or(eq(users.id, userA), eq(users.id, userB)), ne(users.kind, 'deleted')));
    return and(or(inArray(userA, erasedIds), inArray(userB, erasedIds)), notExists(remainingUsers));
  };
  await tx.delete(settlements).where(and(IS_OUTSIDE_GROUPS, isOrphaned(settlements)));
  for (const table of [balances, pairTripCounts]) {
    await tx.delete(table).where(isOrphaned(table));
  }
}

/** The user stays a member, with their net. */
async function passOrEraseGroups(write: Write): Promise<void> {
  const memberships = await write.tx
    .select({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(eq(groupMembers.userId, write.userId));
  for (const { groupId } of memberships) await passOrEraseGroup(write, groupId);
}

async function deleteOwnRows(tx: Transaction, userId: string): Promise<void> {
  for (const table of [userTotals, monthCategories, badges, idempotencyKeys]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
  for (const table of [vehicles, savedRoutes]) {
    await tx.delete(table).where(eq(table.ownerId, userId));
  }
  await tx
    .delete(friendships)
    .where(or(eq(friendships.userA, userId), eq(friendships.userB, userId)));
}

/** The account, its guests, and the guests that it claimed, whose names are its holder's. */
async function listErasedIds(db: Queryable, userId: string): Promise<string[]> {
  const guests = await db
    .select({ id: users.id })
    .from(users)
    .where(or(eq(users.guestOwnerId, userId), eq(users.claimantId, userId)));
  return [userId, ...guests.map(({ id }) => id)];
}

/** Locking the contacts serialises two deletions that would each keep a trip for the other. */
export function deleteAccount(db: Database, userId: string): Promise<void> {
  const listAffectedIds = async (source: Queryable) =>
    listWithContacts(source, await listErasedIds(source, userId));

  return runWrite(db, { userId }, listAffectedIds, async (write) => {
    const { tx } = write;
    const erasedIds = await listErasedIds(tx, userId);
    await resetHistories(write);
    await revokeSessions(tx, userId);
    await eraseUsers(tx, inArray(users.id, erasedIds));
    await passOrEraseGroups(write);
    await eraseTrips(tx, userId);
    await eraseCreatedExpenses(tx, userId);
    await deleteLedgersWithoutAccounts(tx, erasedIds);
    await deleteSharedTrips(tx, userId);
    await eraseNotifications(tx, userId);
    await eraseBlocks(tx, userId);
    await deleteOwnRows(tx, userId);
  });
}
