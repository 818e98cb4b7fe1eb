import {
  formatDistance,
  formatMoney,
  formatQuantity,
  rankEntries,
  type CurrencyCode,
  type DistanceUnit,
} from '@pitsplit/shared';
import type { LeaderboardEntry, UserSummary } from '@/lib/api/generated';

export type Metric = 'distance' | 'trips' | 'spend';
export type Period = 'allTime' | 'month';

export interface Lane {
  user: UserSummary;
  isViewer: boolean;
  /** Null for a score of 0. Equal scores share a rank. */
  rank: number | null;
  /** The score as a fraction of the highest score. */
  fraction: number;
  scoreLabel: string;
  /** The part of the score that the user drove. Null for spend and for a score of 0. */
  driverLabel: string | null;
}

interface LaneOptions {
  metric: Metric;
  viewerId: string;
  currency: CurrencyCode;
  distanceUnit: DistanceUnit;
}

const SCORE_FIELDS = { distance: 'totalKm', trips: 'tripCount', spend: 'spendCents' } as const;

/** Whole units from 100 km up, where a decimal place is noise. */
export function formatTotalDistance(distanceKm: number, unit: DistanceUnit): string {
  return formatDistance(distanceKm, unit, distanceKm < 100 ? 1 : 0);
}

function getLabels(entry: LeaderboardEntry, { metric, currency, distanceUnit }: LaneOptions) {
  switch (metric) {
    case 'distance':
      return {
        scoreLabel: formatTotalDistance(entry.totalKm, distanceUnit),
        driverLabel: `${formatTotalDistance(entry.driverKm, distanceUnit)} driven`,
      };
    case 'trips':
      return {
        scoreLabel: formatQuantity(entry.tripCount, entry.tripCount === 1 ? 'lap' : 'laps'),
        driverLabel: formatQuantity(entry.driverTripCount, 'driven'),
      };
    case 'spend':
      return { scoreLabel: formatMoney(entry.spendCents, currency), driverLabel: null };
  }
}

/** Highest score first. Among equal scores the viewer comes first, then the others by name. */
export function buildLanes(entries: readonly LeaderboardEntry[], options: LaneOptions): Lane[] {
  const isViewer = ({ user }: LeaderboardEntry) => user.id === options.viewerId;
  const orderedEntries = [...entries].sort(
    (a, b) =>
      Number(isViewer(b)) - Number(isViewer(a)) ||
      a.user.displayName.localeCompare(b.user.displayName),
  );
  const rankedEntries = rankEntries(orderedEntries, (entry) => entry[SCORE_FIELDS[options.metric]]);
  const topScore = rankedEntries[0]?.score ?? 0;

  return rankedEntries.map(({ entry, score, rank }) => {
    const lane = { user: entry.user, isViewer: isViewer(entry), ...getLabels(entry, options) };
    return score > 0
      ? { ...lane, rank, fraction: score / topScore }
      : { ...lane, rank: null, fraction: 0, driverLabel: null };
  });
}

/** The first `laneCount` lanes, followed by the viewer's lane when it is not among them. */
export function selectTopLanes(lanes: readonly Lane[], laneCount: number): Lane[] {
  return lanes.filter((lane, index) => index < laneCount || lane.isViewer);
}

/** 1st, 2nd, 3rd, 11th, 21st. */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}
