import { getParticipantKm, LIMITS, listCountedParticipants } from '@pitsplit/shared';
import type { Expense, Trip } from '@/lib/api/generated';
import { getItemRecord, getItemTimeMs } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { getVehicleKey } from '@/lib/trips/tripVehicle';

// Each function takes a group's loaded timeline, newest first.

export const METRES_PER_KM = 1000;

/** The basis of a split by distance. Its weights are fixed, so a later trip cannot change them. */
export interface TripSelection {
  tripIds: string[];
  metresByUserId: Record<string, number>;
}

export interface TripSearchScope {
  /** The expense being edited, which is not its own previous fill-up. */
  expenseId?: string;
  /** Null stands for now. */
  spentAt: string | null;
  /** Limits the search to one vehicle, by `getVehicleKey`. */
  vehicleKey?: string;
}

export interface TripSearchResult {
  trips: Trip[];
  /** What ended the search. At `timelineEnd`, a later page may hold more trips. */
  boundary: 'fillUp' | 'limit' | 'timelineEnd';
  /** No trip follows the previous fill-up, so `trips` are those that led up to it. */
  isBeforeFillUp: boolean;
}

function toActiveTrip(item: ProjectedGroupEntry): Trip | undefined {
  const isActive = item.type === 'trip' && item.trip.status === 'active' && !item.trip.isUnsaved;
  return isActive ? item.trip : undefined;
}

function toFillUp(item: ProjectedGroupEntry): Expense | undefined {
  if (item.type !== 'expense') return undefined;
  const { kind, amountCents, status, isUnsaved } = item.expense;
  const isFillUp = kind === 'fuel' && amountCents > 0 && status === 'active' && !isUnsaved;
  return isFillUp ? item.expense : undefined;
}

export function listActiveTrips(items: readonly ProjectedGroupEntry[]): Trip[] {
  return items.flatMap((item) => toActiveTrip(item) ?? []);
}

function isTripOfVehicle(item: ProjectedGroupEntry, vehicleKey: string | undefined): boolean {
  const trip = toActiveTrip(item);
  return trip !== undefined && (!vehicleKey || getVehicleKey(trip) === vehicleKey);
}

/** For one vehicle, it stops only at a fill-up that covered one of its trips, or that names none. */
function takeTripsUntilFillUp(items: readonly ProjectedGroupEntry[], vehicleKey?: string) {
  const trips: Trip[] = [];
  const coveredTripIds = new Set<string>();
  for (const item of items) {
    const fillUp = toFillUp(item);
    if (fillUp && (!vehicleKey || fillUp.tripIds.length === 0)) {
      return { trips, boundary: 'fillUp' as const };
    }
    for (const tripId of fillUp?.tripIds ?? []) coveredTripIds.add(tripId);
    if (item.type !== 'trip' || !isTripOfVehicle(item, vehicleKey)) continue;
    if (coveredTripIds.has(item.trip.id)) return { trips, boundary: 'fillUp' as const };
    if (trips.length === LIMITS.expenseTripIds) return { trips, boundary: 'limit' as const };
    trips.push(item.trip);
  }
  return { trips, boundary: 'timelineEnd' as const };
}

/**
 * The trips between the previous fill-up and `spentAt`. With none, as for a second vehicle at the
 * same station, the trips before that fill-up: those that it left uncovered, or else all of them.
 */
export function findTripsSinceFillUp(
  allItems: readonly ProjectedGroupEntry[],
  { expenseId, spentAt, vehicleKey }: TripSearchScope,
): TripSearchResult {
  const spentAtMs = spentAt === null ? Date.now() : Date.parse(spentAt);
  const items = allItems.filter(
    (item) => getItemTimeMs(item) <= spentAtMs && getItemRecord(item).id !== expenseId,
  );
  const result = takeTripsUntilFillUp(items, vehicleKey);
  if (result.trips.length > 0 || result.boundary !== 'fillUp') {
    return { ...result, isBeforeFillUp: false };
  }

  const tripIndex = items.findIndex((item) => isTripOfVehicle(item, vehicleKey));
  if (tripIndex === -1) return { trips: [], boundary: 'timelineEnd', isBeforeFillUp: false };
  const { trips, boundary } = takeTripsUntilFillUp(items.slice(tripIndex), vehicleKey);
  const coveredIds = items.slice(0, tripIndex).flatMap((item) => toFillUp(item)?.tripIds ?? []);
  const uncoveredTrips = trips.filter(({ id }) => !coveredIds.includes(id));
  return {
    trips: uncoveredTrips.length > 0 ? uncoveredTrips : trips,
    boundary,
    isBeforeFillUp: true,
  };
}

/** Sums what each user rode. As on the trip itself, their share count multiplies the distance. */
export function buildTripSelection(trips: readonly Trip[]): TripSelection {
  const metresByUserId: Record<string, number> = {};
  for (const trip of trips) {
    for (const participant of listCountedParticipants(trip)) {
      const { userId, shareCount } = participant;
      const metres = Math.round(getParticipantKm(trip, participant) * METRES_PER_KM) * shareCount;
      metresByUserId[userId] = (metresByUserId[userId] ?? 0) + metres;
    }
  }
  return { tripIds: trips.map(({ id }) => id), metresByUserId };
}
