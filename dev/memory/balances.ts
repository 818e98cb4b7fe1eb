import {
  convertPaymentToDebt,
  CURRENCY_CODES,
  getNetCents,
  listTripDebts,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Settlement } from '@/lib/api/generated';
import { listActiveTrips, type Store } from './store';

/** The order of a ledger entry's balances and settlements. */
export const SORTED_CURRENCY_CODES = CURRENCY_CODES.toSorted();

/** Oldest first. */
export function listPairSettlements(store: Store, ...userIds: [string, string]): Settlement[] {
  return [...store.settlements.values()].filter(
    ({ fromUser, toUser }) => userIds.includes(fromUser) && userIds.includes(toUser),
  );
}

/** The pair's non-zero balances. `netCents` is positive when `otherUserId` owes `userId`. */
export function listBalances(store: Store, userId: string, otherUserId: string) {
  const trips = listActiveTrips(store, userId, otherUserId);
  const payments = listPairSettlements(store, userId, otherUserId);
  return SORTED_CURRENCY_CODES.map((currency) => {
    const hasCurrency = (item: { currency: CurrencyCode }) => item.currency === currency;
    const debts = [
      ...trips.filter(hasCurrency).flatMap(listTripDebts),
      ...payments.filter(hasCurrency).map(convertPaymentToDebt),
    ];
    return { currency, netCents: getNetCents(debts, userId, otherUserId) };
  }).filter(({ netCents }) => netCents !== 0);
}
