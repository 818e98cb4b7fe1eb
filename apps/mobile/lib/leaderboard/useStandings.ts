import type { CurrencyCode } from '@pitsplit/shared';
import dayjs from 'dayjs';
import { useLeaderboard } from '@/lib/queries/leaderboard';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { buildLanes, type Lane, type Metric, type Period } from './buildLanes';

/** One tab of the leaderboard, for one period. */
export interface Standings {
  metric: Metric;
  /** "All time" or "January 2027". */
  periodLabel: string;
  currency: CurrencyCode;
  lanes: Lane[];
  /** The viewer's distance in the period. */
  viewerKm: number;
}

export function useStandings(metric: Metric, period: Period) {
  const { userId: viewerId } = useAccount();
  const { distanceUnit } = usePreferences();
  const month = period === 'month' ? dayjs() : undefined;
  const { data, error } = useLeaderboard(month?.format('YYYY-MM'));

  const standings: Standings | undefined = data && {
    metric,
    periodLabel: month?.format('MMMM YYYY') ?? 'All time',
    currency: data.currency,
    lanes: buildLanes(data.entries, { metric, viewerId, currency: data.currency, distanceUnit }),
    viewerKm: data.entries.find(({ user }) => user.id === viewerId)?.totalKm ?? 0,
  };
  return { standings, error };
}
