import { and, eq, ne } from 'drizzle-orm';
import { pairTripCounts, userBalances } from '../../db/schema';
import { moveBalances } from '../ledger/movements';
import { matchAnyPair, orderPair } from '../pairs';
import type { Write } from '../writes';

/** Passes the guest's balances to the writer. The one between the two is cancelled. */
export async function transferBalances(write: Write, guestId: string): Promise<void> {
  const balances = await write.tx
    .select()
    .from(userBalances)
    .where(and(eq(userBalances.userId, guestId), ne(userBalances.netCents, 0)));
  const debts = balances.flatMap(({ otherUserId, currency, netCents }) => [
    { debtorId: otherUserId, creditorId: guestId, amountCents: -netCents, currency },
    { debtorId: otherUserId, creditorId: write.userId, amountCents: netCents, currency },
  ]);
  await moveBalances(
    write,
    { reason: 'guest_claimed', guestId },
    debts.filter(({ debtorId, creditorId }) => debtorId !== creditorId),
  );
}

/** Makes the guest's contacts the writer's. Call it once no trip counts for the guest. */
export async function transferContacts({ tx, userId }: Write, guestId: string): Promise<void> {
  const pairs = await tx
    .delete(pairTripCounts)
    .where(matchAnyPair(pairTripCounts, guestId))
    .returning();
  const rows = pairs
    .map(({ userA, userB }) => (userA === guestId ? userB : userA))
    .filter((contactId) => contactId !== userId)
    .map((contactId) => ({ ...orderPair(userId, contactId), tripCount: 0 }));
  if (rows.length > 0) await tx.insert(pairTripCounts).values(rows).onConflictDoNothing();
}
