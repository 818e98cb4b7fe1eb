import { listParticipantIds, sumBalanceChanges } from '@pitsplit/shared';
import type { Queryable } from '../../db/client';
import type { BlockReversal } from '../../schemas/blocks';
import { applyExpenseDecline } from '../expenses/edit';
import { requireGroup } from '../groups/access';
import { applyRemoval, listPastAndPresentIds } from '../groups/members';
import { getCounterparty } from '../ledger/activity';
import { applyVoid } from '../settlements/void';
import { applyDecline } from '../trips/decline';
import type { Write } from '../writes';
import { planReversal } from './reversal-plan';

export async function previewReversal(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<BlockReversal> {
  await getCounterparty(db, userId, otherUserId);
  const plan = await planReversal(db, userId, otherUserId);
  return {
    tripCount: plan.trips.length,
    expenseCount: plan.expenses.length,
    settlementCount: plan.settlementRows.length,
    groupCount: plan.leftGroupIds.length,
    changes: sumBalanceChanges(plan.changes),
    remainingBalances: sumBalanceChanges(
      [...plan.balances, ...plan.changes].filter((item) => item.counterpartyId === otherUserId),
    ),
  };
}

/** The users whom `applyReversal` needs locked. */
export async function listReversalUserIds(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<string[]> {
  const { trips, expenses, settlementRows, leftGroupIds } = await planReversal(
    db,
    userId,
    otherUserId,
  );
  const userIds = [
    ...trips.flatMap(listParticipantIds),
    ...settlementRows.flatMap(({ fromUser, toUser }) => [fromUser, toUser]),
  ];
  const entryGroupIds = [...trips, ...expenses, ...settlementRows].flatMap(
    ({ groupId }) => groupId ?? [],
  );
  for (const groupId of new Set([...entryGroupIds, ...leftGroupIds])) {
    userIds.push(...(await listPastAndPresentIds(db, groupId, userId)));
  }
  return [...new Set(userIds)];
}

export async function applyReversal(write: Write, otherUserId: string): Promise<void> {
  const plan = await planReversal(write.tx, write.userId, otherUserId);
  for (const trip of plan.trips) await applyDecline(write, trip, true);
  for (const expense of plan.expenses) {
    await applyExpenseDecline(write, await requireGroup(write, expense.groupId), expense, true);
  }
  for (const { id } of plan.settlementRows) await applyVoid(write, id, { isReversal: true });
  for (const groupId of plan.leftGroupIds) {
    await applyRemoval(write, await requireGroup(write, groupId), write.userId);
  }
}
