import { calculateDebts, sumNumbers } from '@pitsplit/shared';

// Expected figures from plain lists of active trips, expenses and settlements, using no server code.
// Trips and expenses carry their shares before declines. Every group counts in USD.

const getLiableId = ({ declinedUserIds, creatorId }, userId) =>
  declinedUserIds.includes(userId) ? creatorId : userId;

const listCounted = ({ participants, declinedUserIds }) =>
  participants.filter(({ userId }) => !declinedUserIds.includes(userId));

const sumKm = (distancesKm) => sumNumbers(distancesKm.map((km) => Math.round(km * 1e6))) / 1e6;

/** An expense with `participants`, as a trip has, in the group's currency. */
export function toExpenseEntry(expense) {
  const { payerId, shares, amountCents, convertedTotalCents } = expense;
  const participants = [
    { userId: payerId, shareCents: 0, paidCents: convertedTotalCents ?? amountCents },
    ...shares.map(({ userId, shareCents, convertedShareCents }) => ({
      userId,
      shareCents: convertedShareCents ?? shareCents,
      paidCents: 0,
    })),
  ];
  return { ...expense, participants };
}

/** The sum of the shares or payments for which `userId` is liable, converted where they are. */
function sumAmounts(entries, userId, name: 'share' | 'paid') {
  const convertedName = name === 'share' ? 'convertedShareCents' : 'convertedPaidCents';
  return sumNumbers(
    entries.flatMap((entry) =>
      entry.participants
        .filter((row) => getLiableId(entry, row.userId) === userId)
        .map((row) => row[convertedName] ?? row[`${name}Cents`]),
    ),
  );
}

/** What `otherId` owes `userId`, by currency, without zeros. */
export function recomputeBalances({ trips, settlements }, userId, otherId) {
  const balances = {};
  const addDebt = (currency, debtorId, creditorId, amountCents) => {
    const sign =
      Number(debtorId === otherId && creditorId === userId) -
      Number(debtorId === userId && creditorId === otherId);
    balances[currency] = (balances[currency] ?? 0) + sign * amountCents;
  };
  for (const trip of trips.filter(({ groupId }) => !groupId)) {
    for (const { debtorId, creditorId, amountCents } of trip.debts ??
      calculateDebts(trip.participants)) {
      addDebt(
        trip.currency,
        getLiableId(trip, debtorId),
        getLiableId(trip, creditorId),
        amountCents,
      );
    }
  }
  for (const { groupId, currency, fromUser, toUser, amountCents } of settlements) {
    if (!groupId) addDebt(currency, fromUser, toUser, -amountCents);
  }
  return omitZeros(balances);
}

export function omitZeros(balances) {
  return Object.fromEntries(Object.entries(balances).filter(([, cents]) => cents !== 0));
}

/** The trips that count for all of `userIds`. */
export function filterTrips(trips, ...userIds) {
  return trips.filter((trip) =>
    userIds.every((id) => listCounted(trip).some(({ userId }) => userId === id)),
  );
}

/** The group's totals, and the figures of each of `memberIds`. */
export function recomputeGroup(records, groupId, memberIds) {
  const [trips, expenses, settlements] = [records.trips, records.expenses, records.settlements].map(
    (list) => list.filter((record) => record.groupId === groupId),
  );
  const sumPayments = (party, id) =>
    sumNumbers(
      settlements.filter((payment) => payment[party] === id).map(({ amountCents }) => amountCents),
    );
  const members = memberIds.map((id) => {
    const paidCents = sumAmounts([...trips, ...expenses], id, 'paid');
    const shareCents = sumAmounts([...trips, ...expenses], id, 'share');
    const [sentCents, receivedCents] = [sumPayments('fromUser', id), sumPayments('toUser', id)];
    const netCents = paidCents - shareCents + sentCents - receivedCents;
    const { driverTripCount } = recomputeLeaderboardEntry({ trips }, id);
    return {
      user: { id },
      paidCents,
      shareCents,
      sentCents,
      receivedCents,
      netCents,
      driverTripCount,
    };
  });
  const rows = [...trips, ...expenses].flatMap(({ participants }) => participants);
  return {
    totalCents: sumNumbers(rows.map((row) => row.convertedPaidCents ?? row.paidCents)),
    tripCount: trips.length,
    totalKm: sumKm(trips.map(({ totalKm }) => totalKm)),
    members,
  };
}

export function recomputeLeaderboardEntry({ trips, expenses = [] }, userId) {
  const rows = filterTrips(trips, userId).map((trip) => ({
    ...trip,
    ...trip.participants.find((own) => own.userId === userId),
  }));
  const sumRiddenKm = (counted) =>
    sumKm(counted.map((row) => (row.isOneWay ? row.oneWayKm : row.totalKm)));
  const drivenRows = rows.filter(({ isDriver }) => isDriver);
  const usdEntries = [...trips, ...expenses].filter(
    ({ groupId, currency }) => groupId || currency === 'USD',
  );
  return {
    totalKm: sumRiddenKm(rows),
    driverKm: sumRiddenKm(drivenRows),
    tripCount: rows.length,
    driverTripCount: drivenRows.length,
    spendCents: sumAmounts(usdEntries, userId, 'share'),
  };
}

export function recomputeBadgeProgress(trips, userId) {
  const ownTrips = filterTrips(trips, userId);
  const electricTrips = trips.filter(
    ({ vehicleSnapshot }) => vehicleSnapshot.fuelType === 'electric',
  );
  return {
    iron_butt: Math.max(...ownTrips.map(({ totalKm }) => totalKm)),
    electron_jockey: recomputeLeaderboardEntry({ trips: electricTrips }, userId).driverKm,
    ghost_rider: ownTrips.filter(({ tripAt }) => /T0[34]/.test(tripAt)).length,
    full_cabin: Math.max(...ownTrips.map(({ participants }) => participants.length)),
    co_pilot: ownTrips.filter(
      ({ participants }) => participants.filter(({ isDriver }) => isDriver).length > 1,
    ).length,
  };
}
