import { queryOptions, useQuery } from '@tanstack/react-query';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { getLeaderboard } from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

/** `month` is YYYY-MM. Without it, the board covers all time. */
export function getLeaderboardQuery({ client }: DataSource, month?: string) {
  return queryOptions({
    queryKey: getQueryKey('leaderboard', month ?? 'all'),
    queryFn: async ({ signal }) =>
      (await getLeaderboard({ client, query: { month }, signal })).data,
  });
}

export function useLeaderboard(month?: string) {
  return useQuery(getLeaderboardQuery(useAccount(), month));
}
