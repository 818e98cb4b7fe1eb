import type { Query } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { getActivityQuery } from '@/lib/queries/activity';
import { getBadgesQuery } from '@/lib/queries/badges';
import type { Ledger, LedgerEntry } from '@/lib/api/generated';
import { getLeaderboardQuery } from '@/lib/queries/leaderboard';
import { getLedgerQuery } from '@/lib/queries/ledger';
import { getProfileQuery } from '@/lib/queries/profile';
import { ACCOUNT_KEY } from './queryKeys';
import { getRoutesQuery } from '@/lib/queries/routes';
import { getTripsQuery } from '@/lib/queries/trips';
import { getVehiclesQuery } from '@/lib/queries/vehicles';
import type { DataSource } from '@/lib/session/account';

const MAX_ACTIVITY_PREFETCHES = 8;
/** These wait for the other queries, so that the ledger does not queue behind them for a connection. */
const DEFERRED_RESOURCES = ['badges', 'leaderboard', 'tripChanges'];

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

function isDeferred({ queryKey: [, resource] }: Query): boolean {
  return DEFERRED_RESOURCES.some((deferredResource) => deferredResource === resource);
}

/** Marks the matching queries stale and starts to refetch the active ones. */
async function restartQueries({ queryClient }: DataSource, predicate: (query: Query) => boolean) {
  const filters = { queryKey: [ACCOUNT_KEY], predicate };
  // A request in flight may predate the latest write, so its reply must not be reused.
  await queryClient.cancelQueries(filters);
  return { activeRefetch: queryClient.invalidateQueries(filters) };
}

/** The queries that pending writes overlay, and the profile. */
async function fetchEssentialQueries(source: DataSource): Promise<Ledger> {
  const { queryClient } = source;
  const [ledger] = await Promise.all([
    queryClient.fetchQuery(getLedgerQuery(source)),
    queryClient.fetchQuery(getProfileQuery(source)),
    queryClient.fetchQuery(getVehiclesQuery(source)),
    queryClient.fetchQuery(getRoutesQuery(source)),
    queryClient.fetchInfiniteQuery(getTripsQuery(source)),
  ]);
  return ledger;
}

async function refreshEssentialQueries(source: DataSource): Promise<Ledger> {
  const { activeRefetch } = await restartQueries(source, (query) => !isDeferred(query));
  await Promise.all([fetchEssentialQueries(source), activeRefetch]);
  // A screen that closes cancels its fetch, which then resolves with the old data. That query is
  // still stale, so this call fetches it again. It makes no request for the others.
  return fetchEssentialQueries(source);
}

async function refreshDeferredQueries(source: DataSource, ledger: Ledger): Promise<void> {
  const { queryClient } = source;
  const { activeRefetch } = await restartQueries(source, isDeferred);
  await Promise.all([
    queryClient.prefetchQuery(getBadgesQuery(source)),
    queryClient.prefetchQuery(getLeaderboardQuery(source)),
    queryClient.prefetchQuery(getLeaderboardQuery(source, dayjs().format('YYYY-MM'))),
    activeRefetch,
    ...ledger.entries
      .filter((entry) => isActivityOutdated(source, entry))
      .slice(0, MAX_ACTIVITY_PREFETCHES)
      .map((entry) => prefetchActivity(source, entry)),
  ]);
}

/**
 * Refetches what is on screen and everything that must open offline. Rejects unless the data that
 * pending writes overlay has arrived. Any other query reports its own error to its screen.
 */
export async function refreshQueries(source: DataSource): Promise<void> {
  await refreshDeferredQueries(source, await refreshEssentialQueries(source));
}
