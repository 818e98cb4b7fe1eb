import pLimit from 'p-limit';
import type { LedgerEntry } from '@/lib/api/generated';
import { hasCurrentData } from './changeFeed';
import * as queries from './queries';

const MAX_OFFLINE_ACTIVITY_COUNT = 50;
/** Below a phone's limit of connections to one host, so that a write finds a free one. */
const PREFETCH_CONCURRENCY = 3;

/** The users whose activity opens offline: those with an open balance, then by shared trips. */
function listOfflineEntries(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const isOpen = (entry: LedgerEntry) => Number(entry.balances.length > 0);
  return entries
    .filter((entry) => entry.tripCount > 0 || entry.lastSettlements.length > 0)
    .sort((a, b) => isOpen(b) - isOpen(a) || b.tripCount - a.tripCount)
    .slice(0, MAX_OFFLINE_ACTIVITY_COUNT);
}

async function prefetchHistory(source: queries.DataSource) {
  const query = queries.getHistoryQuery(source);
  if (hasCurrentData(source.queryClient, query.queryKey)) return;
  await source.queryClient.prefetchInfiniteQuery(query);
}

async function prefetchActivity(source: queries.DataSource, userId: string) {
  const query = queries.getActivityQuery(source, userId);
  if (hasCurrentData(source.queryClient, query.queryKey)) return;
  await source.queryClient.prefetchInfiniteQuery(query);
}

async function prefetchGroup(source: queries.DataSource, groupId: string) {
  const { queryClient } = source;
  const query = queries.getGroupEntriesQuery(source, groupId);
  if (!hasCurrentData(queryClient, query.queryKey)) await queryClient.prefetchInfiniteQuery(query);
  await queryClient.prefetchQuery(queries.getGroupDefaultsQuery(source, groupId));
}

/** Fetches the lists that must open offline. A failure is retried after the next sync. */
export async function prefetchLists(source: queries.DataSource, signal: AbortSignal) {
  const ledger = source.queryClient.getQueryData(queries.getLedgerQuery(source).queryKey);
  if (!ledger) return;
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
  const schedulePrefetch = (prefetch: () => Promise<void>) =>
    limitConcurrency(async () => {
      if (!signal.aborted) await prefetch();
    });

  await Promise.all([
    schedulePrefetch(() => prefetchHistory(source)),
    ...ledger.groups
      .filter(({ isArchived }) => !isArchived)
      .map(({ id }) => schedulePrefetch(() => prefetchGroup(source, id))),
    ...listOfflineEntries(ledger.entries).map(({ user }) =>
      schedulePrefetch(() => prefetchActivity(source, user.id)),
    ),
  ]);
}
