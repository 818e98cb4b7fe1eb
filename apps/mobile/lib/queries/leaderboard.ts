import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getCurrentMonth } from '@/lib/months/calendarMonths';
import { useAccount } from '@/lib/session/AccountContext';
import { getLeaderboardQuery } from '@/lib/sync/queries';

/** Boards of past months leave the cache, where they would displace the lists that open offline. */
const PAST_MONTH_GC_TIME_MS = 5 * 60_000;

/** `month` is YYYY-MM. A tab stays mounted, so the board refetches only while it has the focus. */
export function useLeaderboard(month?: string) {
  const isPastMonth = month !== undefined && month < getCurrentMonth();
  return useQuery({
    ...getLeaderboardQuery(useAccount(), month),
    ...(isPastMonth && { gcTime: PAST_MONTH_GC_TIME_MS }),
    subscribed: useIsFocused(),
  });
}
