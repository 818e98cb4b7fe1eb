import {
  DISTANCE_DECIMALS,
  findEarnedBadges,
  getLocalMonth,
  getParticipantTotals,
  isGhostRiderHour,
  roundToDecimals,
  sumNumbers,
  type BadgeStats,
  type TripTotals,
} from '@pitsplit/shared';
import { listOwnedValues } from './ownedRows';
import { listActiveTrips, type Store, type User } from './store';

/** Each active trip of the user, with the user's part in it. `month` is YYYY-MM. */
export function listParticipations(store: Store, userId: string, month?: string) {
  return listActiveTrips(store, userId)
    .filter(({ tripAt }) => month === undefined || getLocalMonth(tripAt) === month)
    .flatMap((trip) =>
      trip.participants
        .filter((participant) => participant.userId === userId)
        .map((participant) => ({ trip, participant })),
    );
}

export function calculateTotals(store: Store, userId: string, month?: string): TripTotals {
  const totalsByTrip = listParticipations(store, userId, month).map(({ trip, participant }) =>
    getParticipantTotals(trip, participant),
  );
  const sumField = (field: keyof TripTotals) =>
    roundToDecimals(sumNumbers(totalsByTrip.map((totals) => totals[field])), DISTANCE_DECIMALS);
  return {
    tripCount: sumField('tripCount'),
    driverTripCount: sumField('driverTripCount'),
    multiDriverTripCount: sumField('multiDriverTripCount'),
    totalKm: sumField('totalKm'),
    driverKm: sumField('driverKm'),
    electricDriverKm: sumField('electricDriverKm'),
  };
}

export function calculateBadgeStats(store: Store, userId: string): BadgeStats {
  const trips = listActiveTrips(store, userId);
  const routeTripCounts = listOwnedValues(store.routes, userId).map(
    (route) => trips.filter(({ routeId }) => routeId === route.id).length,
  );
  return {
    ...calculateTotals(store, userId),
    longestTripKm: Math.max(0, ...trips.map(({ totalKm }) => totalKm)),
    largestParticipantCount: Math.max(0, ...trips.map(({ participants }) => participants.length)),
    ghostRiderTripCount: trips.filter((trip) => isGhostRiderHour(trip.tripAtLocalHour)).length,
    topRouteTripCount: Math.max(0, ...routeTripCounts),
  };
}

/** Earned badges are stored, because deleting a trip does not revoke them. */
export function awardBadges(store: Store, user: User): void {
  for (const badgeKey of findEarnedBadges(calculateBadgeStats(store, user.id))) {
    if (user.badges.has(badgeKey)) continue;
    user.badges.set(badgeKey, { earnedAt: new Date().toISOString(), isCelebrated: false });
  }
}
