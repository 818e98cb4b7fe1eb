import { LIMITS } from '@pitsplit/shared';
import type { Cursor } from '@pitsplit/shared/server';
import { and } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { settlements } from '../../db/schema';
import type { GroupEntry } from '../../schemas/groups';
import { pageQuerySchema } from '../../schemas/pagination';
import { listGroupEntries } from '../groups/timeline';
import { getSettlementFields, IS_OUTSIDE_GROUPS, toSettlement } from '../ledger/settlements';
import { matchAnyPair, matchPair } from '../pairs';
import { listTripKeys } from '../trips/pages';
import { loadVisibleTrips, toTrip } from '../trips/select';

const TRIP_BATCH_SIZE = 50;

export async function* readGroupEntries(
  tx: Transaction,
  userId: string,
  groupId: string,
): AsyncGenerator<GroupEntry[]> {
  let cursor: string | undefined;
  do {
    const query = pageQuerySchema.parse({ cursor, limit: LIMITS.pageSize });
    const { items, nextCursor } = await listGroupEntries(tx, userId, groupId, query);
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** The user's settlements outside groups, then their history of trips. */
export async function* readOwnEntries(
  tx: Transaction,
  userId: string,
  otherUserId?: string,
): AsyncGenerator<GroupEntry[]> {
  const isOwn = otherUserId
    ? matchPair(settlements, userId, otherUserId)
    : matchAnyPair(settlements, userId);
  const rows = await tx
    .select(getSettlementFields(tx))
    .from(settlements)
    .where(and(IS_OUTSIDE_GROUPS, isOwn));
  yield rows.map((row) => ({ type: 'settlement', settlement: toSettlement(row) }));

  let cursor: Cursor | undefined;
  do {
    const query = { userId: otherUserId, cursor, limit: TRIP_BATCH_SIZE };
    const keys = await listTripKeys(tx, userId, query);
    const tripIds = keys.map(({ id }) => id);
    const trips = await loadVisibleTrips(tx, userId, tripIds);
    yield trips.map((trip) => ({ type: 'trip', trip: toTrip(trip) }));
    cursor = keys.at(-1);
  } while (cursor);
}
