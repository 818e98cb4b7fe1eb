import type { CurrencyCode } from '@pitsplit/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/client';
import { userBalances } from '../../db/schema';
import { ApiError } from '../../errors';

const selectBalance = defineQuery((db) =>
  db
    .select({ netCents: userBalances.netCents })
    .from(userBalances)
    .where(
      and(
        eq(userBalances.userId, sql.placeholder('creditorId')),
        eq(userBalances.otherUserId, sql.placeholder('debtorId')),
        eq(userBalances.currency, sql.placeholder('currency')),
      ),
    )
    .prepare('select_balance'),
);

/** What `debtorId` owes `creditorId`. Negative when the debt runs the other way. */
export async function getOwedCents(
  tx: Transaction,
  debtorId: string,
  creditorId: string,
  currency: CurrencyCode,
): Promise<number> {
  const [balance] = await selectBalance(tx).execute({ debtorId, creditorId, currency });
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
