import { getLocalHour, getTotalKm } from '@pitsplit/shared';
import { presentTrip, type Cursor } from '@pitsplit/shared/server';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { tripParticipants, trips, users, type TripVersion } from '../../db/schema';
import type { Trip } from '../../schemas/trips';
import { nestRows } from '../queries/nested';

export interface VisibleTrip extends Cursor {
  viewerId: string;
  /** The current version, or the last one that the viewer was on. */
  version: TripVersion;
  /** The last write that changed `version`. */
  changeSequence: number;
  /** Everyone who is or was on the trip. */
  users: ReadonlyMap<string, Pick<typeof users.$inferSelect, 'displayName' | 'kind'>>;
}

const selectTrips = defineQuery((db) => {
  const { createHash, tripInstant, ...tripColumns } = getTableColumns(trips);
  const participantColumns = {
    userId: tripParticipants.userId,
    isDriver: tripParticipants.isDriver,
    isOneWay: tripParticipants.isOneWay,
    shareCents: tripParticipants.shareCents,
    paidCents: tripParticipants.paidCents,
    removedVersion: tripParticipants.removedVersion,
    changeSequence: tripParticipants.changeSequence,
    displayName: users.displayName,
    kind: users.kind,
  };
  const participants = nestRows(participantColumns, (selection) =>
    db
      .select(selection)
      .from(tripParticipants)
      .innerJoin(users, eq(users.id, tripParticipants.userId))
      .where(eq(tripParticipants.tripId, trips.id))
      .orderBy(tripParticipants.userId),
  );
  return db
    .select({ ...tripColumns, participants })
    .from(trips)
    .where(eq(trips.id, sql`any(${sql.placeholder('tripIds')})`))
    .prepare('select_trips');
});

type TripRow = Awaited<ReturnType<ReturnType<typeof selectTrips>['execute']>>[number];

function toCurrentVersion(row: TripRow): TripVersion {
  return {
    ...row,
    totalKm: getTotalKm(row.oneWayKm, row.isReturn),
    tripAtLocalHour: getLocalHour(row.tripAt),
    updatedAt: row.updatedAt.toISOString(),
    changedAt: row.changedAt?.toISOString() ?? null,
    participants: row.participants
      .filter(({ removedVersion }) => removedVersion === null)
      .map(({ userId, isDriver, isOneWay, shareCents, paidCents }) => ({
        userId,
        isDriver,
        isOneWay,
        shareCents,
        paidCents,
      })),
  };
}

/**
 * The only way to read trips, so that it alone decides who sees which version. Keeps the order of
 * `tripIds`, and omits each trip that the viewer has never been on.
 */
export async function loadVisibleTrips(
  db: Queryable,
  viewerId: string,
  tripIds: string[],
): Promise<VisibleTrip[]> {
  if (tripIds.length === 0) return [];
  const rows = await selectTrips(db).execute({ tripIds });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return tripIds.flatMap((id) => {
    const row = rowsById.get(id);
    const viewer = row?.participants.find(({ userId }) => userId === viewerId);
    if (!row || !viewer) return [];
    const version = viewer.removedVersion ?? toCurrentVersion(row);
    return {
      id,
      instant: new Date(version.tripAt),
      viewerId,
      version,
      changeSequence: viewer.changeSequence,
      users: new Map(row.participants.map((user) => [user.userId, user])),
    };
  });
}

export function toTrip(trip: VisibleTrip): Trip {
  return presentTrip(trip.version, trip.viewerId, trip.users, trip.changeSequence);
}
