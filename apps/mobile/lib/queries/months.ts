import type { CurrencyCode } from '@pitsplit/shared';
import { useQuery } from '@tanstack/react-query';
import { getMonthsQuery } from '@/lib/months/monthQueries';
import type { MonthFigures } from '@/lib/months/monthSchema';
import { useAccount } from '@/lib/session/AccountContext';

/** Each month with a trip or a share, newest first. Queued writes count once they have synced. */
export function useMonths() {
  return useQuery(getMonthsQuery(useAccount()));
}

/** Requests the categories of a month that the list has without them. */
export function useMonthCategories({ month, amounts }: MonthFigures, currency: CurrencyCode) {
  const isListed = amounts.every(({ categories }) => categories !== null);
  const { data, error, refetch } = useQuery({
    ...getMonthsQuery(useAccount(), month),
    enabled: !isListed,
  });
  const knownAmounts = isListed ? amounts : data?.flatMap((figures) => figures.amounts);
  const amount = knownAmounts?.find((candidate) => candidate.currency === currency);
  return { categories: knownAmounts && (amount?.categories ?? []), error, refetch };
}
