import type { BadgeKey } from '@pitsplit/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useBadges, useMarkBadgesCelebrated } from '@/lib/api/badges';
import { useAccount } from '@/lib/session/AccountContext';
import { addCelebratedKeys, getCelebratedKeysQuery } from './celebratedBadges';

/** The earned badges that neither this phone nor the server has recorded as celebrated. */
export function useCelebrationQueue() {
  const account = useAccount();
  const { data: badges = [], dataUpdatedAt } = useBadges();
  const { data: celebratedKeys = [], isPending } = useQuery(getCelebratedKeysQuery(account));
  const { mutate: markBadgesCelebrated } = useMarkBadgesCelebrated();

  const unreportedKeys = badges
    .filter((badge) => badge.earnedAt !== null && !badge.isCelebrated)
    .map((badge) => badge.badgeKey);
  const reportableKeys = unreportedKeys.filter((key) => celebratedKeys.includes(key));
  const queuedKeys = isPending ? [] : unreportedKeys.filter((key) => !reportableKeys.includes(key));

  const reportCelebrations = useEffectEvent(() => {
    if (reportableKeys.length > 0) markBadgesCelebrated(reportableKeys);
  });
  // A failed report is retried after the next fetch of the badges.
  useEffect(() => reportCelebrations(), [celebratedKeys.length, dataUpdatedAt]);

  function finishCelebrations(badgeKeys: BadgeKey[]) {
    addCelebratedKeys(account, badgeKeys).catch(console.error);
  }

  return { queuedKeys, finishCelebrations };
}
