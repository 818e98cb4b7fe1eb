import {
  formatDistance,
  formatMoney,
  formatQuantity,
  rankEntries,
  type CurrencyCode,
  type DistanceUnit,
} from '@pitsplit/shared';
import type { LeaderboardEntry } from '@/lib/api/generated';
import { createUserLabeler } from '@/lib/users/userLabels';
import { getDisplayedDistance } from './displayedDistance';

export type Metric = 'distance' | 'trips' | 'spend';

export interface RankedEntry {
  userId: string;
  /** The display name, with a suffix when another entry has the same name. */
  userLabel: string;
  isViewer: boolean;
  /** Null for a score of 0. Equal scores share a rank. */
  rank: number | null;
  /** The score as a fraction of the highest score. */
  fraction: number;
  scoreLabel: string;
  /** The part of the score that the user drove. Null for spend and for a score of 0. */
  driverLabel: string | null;
}

interface RankingOptions {
  metric: Metric;
  viewerId: string;
  currency: CurrencyCode;
  distanceUnit: DistanceUnit;
}

/** `score` has the precision of `scoreLabel`, so two entries tie exactly when their labels match. */
function describeScore(
  entry: LeaderboardEntry,
  { metric, currency, distanceUnit }: RankingOptions,
) {
  switch (metric) {
    case 'distance':
      return {
        score: getDisplayedDistance(entry.totalKm, distanceUnit),
        scoreLabel: formatDistance(entry.totalKm, distanceUnit),
        driverLabel: `${formatDistance(entry.driverKm, distanceUnit)} driven`,
      };
    case 'trips':
      return {
        score: entry.tripCount,
        scoreLabel: formatQuantity(entry.tripCount, entry.tripCount === 1 ? 'lap' : 'laps'),
        driverLabel: formatQuantity(entry.driverTripCount, 'driven'),
      };
    case 'spend':
      return {
        score: entry.spendCents,
        scoreLabel: formatMoney(entry.spendCents, currency),
        driverLabel: null,
      };
  }
}

/** Highest score first. Among equal scores the viewer comes first, then the others by name. */
export function buildRankedEntries(
  entries: readonly LeaderboardEntry[],
  options: RankingOptions,
): RankedEntry[] {
  const getUserLabel = createUserLabeler(entries.map(({ user }) => user));
  const scoredEntries = entries
    .map((entry) => ({
      userId: entry.user.id,
      userLabel: getUserLabel(entry.user),
      isViewer: entry.user.id === options.viewerId,
      ...describeScore(entry, options),
    }))
    .sort(
      (a, b) => Number(b.isViewer) - Number(a.isViewer) || a.userLabel.localeCompare(b.userLabel),
    );
  const topScore = Math.max(...scoredEntries.map(({ score }) => score));

  return rankEntries(scoredEntries, ({ score }) => score).map(
    ({ entry: { score, ...entry }, rank }) =>
      score > 0
        ? { ...entry, rank, fraction: score / topScore }
        : { ...entry, rank: null, fraction: 0, driverLabel: null },
  );
}

/** 1st, 2nd, 3rd, 11th, 21st. */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}
