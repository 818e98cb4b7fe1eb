import { createHash } from 'node:crypto';
import { listParticipantIds } from '@pitsplit/shared';
import {
  and,
  arrayContains,
  eq,
  getTableColumns,
  inArray,
  notExists,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { participantSets, sharedTrips, type TripVersion } from '../../db/schema';
import { defineInsert } from '../queries/batch';
import { selectJsonRows } from '../queries/json-rows';
import type { Write } from '../writes';

const UUID_HEX_LENGTH = 32;

function toParticipantSet(version: TripVersion) {
  const userIds = listParticipantIds(version);
  const isInGroup = version.groupId !== null;
  const key = (isInGroup ? [...userIds, 'group'] : userIds).join();
  const id = createHash('sha256').update(key).digest('hex').slice(0, UUID_HEX_LENGTH);
  return { id, userIds, isInGroup };
}

/**
 * The condition for the participant sets with both the placeholders `userId` and `otherUserId`.
 * The sets of trips in groups match only if the placeholder `includesGroups` is true.
 */
export const IS_SET_OF_PAIR: SQL = sql`${participantSets.userIds}
  @> array[${sql.placeholder('userId')}, ${sql.placeholder('otherUserId')}]::uuid[]
  and (${sql.placeholder('includesGroups')} or not ${participantSets.isInGroup})`;

/** The condition that the users of `IS_SET_OF_PAIR` were on the trip `tripId` together. */
export function isTripOfPair(db: Queryable, tripId: Column): SQL {
  return sql`${db
    .select({ isShared: sql`bool_or(${IS_SET_OF_PAIR})` })
    .from(sharedTrips)
    .innerJoin(participantSets, eq(participantSets.id, sharedTrips.participantSetId))
    .where(
      and(eq(sharedTrips.tripId, tripId), eq(sharedTrips.userId, sql.placeholder('userId'))),
    )}`;
}

const insertSharedTrips = defineInsert(
  'insert_shared_trips',
  getTableColumns(sharedTrips),
  (db, rows) => {
    const participantSet = db.$with('participant_set').as(
      db
        .insert(participantSets)
        .values({
          id: sql.placeholder('participantSetId'),
          userIds: sql.placeholder('userIds'),
          isInGroup: sql.placeholder('isInGroup'),
        })
        .onConflictDoNothing(),
    );
    return db.with(participantSet).insert(sharedTrips).values(rows).onConflictDoNothing();
  },
);

function toSharedTripRows({ lockedUsers }: Write, version: TripVersion, participantSetId: string) {
  const tripInstant = new Date(version.tripAt);
  return version.participants
    .filter(({ userId }) => lockedUsers.get(userId)?.kind === 'account')
    .map(({ userId, isDriver }) => ({
      tripId: version.id,
      userId,
      participantSetId,
      isDriver,
      tripInstant,
    }));
}

/** Lists the trip in the history of each pair of its participants. */
export async function addSharedTrip(write: Write, version: TripVersion): Promise<void> {
  const { id: participantSetId, userIds, isInGroup } = toParticipantSet(version);
  const rows = toSharedTripRows(write, version, participantSetId);
  await insertSharedTrips(write.tx, rows, { participantSetId, userIds, isInGroup });
}

/** `addSharedTrip` for a batch of trips. */
export async function addSharedTripBatch(write: Write, versions: TripVersion[]): Promise<void> {
  const sets = versions.map(toParticipantSet);
  const rows = versions.flatMap((version) =>
    toSharedTripRows(write, version, toParticipantSet(version).id),
  );
  const { tx } = write;
  await tx
    .insert(participantSets)
    .select(selectJsonRows(participantSets, sets))
    .onConflictDoNothing();
  await tx.insert(sharedTrips).select(selectJsonRows(sharedTrips, rows)).onConflictDoNothing();
}

/**
 * The trip stays in the histories of its earlier pairs, with each participant's new time and role,
 * unless it moves into a group: a pair's own history has no trips of groups.
 */
export async function updateSharedTrip(
  write: Write,
  before: TripVersion,
  version: TripVersion,
): Promise<void> {
  const isParticipantRow = and(
    eq(sharedTrips.tripId, version.id),
    inArray(sharedTrips.userId, listParticipantIds(version)),
  );
  if (version.groupId !== null && version.groupId !== before.groupId) {
    await write.tx.delete(sharedTrips).where(isParticipantRow);
  }
  const driverIds = version.participants
    .filter(({ isDriver }) => isDriver)
    .map(({ userId }) => userId);
  await write.tx
    .update(sharedTrips)
    .set({
      tripInstant: new Date(version.tripAt),
      isDriver: inArray(sharedTrips.userId, driverIds),
    })
    .where(isParticipantRow);
  await addSharedTrip(write, version);
}

/** Deletes the user's pair histories, and those of their participant sets that no account uses. */
export async function deleteSharedTrips(tx: Transaction, userId: string): Promise<void> {
  const hasUser = arrayContains(participantSets.userIds, [userId]);
  const setIds = tx.select({ id: participantSets.id }).from(participantSets).where(hasUser);
  await tx
    .delete(sharedTrips)
    .where(and(inArray(sharedTrips.participantSetId, setIds), eq(sharedTrips.userId, userId)));

  const remainingRows = tx
    .select({ tripId: sharedTrips.tripId })
    .from(sharedTrips)
    .where(eq(sharedTrips.participantSetId, participantSets.id));
  await tx.delete(participantSets).where(and(hasUser, notExists(remainingRows)));
}
