import { hasDeclined } from '@pitsplit/shared';
import { formatCount } from '@/lib/formatCount';
import { getItemRecord, isItemOfUser } from '@/lib/sync/listItems';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import { getTripNetCents } from '@/lib/trips/balanceEffects';
import type { Balance } from './balances';
import { isEntryCounted, isEntrySynced } from './entries';
import { joinDetails } from './joinDetails';
import { sumByCurrency } from './sumByCurrency';
import type { MoneyFormatter } from './useMoneyFormatter';

export interface Pair {
  viewerId: string;
  userId: string;
}

/** A friend ledger's row: an item, or the toggle of its month's trips that moved no money. */
export type ActivityRow =
  ProjectedActivityItem | { type: 'toggle'; month: string; tripCount: number; isExpanded: boolean };

/** False for a guest's payment with a third party, and for a trip that an edit took either user off. */
function isCountedForPair(item: ProjectedActivityItem, { viewerId, userId }: Pair): boolean {
  return isEntryCounted(item) && isItemOfUser(item, viewerId) && isItemOfUser(item, userId);
}

/** What a counted item adds to what the other user owes the viewer. */
function getChangeCents(item: ProjectedActivityItem, { viewerId, userId }: Pair): number {
  if (item.type === 'trip') return getTripNetCents(item.trip, viewerId, userId);
  const { toUser, amountCents } = item.settlement;
  return toUser === viewerId ? -amountCents : amountCents;
}

/**
 * The pair's balance after each counted item, in that item's currency, by record id. It works back
 * from the current `balances`, so `items` are the newest ones, newest first and without a gap.
 */
export function calculateRunningBalances(
  items: readonly ProjectedActivityItem[],
  balances: readonly Balance[],
  pair: Pair,
): Map<string, Balance> {
  const centsByCurrency = new Map(balances.map(({ currency, netCents }) => [currency, netCents]));
  const balancesById = new Map<string, Balance>();
  for (const item of items.filter((candidate) => isCountedForPair(candidate, pair))) {
    const { id, currency } = getItemRecord(item);
    const netCents = centsByCurrency.get(currency) ?? 0;
    balancesById.set(id, { currency, netCents });
    centsByCurrency.set(currency, netCents - getChangeCents(item, pair));
  }
  return balancesById;
}

/** A queued, deleted or declined trip stays in view even at zero, since its state is the news. */
function isCollapsible(item: ProjectedActivityItem, pair: Pair): boolean {
  return (
    item.type === 'trip' &&
    isEntrySynced(item) &&
    isCountedForPair(item, pair) &&
    ![pair.viewerId, pair.userId].some((userId) => hasDeclined(item.trip, userId)) &&
    getChangeCents(item, pair) === 0
  );
}

/** A month's items, then a toggle for its trips that moved no money, which follow it when expanded. */
export function listMonthRows(
  month: string,
  items: readonly ProjectedActivityItem[],
  pair: Pair,
  isExpanded: boolean,
): ActivityRow[] {
  const collapsibleItems = new Set(items.filter((item) => isCollapsible(item, pair)));
  if (collapsibleItems.size === 0) return [...items];
  return [
    ...items.filter((item) => !collapsibleItems.has(item)),
    { type: 'toggle', month, tripCount: collapsibleItems.size, isExpanded },
    ...(isExpanded ? collapsibleItems : []),
  ];
}

/** "5 laps · €4.32 to you": the trips among all of a month's items, and how they moved the balance. */
export function describePairMonth(
  items: readonly ProjectedActivityItem[],
  pair: Pair,
  formatAmount: MoneyFormatter,
): string {
  const trips = items.filter((item) => item.type === 'trip' && isCountedForPair(item, pair));
  const changes = sumByCurrency(
    trips.map((item) => ({
      currency: getItemRecord(item).currency,
      cents: getChangeCents(item, pair),
    })),
  );
  return joinDetails(
    trips.length > 0 && formatCount(trips.length, 'lap'),
    ...changes.map(
      ({ cents, currency }) =>
        `${formatAmount(Math.abs(cents), currency)} ${cents > 0 ? 'to' : 'from'} you`,
    ),
  );
}
