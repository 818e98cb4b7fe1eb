import { sumNumbers } from '@pitsplit/shared';
import { and, eq, inArray, isNull, sql, type Column } from 'drizzle-orm';
import { ledgerEvents, settlements } from '../../db/schema';
import { splitIntoIdBatches } from '../batches';
import type { GuestRow } from '../guests';
import { matchAnyPair } from '../pairs';
import type { Write } from '../writes';

/** Their events pass to the claim, so that each balance stays the sum of its movements. */
async function deleteSettlements({ tx }: Write, ids: string[], guestId: string): Promise<void> {
  await tx
    .update(ledgerEvents)
    .set({ settlementId: null, guestId })
    .where(inArray(ledgerEvents.settlementId, ids));
  await tx.delete(settlements).where(inArray(settlements.id, ids));
}

async function replaceParty({ tx, userId }: Write, ids: string[], guestId: string): Promise<void> {
  const mapParty = (party: Column) =>
    sql`case when ${party} = ${guestId} then ${userId} else ${party} end`;
  await tx
    .update(settlements)
    .set({ fromUser: mapParty(settlements.fromUser), toUser: mapParty(settlements.toUser) })
    .where(inArray(settlements.id, ids));
}

/**
 * Makes the guest's settlements the writer's, without moving any balance. Those between the two
 * would have a single party, so they are deleted. Returns the sum of the unvoided deleted ones.
 */
export async function reassignSettlements(write: Write, guest: GuestRow): Promise<number> {
  const { id, fromUser, toUser, amountCents, voidedAt, groupId } = settlements;
  const isInScope = guest.guestGroupId ? eq(groupId, guest.guestGroupId) : isNull(groupId);
  const rows = await write.tx
    .select({ id, fromUser, toUser, amountCents, voidedAt })
    .from(settlements)
    .where(and(isInScope, matchAnyPair(settlements, guest.id)));
  const isMutual = (row: (typeof rows)[number]) =>
    row.fromUser === write.userId || row.toUser === write.userId;
  const mutualRows = rows.filter(isMutual);
  const otherRows = rows.filter((row) => !isMutual(row));

  for (const ids of splitIntoIdBatches(mutualRows)) await deleteSettlements(write, ids, guest.id);
  for (const ids of splitIntoIdBatches(otherRows)) await replaceParty(write, ids, guest.id);
  return sumNumbers(mutualRows.filter((row) => !row.voidedAt).map((row) => row.amountCents));
}
