import { calculateDebts, sumNumbers } from '@pitsplit/shared';

// Expected figures from a plain list of trips (with shares) and settlements, using no server code.

/** What `otherId` owes `userId`, by currency, without zeros. */
export function recomputeBalances({ trips, settlements }, userId, otherId) {
  const balances = {};
  const addDebt = (currency, debtorId, creditorId, amountCents) => {
    const sign =
      Number(debtorId === otherId && creditorId === userId) -
      Number(debtorId === userId && creditorId === otherId);
    balances[currency] = (balances[currency] ?? 0) + sign * amountCents;
  };
  for (const { currency, participants } of trips) {
    for (const { debtorId, creditorId, amountCents } of calculateDebts(participants)) {
      addDebt(currency, debtorId, creditorId, amountCents);
    }
  }
  for (const { currency, fromUser, toUser, amountCents } of settlements) {
    addDebt(currency, fromUser, toUser, -amountCents);
  }
  return omitZeros(balances);
}

export function omitZeros(balances) {
  return Object.fromEntries(Object.entries(balances).filter(([, cents]) => cents !== 0));
}

export function filterTrips(trips, ...userIds) {
  return trips.filter(({ participants }) =>
    userIds.every((id) => participants.some(({ userId }) => userId === id)),
  );
}

export function recomputeLeaderboardEntry(trips, userId) {
  const rows = filterTrips(trips, userId).map((trip) => ({
    ...trip,
    ...trip.participants.find((own) => own.userId === userId),
  }));
  const sumKm = (counted) =>
    sumNumbers(
      counted.map(
        (row) => Math.round(row.oneWayKm * 1e6) * (row.isReturn && !row.isOneWay ? 2 : 1),
      ),
    ) / 1e6;
  const drivenRows = rows.filter(({ isDriver }) => isDriver);
  return {
    totalKm: sumKm(rows),
    driverKm: sumKm(drivenRows),
    tripCount: rows.length,
    driverTripCount: drivenRows.length,
    spendCents: sumNumbers(
      rows.filter(({ currency }) => currency === 'USD').map(({ shareCents }) => shareCents),
    ),
  };
}

export function recomputeBadgeProgress(trips, userId) {
  const ownTrips = filterTrips(trips, userId);
  const electricTrips = trips.filter(
    ({ vehicleSnapshot }) => vehicleSnapshot.fuelType === 'electric',
  );
  return {
    iron_butt: Math.max(...ownTrips.map(({ totalKm }) => totalKm)),
    electron_jockey: recomputeLeaderboardEntry(electricTrips, userId).driverKm,
    ghost_rider: ownTrips.filter(({ tripAt }) => /T0[34]/.test(tripAt)).length,
    full_cabin: Math.max(...ownTrips.map(({ participants }) => participants.length)),
    co_pilot: ownTrips.filter(
      ({ participants }) => participants.filter(({ isDriver }) => isDriver).length > 1,
    ).length,
  };
}
