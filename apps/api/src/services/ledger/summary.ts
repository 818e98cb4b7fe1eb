import { and, desc, eq, gt, isNull, max, ne, sql, type SQL } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Queryable } from '../../db/client';
import {
  ALL_TIME_PERIOD,
  groups,
  idempotencyKeys,
  pairTripCounts,
  settlements,
  tripParticipants,
  userBalances,
  users,
  userTotals,
} from '../../db/schema';
import type { Ledger } from '../../schemas/ledger';
import { matchBlock } from '../blocks/queries';
import { selectFriendIds } from '../friends';
import { matchMemberGroups } from '../groups/access';
import { getGroupFields, toGroups } from '../groups/select';
import { matchPair } from '../pairs';
import { nestRows } from '../queries/nested';
import { selectNewestInScopes } from '../queries/scopes';
import { sumOrZero } from '../statistics/totals';
import { toUserSummary } from '../users';
import { selectOwnGuestBalances, toGuestBalances } from './guest-balances';
import {
  getSettlementFields,
  IS_OUTSIDE_GROUPS,
  listSettlementScopes,
  toSettlement,
} from './settlements';

const RECENT_SETTLEMENT_AGE_MS = 24 * 60 * 60 * 1000;
const RECENT_SETTLEMENT_COUNT = 50;

const USER_ID = sql`${sql.placeholder('userId')}::uuid`;

/** Friends, own guests, and everyone else with an open balance. */
function selectCounterpartyIds(db: Queryable) {
  const guestIds = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.guestOwnerId, USER_ID), isNull(users.guestRemovedAt)));
  const unsettledIds = db
    .select({ id: userBalances.otherUserId })
    .from(userBalances)
    .where(and(eq(userBalances.userId, USER_ID), ne(userBalances.netCents, 0)));
  return selectFriendIds(db, USER_ID).unionAll(guestIds).unionAll(unsettledIds);
}

function selectCounterparties(db: Queryable, anyCounterpartyId: SQL) {
  const tripCount = db
    .select({ tripCount: pairTripCounts.tripCount })
    .from(pairTripCounts)
    .where(matchPair(pairTripCounts, USER_ID, users.id));

  const { id, displayName, kind, guestOwnerId, guestRemovedAt, paymentDetails } = users;
  const fields = {
    id,
    displayName,
    kind,
    guestOwnerId,
    guestRemovedAt,
    paymentDetails,
    isBlocked: matchBlock(db, USER_ID, id),
    isFriend: sql<boolean>`${id} = any(array${selectFriendIds(db, USER_ID)})`,
    tripCount: sql<number>`coalesce(${tripCount}, 0)`,
  };
  return nestRows(fields, (selection) =>
    db.select(selection).from(users).where(eq(id, anyCounterpartyId)).orderBy(displayName, id),
  );
}

function selectBalances(db: Queryable, anyCounterpartyId: SQL) {
  const { otherUserId, currency, netCents } = userBalances;
  const lastSettlementId = db
    .select({ id: settlements.id })
    .from(settlements)
    .where(
      and(
        IS_OUTSIDE_GROUPS,
        matchPair(settlements, USER_ID, otherUserId),
        eq(settlements.currency, currency),
      ),
    )
    .orderBy(desc(settlements.sequence))
    .limit(1);
  const fields = {
    otherUserId,
    currency,
    netCents,
    lastSettlementId: sql<string | null>`${lastSettlementId}`,
  };
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(userBalances)
      .where(and(eq(userBalances.userId, USER_ID), eq(otherUserId, anyCounterpartyId)))
      .orderBy(currency),
  );
}

function selectTotals(db: Queryable) {
  return db
    .select({
      tripCount: sumOrZero(userTotals.tripCount).as('trip_count'),
      totalKm: sumOrZero(userTotals.totalKm).as('total_km'),
    })
    .from(userTotals)
    .where(and(eq(userTotals.userId, USER_ID), eq(userTotals.period, ALL_TIME_PERIOD)))
    .as('totals');
}

function selectAppliedWrites(db: Queryable) {
  const { userId, key, refusal } = idempotencyKeys;
  // A lookup for each id. With `key = any(...)` the planner can scan all of the user's keys.
  const isApplied = db
    .select({ isApplied: isNull(refusal) })
    .from(idempotencyKeys)
    .where(and(eq(userId, USER_ID), eq(key, sql`write_id`)));
  return nestRows({ id: sql<string>`write_id` }, (selection) =>
    db
      .select(selection)
      .from(sql`unnest(${sql.placeholder('writeIds')}::uuid[]) as write_id`)
      .where(sql`${isApplied}`),
  );
}

