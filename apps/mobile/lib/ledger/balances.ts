import { sumNumbers, type CurrencyCode } from '@pitsplit/shared';
import type { LedgerEntry, UserSummary } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme/themes';
import type { MoneyFormatter } from './useMoneyFormatter';

/** A positive `netCents` is owed to the viewer. */
export type Balance = LedgerEntry['balances'][number];

export interface CurrencyTotal {
  currency: CurrencyCode;
  receivableCents: number;
  payableCents: number;
}

export function getBalanceTone(netCents: number): Tone {
  if (netCents === 0) return 'muted';
  return netCents > 0 ? 'secondary' : 'primary';
}

export function describeBalanceDirection(netCents: number): string {
  if (netCents === 0) return 'all square';
  return netCents > 0 ? 'owes you' : 'you owe';
}

export function describeBalance(netCents: number, { displayName }: UserSummary): string {
  if (netCents === 0) return 'All square';
  return netCents > 0 ? `${displayName} owes you` : `You owe ${displayName}`;
}

/** The notice for a balance that no longer equals `previous`, its value when Settle Up opened. */
export function describeBalanceChange(
  previous: Balance,
  { displayName }: UserSummary,
  formatAmount: MoneyFormatter,
): string {
  const amount = formatAmount(Math.abs(previous.netCents), previous.currency);
  const debt = previous.netCents > 0 ? `${displayName} owed you ${amount}` : `you owed ${amount}`;
  return `This balance just changed. Before, ${previous.netCents === 0 ? 'you were all square' : debt}.`;
}

export function getBalanceCents(entry: LedgerEntry | undefined, currency: CurrencyCode): number {
  return entry?.balances.find((balance) => balance.currency === currency)?.netCents ?? 0;
}

/** One total per currency with an open balance, `defaultCurrency` first, or a zero total if none. */
export function sumBalancesByCurrency(
  entries: readonly LedgerEntry[],
  defaultCurrency: CurrencyCode,
): CurrencyTotal[] {
  const currencies = [
    ...new Set(entries.flatMap((entry) => entry.balances.map(({ currency }) => currency))),
  ]
    .sort()
    .sort((a, b) => Number(b === defaultCurrency) - Number(a === defaultCurrency));

  return (currencies.length > 0 ? currencies : [defaultCurrency]).map((currency) => {
    const amounts = entries.map((entry) => getBalanceCents(entry, currency));
    return {
      currency,
      receivableCents: sumNumbers(amounts.filter((cents) => cents > 0)),
      payableCents: Math.abs(sumNumbers(amounts.filter((cents) => cents < 0))),
    };
  });
}

/** Open balances first, then the most trips together, then by name. */
export function sortLedgerEntries<Entry extends LedgerEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (a, b) =>
      Number(b.balances.length > 0) - Number(a.balances.length > 0) ||
      b.tripCount - a.tripCount ||
      a.user.displayName.localeCompare(b.user.displayName),
  );
}
