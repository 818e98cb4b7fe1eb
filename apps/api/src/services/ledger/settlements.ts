import { convertPaymentToDebt, isWithinVoidPeriod, LIMITS, type Payment } from '@pitsplit/shared';
import { isSamePayment } from '@pitsplit/shared/server';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client';
import { pairTripCounts, settlements } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import type { Settlement, SettlementInput } from '../../schemas/settlements';
import { isFriendPair } from '../friends';
import { isActiveGuestOf } from '../guests';
import { matchAnyPair, matchPair, orderPair } from '../pairs';
import { runWrite, type Write, type Writer } from '../writes';
import { getOwedCents } from './balances';
import { moveBalances } from './movements';

type SettlementRow = typeof settlements.$inferSelect;

export function toSettlement(settlementRow: SettlementRow): Settlement {
  const { sequence, userA, userB, overpaidCents, ...row } = settlementRow;
  return {
    ...row,
    paidAt: row.paidAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    voidedAt: row.voidedAt?.toISOString() ?? null,
  };
}

async function getOwnSettlement(db: Queryable, userId: string, id: string): Promise<SettlementRow> {
  const [row] = await db
    .select()
    .from(settlements)
    .where(and(eq(settlements.id, id), matchAnyPair(settlements, userId)));
  return requireFound(row, 'settlement');
}

/** Stops one payment from counting twice when both users record it. */
async function assertNoNewerSettlement(tx: Transaction, input: SettlementInput): Promise<void> {
  const { fromUser, toUser, currency, lastSettlementId, ledgerSequence = -1 } = input;
  const isSameBalance = and(
    matchPair(settlements, fromUser, toUser),
    eq(settlements.currency, currency),
  );
  const [lastKnown] = lastSettlementId
    ? await tx
        .select()
        .from(settlements)
        .where(and(isSameBalance, eq(settlements.id, lastSettlementId)))
    : [];
  const [newer] = await tx
    .select({ id: settlements.id })
    .from(settlements)
    .where(
      and(
        isSameBalance,
        gt(settlements.sequence, lastKnown?.sequence ?? 0),
        gt(settlements.changeSequence, ledgerSequence),
        isNull(settlements.voidedAt),
      ),
    )
    .limit(1);
  if (newer) {
    throw new ApiError('newer_settlement', `Settlement ${newer.id} is newer than lastSettlementId`);
  }
}

/**
 * An overpayment makes `toUser` the debtor. The writer may impose that on a friend or their own
 * guest, and may accept it from anyone with whom they have shared a trip.
 */
async function isOverpaymentPermitted(write: Write, { fromUser, toUser }: Payment) {
  const { tx, userId, lockedUsers } = write;
  const otherUser = lockedUsers.get(userId === fromUser ? toUser : fromUser);
  if (!otherUser || otherUser.guestRemovedAt) return false;
  if (isActiveGuestOf(otherUser, userId) || (await isFriendPair(tx, fromUser, toUser))) return true;
  const sharedTrips = matchPair(pairTripCounts, fromUser, toUser);
  return userId === toUser && (await tx.$count(pairTripCounts, sharedTrips)) > 0;
}

/** The part of the amount that exceeds the debt. Throws unless it is 0 or is permitted. */
async function requireOverpaidCents(write: Write, input: SettlementInput): Promise<number> {
  const { fromUser, toUser, amountCents, currency, allowOverpayment } = input;
  const owedCents = Math.max(0, await getOwedCents(write.tx, fromUser, toUser, currency));
  if (amountCents <= owedCents) return 0;
  const overpaidCents = amountCents - owedCents;
  const isAllowed =
    allowOverpayment &&
    overpaidCents <= LIMITS.maxCostCents &&
    (await isOverpaymentPermitted(write, input));
  if (!isAllowed) throw new ApiError('overpayment', `amountCents exceeds the ${owedCents} owed`);
  return overpaidCents;
}

/** An overpayment can open a balance with no trip. This row keeps the two users related after it. */
async function insertPair(tx: Transaction, { fromUser, toUser }: Payment): Promise<void> {
  await tx
    .insert(pairTripCounts)
    .values({ ...orderPair(fromUser, toUser), tripCount: 0 })
    .onConflictDoNothing();
}

