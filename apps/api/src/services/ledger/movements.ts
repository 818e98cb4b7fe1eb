import type { CurrencyCode, Debt } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { balanceMovements, balances } from '../../db/schema';
import { orderPair, type Pair } from '../pairs';
import type { Write } from '../writes';
import { createEventInsert, getEventValues, type MovementCause } from './events';

export interface CurrencyDebt extends Debt {
  currency: CurrencyCode;
}

type Movement = Omit<typeof balanceMovements.$inferInsert, 'eventId'>;

/** A pair has a ledger only while an account can read it, as a party or as a guest's owner. */
export function hasLedger({ lockedUsers }: Write, { userA, userB }: Pair): boolean {
  return [userA, userB].some((id) => {
    const user = lockedUsers.get(id);
    return user?.kind === 'account' || Boolean(user?.guestOwnerId);
  });
}

/** One movement for each balance that `debts` change. */
function sumByBalance(debts: CurrencyDebt[]): Movement[] {
  const movements = new Map<string, Movement>();
  for (const { debtorId, creditorId, amountCents, currency } of debts) {
    const { userA, userB } = orderPair(debtorId, creditorId);
    const key = [userA, userB, currency].join();
    const movement = movements.get(key) ?? { userA, userB, currency, netCents: 0 };
    movement.netCents += creditorId === userA ? amountCents : -amountCents;
    movements.set(key, movement);
  }
  return [...movements.values()].filter(({ netCents }) => netCents !== 0);
}

const insertMovements = defineQuery((db) => {
  const movements = sql`unnest(
    ${sql.placeholder('usersA')}::uuid[], ${sql.placeholder('usersB')}::uuid[],
    ${sql.placeholder('currencies')}::text[], ${sql.placeholder('netAmounts')}::bigint[]
  ) as movement`;
  const event = createEventInsert(db);
  const movedBalances = db.$with('moved_balances').as(
    db
      .insert(balances)
      .select(sql`select * from ${movements}`)
      .onConflictDoUpdate({
        target: [balances.userA, balances.userB, balances.currency],
        set: { netCents: sql`${balances.netCents} + excluded.net_cents` },
      }),
  );
  return db
    .with(event, movedBalances)
    .insert(balanceMovements)
    .select(sql`select ${event.id}, movement.* from ${event}, ${movements}`)
    .prepare('insert_movements');
});

/**
 * The only function that changes balances. Adds `debts` to them, and records the writer, `cause`
 * and each balance's movement. The record that `cause` names must already be stored.
 */
export async function moveBalances(
  write: Write,
  cause: MovementCause,
  debts: CurrencyDebt[],
): Promise<void> {
  const movements = sumByBalance(debts).filter((pair) => hasLedger(write, pair));
  await insertMovements(write.tx).execute({
    ...getEventValues(write, cause),
    usersA: movements.map(({ userA }) => userA),
    usersB: movements.map(({ userB }) => userB),
    currencies: movements.map(({ currency }) => currency),
    netAmounts: movements.map(({ netCents }) => netCents),
  });
}
