import {
  calculateDebts,
  getLocalMonth,
  getParticipantTotals,
  isGhostRiderHour,
  listParticipantIds,
} from '@pitsplit/shared';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import {
  ALL_TIME_PERIOD,
  pairTripCounts,
  savedRoutes,
  userTotals,
  type TripVersion,
} from '../../db/schema';
import { hasLedger, moveBalances, type MovementCause } from '../ledger/movements';
import type { Pair } from '../pairs';
import { defineInsert, getExcluded, mapColumns } from '../queries/batch';
import type { Write } from '../writes';

/** A version that starts to count (1) or stops counting (-1). */
interface SignedVersion {
  version: TripVersion;
  sign: 1 | -1;
}

function listDebts({ version: { participants, currency }, sign }: SignedVersion) {
  return calculateDebts(participants).map(({ debtorId, creditorId, amountCents }) => ({
    debtorId,
    creditorId,
    amountCents: sign * amountCents,
    currency,
  }));
}

const addPairTripCounts = defineQuery((db) =>
  db
    .insert(pairTripCounts)
    .select(
      sql`select * from unnest(${sql.placeholder('usersA')}::uuid[],
        ${sql.placeholder('usersB')}::uuid[], ${sql.placeholder('tripCounts')}::integer[])`,
    )
    .onConflictDoUpdate({
      target: [pairTripCounts.userA, pairTripCounts.userB],
      set: { tripCount: sql`${pairTripCounts.tripCount} + excluded.trip_count` },
    })
    .prepare('add_pair_trip_counts'),
);

/** Writes only the pairs whose count changes, so none for an edit that keeps the participants. */
async function updatePairTripCounts(write: Write, versions: SignedVersion[]): Promise<void> {
  const countsByPair = new Map<string, Pair & { tripCount: number }>();
  for (const { version, sign } of versions) {
    const userIds = listParticipantIds(version);
    for (const userA of userIds) {
      for (const userB of userIds.filter((id) => id > userA)) {
        const tripCount = (countsByPair.get(userA + userB)?.tripCount ?? 0) + sign;
        countsByPair.set(userA + userB, { userA, userB, tripCount });
      }
    }
  }
  const rows = [...countsByPair.values()].filter(
    (row) => row.tripCount !== 0 && hasLedger(write, row),
  );
  if (rows.length === 0) return;
  await addPairTripCounts(write.tx).execute({
    usersA: rows.map(({ userA }) => userA),
    usersB: rows.map(({ userB }) => userB),
    tripCounts: rows.map(({ tripCount }) => tripCount),
  });
}

const addUserTotals = defineInsert('add_user_totals', getTableColumns(userTotals), (db, rows) => {
  const { userId, period, currency, ...counters } = getTableColumns(userTotals);
  return db
    .insert(userTotals)
    .values(rows)
    .onConflictDoUpdate({
      target: [userId, period, currency],
      set: mapColumns(counters, (column) => sql`${column} + ${getExcluded(column)}`),
    });
});

/** Guests and deleted accounts are not ranked, so they have no totals. */
function listTotalRows({ lockedUsers }: Write, { version, sign }: SignedVersion) {
  const periods = [ALL_TIME_PERIOD, getLocalMonth(version.tripAt)];
  return version.participants
    .filter(({ userId }) => lockedUsers.get(userId)?.kind === 'account')
    .flatMap((participant) => {
      const totals = getParticipantTotals(version, participant);
      return periods.map((period) => ({
        userId: participant.userId,
        period,
        currency: version.currency,
        tripCount: sign * totals.tripCount,
        driverTripCount: sign * totals.driverTripCount,
        multiDriverTripCount: sign * totals.multiDriverTripCount,
        ghostRiderTripCount: isGhostRiderHour(version.tripAtLocalHour) ? sign : 0,
        totalKm: sign * totals.totalKm,
        driverKm: sign * totals.driverKm,
        electricDriverKm: sign * totals.electricDriverKm,
        spendCents: sign * participant.shareCents,
      }));
    });
}

const addRouteTripCount = defineQuery((db) =>
  db
    .update(savedRoutes)
    .set({ tripCount: sql`${savedRoutes.tripCount} + ${sql.placeholder('sign')}` })
    .where(and(eq(savedRoutes.id, sql.placeholder('routeId')), isNull(savedRoutes.deletedAt)))
    .prepare('add_route_trip_count'),
);

function getCause(before: TripVersion | undefined, after: TripVersion): MovementCause {
  if (!before) return { reason: 'trip_created', tripId: after.id };
  return { reason: after.status === 'active' ? 'trip_edited' : 'trip_deleted', tripId: after.id };
}

/** Replaces `before` with `after` in the balances, the trip counts and the users' totals. */
export async function updateAggregates(
  write: Write,
  before: TripVersion | undefined,
  after: TripVersion,
): Promise<void> {
  const versions: SignedVersion[] = [];
  if (before) versions.push({ version: before, sign: -1 });
  if (after.status === 'active') versions.push({ version: after, sign: 1 });

  await moveBalances(write, getCause(before, after), versions.flatMap(listDebts));
  await updatePairTripCounts(write, versions);
  for (const { version, sign } of versions) {
    await addUserTotals(write.tx, listTotalRows(write, { version, sign }));
    const { routeId } = version;
    if (routeId !== null) await addRouteTripCount(write.tx).execute({ routeId, sign });
  }
}
