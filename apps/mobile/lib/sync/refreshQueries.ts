import dayjs from 'dayjs';
import { getActivityQuery } from '@/lib/api/activity';
import { getBadgesQuery } from '@/lib/api/badges';
import type { Ledger } from '@/lib/api/generated';
import { getLeaderboardQuery } from '@/lib/api/leaderboard';
import { getLedgerQuery } from '@/lib/api/ledger';
import { getProfileQuery } from '@/lib/api/profile';
import { ACCOUNT_KEY } from '@/lib/api/queryKeys';
import { getRoutesQuery } from '@/lib/api/routes';
import { getTripsQuery } from '@/lib/api/trips';
import { getVehiclesQuery } from '@/lib/api/vehicles';
import type { DataSource } from '@/lib/session/account';

const MAX_ACTIVITY_PREFETCHES = 8;

function listChangedUserIds(previous: Ledger | undefined, current: Ledger): string[] {
  const previousEntries = new Set(previous?.entries.map((entry) => JSON.stringify(entry)));
  return current.entries
    .filter((entry) => entry.tripCount > 0 && !previousEntries.has(JSON.stringify(entry)))
    .map((entry) => entry.user.id);
}

/**
 * Refetches what is on screen and everything that must open offline. Rejects unless the data that
 * pending writes overlay has arrived. Any other query reports its own error to its screen.
 */
export async function refreshQueries(source: DataSource): Promise<void> {
  const { queryClient } = source;
  const ledgerQuery = getLedgerQuery(source);
  const previousLedger = queryClient.getQueryData(ledgerQuery.queryKey);

  // A request in flight may predate the latest write, so its reply must not be reused.
  await queryClient.cancelQueries({ queryKey: [ACCOUNT_KEY] });
  const activeRefetch = queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] });

  const [ledger] = await Promise.all([
    queryClient.fetchQuery(ledgerQuery),
    queryClient.fetchQuery(getProfileQuery(source)),
    queryClient.fetchQuery(getVehiclesQuery(source)),
    queryClient.fetchQuery(getRoutesQuery(source)),
    queryClient.fetchInfiniteQuery(getTripsQuery(source)),
    queryClient.prefetchQuery(getBadgesQuery(source)),
    queryClient.prefetchQuery(getLeaderboardQuery(source)),
    queryClient.prefetchQuery(getLeaderboardQuery(source, dayjs().format('YYYY-MM'))),
    activeRefetch,
  ]);

  await Promise.all(
    listChangedUserIds(previousLedger, ledger)
      .slice(0, MAX_ACTIVITY_PREFETCHES)
      .map((userId) => queryClient.prefetchInfiniteQuery(getActivityQuery(source, userId))),
  );
}
