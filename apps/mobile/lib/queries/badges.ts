import type { BadgeKey } from '@pitsplit/shared';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { listBadges, markBadgesCelebrated } from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

export function getBadgesQuery({ client }: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('badges'),
    queryFn: async ({ signal }) => (await listBadges({ client, signal })).data.badges,
  });
}

export function useBadges() {
  return useQuery(getBadgesQuery(useAccount()));
}

export function useMarkBadgesCelebrated() {
  const { client } = useAccount();
  return useMutation({
    mutationFn: (badgeKeys: BadgeKey[]) => markBadgesCelebrated({ client, body: { badgeKeys } }),
  });
}
