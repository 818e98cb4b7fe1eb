import type { CurrencyCode } from '@pitsplit/shared';

export interface Amount {
  currency: CurrencyCode;
  cents: number;
}

/** One sum for each currency, in code order, without those of zero. */
export function sumByCurrency(amounts: readonly Amount[]): Amount[] {
  const centsByCurrency = new Map<CurrencyCode, number>();
  for (const { currency, cents } of amounts) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + cents);
  }
  return [...centsByCurrency]
    .map(([currency, cents]) => ({ currency, cents }))
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => a.currency.localeCompare(b.currency));
}
