import type { CurrencyCode } from '@pitsplit/shared';
import { inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { groups, type TripVersion } from '../../db/schema';

/** The currency of `listGroupTripAmounts`: the group's for a converted trip, and else its own. */
export type GetCountedCurrency = (version: TripVersion) => CurrencyCode;

/** Runs no query unless one of `versions` is converted. */
export async function loadCountedCurrencies(
  db: Queryable,
  versions: TripVersion[],
): Promise<GetCountedCurrency> {
  const groupIds = versions.flatMap(({ groupId, convertedTotalCents }) =>
    groupId !== null && convertedTotalCents !== null ? groupId : [],
  );
  const rows =
    groupIds.length === 0
      ? []
      : await db
          .select({ id: groups.id, currency: groups.currency })
          .from(groups)
          .where(inArray(groups.id, [...new Set(groupIds)]));

  return ({ groupId, currency, convertedTotalCents }) => {
    if (convertedTotalCents === null) return currency;
    const group = rows.find(({ id }) => id === groupId);
    if (!group) throw new Error(`The currency of group ${groupId} was not loaded`);
    return group.currency;
  };
}
