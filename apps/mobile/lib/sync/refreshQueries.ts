import type { ChangedResource } from '@pitsplit/shared';
import type { QueryKey } from '@tanstack/react-query';
import { getCurrentMonth } from '@/lib/months/calendarMonths';
import { getMonthsQuery } from '@/lib/months/monthQueries';
import { hasCurrentData, LIST_QUERIES, restartQueries } from './changeFeed';
import * as queries from './queries';
import { matchQueries, SKIPPED_ROW_COUNT_KEY, type QueryName } from './queryKeys';

/** What may have changed on the server. */
export type RefreshScope = ChangedResource | 'leaderboard' | 'all';

/** Trips, expenses and settlements need no entry: the ledger's reply carries their changes. */
const OUTDATED_QUERIES: Record<RefreshScope, readonly QueryName[]> = {
  ledger: ['badges', 'leaderboard', 'months', 'month', 'notifications', 'blocks'],
  leaderboard: ['badges', 'leaderboard'],
  vehicles: ['vehicles'],
  routes: ['routes', 'months', 'month'],
  profile: ['profile', 'leaderboard', 'notifications'],
  all: ['profile', 'vehicles', 'routes', 'badges', 'leaderboard', 'months', 'month', 'support'],
};

/** The ledger's reply also reports a change of the user's own name. */
const LEDGER_SCOPES: RefreshScope[] = ['ledger', 'profile', 'all'];

/** The badges, months and boards open offline. Off screen, only a full refresh replaces stale ones. */
async function prefetchStatistics(source: queries.DataSource, isFullRefresh: boolean) {
  const { queryClient } = source;
  const isNeeded = ({ queryKey }: { queryKey: QueryKey }) =>
    isFullRefresh || !hasCurrentData(queryClient, queryKey);
  const boards = [undefined, getCurrentMonth()].map((month) =>
    queries.getLeaderboardQuery(source, month),
  );
  const badges = queries.getBadgesQuery(source);
  const months = getMonthsQuery(source);
  await Promise.all([
    isNeeded(badges) && queryClient.prefetchQuery(badges),
    isNeeded(months) && queryClient.prefetchQuery(months),
    ...boards.filter(isNeeded).map((board) => queryClient.prefetchQuery(board)),
  ]);
}

/**
 * Refetches what `scopes` have outdated, of the data on screen and the data that pending writes
 * overlay. Rejects unless the latter has arrived. Any other query reports its error to its screen.
 */
export async function refreshQueries(
  source: queries.DataSource,
  scopes: readonly RefreshScope[],
): Promise<void> {
  const { queryClient } = source;
  const hasLedgerChanged = scopes.some((scope) => LEDGER_SCOPES.includes(scope));
  const isFullRefresh = scopes.includes('all');
  const earlierSkippedRowCount = queryClient.getQueryData<number>(SKIPPED_ROW_COUNT_KEY) ?? 0;

  const ledgerRead = hasLedgerChanged ? source.refreshLedger() : undefined;
  restartQueries(
    queryClient,
    scopes.flatMap((scope) => OUTDATED_QUERIES[scope]),
  );
  await ledgerRead;
  if (isFullRefresh) {
    void queryClient.invalidateQueries({ ...matchQueries(LIST_QUERIES), refetchType: 'none' });
  }

  // These make a request only for stale or missing data, and join one that is in flight.
  const staleOnScreen = {
    ...matchQueries([...OUTDATED_QUERIES.all, ...LIST_QUERIES]),
    stale: true,
    type: 'active',
  } as const;
  await Promise.all([
    queryClient.fetchQuery(queries.getProfileQuery(source)),
    queryClient.fetchQuery(queries.getVehiclesQuery(source)),
    queryClient.fetchQuery(queries.getRoutesQuery(source)),
    queryClient.fetchInfiniteQuery(queries.getTripsQuery(source)),
    queryClient.refetchQueries(staleOnScreen, { cancelRefetch: false }),
    prefetchStatistics(source, isFullRefresh),
  ]);
  if (isFullRefresh) {
    // Only the rows that this refresh has skipped remain, so the count is 0 after an app update.
    queryClient.setQueryData<number>(
      SKIPPED_ROW_COUNT_KEY,
      (count) => count && count - earlierSkippedRowCount,
    );
  }
}
