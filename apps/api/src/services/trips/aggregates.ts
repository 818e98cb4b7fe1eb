import { listCountedParticipants } from '@pitsplit/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { pairTripCounts, savedRoutes, type TripVersion } from '../../db/schema';
import { hasLedger } from '../ledger/movements';
import type { Pair } from '../pairs';
import { listTripFigures } from '../statistics/entry-figures';
import { addToTotals } from '../statistics/totals';
import type { Write } from '../writes';
import type { GetCountedCurrency } from './currency';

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

const addRouteTripCount = defineQuery((db) =>
  db
    .update(savedRoutes)
    .set({ tripCount: sql`${savedRoutes.tripCount} + ${sql.placeholder('tripCount')}` })
    .where(and(eq(savedRoutes.id, sql.placeholder('routeId')), isNull(savedRoutes.deletedAt)))
    .prepare('add_route_trip_count'),
);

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
  await addToTotals(
    write,
    versions.flatMap(({ version, sign }) => listTripFigures(version, getCurrency(version), sign)),
  );
  await updateRouteTripCounts(write, versions);
}
