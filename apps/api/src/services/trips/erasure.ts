import { ERASED_PATH } from '@pitsplit/shared/server';
import { and, eq, inArray, isNotNull, isNull, notExists, sql, type Column } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';
import { groupMembers, tripParticipants, tripRevisions, trips, users } from '../../db/schema';
import { splitIntoIdBatches } from '../batches';

const SNAPSHOT_WITHOUT_NICKNAME = sql`vehicle_snapshot || '{"nickname": ""}'`;

/** The trip version in `column`, without the nickname of its vehicle. */
function eraseNickname(column: Column) {
  return sql`jsonb_set(${column}, '{vehicleSnapshot,nickname}', '""')`;
}

function matchVehicleOwner(version: Column, userId: string) {
  return sql`${version} ->> 'vehicleOwnerId' = ${userId}`;
}

/** A group's trips stay for as long as the group, whose nets include them. */
async function deleteTripsWithoutAccounts(tx: Transaction, tripIds: string[]): Promise<void> {
  const remainingAccounts = tx
    .select({ id: users.id })
    .from(tripParticipants)
    .innerJoin(users, eq(users.id, tripParticipants.userId))
    .where(and(eq(tripParticipants.tripId, trips.id), eq(users.kind, 'account')));
  await tx
    .delete(trips)
    .where(and(inArray(trips.id, tripIds), isNull(trips.groupId), notExists(remainingAccounts)));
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
    .set({ ...ERASED_PATH, vehicleSnapshot: SNAPSHOT_WITHOUT_NICKNAME, createHash: null })
    .where(isCreatedTrip);
  await tx
    .update(tripParticipants)
    .set({
      searchText: '',
      removedVersion: sql`${eraseNickname(tripParticipants.removedVersion)}
        || ${JSON.stringify(ERASED_PATH)}::jsonb`,
    })
    .where(inArray(tripParticipants.tripId, createdTripIds));
  await tx.delete(tripRevisions).where(inArray(tripRevisions.tripId, createdTripIds));
}

/** Erases the nickname of the user's vehicle from the trips that others logged on it. */
async function eraseLentVehicles(
  tx: Transaction,
  userId: string,
  tripIds: string[],
): Promise<void> {
  await tx
    .update(trips)
    .set({ vehicleSnapshot: SNAPSHOT_WITHOUT_NICKNAME })
    .where(and(inArray(trips.id, tripIds), eq(trips.vehicleOwnerId, userId)));

  const { tripId, removedVersion } = tripParticipants;
  await tx
    .update(tripParticipants)
    .set({ removedVersion: eraseNickname(removedVersion) })
    .where(and(inArray(tripId, tripIds), matchVehicleOwner(removedVersion, userId)));
  for (const field of ['before', 'after'] as const) {
    await tx
      .update(tripRevisions)
      .set({ [field]: eraseNickname(tripRevisions[field]) })
      .where(
        and(
          inArray(tripRevisions.tripId, tripIds),
          matchVehicleOwner(tripRevisions[field], userId),
        ),
      );
  }
}

/** For an account that is being deleted. Call it once the user no longer counts as an account. */
export async function eraseTrips(tx: Transaction, userId: string): Promise<void> {
  const rows = await union(
    tx
      .select({ id: tripParticipants.tripId })
      .from(tripParticipants)
      .where(eq(tripParticipants.userId, userId)),
    tx
      .select({ id: trips.id })
      .from(trips)
      .where(and(eq(trips.creatorId, userId), isNotNull(trips.groupId))),
    tx.select({ id: trips.id }).from(trips).where(eq(trips.vehicleOwnerId, userId)),
    // Only an earlier version has the user's vehicle, and they were never on the trip.
    tx
      .select({ id: trips.id })
      .from(groupMembers)
      .innerJoin(trips, eq(trips.groupId, groupMembers.groupId))
      .innerJoin(tripRevisions, eq(tripRevisions.tripId, trips.id))
      .where(and(eq(groupMembers.userId, userId), matchVehicleOwner(tripRevisions.before, userId))),
  );
  for (const tripIds of splitIntoIdBatches(rows)) {
    await deleteTripsWithoutAccounts(tx, tripIds);
    await eraseCreatedTrips(tx, userId, tripIds);
    await eraseLentVehicles(tx, userId, tripIds);
  }
}
