import {
  hasDeclined,
  isWithinVoidPeriod,
  listExpenseParticipantIds,
  type ExpenseVersion,
} from '@pitsplit/shared';
import { and, arrayContains, eq, isNull, not, or, type Column } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { expenses, settlements, tripParticipants, trips, type TripVersion } from '../../db/schema';
import { ROWS_PER_STATEMENT, splitIntoBatches } from '../batches';
import { toExpenseVersion } from '../expenses/rows';
import { matchMemberGroups } from '../groups/access';
import { matchAnyPair } from '../pairs';
import { loadVisibleTrips } from '../trips/select';

// What `creatorId` has put on `userId`, outside groups and in those that `userId` is still in.

function matchOpenLedgers(groupIdColumn: Column, userId: string) {
  return or(isNull(groupIdColumn), matchMemberGroups(groupIdColumn, userId));
}

export async function loadDeclinableTrips(db: Queryable, userId: string, creatorId: string) {
  const rows = await db
    .select({ id: trips.id })
    .from(tripParticipants)
    .innerJoin(trips, eq(trips.id, tripParticipants.tripId))
    .where(
      and(
        eq(tripParticipants.userId, userId),
        isNull(tripParticipants.removedVersion),
        eq(trips.creatorId, creatorId),
        eq(trips.status, 'active'),
        matchOpenLedgers(trips.groupId, userId),
        not(arrayContains(trips.declinedUserIds, [userId])),
      ),
    );
  const versions: TripVersion[] = [];
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const tripIds = batch.map(({ id }) => id);
    versions.push(...(await loadVisibleTrips(db, userId, tripIds)).map(({ version }) => version));
  }
  return versions;
}

export async function loadDeclinableExpenses(
  db: Queryable,
  userId: string,
  creatorId: string,
): Promise<ExpenseVersion[]> {
  const rows = await db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.creatorId, creatorId),
        eq(expenses.status, 'active'),
        matchMemberGroups(expenses.groupId, userId),
      ),
    );
  return rows
    .map(toExpenseVersion)
    .filter(
      (item) => listExpenseParticipantIds(item).includes(userId) && !hasDeclined(item, userId),
    );
}

export async function loadVoidableSettlements(db: Queryable, userId: string, creatorId: string) {
  const rows = await db
    .select()
    .from(settlements)
    .where(
      and(
        matchAnyPair(settlements, userId),
        eq(settlements.createdBy, creatorId),
        matchOpenLedgers(settlements.groupId, userId),
        isNull(settlements.voidedAt),
      ),
    );
  return rows.filter(({ createdAt }) => isWithinVoidPeriod(createdAt.getTime(), Date.now()));
}
