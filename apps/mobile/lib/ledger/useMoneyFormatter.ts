import {
  CURRENCY_CODES,
  formatMoney,
  hasAmbiguousSymbol,
  type CurrencyCode,
} from '@pitsplit/shared';
import { useCallback, useMemo } from 'react';
import { useLedger } from '@/lib/queries/ledger';
import { usePreferences } from '@/lib/queries/profile';
import { useRecentTrips } from '@/lib/queries/trips';

export type MoneyFormatter = (
  cents: number,
  currency: CurrencyCode,
  options?: { showSign?: boolean },
) => string;

/** The profile's currency, and those of the user's balances, groups and recent trips. */
export function useCurrenciesInUse(): CurrencyCode[] {
  const { currency } = usePreferences();
  const { ledger } = useLedger();
  const { trips } = useRecentTrips();
  const balances = (ledger?.entries ?? [])
    .flatMap((entry) => [entry, ...entry.guestBalances])
    .flatMap((counterparty) => counterparty.balances);
  const records = [{ currency }, ...balances, ...(ledger?.groups ?? []), ...(trips ?? [])];
  // Memoized by value, so that a refetch with the same currencies re-renders no memoized row.
  const joinedCodes = [...new Set(records.map((record) => record.currency))].sort().join();
  return useMemo(() => CURRENCY_CODES.filter((code) => joinedCodes.includes(code)), [joinedCodes]);
}

/**
 * Formats amounts with the currency's code wherever two currencies in use share a symbol.
 * It reads the whole ledger, so a list calls it once and passes the formatter to its rows.
 */
export function useMoneyFormatter(): MoneyFormatter {
  const currencies = useCurrenciesInUse();
  return useCallback(
    (cents, currency, options) =>
      formatMoney(cents, currency, {
        ...options,
        showCode: hasAmbiguousSymbol(currency, currencies),
      }),
    [currencies],
  );
}
