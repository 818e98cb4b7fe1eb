import {
  EMPTY_TRIP_TOTALS,
  getLocalMonth,
  getParticipantTotals,
  isGhostRiderHour,
  listCountedParticipants,
  listGroupTripAmounts,
  type CurrencyCode,
} from '@pitsplit/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { ALL_TIME_PERIOD, pairTripCounts, savedRoutes, type TripVersion } from '../../db/schema';
import { splitIntoBatches } from '../batches';
import { hasLedger } from '../ledger/movements';
import type { Pair } from '../pairs';
import { addUserTotals } from '../statistics/totals';
import type { Write } from '../writes';
import type { GetCountedCurrency } from './currency';

/** Each row count is a prepared statement of its own. A new trip's rows fit in one. */
const TOTAL_ROWS_PER_STATEMENT = 40;

/** A version that starts to count (1) or stops counting (-1). */
export interface SignedVersion {
  version: TripVersion;
  sign: 1 | -1;
}

/** What replacing `before` with `after` changes. A deleted version counts for nothing. */
export function listSignedVersions(
  before: TripVersion | undefined,
  after: TripVersion,
): SignedVersion[] {
  const versions: SignedVersion[] = [];
  if (before?.status === 'active') versions.push({ version: before, sign: -1 });
  if (after.status === 'active') versions.push({ version: after, sign: 1 });
  return versions;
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
    if (version.groupId !== null) continue;
    const userIds = listCountedParticipants(version).map(({ userId }) => userId);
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

/**
 * Guests and deleted accounts are not ranked, so they have no totals. A creator who is not on the
 * trip spends the shares of those who declined it.
 */
function listTotalRows(
  { lockedUsers }: Write,
  { version, sign }: SignedVersion,
  currency: CurrencyCode,
) {
  const periods = [ALL_TIME_PERIOD, getLocalMonth(version.tripAt)];
  return listGroupTripAmounts(version)
    .filter(({ userId }) => lockedUsers.get(userId)?.kind === 'account')
    .flatMap(({ userId, shareCents }) => {
      const participant = version.participants.find((candidate) => candidate.userId === userId);
      const totals = participant ? getParticipantTotals(version, participant) : EMPTY_TRIP_TOTALS;
      const isGhostRide = isGhostRiderHour(version.tripAtLocalHour);
      return periods.map((period) => ({
        userId,
        period,
        currency,
        tripCount: sign * totals.tripCount,
        driverTripCount: sign * totals.driverTripCount,
        multiDriverTripCount: sign * totals.multiDriverTripCount,
        ghostRiderTripCount: isGhostRide ? sign * totals.tripCount : 0,
        totalKm: sign * totals.totalKm,
        driverKm: sign * totals.driverKm,
        electricDriverKm: sign * totals.electricDriverKm,
        spendCents: sign * shareCents,
      }));
    });
}

const addRouteTripCount = defineQuery((db) =>
  db
    .update(savedRoutes)
    .set({ tripCount: sql`${savedRoutes.tripCount} + ${sql.placeholder('tripCount')}` })
    .where(and(eq(savedRoutes.id, sql.placeholder('routeId')), isNull(savedRoutes.deletedAt)))
    .prepare('add_route_trip_count'),
);

type TotalRow = ReturnType<typeof listTotalRows>[number];

/** One row for each user, period and currency, because an upsert may touch a row only once. */
function sumTotalRows(rows: TotalRow[]): TotalRow[] {
  const sumsByKey = new Map<string, TotalRow>();
  for (const row of rows) {
    const { userId, period, currency, ...counters } = row;
    const key = [userId, period, currency].join();
    const sum = sumsByKey.get(key);
    if (!sum) sumsByKey.set(key, row);
    else
      for (const name of Object.keys(counters) as (keyof typeof counters)[]) sum[name] += row[name];
  }
  return [...sumsByKey.values()];
}

async function updateRouteTripCounts({ tx }: Write, versions: SignedVersion[]): Promise<void> {
  const countsByRoute = new Map<string, number>();
  for (const {
    version: { routeId },
    sign,
  } of versions) {
    if (routeId !== null) countsByRoute.set(routeId, (countsByRoute.get(routeId) ?? 0) + sign);
  }
  for (const [routeId, tripCount] of countsByRoute) {
    if (tripCount !== 0) await addRouteTripCount(tx).execute({ routeId, tripCount });
  }
}

/** Adds `versions`, by their signs, to the trip counts and the users' totals. */
export async function updateAggregates(
  write: Write,
  versions: SignedVersion[],
  getCurrency: GetCountedCurrency,
): Promise<void> {
  await updatePairTripCounts(write, versions);
  const totalRows = sumTotalRows(
    versions.flatMap((signed) => listTotalRows(write, signed, getCurrency(signed.version))),
  );
  for (const rows of splitIntoBatches(totalRows, TOTAL_ROWS_PER_STATEMENT)) {
    await addUserTotals(write.tx, rows);
  }
  await updateRouteTripCounts(write, versions);
}
