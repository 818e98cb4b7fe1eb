import { hasDeclined } from './entryAmounts';
import { getParticipantKm, type ParticipantInput } from './split';
import type { FuelType } from './units';

/** A user's additive counters over their active trips. */
export interface TripTotals {
  tripCount: number;
  driverTripCount: number;
  multiDriverTripCount: number;
  totalKm: number;
  driverKm: number;
  electricDriverKm: number;
}

export interface CountedTrip {
  oneWayKm: number;
  totalKm: number;
  vehicleSnapshot: { fuelType: FuelType };
  participants: readonly { isDriver: boolean }[];
  declinedUserIds?: readonly string[];
}

export const EMPTY_TRIP_TOTALS: TripTotals = {
  tripCount: 0,
  driverTripCount: 0,
  multiDriverTripCount: 0,
  totalKm: 0,
  driverKm: 0,
  electricDriverKm: 0,
};

/** The participants for whom the trip counts: all but those who declined it. */
export function listCountedParticipants<Participant extends { userId: string }>(trip: {
  participants: readonly Participant[];
  declinedUserIds?: readonly string[];
}): Participant[] {
  return trip.participants.filter(({ userId }) => !hasDeclined(trip, userId));
}

/** What one trip adds to the totals of one of its participants. */
export function getParticipantTotals(trip: CountedTrip, participant: ParticipantInput): TripTotals {
  if (hasDeclined(trip, participant.userId)) return EMPTY_TRIP_TOTALS;
  const driverCount = trip.participants.filter(({ isDriver }) => isDriver).length;
  const driverKm = participant.isDriver ? trip.totalKm : 0;
  return {
    tripCount: 1,
    driverTripCount: participant.isDriver ? 1 : 0,
    multiDriverTripCount: driverCount > 1 ? 1 : 0,
    totalKm: getParticipantKm(trip, participant),
    driverKm,
    electricDriverKm: trip.vehicleSnapshot.fuelType === 'electric' ? driverKm : 0,
  };
}

/** Sorts by score, highest first. Equal scores share a rank, and the next rank skips: 1, 1, 3. */
export function rankEntries<Entry>(
  entries: readonly Entry[],
  getScore: (entry: Entry) => number,
): { entry: Entry; score: number; rank: number }[] {
  const scored = entries
    .map((entry) => ({ entry, score: getScore(entry) }))
    .sort((a, b) => b.score - a.score);
  return scored.map((item) => ({
    ...item,
    rank: scored.findIndex((other) => other.score === item.score) + 1,
  }));
}
