import { sumNumbers, type CurrencyCode } from '@pitsplit/shared';
import type { Group, LedgerEntry, UserSummary } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme/themes';
import type { MoneyFormatter } from './useMoneyFormatter';

/** A positive `netCents` is owed to the viewer. */
export type Balance = LedgerEntry['balances'][number];

type BalanceHolder = Pick<LedgerEntry, 'balances'>;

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

/** The caption of a row after which the pair's balance was `netCents`. */
export function describeRunningBalance(
  { currency, netCents }: Balance,
  formatAmount: MoneyFormatter,
  separator: string,
): string {
  const direction = describeBalanceDirection(netCents);
  return netCents === 0
    ? direction
    : `${direction}${separator}${formatAmount(Math.abs(netCents), currency)}`;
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

export function getBalanceCents(entry: BalanceHolder | undefined, currency: CurrencyCode): number {
  return entry?.balances.find((balance) => balance.currency === currency)?.netCents ?? 0;
}

/** The users and the groups with which the viewer has an open balance. */
export function listOpenBalances(ledger: {
  entries: readonly LedgerEntry[];
  groups: readonly Pick<Group, 'currency' | 'netCents'>[];
}): BalanceHolder[] {
  const openGroups = ledger.groups.filter(({ netCents }) => netCents !== 0);
  return [
    ...ledger.entries.filter(({ balances }) => balances.length > 0),
    ...openGroups.map(({ currency, netCents }) => ({ balances: [{ currency, netCents }] })),
  ];
}

/** True while the viewer, or their guest in `entry`, has a balance to settle. */
export function isEntryOpen({ balances, guestBalances }: LedgerEntry): boolean {
  return balances.length > 0 || guestBalances.length > 0;
}

/** One total per currency with an open balance, `defaultCurrency` first, or a zero total if none. */
export function sumBalancesByCurrency(
  entries: readonly BalanceHolder[],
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
      Number(isEntryOpen(b)) - Number(isEntryOpen(a)) ||
      b.tripCount - a.tripCount ||
      a.user.displayName.localeCompare(b.user.displayName),
  );
}

/** What an own guest has open with third parties, one item per currency and direction. */
export function sumGuestBalances({ guestBalances }: LedgerEntry, defaultCurrency: CurrencyCode) {
  return sumBalancesByCurrency(guestBalances, defaultCurrency)
    .flatMap(({ currency, receivableCents, payableCents }) => [
      { currency, cents: payableCents, caption: 'owes others' },
      { currency, cents: receivableCents, caption: 'owed by others' },
    ])
    .filter(({ cents }) => cents > 0);
}
