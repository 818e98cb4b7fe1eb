import type { BadgeKey } from '@pitsplit/shared';
import { useEffect, useEffectEvent } from 'react';
import { useBadges, useMarkBadgesCelebrated } from '@/lib/queries/badges';
import { useStoredKeys } from '@/lib/session/useStoredKeys';

/** The earned badges that neither this phone nor the server has recorded as celebrated. */
export function useCelebrationQueue() {
  const { data: badges = [], dataUpdatedAt } = useBadges();
  // The phone keeps its own record, because the server may not receive the request at once.
  const { keys: celebratedKeys, isPending, addKeys } = useStoredKeys('celebratedBadges');
  const { mutate: markBadgesCelebrated } = useMarkBadgesCelebrated();

  const unreportedKeys = badges
    .filter((badge) => badge.earnedAt !== null && !badge.isCelebrated)
    .map((badge) => badge.badgeKey);
  const reportableKeys = unreportedKeys.filter((key) => celebratedKeys.includes(key));
  const queuedKeys = isPending ? [] : unreportedKeys.filter((key) => !reportableKeys.includes(key));

  const reportCelebrations = useEffectEvent(() => {
    if (reportableKeys.length > 0) markBadgesCelebrated(reportableKeys);
  });
  // A failed request is retried after the next fetch of the badges.
  useEffect(() => reportCelebrations(), [celebratedKeys.length, dataUpdatedAt]);

  function finishCelebrations(badgeKeys: BadgeKey[]) {
    addKeys(badgeKeys).catch(console.error);
  }

  return { queuedKeys, finishCelebrations };
}
