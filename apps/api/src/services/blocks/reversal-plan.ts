import {
  getUserAmounts,
  listExpenseAmounts,
  listGroupTripAmounts,
  listTripDebts,
  type BalanceChange,
  type ParticipantAmounts,
} from '@pitsplit/shared';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import {
  groupMembers,
  groups,
  userBalances,
  type settlements,
  type TripVersion,
} from '../../db/schema';
import { IS_ACTIVE_MEMBER } from '../groups/access';
import {
  loadDeclinableExpenses,
  loadDeclinableTrips,
  loadVoidableSettlements,
} from './reversible-records';

type SettlementRow = typeof settlements.$inferSelect;

/** What a user or a group owes the blocker, or a change to that. */
type OwedAmount = BalanceChange & { counterpartyId: string };

function loadMemberships(db: Queryable, userId: string) {
  const { id: counterpartyId, currency, ownerId } = groups;
  return db
    .select({ counterpartyId, currency, ownerId, netCents: groupMembers.netCents })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.userId, userId), IS_ACTIVE_MEMBER));
}

function loadPairBalances(db: Queryable, userId: string): Promise<OwedAmount[]> {
  const { otherUserId: counterpartyId, currency, netCents } = userBalances;
  return db
    .select({ counterpartyId, currency, netCents })
    .from(userBalances)
    .where(eq(userBalances.userId, userId));
}

function listPairDeclineChanges(userId: string, trip: TripVersion): OwedAmount[] {
  const { currency } = trip;
  return listTripDebts(trip).flatMap(({ debtorId, creditorId, amountCents }) => {
    if (debtorId === userId) return { counterpartyId: creditorId, currency, netCents: amountCents };
    return creditorId === userId
      ? { counterpartyId: debtorId, currency, netCents: -amountCents }
      : [];
  });
}

function getVoidChange(userId: string, row: SettlementRow): OwedAmount {
  const { groupId, fromUser, toUser, currency, amountCents } = row;
  const isPayer = fromUser === userId;
  const counterpartyId = groupId ?? (isPayer ? toUser : fromUser);
  return { counterpartyId, currency, netCents: isPayer ? -amountCents : amountCents };
}

function getBalanceKey({ counterpartyId, currency }: OwedAmount): string {
  return `${counterpartyId}/${currency}`;
}

function sumByBalance(amounts: OwedAmount[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const amount of amounts) {
    const key = getBalanceKey(amount);
    sums.set(key, (sums.get(key) ?? 0) + amount.netCents);
  }
  return sums;
}

/**
 * Leaves out the settlements of a balance if voiding them would reopen a debt to the user, unless
 * one was an overpayment. A block therefore cannot undo the repayment of a real debt.
 */
function selectSettlementsToVoid(userId: string, rows: SettlementRow[], amounts: OwedAmount[]) {
  const netsBefore = sumByBalance(amounts);
  const voidChanges = sumByBalance(rows.map((row) => getVoidChange(userId, row)));
  const getRowKey = (row: SettlementRow) => getBalanceKey(getVoidChange(userId, row));
  const overpaidKeys = new Set(
    rows.filter(({ overpaidCents }) => overpaidCents > 0).map(getRowKey),
  );
  return rows.filter((row) => {
    const key = getRowKey(row);
    const changeCents = voidChanges.get(key) ?? 0;
    const reopensDebt = changeCents > 0 && (netsBefore.get(key) ?? 0) + changeCents > 0;
    return !reopensDebt || overpaidKeys.has(key);
  });
}

/**
 * What removes the effect of `otherUserId` on `userId`: declining the trips and expenses that they
 * logged, voiding the settlements that they recorded, and leaving their groups at a net of 0.
 */
export async function planReversal(db: Queryable, userId: string, otherUserId: string) {
  const trips = await loadDeclinableTrips(db, userId, otherUserId);
  const expenses = await loadDeclinableExpenses(db, userId, otherUserId);
  const voidableRows = await loadVoidableSettlements(db, userId, otherUserId);
  const memberships = await loadMemberships(db, userId);
  const balances = [...(await loadPairBalances(db, userId)), ...memberships];

  function listGroupDeclineChanges(groupId: string | null, amounts: ParticipantAmounts[]) {
    const { shareCents, paidCents } = getUserAmounts(amounts, userId);
    return memberships
      .filter(({ counterpartyId }) => counterpartyId === groupId)
      .map((membership) => ({ ...membership, netCents: shareCents - paidCents }));
  }
  const declineChanges = [
    ...trips.flatMap((trip) => listPairDeclineChanges(userId, trip)),
    ...trips.flatMap((trip) => listGroupDeclineChanges(trip.groupId, listGroupTripAmounts(trip))),
    ...expenses.flatMap((item) => listGroupDeclineChanges(item.groupId, listExpenseAmounts(item))),
  ];
  const settlementRows = selectSettlementsToVoid(userId, voidableRows, [
    ...balances,
    ...declineChanges,
  ]);
  const changes = [...declineChanges, ...settlementRows.map((row) => getVoidChange(userId, row))];

  const netsAfter = sumByBalance([...balances, ...changes]);
  const leftGroupIds = memberships
    .filter((item) => item.ownerId === otherUserId && netsAfter.get(getBalanceKey(item)) === 0)
    .map(({ counterpartyId }) => counterpartyId);
  return { trips, expenses, settlementRows, leftGroupIds, balances, changes };
}
