import { LIMITS } from '@pitsplit/shared';
import { isSamePayment } from '@pitsplit/shared/server';
import { eq, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Database, type Queryable } from '../../db/client';
import { settlements } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import type { Settlement, SettlementInput } from '../../schemas/settlements';
import { requireGroup } from '../groups/access';
import { getSettlementFields, toSettlement } from '../ledger/settlements';
import { runWrite, type Write, type Writer } from '../writes';
import { requireRecordableInput } from './access';
import { applySettlementEffects } from './effects';
import { assertNoNewerSettlement } from './newer-settlement';
import { assertGroupPaymentAllowed, requireOverpaidCents } from './overpayment';
import { listSettlementUserIds } from './parties';

const selectSettlement = defineQuery((db) =>
  db
    .select(getSettlementFields(db))
    .from(settlements)
    .where(eq(settlements.id, sql.placeholder('id')))
    .prepare('select_settlement'),
);

const insertSettlement = defineQuery((db) =>
  db
    .insert(settlements)
    .values({
      id: sql.placeholder('id'),
      groupId: sql.placeholder('groupId'),
      fromUser: sql.placeholder('fromUser'),
      toUser: sql.placeholder('toUser'),
      amountCents: sql.placeholder('amountCents'),
      overpaidCents: sql.placeholder('overpaidCents'),
      currency: sql.placeholder('currency'),
      paidAt: sql.placeholder('paidAt'),
      createdBy: sql.placeholder('createdBy'),
      createdAt: sql.placeholder('createdAt'),
      changeSequence: sql.placeholder('changeSequence'),
    })
    .returning(getSettlementFields(db))
    .prepare('insert_settlement'),
);

/** A wrong clock does not refuse a payment. A time outside the range of trips becomes `now`. */
function resolvePaidAt(paidAt: string | undefined, now: Date): Date {
  const date = new Date(paidAt ?? now);
  return date < now && date.getUTCFullYear() >= LIMITS.earliestTripYear ? date : now;
}

async function saveSettlement(write: Write, input: SettlementInput, overpaidCents: number) {
  const now = new Date();
  const rows = await insertSettlement(write.tx).execute({
    ...input,
    overpaidCents,
    paidAt: resolvePaidAt(input.paidAt, now),
    createdBy: write.userId,
    createdAt: now,
    changeSequence: await write.getChangeSequence(),
  });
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
    const [existing] = await selectSettlement(tx).execute({ id });
    const isRepeat = existing?.groupId === groupId && isSamePayment(existing, input);
    if (write.isReplay || isRepeat) {
      write.markUnchanged();
      return toSettlement(requireFound(isRepeat ? existing : undefined, 'settlement'));
    }
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');

    await assertNoNewerSettlement(tx, input);
    if (group) await assertGroupPaymentAllowed(write, group, input);
    const overpaidCents = group ? 0 : await requireOverpaidCents(write, input);
    const settlement = await saveSettlement(write, input, overpaidCents);
    await applySettlementEffects(write, settlement);
    return toSettlement(settlement);
  });
}
