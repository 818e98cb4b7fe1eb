import { LIMITS } from '@pitsplit/shared';
import { isSamePayment } from '@pitsplit/shared/server';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client';
import { settlements } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import type { Settlement, SettlementInput } from '../../schemas/settlements';
import { requireGroup } from '../groups/access';
import { getSettlementFields, IS_OUTSIDE_GROUPS, toSettlement } from '../ledger/settlements';
import { matchPair } from '../pairs';
import { runWrite, type Write, type Writer } from '../writes';
import { requireRecordableInput } from './access';
import { applySettlementEffects } from './effects';
import { assertGroupPaymentAllowed, requireOverpaidCents } from './overpayment';
import { listSettlementUserIds } from './parties';

/** Stops one payment from counting twice when two users record it. */
async function assertNoNewerSettlement(tx: Transaction, input: SettlementInput): Promise<void> {
  const { groupId, fromUser, toUser, currency, lastSettlementId, ledgerSequence = -1 } = input;
  const isSameBalance = and(
    groupId ? eq(settlements.groupId, groupId) : IS_OUTSIDE_GROUPS,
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

/** A wrong clock does not refuse a payment. A time outside the range of trips becomes `now`. */
function resolvePaidAt(paidAt: string | undefined, now: Date): Date {
  const date = new Date(paidAt ?? now);
  return date < now && date.getUTCFullYear() >= LIMITS.earliestTripYear ? date : now;
}

async function insertSettlement(write: Write, input: SettlementInput, overpaidCents: number) {
  const { id, groupId, fromUser, toUser, amountCents, currency } = input;
  const now = new Date();
  const rows = await write.tx
    .insert(settlements)
    .values({
      id,
      groupId,
      fromUser,
      toUser,
      amountCents,
      overpaidCents,
      currency,
      paidAt: resolvePaidAt(input.paidAt, now),
      createdBy: write.userId,
      createdAt: now,
      changeSequence: await write.getChangeSequence(),
    })
    .returning(getSettlementFields(write.tx));
  return getOnlyRow(rows);
}

export function createSettlement(
  db: Database,
  writer: Writer,
  request: SettlementInput,
): Promise<Settlement> {
  const { id, groupId } = request;
  const listUserIds = (source: Queryable) => listSettlementUserIds(source, writer.userId, request);

  return runWrite(db, writer, listUserIds, async (write) => {
    const { tx } = write;
    const group = groupId ? await requireGroup(write, groupId) : null;
    const input = await requireRecordableInput(write, group, request);
    const [existing] = await tx
      .select(getSettlementFields(tx))
      .from(settlements)
      .where(eq(settlements.id, id));
    const isRepeat = existing?.groupId === groupId && isSamePayment(existing, input);
    if (write.isReplay || isRepeat) {
      write.markUnchanged();
      return toSettlement(requireFound(isRepeat ? existing : undefined, 'settlement'));
    }
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');

    await assertNoNewerSettlement(tx, input);
    if (group) await assertGroupPaymentAllowed(write, group, input);
    const overpaidCents = group ? 0 : await requireOverpaidCents(write, input);
    const settlement = await insertSettlement(write, input, overpaidCents);
    await applySettlementEffects(write, settlement);
    return toSettlement(settlement);
  });
}
