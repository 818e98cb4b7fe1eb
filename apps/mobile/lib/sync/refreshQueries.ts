import type { ChangedResource } from '@pitsplit/shared';
import pLimit from 'p-limit';
import type { LedgerEntry } from '@/lib/api/generated';
import { toLocalTime } from '@/lib/dates';
import { LIST_QUERIES, restartQueries } from './changeFeed';
import * as queries from './queries';
import { matchQueries, SKIPPED_ROW_COUNT_KEY, type QueryName } from './queryKeys';

/** What may have changed on the server. */
export type RefreshScope = ChangedResource | 'leaderboard' | 'all';

/** Trips and settlements need no entry: the ledger's reply carries their changes. */
const OUTDATED_QUERIES: Record<RefreshScope, readonly QueryName[]> = {
  ledger: ['badges', 'leaderboard'],
  leaderboard: ['badges', 'leaderboard'],
  vehicles: ['vehicles'],
  routes: ['routes'],
  profile: ['profile', 'leaderboard'],
  all: ['profile', 'vehicles', 'routes', 'badges', 'leaderboard', 'support'],
};

/** The ledger's reply also reports a change of the user's own name. */
const LEDGER_SCOPES: RefreshScope[] = ['ledger', 'profile', 'all'];

const MAX_OFFLINE_ACTIVITY_COUNT = 50;
const PREFETCH_CONCURRENCY = 6;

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
  const getSkippedRowCount = () => queryClient.getQueryData<number>(SKIPPED_ROW_COUNT_KEY) ?? 0;
  const earlierSkippedRowCount = getSkippedRowCount();

  const ledgerRead = hasLedgerChanged ? source.refreshLedger() : undefined;
  restartQueries(
    queryClient,
    scopes.flatMap((scope) => OUTDATED_QUERIES[scope]),
  );
  await ledgerRead;
  if (scopes.includes('all')) {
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
  ]);
  if (scopes.includes('all') && earlierSkippedRowCount > 0) {
    queryClient.setQueryData(SKIPPED_ROW_COUNT_KEY, getSkippedRowCount() - earlierSkippedRowCount);
  }
}

/** The users whose activity opens offline: those with an open balance, then by shared trips. */
function listOfflineEntries(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const isOpen = (entry: LedgerEntry) => Number(entry.balances.length > 0);
  return entries
    .filter((entry) => entry.tripCount > 0 || entry.lastSettlements.length > 0)
    .sort((a, b) => isOpen(b) - isOpen(a) || b.tripCount - a.tripCount)
    .slice(0, MAX_OFFLINE_ACTIVITY_COUNT);
}

/** Fetches what must open offline and is not on screen. A failure is retried by the next sync. */
export async function prefetchQueries(
  source: queries.DataSource,
  scopes: readonly RefreshScope[],
): Promise<void> {
  const { queryClient } = source;
  const entries = queryClient.getQueryData(queries.getLedgerQuery(source).queryKey)?.entries ?? [];
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
  const prefetches = listOfflineEntries(entries)
    .map(({ user }) => queries.getActivityQuery(source, user.id))
    .filter(({ queryKey }) => queryClient.getQueryData(queryKey) === undefined)
    .map((query) => limitConcurrency(() => queryClient.prefetchInfiniteQuery(query)));

  if (scopes.includes('all')) {
    prefetches.push(
      queryClient.prefetchQuery(queries.getBadgesQuery(source)),
      queryClient.prefetchQuery(queries.getLeaderboardQuery(source)),
      queryClient.prefetchQuery(
        queries.getLeaderboardQuery(source, toLocalTime().format('YYYY-MM')),
      ),
    );
  }
  await Promise.all(prefetches);
}
