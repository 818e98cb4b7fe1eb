import type { ChangedResource } from '@pitsplit/shared';
import type { QueryKey } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { LedgerEntry } from '@/lib/api/generated';
import { toLocalTime } from '@/lib/dates';
import { hasCurrentData, LIST_QUERIES, restartQueries } from './changeFeed';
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
/** Below a phone's limit of connections to one host, so that a write finds a free one. */
const PREFETCH_CONCURRENCY = 3;

/** The badges and boards open offline. Off screen, only a full refresh replaces stale ones. */
async function prefetchStatistics(source: queries.DataSource, isFullRefresh: boolean) {
  const { queryClient } = source;
  const isNeeded = ({ queryKey }: { queryKey: QueryKey }) =>
    isFullRefresh || !hasCurrentData(queryClient, queryKey);
  const months = [undefined, toLocalTime().format('YYYY-MM')];
  const boards = months.map((month) => queries.getLeaderboardQuery(source, month));
  const badges = queries.getBadgesQuery(source);
  await Promise.all([
    isNeeded(badges) && queryClient.prefetchQuery(badges),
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

/** The users whose activity opens offline: those with an open balance, then by shared trips. */
function listOfflineEntries(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const isOpen = (entry: LedgerEntry) => Number(entry.balances.length > 0);
  return entries
    .filter((entry) => entry.tripCount > 0 || entry.lastSettlements.length > 0)
    .sort((a, b) => isOpen(b) - isOpen(a) || b.tripCount - a.tripCount)
    .slice(0, MAX_OFFLINE_ACTIVITY_COUNT);
}

/** Fetches the activity lists that must open offline. A failure is retried after the next sync. */
export async function prefetchActivity(source: queries.DataSource, signal: AbortSignal) {
  const { queryClient } = source;
  const entries = queryClient.getQueryData(queries.getLedgerQuery(source).queryKey)?.entries ?? [];
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);

  async function prefetchEntry({ user }: LedgerEntry) {
    const query = queries.getActivityQuery(source, user.id);
    if (signal.aborted || hasCurrentData(queryClient, query.queryKey)) return;
    await queryClient.prefetchInfiniteQuery(query);
  }
  await Promise.all(
    listOfflineEntries(entries).map((entry) => limitConcurrency(prefetchEntry, entry)),
  );
}
