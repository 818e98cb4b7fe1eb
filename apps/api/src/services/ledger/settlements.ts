import { convertPaymentToDebt, isWithinVoidPeriod, LIMITS } from '@pitsplit/shared';
import { isSamePayment } from '@pitsplit/shared/server';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client';
import { settlements } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import type { Settlement, SettlementInput } from '../../schemas/settlements';
import { matchPair } from '../pairs';
import { runWrite, type Write, type Writer } from '../writes';
import { addDebt, getOwedCents } from './balances';

type SettlementRow = typeof settlements.$inferSelect;

export function toSettlement({ sequence, userA, userB, ...row }: SettlementRow): Settlement {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    voidedAt: row.voidedAt?.toISOString() ?? null,
  };
}

export function matchParty(userId: string) {
  return or(eq(settlements.userA, userId), eq(settlements.userB, userId));
}

async function getOwnSettlement(db: Queryable, userId: string, id: string): Promise<Settlement> {
  const [row] = await db
    .select()
    .from(settlements)
    .where(and(eq(settlements.id, id), matchParty(userId)));
  return toSettlement(requireFound(row, 'settlement'));
}

/** Stops one payment from counting twice when both users record it. */
async function assertNoNewerSettlement(tx: Transaction, input: SettlementInput): Promise<void> {
  const { fromUser, toUser, currency, lastSettlementId } = input;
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
        isNull(settlements.voidedAt),
      ),
    )
    .limit(1);
  if (newer) {
    throw new ApiError('newer_settlement', `Settlement ${newer.id} is newer than lastSettlementId`);
  }
}

export async function createSettlement(
  db: Database,
  writer: Writer,
  input: SettlementInput,
): Promise<Settlement> {
  const { lastSettlementId, ...payment } = input;
  const { id, fromUser, toUser, amountCents, currency } = payment;
  if (writer.userId !== fromUser && writer.userId !== toUser) {
    throw new ApiError('not_found', 'The caller is neither fromUser nor toUser');
  }

  return runWrite(db, writer, [fromUser, toUser], async ({ tx, userId, isReplay }) => {
    if (isReplay) return getOwnSettlement(tx, userId, id);
    const [existing] = await tx.select().from(settlements).where(eq(settlements.id, id));
    if (existing && isSamePayment(existing, input)) return toSettlement(existing);
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');

    await assertNoNewerSettlement(tx, input);
    const owedCents = await getOwedCents(tx, fromUser, toUser, currency);
    if (amountCents > owedCents) {
      throw new ApiError('overpayment', `amountCents exceeds the ${Math.max(0, owedCents)} owed`);
    }

    await addDebt(tx, convertPaymentToDebt(payment), currency);
    const rows = await tx
      .insert(settlements)
      .values({ ...payment, createdBy: userId, createdAt: new Date() })
      .returning();
    return toSettlement(getOnlyRow(rows));
  });
}

function assertVoidable({ lockedUsers }: Write, { createdAt }: Settlement): void {
  if (!isWithinVoidPeriod(Date.parse(createdAt), Date.now())) {
    throw new ApiError(
      'void_unavailable',
      `The settlement is older than ${LIMITS.settlementVoidDays} days`,
    );
  }
  if ([...lockedUsers.values()].some((user) => user.kind === 'deleted' || user.guestRemovedAt)) {
    throw new ApiError('void_unavailable', 'The other user no longer exists');
  }
}

export async function voidSettlement(
  db: Database,
  writer: Writer,
  id: string,
): Promise<Settlement> {
  const { fromUser, toUser } = await getOwnSettlement(db, writer.userId, id);

  return runWrite(db, writer, [fromUser, toUser], async (write) => {
    const { tx, userId } = write;
    const settlement = await getOwnSettlement(tx, userId, id);
    if (write.isReplay || settlement.voidedAt !== null) return settlement;
    assertVoidable(write, settlement);

    const { amountCents, currency } = settlement;
    await addDebt(tx, { debtorId: fromUser, creditorId: toUser, amountCents }, currency);
    const rows = await tx
      .update(settlements)
      .set({ voidedAt: new Date(), voidedBy: userId })
      .where(eq(settlements.id, id))
      .returning();
    return toSettlement(getOnlyRow(rows));
  });
}
