import type { CurrencyCode } from '@pitsplit/shared';
import { toLocalTime } from '@/lib/dates';
import { useLeaderboard } from '@/lib/queries/leaderboard';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import {
  buildRankedEntries,
  type Metric,
  type Period,
  type RankedEntry,
} from './buildRankedEntries';

/** One tab of the leaderboard, for one period. */
export interface Rankings {
  metric: Metric;
  /** "All time" or "January 2027". */
  periodLabel: string;
  currency: CurrencyCode;
  entries: RankedEntry[];
  /** Whether any user has a trip in the period, in any currency. */
  hasTrips: boolean;
  /** The viewer's distance in the period. */
  viewerKm: number;
}

export function useRankings(metric: Metric, period: Period) {
  const { userId: viewerId } = useAccount();
  const { distanceUnit } = usePreferences();
  const month = period === 'month' ? toLocalTime() : undefined;
  const { data, error } = useLeaderboard(month?.format('YYYY-MM'));

  const rankings: Rankings | undefined = data && {
    metric,
    periodLabel: month?.format('MMMM YYYY') ?? 'All time',
    currency: data.currency,
    entries: buildRankedEntries(data.entries, {
      metric,
      viewerId,
      currency: data.currency,
      distanceUnit,
    }),
    hasTrips: data.entries.some(({ tripCount }) => tripCount > 0),
    viewerKm: data.entries.find(({ user }) => user.id === viewerId)?.totalKm ?? 0,
  };
  return { rankings, error };
}
