import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Queryable, type Transaction } from '../../db/client';
import { settlements } from '../../db/schema';
import { ApiError } from '../../errors';
import type { SettlementInput } from '../../schemas/settlements';
import { IS_OUTSIDE_GROUPS } from '../ledger/settlements';
import { matchPair } from '../pairs';

function selectNewerSettlement(db: Queryable, groupCondition: SQL) {
  const isSameBalance = and(
    groupCondition,
    matchPair(settlements, sql.placeholder('fromUser'), sql.placeholder('toUser')),
    eq(settlements.currency, sql.placeholder('currency')),
  );
  // `is true` hides the condition from the indexes, so that this stays a lookup by id.
  const lastKnownSequence = db
    .select({ sequence: settlements.sequence })
    .from(settlements)
    .where(
      and(eq(settlements.id, sql.placeholder('lastSettlementId')), sql`${isSameBalance} is true`),
    );
  return db
    .select({ id: settlements.id })
    .from(settlements)
    .where(
      and(
        isSameBalance,
        gt(settlements.sequence, sql`coalesce(${lastKnownSequence}, 0)`),
        gt(settlements.changeSequence, sql.placeholder('ledgerSequence')),
        isNull(settlements.voidedAt),
      ),
    )
    .orderBy(settlements.sequence)
    .limit(1);
}

// The two cases have different partial indexes, so each needs its own plan.
const selectNewerOutsideGroups = defineQuery((db) =>
  selectNewerSettlement(db, IS_OUTSIDE_GROUPS).prepare('select_newer_settlement'),
);

const selectNewerInGroup = defineQuery((db) =>
  selectNewerSettlement(db, eq(settlements.groupId, sql.placeholder('groupId'))).prepare(
    'select_newer_group_settlement',
  ),
);

/** Stops one payment from counting twice when two users record it. */
export async function assertNoNewerSettlement(
  tx: Transaction,
  input: SettlementInput,
): Promise<void> {
  const { groupId, ledgerSequence = -1 } = input;
  const selectNewer = groupId ? selectNewerInGroup : selectNewerOutsideGroups;
  const [newer] = await selectNewer(tx).execute({ ...input, ledgerSequence });
  if (newer) {
    throw new ApiError('newer_settlement', `Settlement ${newer.id} is newer than lastSettlementId`);
  }
}
