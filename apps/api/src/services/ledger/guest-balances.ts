import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { userBalances, users } from '../../db/schema';
import type { GuestBalance } from '../../schemas/claims';
import type { UserId } from '../pairs';
import { nestRows } from '../queries/nested';
import { toUserSummary } from '../users';

const guests = alias(users, 'guests');

/** A field: the open balances of the guests that match `isGuest`, except those with `viewerId`. */
function selectGuestBalances(db: Queryable, isGuest: SQL, viewerId: UserId) {
  const { userId: guestId, otherUserId, currency, netCents } = userBalances;
  // The limit keeps this a lookup for each balance. A plain join could scan all users.
  const other = db.select().from(users).where(eq(users.id, otherUserId)).limit(1).as('other');
  const { id, displayName, kind } = other;
  const guestIds = db.select({ id: guests.id }).from(guests).where(isGuest);
  return nestRows({ guestId, id, displayName, kind, currency, netCents }, (selection) =>
    db
      .select(selection)
      .from(userBalances)
      .crossJoinLateral(other)
      .where(
        and(eq(guestId, sql`any(array${guestIds})`), ne(otherUserId, viewerId), ne(netCents, 0)),
      )
      .orderBy(displayName, id, currency),
  );
}

type GuestBalanceRows = ReturnType<typeof selectGuestBalances>['_']['type'];

/** A field: the open balances of the owner's guests with everyone but the owner. */
export function selectOwnGuestBalances(db: Queryable, ownerId: UserId) {
  return selectGuestBalances(db, eq(guests.guestOwnerId, ownerId), ownerId);
}

/** The rows of one guest, with an item for each other user. */
export function toGuestBalances(rows: GuestBalanceRows, guestId: string): GuestBalance[] {
  const itemsByUserId = new Map<string, GuestBalance>();
  for (const row of rows.filter((candidate) => candidate.guestId === guestId)) {
    const { id, kind, currency, netCents } = row;
    const item = itemsByUserId.get(id) ?? { user: toUserSummary(row), kind, balances: [] };
    item.balances.push({ currency, netCents });
    itemsByUserId.set(id, item);
  }
  return [...itemsByUserId.values()];
}

/** The guest's open balances with everyone but `viewerId`. */
export async function listGuestBalances(
  db: Queryable,
  guestId: string,
  viewerId: string,
): Promise<GuestBalance[]> {
  const [row] = await db
    .select({ balances: selectGuestBalances(db, eq(guests.id, guestId), viewerId) })
    .from(sql`(select) as one_row`);
  return toGuestBalances(row?.balances ?? [], guestId);
}
