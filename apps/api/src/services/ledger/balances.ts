import type { CurrencyCode } from '@pitsplit/shared';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { userBalances } from '../../db/schema';
import { ApiError } from '../../errors';

/** What `debtorId` owes `creditorId`. Negative when the debt runs the other way. */
export async function getOwedCents(
  tx: Transaction,
  debtorId: string,
  creditorId: string,
  currency: CurrencyCode,
): Promise<number> {
  const [balance] = await tx
    .select({ netCents: userBalances.netCents })
    .from(userBalances)
    .where(
      and(
        eq(userBalances.userId, creditorId),
        eq(userBalances.otherUserId, debtorId),
        eq(userBalances.currency, currency),
      ),
    );
  return balance?.netCents ?? 0;
}

/** Throws if the user has an open balance with `otherUserId`, or with anyone when it is absent. */
export async function assertSettled(
  tx: Transaction,
  userId: string,
  otherUserId?: string,
): Promise<void> {
  const openCount = await tx.$count(
    userBalances,
    and(
      eq(userBalances.userId, userId),
      otherUserId ? eq(userBalances.otherUserId, otherUserId) : undefined,
      ne(userBalances.netCents, 0),
    ),
  );
  if (openCount > 0) throw new ApiError('open_balance', `${openCount} balance(s) are not settled`);
}
