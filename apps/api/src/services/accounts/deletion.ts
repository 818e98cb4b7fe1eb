import { DELETED_USER_NAME, ERASED_PATH } from '@pitsplit/shared/server';
import { and, eq, inArray, notExists, or, sql, type Column } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client';
import {
  badges,
  balances,
  friendships,
  idempotencyKeys,
  pairTripCounts,
  savedRoutes,
  settlements,
  tripParticipants,
  tripRevisions,
  trips,
  users,
  userTotals,
  vehicles,
} from '../../db/schema';
import { splitIntoBatches } from '../batches';
import { listWithContacts, resetHistories } from '../history-reset';
import type { Pair } from '../pairs';
import { deleteSharedTrips } from '../trips/shared-trips';
import { runWrite } from '../writes';
import { revokeSessions } from './sessions';

/** Keeps each statement far below the statement timeout, however long the history is. */
const TRIPS_PER_STATEMENT = 500;

async function eraseUsers(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({
      kind: 'deleted',
      displayName: DELETED_USER_NAME,
      inviteCode: null,
      recoveryCodeHash: null,
      distanceUnit: sql`default`,
      currency: sql`default`,
      guestOwnerId: null,
      guestRemovedAt: null,
      createHash: null,
    })
    .where(or(eq(users.id, userId), eq(users.guestOwnerId, userId)));
}

async function deleteTripsWithoutAccounts(tx: Transaction, tripIds: string[]): Promise<void> {
  const remainingAccounts = tx
    .select({ id: users.id })
    .from(tripParticipants)
    .innerJoin(users, eq(users.id, tripParticipants.userId))
    .where(and(eq(tripParticipants.tripId, trips.id), eq(users.kind, 'account')));
  await tx.delete(trips).where(and(inArray(trips.id, tripIds), notExists(remainingAccounts)));
}

/** Keeps the distances and amounts, from which the other participants' balances are derived. */
async function eraseCreatedTrips(
  tx: Transaction,
  userId: string,
  tripIds: string[],
): Promise<void> {
  const isCreatedTrip = and(inArray(trips.id, tripIds), eq(trips.creatorId, userId));
  const createdTripIds = tx.select({ id: trips.id }).from(trips).where(isCreatedTrip);

  await tx
    .update(trips)
    .set({
      ...ERASED_PATH,
      vehicleSnapshot: sql`vehicle_snapshot || '{"nickname": ""}'`,
      createHash: null,
    })
    .where(isCreatedTrip);
  await tx
    .update(tripParticipants)
    .set({
      searchText: '',
      removedVersion: sql`jsonb_set(removed_version, '{vehicleSnapshot,nickname}', '""')
        || ${JSON.stringify(ERASED_PATH)}::jsonb`,
    })
    .where(inArray(tripParticipants.tripId, createdTripIds));
  await tx.delete(tripRevisions).where(inArray(tripRevisions.tripId, createdTripIds));
}

/** Call it after `eraseUsers`, so that the user no longer counts as an account. */
async function eraseTrips(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx
    .select({ tripId: tripParticipants.tripId })
    .from(tripParticipants)
    .where(eq(tripParticipants.userId, userId));
  const allTripIds = rows.map(({ tripId }) => tripId);
  for (const tripIds of splitIntoBatches(allTripIds, TRIPS_PER_STATEMENT)) {
    await deleteTripsWithoutAccounts(tx, tripIds);
    await eraseCreatedTrips(tx, userId, tripIds);
  }
}

/** Deletes the ledger rows between one of `erasedIds` and a user who has no account either. */
async function deleteLedgersWithoutAccounts(tx: Transaction, erasedIds: string[]): Promise<void> {
  const isOrphaned = ({ userA, userB }: Record<keyof Pair, Column>) => {
    const remainingAccounts = tx
      .select({ id: users.id })
      .from(users)
      .where(and(or(eq(users.id, userA), eq(users.id, userB)), eq(users.kind, 'account')));
    return and(
      or(inArray(userA, erasedIds), inArray(userB, erasedIds)),
      notExists(remainingAccounts),
    );
  };
  for (const table of [settlements, balances, pairTripCounts]) {
    await tx.delete(table).where(isOrphaned(table));
  }
}

async function deleteOwnRows(tx: Transaction, userId: string): Promise<void> {
  for (const table of [userTotals, badges, idempotencyKeys]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
  for (const table of [vehicles, savedRoutes]) {
    await tx.delete(table).where(eq(table.ownerId, userId));
  }
  await tx
    .delete(friendships)
    .where(or(eq(friendships.userA, userId), eq(friendships.userB, userId)));
}

/** The account and its guests. */
async function listErasedIds(db: Queryable, userId: string): Promise<string[]> {
  const guests = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.guestOwnerId, userId));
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
    await eraseUsers(tx, userId);
    await eraseTrips(tx, userId);
    await deleteLedgersWithoutAccounts(tx, erasedIds);
    await deleteSharedTrips(tx, userId);
    await deleteOwnRows(tx, userId);
  });
}
