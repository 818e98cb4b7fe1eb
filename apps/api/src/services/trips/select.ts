import { getLocalHour, getTotalKm } from '@pitsplit/shared';
import { ERASED_COORDINATES, presentTrip, type Cursor } from '@pitsplit/shared/server';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { tripParticipants, trips, users, type TripVersion } from '../../db/schema';
import type { Trip } from '../../schemas/trips';
import { nestRows } from '../queries/nested';

export interface VisibleTrip extends Cursor {
  viewerId: string;
  /** The current version, or the last one that the viewer was on, without its coordinates. */
  version: TripVersion;
  /** The last write that changed `version`. */
  changeSequence: number;
  /** The participants of `version`. */
  users: ReadonlyMap<string, Pick<typeof users.$inferSelect, 'displayName' | 'kind'>>;
}

const selectTrips = defineQuery((db) => {
  const { tripId, userId, removedVersion, changeSequence } = tripParticipants;
  // The limit keeps this a lookup for each trip. A plain join could scan all of the viewer's trips.
  const viewer = db
    .select({ removedVersion, changeSequence })
    .from(tripParticipants)
    .where(and(eq(tripId, trips.id), eq(userId, sql.placeholder('viewerId'))))
    .limit(1)
    .as('viewer');

  const isOnVisibleVersion = sql`case when ${viewer.removedVersion} is null
    then ${removedVersion} is null
    else ${viewer.removedVersion} -> 'participants' @> jsonb_build_array(jsonb_build_object('userId', ${userId}))
  end`;
  const { isDriver, isOneWay, shareCents, paidCents } = tripParticipants;
  const { displayName, kind } = users;
  const participants = nestRows(
    { userId, isDriver, isOneWay, shareCents, paidCents, displayName, kind },
    (selection) =>
      db
        .select(selection)
        .from(tripParticipants)
        .innerJoin(users, eq(users.id, userId))
        .where(and(eq(tripId, trips.id), isOnVisibleVersion))
        .orderBy(userId),
  );

  const { createHash, tripInstant, ...tripColumns } = getTableColumns(trips);
  return db
    .select({
      ...tripColumns,
      participants,
      removedVersion: viewer.removedVersion,
      changeSequence: viewer.changeSequence,
    })
    .from(trips)
    .crossJoinLateral(viewer)
    .where(eq(trips.id, sql`any(${sql.placeholder('tripIds')})`))
    .prepare('select_trips');
});

type TripRow = Awaited<ReturnType<ReturnType<typeof selectTrips>['execute']>>[number];

function toCurrentVersion(row: TripRow): TripVersion {
  return {
    id: row.id,
    creatorId: row.creatorId,
    originLabel: row.originLabel,
    destLabel: row.destLabel,
    originLat: row.originLat,
    originLng: row.originLng,
    destLat: row.destLat,
    destLng: row.destLng,
    polyline: row.polyline,
    oneWayKm: row.oneWayKm,
    isReturn: row.isReturn,
    totalKm: getTotalKm(row.oneWayKm, row.isReturn),
    vehicleSnapshot: row.vehicleSnapshot,
    price: row.price,
    currency: row.currency,
    tripAt: row.tripAt,
    tripAtLocalHour: getLocalHour(row.tripAt),
    vehicleId: row.vehicleId,
    routeId: row.routeId,
    payerIds: row.payerIds,
    extraCosts: row.extraCosts,
    fuelCostOverrideCents: row.fuelCostOverrideCents,
    fuelCostCents: row.fuelCostCents,
    totalCost: row.totalCost,
    participants: row.participants.map(({ userId, isDriver, isOneWay, shareCents, paidCents }) => ({
      userId,
      isDriver,
      isOneWay,
      shareCents,
      paidCents,
    })),
    status: row.status,
    updatedAt: row.updatedAt.toISOString(),
    changedAt: row.changedAt?.toISOString() ?? null,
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
  const rows = await selectTrips(db).execute({ viewerId, tripIds });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return tripIds.flatMap((id) => {
    const row = rowsById.get(id);
    if (!row) return [];
    const version = row.removedVersion
      ? { ...row.removedVersion, ...ERASED_COORDINATES }
      : toCurrentVersion(row);
    return {
      id,
      instant: new Date(version.tripAt),
      viewerId,
      version,
      changeSequence: row.changeSequence,
      users: new Map(row.participants.map((user) => [user.userId, user])),
    };
  });
}

export function toTrip(trip: VisibleTrip): Trip {
  return presentTrip(trip.version, trip.viewerId, trip.users, trip.changeSequence);
}
