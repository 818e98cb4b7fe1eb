import { getLocalHour, getTotalKm, listParticipantIds, toParticipantSplit } from '@pitsplit/shared';
import { eraseCoordinates, presentTrip } from '@pitsplit/shared/server';
import { and, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { groupMembers, tripParticipants, trips, users, type TripVersion } from '../../db/schema';
import type { Trip } from '../../schemas/trips';
import { IS_ACTIVE_MEMBER, matchMember } from '../groups/access';
import { nestRows } from '../queries/nested';
import { loadUsersById, type UsersById } from '../users';

export interface VisibleTrip {
  id: string;
  viewerId: string;
  /** The current version, or the last one that the viewer was on, without its coordinates. */
  version: TripVersion;
  /** The last write that changed `version`. */
  changeSequence: number;
  /** The viewer is an active member of the trip's group. */
  isGroupMember: boolean;
  /** The creator and the participants of `version`. */
  users: UsersById;
}

const IS_REQUESTED_TRIP = eq(trips.id, sql`any(${sql.placeholder('tripIds')})`);

function getCurrentFields(db: Queryable) {
  const { userId, isDriver, isOneWay, riddenKm, shareCount } = tripParticipants;
  const { shareCents, paidCents, convertedShareCents, convertedPaidCents } = tripParticipants;
  const role = { userId, isDriver, isOneWay, riddenKm, shareCount };
  const amounts = { shareCents, paidCents, convertedShareCents, convertedPaidCents };
  const participants = nestRows(
    { ...role, ...amounts, displayName: users.displayName, kind: users.kind },
    (selection) =>
      db
        .select(selection)
        .from(tripParticipants)
        .innerJoin(users, eq(users.id, userId))
        .where(and(eq(tripParticipants.tripId, trips.id), isNull(tripParticipants.removedVersion)))
        .orderBy(userId),
  );
  const { createHash, tripInstant, ...tripColumns } = getTableColumns(trips);
  return { ...tripColumns, participants };
}

const selectCurrentTrips = defineQuery((db) =>
  db
    .select(getCurrentFields(db))
    .from(trips)
    .where(IS_REQUESTED_TRIP)
    .prepare('select_current_trips'),
);

const selectVisibleTrips = defineQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  const { tripId, userId, removedVersion, changeSequence } = tripParticipants;
  // The limit keeps this a lookup for each trip. A plain join could scan all of the viewer's trips.
  const viewer = db
    .select({ removedVersion, changeSequence })
    .from(tripParticipants)
    .where(and(eq(tripId, trips.id), eq(userId, viewerId)))
    .limit(1)
    .as('viewer');
  const membership = db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(and(matchMember(trips.groupId, viewerId), IS_ACTIVE_MEMBER));
  const isGroupMember = sql<boolean>`(${trips.groupId} is not null and exists ${membership})`;

  return db
    .select({
      ...getCurrentFields(db),
      isGroupMember,
      removedVersion: viewer.removedVersion,
      viewerChangeSequence: viewer.changeSequence,
    })
    .from(trips)
    .leftJoinLateral(viewer, sql`true`)
    .where(and(IS_REQUESTED_TRIP, or(isNotNull(viewer.changeSequence), isGroupMember)))
    .prepare('select_visible_trips');
});

type TripRow = Awaited<ReturnType<ReturnType<typeof selectCurrentTrips>['execute']>>[number];

function toCurrentVersion(row: TripRow): TripVersion {
  return {
    id: row.id,
    creatorId: row.creatorId,
    groupId: row.groupId,
    originLabel: row.originLabel,
    destLabel: row.destLabel,
    originLat: row.originLat,
    originLng: row.originLng,
    destLat: row.destLat,
    destLng: row.destLng,
    polyline: row.polyline,
    stops: row.stops,
    legDistancesKm: row.legDistancesKm,
    note: row.note,
    oneWayKm: row.oneWayKm,
    isReturn: row.isReturn,
    totalKm: getTotalKm(row.oneWayKm, row.isReturn),
    vehicleSnapshot: row.vehicleSnapshot,
    vehicleOwnerId: row.vehicleOwnerId,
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
    convertedTotalCents: row.convertedTotalCents,
    participants: row.participants.map(toParticipantSplit),
    declinedUserIds: row.declinedUserIds,
    debts: row.debts,
    status: row.status,
    updatedAt: row.updatedAt.toISOString(),
    changedAt: row.changedAt?.toISOString() ?? null,
  };
}

/** The creator and the participants. */
export function listTripUserIds(version: TripVersion): string[] {
  return [version.creatorId, ...listParticipantIds(version)];
}

/** Checks no access. For a write that changes trips on behalf of no particular reader. */
export async function loadCurrentVersions(
  db: Queryable,
  tripIds: string[],
): Promise<TripVersion[]> {
  return (await selectCurrentTrips(db).execute({ tripIds })).map(toCurrentVersion);
}

/**
 * The only way to read trips for a user, so that it alone decides who sees which version. Keeps the
 * order of `tripIds`, and omits each trip that the viewer has never been on, unless it is in one of
 * their groups.
 */
export async function loadVisibleTrips(
  db: Queryable,
  viewerId: string,
  tripIds: string[],
): Promise<VisibleTrip[]> {
  if (tripIds.length === 0) return [];
  const rows = await selectVisibleTrips(db).execute({ viewerId, tripIds });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const visibleTrips = tripIds.flatMap((id) => {
    const row = rowsById.get(id);
    if (!row) return [];
    const { isGroupMember, removedVersion } = row;
    const version =
      removedVersion && !isGroupMember ? eraseCoordinates(removedVersion) : toCurrentVersion(row);
    const changeSequence = isGroupMember ? row.changeSequence : (row.viewerChangeSequence ?? 0);
    return { id, viewerId, version, changeSequence, isGroupMember };
  });

  const participants = rows.flatMap((row) => row.participants);
  const participantsById: UsersById = new Map(participants.map((user) => [user.userId, user]));
  // A removed version, or a creator who is not on the trip, can name other users.
  const otherIds = visibleTrips
    .flatMap(({ version }) => listTripUserIds(version))
    .filter((userId) => !participantsById.has(userId));
  const usersById = new Map([...participantsById, ...(await loadUsersById(db, otherIds))]);
  return visibleTrips.map((trip) => ({ ...trip, users: usersById }));
}

export function toTrip(trip: VisibleTrip): Trip {
  return presentTrip(trip.version, trip.viewerId, trip.users, trip.changeSequence);
}
