import {
  convertPaymentToDebt,
  isWithinVoidPeriod,
  listParticipantIds,
  listTripDebts,
  sumBalanceChanges,
  type BalanceChange,
  type CurrencyCode,
  type Debt,
} from '@pitsplit/shared';
import { and, arrayContains, eq, isNull, not } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import {
  settlements,
  tripParticipants,
  trips,
  userBalances,
  type TripVersion,
} from '../../db/schema';
import type { BlockReversal } from '../../schemas/blocks';
import { ROWS_PER_STATEMENT, splitIntoBatches } from '../batches';
import { getCounterparty } from '../ledger/activity';
import { matchAnyPair } from '../pairs';
import { applyVoid } from '../settlements/void';
import { applyDecline } from '../trips/decline';
import { loadVisibleTrips } from '../trips/select';
import type { Write } from '../writes';

// A reversal removes what another user put on `userId` outside groups: it declines the trips that
// they logged, and voids the settlements that they recorded.

type SettlementRow = typeof settlements.$inferSelect;

/** What `otherUserId` owes the user, or a change to that. */
type PairAmount = BalanceChange & { otherUserId: string };

async function loadDeclinableTrips(db: Queryable, userId: string, creatorId: string) {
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
        isNull(trips.groupId),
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

async function loadVoidableSettlements(db: Queryable, userId: string, recorderId: string) {
  const rows = await db
    .select()
    .from(settlements)
    .where(
      and(
        matchAnyPair(settlements, userId),
        eq(settlements.createdBy, recorderId),
        isNull(settlements.groupId),
        isNull(settlements.voidedAt),
      ),
    );
  return rows.filter(({ createdAt }) => isWithinVoidPeriod(createdAt.getTime(), Date.now()));
}

/** How the user's balances move when `debts` are cancelled. */
function listCancellations(userId: string, debts: Debt[], currency: CurrencyCode): PairAmount[] {
  return debts.flatMap(({ debtorId, creditorId, amountCents }) => {
    if (debtorId === userId) return { otherUserId: creditorId, currency, netCents: amountCents };
    return creditorId === userId ? { otherUserId: debtorId, currency, netCents: -amountCents } : [];
  });
}

function listVoidChanges(userId: string, rows: SettlementRow[]): PairAmount[] {
  return rows.flatMap((row) =>
    listCancellations(userId, [convertPaymentToDebt(row)], row.currency),
  );
}

function getBalanceKey({ otherUserId, currency }: Omit<PairAmount, 'netCents'>): string {
  return `${otherUserId}/${currency}`;
}

function sumByBalance(amounts: PairAmount[]): Map<string, number> {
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
function selectSettlementsToVoid(userId: string, rows: SettlementRow[], amounts: PairAmount[]) {
  const netsBefore = sumByBalance(amounts);
  const voidChanges = sumByBalance(listVoidChanges(userId, rows));
  const getRowKey = ({ fromUser, toUser, currency }: SettlementRow) =>
    getBalanceKey({ otherUserId: fromUser === userId ? toUser : fromUser, currency });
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

async function planReversal(db: Queryable, userId: string, otherUserId: string) {
  const versions = await loadDeclinableTrips(db, userId, otherUserId);
  const voidableRows = await loadVoidableSettlements(db, userId, otherUserId);
  const balances = await db.select().from(userBalances).where(eq(userBalances.userId, userId));

  const declineChanges = versions.flatMap((version) =>
    listCancellations(userId, listTripDebts(version), version.currency),
  );
  const settlementRows = selectSettlementsToVoid(userId, voidableRows, [
    ...balances,
    ...declineChanges,
  ]);
  const changes = [...declineChanges, ...listVoidChanges(userId, settlementRows)];
  return { versions, settlementRows, balances, changes };
}

export async function previewReversal(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<BlockReversal> {
  await getCounterparty(db, userId, otherUserId);
  const { versions, settlementRows, balances, changes } = await planReversal(
    db,
    userId,
    otherUserId,
  );
  return {
    tripCount: versions.length,
    settlementCount: settlementRows.length,
    changes: sumBalanceChanges(changes),
    remainingBalances: sumBalanceChanges(
      [...balances, ...changes].filter((amount) => amount.otherUserId === otherUserId),
    ),
  };
}

/** The users whom `applyReversal` needs locked. */
export async function listReversalUserIds(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<string[]> {
  const { versions, settlementRows } = await planReversal(db, userId, otherUserId);
  const partyIds = settlementRows.flatMap(({ fromUser, toUser }) => [fromUser, toUser]);
  return [...new Set([...versions.flatMap(listParticipantIds), ...partyIds])];
}

export async function applyReversal(write: Write, otherUserId: string): Promise<void> {
  const { versions, settlementRows } = await planReversal(write.tx, write.userId, otherUserId);
  for (const version of versions) await applyDecline(write, version, true);
  for (const { id } of settlementRows) await applyVoid(write, id);
}
