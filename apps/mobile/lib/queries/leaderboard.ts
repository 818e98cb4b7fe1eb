import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount } from '@/lib/session/AccountContext';
import { getLeaderboardQuery } from '@/lib/sync/queries';

/** `month` is YYYY-MM. A tab stays mounted, so the board refetches only while it has the focus. */
export function useLeaderboard(month?: string) {
  return useQuery({ ...getLeaderboardQuery(useAccount(), month), subscribed: useIsFocused() });
}
