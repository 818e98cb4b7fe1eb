import dayjs from 'dayjs';
import { getActivityQuery } from '@/lib/api/activity';
import { getBadgesQuery } from '@/lib/api/badges';
import type { LedgerEntry } from '@/lib/api/generated';
import { getLeaderboardQuery } from '@/lib/api/leaderboard';
import { getLedgerQuery } from '@/lib/api/ledger';
import { getProfileQuery } from '@/lib/api/profile';
import { ACCOUNT_KEY } from '@/lib/api/queryKeys';
import { getRoutesQuery } from '@/lib/api/routes';
import { getTripsQuery } from '@/lib/api/trips';
import { getVehiclesQuery } from '@/lib/api/vehicles';
import type { DataSource } from '@/lib/session/account';

const MAX_ACTIVITY_PREFETCHES = 8;

/** Holds the ledger entry with which a user's cached activity was last fetched. Not persisted. */
function getFetchedEntryKey({ user }: LedgerEntry) {
  return ['activityLedgerEntry', user.id];
}

function isActivityOutdated(source: DataSource, entry: LedgerEntry): boolean {
  const fetchedEntry = source.queryClient.getQueryData(getFetchedEntryKey(entry));
  return fetchedEntry === undefined ? entry.tripCount > 0 : fetchedEntry !== JSON.stringify(entry);
}

/** After a failure the activity stays outdated, so the next sync fetches it again. */
async function prefetchActivity(source: DataSource, entry: LedgerEntry): Promise<void> {
  const { queryClient } = source;
  const query = getActivityQuery(source, entry.user.id);
  await queryClient.prefetchInfiniteQuery(query);
  if (queryClient.getQueryState(query.queryKey)?.status === 'success') {
    queryClient.setQueryData(getFetchedEntryKey(entry), JSON.stringify(entry));
  }
}

/**
 * Refetches what is on screen and everything that must open offline. Rejects unless the data that
 * pending writes overlay has arrived. Any other query reports its own error to its screen.
 */
export async function refreshQueries(source: DataSource): Promise<void> {
  const { queryClient } = source;

  // A request in flight may predate the latest write, so its reply must not be reused.
  await queryClient.cancelQueries({ queryKey: [ACCOUNT_KEY] });
  const activeRefetch = queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] });

  const [ledger] = await Promise.all([
    queryClient.fetchQuery(getLedgerQuery(source)),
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
    ledger.entries
      .filter((entry) => isActivityOutdated(source, entry))
      .slice(0, MAX_ACTIVITY_PREFETCHES)
      .map((entry) => prefetchActivity(source, entry)),
  );
}
