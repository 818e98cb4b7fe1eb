import { queryOptions } from '@tanstack/react-query';
import { listMonths } from '@/lib/api/generated';
import { getRequestOptions, type DataSource } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { createMonthSchema } from './monthSchema';

/** With `month`, as YYYY-MM, only that month, which then has its categories. */
export function getMonthsQuery(source: DataSource, month?: string) {
  const { listOf } = source.schemas;
  return queryOptions({
    queryKey: month ? getQueryKey('month', month) : getQueryKey('months'),
    gcTime: month ? 0 : Infinity,
    queryFn: async () => {
      const { data } = await listMonths({ ...getRequestOptions(source), query: { month } });
      return listOf(createMonthSchema(listOf)).parse(data.months);
    },
  });
}
