import { isWithinVoidPeriod, LIMITS } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable } from '../../db/client';
import { settlements } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import type { Settlement } from '../../schemas/settlements';
import { listBlockerIds } from '../blocks/queries';
import { requireGroup } from '../groups/access';
import { getOwedCents } from '../ledger/balances';
import {
  getSettlementFields,
  loadVisibleSettlements,
  toSettlement,
  type SettlementRow,
} from '../ledger/settlements';
import { runWrite, type Write, type Writer } from '../writes';
import { canActInGroup } from './access';
import { applySettlementEffects } from './effects';
import { isOwnParty, isOwnPartyOrFriend, listPartyIds, listSettlementUserIds } from './parties';

async function getVisibleSettlement(db: Queryable, userId: string, id: string) {
  const [row] = await loadVisibleSettlements(db, userId, [id]);
  return requireFound(row, 'settlement');
}

/**
 * True when `toUser` voids an overpayment whose excess they have paid back, and `fromUser` is not
 * their friend. Recording both payments and voiding the first would otherwise create any debt.
 */
async function isVoidImposingDebt(write: Write, settlement: SettlementRow): Promise<boolean> {
  const { fromUser, toUser, currency, overpaidCents } = settlement;
  if (overpaidCents === 0 || !isOwnParty(write, toUser)) return false;
  if (await isOwnPartyOrFriend(write, fromUser)) return false;
  return (await getOwedCents(write.tx, toUser, fromUser, currency)) < overpaidCents;
}

async function assertVoidable(write: Write, settlement: SettlementRow): Promise<void> {
  const { groupId } = settlement;
  if (groupId && !canActInGroup(write, await requireGroup(write, groupId), settlement)) {
    throw new ApiError('void_unavailable', 'The caller acts for neither fromUser nor toUser');
  }
  if (!isWithinVoidPeriod(settlement.createdAt.getTime(), Date.now())) {
    throw new ApiError(
      'void_unavailable',
      `The settlement is older than ${LIMITS.settlementVoidDays} days`,
    );
  }
  const partyIds = listPartyIds(settlement);
  const parties = partyIds.map((id) => write.lockedUsers.get(id));
  const hasMissingParty = parties.some((user) => user?.kind === 'deleted' || user?.guestRemovedAt);
  if (hasMissingParty || (await listBlockerIds(write.tx, write.userId, partyIds)).length > 0) {
    throw new ApiError('void_unavailable', 'The other user is no longer available');
  }
  if (await isVoidImposingDebt(write, settlement)) {
    throw new ApiError('void_unavailable', 'Only fromUser can void a repaid overpayment');
  }
}

/** Voids without any check. The users of `listSettlementUserIds` must be locked. */
export async function applyVoid(
  write: Write,
  id: string,
  { isReversal = false } = {},
): Promise<Settlement> {
  const { tx, userId } = write;
  const changeSequence = await write.getChangeSequence();
  const rows = await tx
    .update(settlements)
    .set({ voidedAt: new Date(), voidedBy: userId, changeSequence })
    .where(eq(settlements.id, id))
    .returning(getSettlementFields(tx));
  const settlement = getOnlyRow(rows);
  await applySettlementEffects(write, settlement, { isReversal });
  return toSettlement(settlement);
}

export function voidSettlement(db: Database, writer: Writer, id: string): Promise<Settlement> {
  const { userId } = writer;
  const listUserIds = async (source: Queryable) =>
    listSettlementUserIds(source, userId, await getVisibleSettlement(source, userId, id));

  return runWrite(db, writer, listUserIds, async (write) => {
    const settlement = await getVisibleSettlement(write.tx, userId, id);
    if (write.isReplay || settlement.voidedAt !== null) {
      write.markUnchanged();
      return toSettlement(settlement);
    }
    await assertVoidable(write, settlement);
    return applyVoid(write, id);
  });
}
