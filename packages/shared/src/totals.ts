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
}

/** What one trip adds to the totals of one of its participants. */
export function getParticipantTotals(
  trip: CountedTrip,
  participant: { isDriver: boolean; isOneWay: boolean },
): TripTotals {
  const driverCount = trip.participants.filter(({ isDriver }) => isDriver).length;
  const driverKm = participant.isDriver ? trip.totalKm : 0;
  return {
    tripCount: 1,
    driverTripCount: participant.isDriver ? 1 : 0,
    multiDriverTripCount: driverCount > 1 ? 1 : 0,
    totalKm: participant.isOneWay ? trip.oneWayKm : trip.totalKm,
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
