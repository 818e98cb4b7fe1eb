import { BADGE_KEYS, getBadgeProgress, isDrivingHero, sumNumbers } from '@pitsplit/shared';
import type { BadgeList, Leaderboard } from '@/lib/api/generated';
import { zCelebrationInput } from '@/lib/api/generated/zod.gen';
import type { Context } from '../context';
import { leaderboardQuerySchema } from '../schemas';
import { calculateBadgeStats, calculateTotals, listParticipations } from '../stats';
import { listFriends, toUserSummary } from '../store';

export function getLeaderboard({ store, user: viewer, query }: Context): Leaderboard {
  const { month } = leaderboardQuerySchema.parse(query);
  const entries = [viewer, ...listFriends(store, viewer)].map((user) => {
    const { multiDriverTripCount, electricDriverKm, ...totals } = calculateTotals(
      store,
      user.id,
      month,
    );
    const shares = listParticipations(store, user.id, month)
      .filter(({ trip }) => trip.currency === viewer.currency)
      .map(({ participant }) => participant.shareCents);
    return { user: toUserSummary(user), ...totals, spendCents: sumNumbers(shares) };
  });
  entries.sort((a, b) => b.totalKm - a.totalKm || (a.user.id < b.user.id ? -1 : 1));
  return { currency: viewer.currency, entries };
}

export function listBadges({ store, user }: Context): BadgeList {
  const stats = calculateBadgeStats(store, user.id);
  const friendDriverKm = [...user.friendIds].map((id) => calculateTotals(store, id).driverKm);
  const isHero = isDrivingHero(stats.driverKm, Math.max(0, ...friendDriverKm));

  const badges = BADGE_KEYS.map((badgeKey) => {
    const stored = user.badges.get(badgeKey);
    const isEarned = badgeKey === 'driving_hero' ? isHero : stored !== undefined;
    return {
      badgeKey,
      earnedAt: isEarned ? (stored?.earnedAt ?? new Date().toISOString()) : null,
      progress: getBadgeProgress(badgeKey, stats),
      isCelebrated: stored?.isCelebrated ?? false,
    };
  });
  return { badges };
}

export function markBadgesCelebrated(context: Context): void {
  const { user } = context;
  const { badgeKeys } = zCelebrationInput.parse(context.body);
  for (const { badgeKey, earnedAt } of listBadges(context).badges) {
    if (earnedAt && badgeKeys.includes(badgeKey)) {
      user.badges.set(badgeKey, { earnedAt, isCelebrated: true });
    }
  }
}
