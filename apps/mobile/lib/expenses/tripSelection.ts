import { getParticipantKm, LIMITS, listCountedParticipants } from '@pitsplit/shared';
import type { Expense, Trip } from '@/lib/api/generated';
import { getItemTimeMs } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';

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
}

export function getVehicleOwnerId(trip: Trip): string {
  return trip.vehicleOwnerId ?? trip.creatorId;
}

/** Only its owner sees a vehicle's id, so members tell vehicles apart by owner and nickname. */
export function getVehicleKey(trip: Trip): string {
  return `${getVehicleOwnerId(trip)}/${trip.vehicleSnapshot.nickname}`;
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

/**
 * The trips between the previous fill-up and `spentAt`. For one vehicle, that is the last fill-up
 * that covered one of its trips, or that names no trips.
 */
export function findTripsSinceFillUp(
  items: readonly ProjectedGroupEntry[],
  { expenseId, spentAt, vehicleKey }: TripSearchScope,
): TripSearchResult {
  const spentAtMs = spentAt === null ? Date.now() : Date.parse(spentAt);
  const trips: Trip[] = [];
  const coveredTripIds = new Set<string>();

  for (const item of items.filter((candidate) => getItemTimeMs(candidate) <= spentAtMs)) {
    const fillUp = toFillUp(item);
    if (fillUp && fillUp.id !== expenseId) {
      if (!vehicleKey || fillUp.tripIds.length === 0) return { trips, boundary: 'fillUp' };
      for (const tripId of fillUp.tripIds) coveredTripIds.add(tripId);
    }
    const trip = toActiveTrip(item);
    if (!trip || (vehicleKey && getVehicleKey(trip) !== vehicleKey)) continue;
    if (coveredTripIds.has(trip.id)) return { trips, boundary: 'fillUp' };
    if (trips.length === LIMITS.expenseTripIds) return { trips, boundary: 'limit' };
    trips.push(trip);
  }
  return { trips, boundary: 'timelineEnd' };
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
