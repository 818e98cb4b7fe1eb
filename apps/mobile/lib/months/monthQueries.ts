import { queryOptions } from '@tanstack/react-query';
import { getMonth, listMonths } from '@/lib/api/generated';
import { getRequestOptions, type DataSource } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { createMonthSchema } from './monthSchema';

export function getMonthsQuery(source: DataSource) {
  const { listOf } = source.schemas;
  return queryOptions({
    queryKey: getQueryKey('months'),
    queryFn: async () => {
      const { data } = await listMonths(getRequestOptions(source));
      return listOf(createMonthSchema(listOf)).parse(data.months);
    },
  });
}

/** One month with its categories. `month` is YYYY-MM. */
export function getMonthQuery(source: DataSource, month: string) {
  return queryOptions({
    queryKey: getQueryKey('month', month),
    gcTime: 0,
    queryFn: async () => {
      const { data } = await getMonth({ ...getRequestOptions(source), path: { month } });
      return createMonthSchema(source.schemas.listOf).parse(data);
    },
  });
}
