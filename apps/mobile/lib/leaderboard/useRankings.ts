import type { CurrencyCode } from '@pitsplit/shared';
import { formatMonth, getCurrentMonth } from '@/lib/months/calendarMonths';
import { useLeaderboard } from '@/lib/queries/leaderboard';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { buildRankedEntries, type Metric, type RankedEntry } from './buildRankedEntries';

/** One tab of the leaderboard, for one period. */
export interface Rankings {
  metric: Metric;
  /** "All time" or "January 2027". */
  periodLabel: string;
  /** True for a month before the current one. */
  hasEnded: boolean;
  currency: CurrencyCode;
  entries: RankedEntry[];
  /** Whether any user has a trip in the period, in any currency. */
  hasTrips: boolean;
  /** The viewer's distance in the period. */
  viewerKm: number;
}

/** `month` is YYYY-MM. Without it, the rankings cover all time. */
export function useRankings(metric: Metric, month?: string) {
  const { userId: viewerId } = useAccount();
  const { distanceUnit } = usePreferences();
  const { data, error } = useLeaderboard(month);

  const rankings: Rankings | undefined = data && {
    metric,
    periodLabel: month ? formatMonth(month) : 'All time',
    hasEnded: month !== undefined && month < getCurrentMonth(),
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