/** Never goes down, because each write that hides a record from the user resets their history. */
function selectChangeSequence(db: Queryable) {
  const tripSequence = db
    .select({ sequence: max(tripParticipants.changeSequence) })
    .from(tripParticipants)
    .where(eq(tripParticipants.userId, USER_ID));
  const groupSequence = db
    .select({ sequence: max(groups.changeSequence) })
    .from(groups)
    .where(matchMemberGroups(groups.id, USER_ID));
  const settlementSequences = selectNewestInScopes(db, listSettlementScopes(db, USER_ID), {
    field: settlements.changeSequence,
    orderColumn: settlements.changeSequence,
    limit: 1,
  });
  return sql`greatest(
    ${users.historyResetSequence}, ${tripSequence}, ${groupSequence},
    (select max(value) from ${settlementSequences} as sequences)
  )`.mapWith(Number);
}

function selectRecentSettlements(db: Queryable) {
  const ids = selectNewestInScopes(db, listSettlementScopes(db, USER_ID), {
    field: settlements.id,
    orderColumn: settlements.createdAt,
    limit: RECENT_SETTLEMENT_COUNT,
    condition: and(
      gt(settlements.createdAt, sql`${sql.placeholder('recentAfter')}`),
      ne(settlements.createdBy, USER_ID),
      isNull(settlements.voidedAt),
    ),
  });
  return nestRows(getSettlementFields(db), (selection) =>
    db
      .select(selection)
      .from(settlements)
      .where(eq(settlements.id, sql`any(array${ids})`))
      .orderBy(desc(settlements.sequence))
      .limit(RECENT_SETTLEMENT_COUNT),
  );
}

// One statement, so that all of its parts come from the same snapshot.
const selectSummary = defineQuery((db) => {
  const counterpartyIds = db.$with('counterparty_ids').as(selectCounterpartyIds(db));
  const anyCounterpartyId = sql`any(array(select * from ${counterpartyIds}))`;
  const totals = selectTotals(db);
  return db
    .with(counterpartyIds)
    .select({
      counterparties: selectCounterparties(db, anyCounterpartyId),
      balances: selectBalances(db, anyCounterpartyId),
      guestBalances: selectOwnGuestBalances(db, USER_ID),
      ...getGroupFields(db, USER_ID),
      tripCount: totals.tripCount,
      totalKm: totals.totalKm,
      appliedWrites: selectAppliedWrites(db),
      recentSettlements: selectRecentSettlements(db),
      changeSequence: selectChangeSequence(db),
      historyResetSequence: users.historyResetSequence,
    })
    .from(users)
    .crossJoin(totals)
    .where(eq(users.id, USER_ID))
    .prepare('select_ledger_summary');
});

export type LedgerSummary = Omit<Ledger, 'changes' | 'records' | 'claims'> & {
  historyResetSequence: number;
};

export async function loadSummary(
  db: Queryable,
  userId: string,
  writeIds: string[],
): Promise<LedgerSummary> {
  const recentAfter = new Date(Date.now() - RECENT_SETTLEMENT_AGE_MS);
  const row = getOnlyRow(await selectSummary(db).execute({ userId, writeIds, recentAfter }));
  const entries = row.counterparties.map((user) => {
    const balances = row.balances.filter(({ otherUserId }) => otherUserId === user.id);
    const canReadPaymentDetails =
      user.isFriend ||
      balances.some(({ netCents }) => netCents < 0) ||
      row.members.some(({ id, isFormer }) => id === user.id && !isFormer);
    return {
      user: toUserSummary(user),
      kind: user.kind,
      isFriend: user.isFriend,
      isOwnGuest: user.guestOwnerId === userId && user.guestRemovedAt === null,
      isBlocked: user.isBlocked,
      paymentDetails: canReadPaymentDetails ? user.paymentDetails : null,
      guestBalances: toGuestBalances(row.guestBalances, user.id),
      tripCount: user.tripCount,
      balances: balances
        .filter(({ netCents }) => netCents !== 0)
        .map(({ currency, netCents }) => ({ currency, netCents })),
      lastSettlements: balances.flatMap(({ currency, lastSettlementId }) =>
        lastSettlementId === null ? [] : { currency, settlementId: lastSettlementId },
      ),
    };
  });
  return {
    entries,
    groups: toGroups(row),
    totals: { tripCount: row.tripCount, totalKm: row.totalKm },
    appliedWriteIds: [...new Set(row.appliedWrites.map(({ id }) => id))],
    recentSettlements: row.recentSettlements.map(toSettlement),
    changeSequence: row.changeSequence,
    historyResetSequence: row.historyResetSequence,
  };
}