/** A wrong clock does not refuse a payment. A time outside the range of trips becomes `now`. */
function resolvePaidAt(paidAt: string | undefined, now: Date): Date {
  const date = new Date(paidAt ?? now);
  return date < now && date.getUTCFullYear() >= LIMITS.earliestTripYear ? date : now;
}

export async function createSettlement(
  db: Database,
  writer: Writer,
  input: SettlementInput,
): Promise<Settlement> {
  const { id, fromUser, toUser, amountCents, currency } = input;
  if (writer.userId !== fromUser && writer.userId !== toUser) {
    throw new ApiError('not_found', 'The caller is neither fromUser nor toUser');
  }

  return runWrite(db, writer, [fromUser, toUser], async (write) => {
    const { tx, userId } = write;
    if (write.isReplay) return toSettlement(await getOwnSettlement(tx, userId, id));
    const [existing] = await tx.select().from(settlements).where(eq(settlements.id, id));
    if (existing && isSamePayment(existing, input)) {
      write.markUnchanged();
      return toSettlement(existing);
    }
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');

    await assertNoNewerSettlement(tx, input);
    const overpaidCents = await requireOverpaidCents(write, input);
    if (overpaidCents > 0) await insertPair(tx, input);
    const now = new Date();
    const rows = await tx
      .insert(settlements)
      .values({
        id,
        fromUser,
        toUser,
        amountCents,
        overpaidCents,
        currency,
        paidAt: resolvePaidAt(input.paidAt, now),
        createdBy: userId,
        createdAt: now,
        changeSequence: await write.getChangeSequence(),
      })
      .returning();
    await moveBalances(write, { reason: 'settlement_recorded', settlementId: id }, [
      { ...convertPaymentToDebt(input), currency },
    ]);
    return toSettlement(getOnlyRow(rows));
  });
}

/**
 * True when `toUser` voids an overpayment whose excess they have paid back, and `fromUser` is not
 * their friend. Recording both payments and voiding the first would otherwise create any debt.
 */
async function isVoidImposingDebt({ tx, userId, lockedUsers }: Write, settlement: SettlementRow) {
  const { fromUser, toUser, currency, overpaidCents } = settlement;
  if (overpaidCents === 0 || userId !== toUser) return false;
  const isOwnGuest = lockedUsers.get(fromUser)?.guestOwnerId === userId;
  if (isOwnGuest || (await isFriendPair(tx, fromUser, toUser))) return false;
  return (await getOwedCents(tx, toUser, fromUser, currency)) < overpaidCents;
}

async function assertVoidable(write: Write, settlement: SettlementRow): Promise<void> {
  if (!isWithinVoidPeriod(settlement.createdAt.getTime(), Date.now())) {
    throw new ApiError(
      'void_unavailable',
      `The settlement is older than ${LIMITS.settlementVoidDays} days`,
    );
  }
  const parties = [...write.lockedUsers.values()];
  if (parties.some((user) => user.kind === 'deleted' || user.guestRemovedAt)) {
    throw new ApiError('void_unavailable', 'The other user no longer exists');
  }
  if (await isVoidImposingDebt(write, settlement)) {
    throw new ApiError('void_unavailable', 'Only fromUser can void a repaid overpayment');
  }
}

export function voidSettlement(db: Database, writer: Writer, id: string): Promise<Settlement> {
  const listPartyIds = async (source: Queryable) => {
    const { fromUser, toUser } = await getOwnSettlement(source, writer.userId, id);
    return [fromUser, toUser];
  };

  return runWrite(db, writer, listPartyIds, async (write) => {
    const { tx, userId } = write;
    const settlement = await getOwnSettlement(tx, userId, id);
    if (write.isReplay || settlement.voidedAt !== null) {
      write.markUnchanged();
      return toSettlement(settlement);
    }
    await assertVoidable(write, settlement);

    const changeSequence = await write.getChangeSequence();
    const rows = await tx
      .update(settlements)
      .set({ voidedAt: new Date(), voidedBy: userId, changeSequence })
      .where(eq(settlements.id, id))
      .returning();
    const { fromUser, toUser, amountCents, currency } = settlement;
    await moveBalances(write, { reason: 'settlement_voided', settlementId: id }, [
      { debtorId: fromUser, creditorId: toUser, amountCents, currency },
    ]);
    return toSettlement(getOnlyRow(rows));
  });
}
