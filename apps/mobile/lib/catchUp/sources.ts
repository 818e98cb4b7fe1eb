import { getTotalKm } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { parseTripAt, toLocalTime } from '@/lib/dates';
import type { RepeatSource } from '@/lib/repeat/planRepeat';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { listCandidates, listParticipants } from '@/lib/tripForm/candidates';
import { findGroup, findGroupDefaults, type TripFormContext } from '@/lib/tripForm/context';
import { createRepeatValues } from '@/lib/tripForm/followUpValues';
import { createRouteValues } from '@/lib/tripForm/savedRouteValues';
import { getTripTitle } from '@/lib/trips/describeTrip';
import { createDayRoles, getDayRole, type DayRoles } from './dayRoles';

const DEFAULT_CLOCK_TIME = '08:00';
const MIN_DISTANCE_RATIO = 0.9;

/** The trip that Catch Up repeats: a saved route's usual one, or an earlier one of a group. */
export interface CatchUpSource {
  /** Stays the same when a newer trip on the same path becomes the source. */
  key: string;
  title: string;
  polyline: string | null;
  groupId: string | null;
  routeId: string | null;
  oneWayKm: number;
  totalKm: number;
  /** HH:mm. The time of the last such trip. */
  clockTime: string;
  usualRoles: DayRoles;
  repeatSource: RepeatSource;
}

function createRouteSource(route: StoredRoute, context: TripFormContext): CatchUpSource {
  const values = createRouteValues(route, context);
  return {
    key: route.id,
    title: route.name,
    polyline: route.polyline,
    groupId: route.usualTrip?.groupId ?? null,
    routeId: route.id,
    oneWayKm: route.distanceKm,
    totalKm: getTotalKm(route.distanceKm, values.isReturn),
    clockTime: route.lastUsedAt
      ? toLocalTime(route.lastUsedAt).format('HH:mm')
      : DEFAULT_CLOCK_TIME,
    usualRoles: createDayRoles(listParticipants(values, context)),
    repeatSource: { route },
  };
}

function getPathKey({ originLabel, destLabel, totalKm }: Trip): string {
  return JSON.stringify([originLabel, destLabel, Math.round(totalKm)]);
}

function createTripSource(trip: Trip, context: TripFormContext): CatchUpSource {
  return {
    ...trip,
    key: getPathKey(trip),
    title: getTripTitle(trip),
    clockTime: parseTripAt(trip.tripAt).format('HH:mm'),
    usualRoles: createDayRoles(listParticipants(createRepeatValues(trip, context), context)),
    repeatSource: { trip },
  };
}

/** The newest trip on each path, the most driven path first. `trips` is newest first. */
function listFrequentTrips(trips: readonly Trip[]): Trip[] {
  const tripsByPath = new Map<string, { trip: Trip; count: number }>();
  for (const trip of trips) {
    const path = tripsByPath.get(getPathKey(trip)) ?? { trip, count: 0 };
    tripsByPath.set(getPathKey(trip), { ...path, count: path.count + 1 });
  }
  return [...tripsByPath.values()].sort((a, b) => b.count - a.count).map(({ trip }) => trip);
}

/** True if `trip` is a trip of `source`, whoever logged it. */
export function isTripOfSource(trip: Trip, source: CatchUpSource, viewerId: string): boolean {
  if (trip.status !== 'active') return false;
  if (trip.routeId !== null && trip.routeId === source.routeId) return true;
  const distances = [trip.oneWayKm, source.oneWayKm];
  const hasUsualParticipant = trip.participants.some(
    ({ userId }) => userId !== viewerId && getDayRole(source.usualRoles, userId) !== 'absent',
  );
  return (
    trip.groupId === source.groupId &&
    (source.groupId !== null || hasUsualParticipant) &&
    Math.min(...distances) / Math.max(...distances) >= MIN_DISTANCE_RATIO
  );
}

/** The saved routes of a group and its other recent paths, or the saved routes outside groups. */
export function listSources(groupId: string | null, context: TripFormContext): CatchUpSource[] {
  const routeSources = context.routes
    .filter(({ usualTrip }) => usualTrip?.groupId === groupId)
    .map((route) => createRouteSource(route, context));
  // A conversion is never repeated without the user seeing its rate.
  const trips = (findGroupDefaults({ groupId }, context)?.recentTrips ?? []).filter(
    (trip) =>
      trip.currency === findGroup({ groupId }, context)?.currency &&
      !routeSources.some((source) => isTripOfSource(trip, source, context.userId)),
  );
  const tripSources = listFrequentTrips(trips).map((trip) => createTripSource(trip, context));
  return [...routeSources, ...tripSources];
}

/** The user and the usual participants, then in a group its other members. */
export function listColumnUsers(source: CatchUpSource, context: TripFormContext) {
  const candidates = listCandidates(source, context);
  const usualUsers = candidates.filter(
    ({ userId }) => userId === context.userId || getDayRole(source.usualRoles, userId) !== 'absent',
  );
  return source.groupId === null ? usualUsers : [...new Set([...usualUsers, ...candidates])];
}
