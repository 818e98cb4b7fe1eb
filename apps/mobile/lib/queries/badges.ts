import type { BadgeKey } from '@pitsplit/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { markBadgesCelebrated } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getBadgesQuery } from '@/lib/sync/queries';

export function useBadges() {
  return useQuery(getBadgesQuery(useAccount()));
}

export function useMarkBadgesCelebrated() {
  const { client } = useAccount();
  return useMutation({
    mutationFn: (badgeKeys: BadgeKey[]) => markBadgesCelebrated({ client, body: { badgeKeys } }),
  });
}
