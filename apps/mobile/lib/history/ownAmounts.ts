import {
  getUserAmounts,
  hasDeclined,
  listExpenseAmounts,
  listGroupTripAmounts,
  listTripAmounts,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Group } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import { isEntryCounted, isEntrySynced } from '@/lib/ledger/entries';
import { joinDetails } from '@/lib/ledger/joinDetails';
import { sumByCurrency, type Amount } from '@/lib/ledger/sumByCurrency';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { MonthFigures } from '@/lib/months/monthSchema';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import type { GroupEntry } from '@/lib/sync/records';

export type HistoryGroup = Pick<Group, 'id' | 'name' | 'currency'>;
export type CostEntry = Exclude<GroupEntry, { type: 'settlement' }>;

export function findEntryGroup<Candidate extends HistoryGroup>(
  entry: GroupEntry,
  groups: readonly Candidate[],
) {
  return groups.find(({ id }) => id === getItemRecord(entry).groupId);
}

/** In the group's currency, or in the trip's own when the viewer is not in its group. */
export function getOwnAmounts(entry: CostEntry, viewerId: string, groupCurrency?: CurrencyCode) {
  const listAmounts = groupCurrency ? listGroupTripAmounts : listTripAmounts;
  const amounts =
    entry.type === 'trip' ? listAmounts(entry.trip) : listExpenseAmounts(entry.expense);
  const { shareCents, paidCents } = getUserAmounts(amounts, viewerId);
  const currency = groupCurrency ?? getItemRecord(entry).currency;
  return { currency, shareCents, netCents: paidCents - shareCents };
}

function describeTotals(tripCount: number, shares: Amount[], { formatAmount }: LedgerFormat) {
  const amounts = sumByCurrency(shares).map(({ cents, currency }) => formatAmount(cents, currency));
  return joinDetails(
    tripCount > 0 && formatCount(tripCount, 'lap'),
    amounts.length > 0 && `share ${amounts.join(' + ')}`,
  );
}

/** "5 laps · share €31.20", for all of a month's entries. */
export function describeLoadedMonth(
  entries: readonly ProjectedGroupEntry[],
  groups: readonly HistoryGroup[],
  format: LedgerFormat,
): string {
  const costs = entries.filter(isEntryCounted).filter((entry) => entry.type !== 'settlement');
  const trips = costs.filter(
    (entry) => entry.type === 'trip' && !hasDeclined(entry.trip, format.viewerId),
  );
  const shares = costs
    .map((entry) => getOwnAmounts(entry, format.viewerId, findEntryGroup(entry, groups)?.currency))
    .map(({ currency, shareCents }) => ({ currency, cents: shareCents }));
  return describeTotals(trips.length, shares, format);
}

/** The same from the server's `figures`. Undefined while one of `entries` is queued, which they omit. */
export function describePartlyLoadedMonth(
  entries: readonly ProjectedGroupEntry[],
  figures: MonthFigures | undefined,
  format: LedgerFormat,
): string | undefined {
  if (!figures || !entries.every(isEntrySynced)) return undefined;
  const shares = figures.amounts.map(({ currency, shareCents }) => ({
    currency,
    cents: shareCents,
  }));
  return describeTotals(figures.tripCount, shares, format);
}
