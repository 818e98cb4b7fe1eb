import type { Query } from '@tanstack/react-query';

/** The first element of every query key whose data a sync refreshes. The second is its name. */
const ACCOUNT_KEY = 'account';

export type QueryName =
  | 'profile'
  | 'ledger'
  | 'vehicles'
  | 'routes'
  | 'trips'
  | 'filteredTrips'
  | 'history'
  | 'filteredHistory'
  | 'trip'
  | 'tripRevisions'
  | 'activity'
  | 'groupEntries'
  | 'groupDefaults'
  | 'expense'
  | 'expenseRevisions'
  | 'notifications'
  | 'blocks'
  | 'contacts'
  | 'badges'
  | 'leaderboard'
  | 'months'
  | 'month'
  | 'support';

/** Holds the number of rows in replies that only a newer release can read. It has no request. */
export const SKIPPED_ROW_COUNT_KEY = [ACCOUNT_KEY, 'skippedRowCount'] as const;

export function getQueryKey(name: QueryName, ...parameters: unknown[]) {
  return [ACCOUNT_KEY, name, ...parameters] as const;
}

/** Query filters that match the queries with one of `names`. */
export function matchQueries(names: readonly string[]) {
  return {
    queryKey: [ACCOUNT_KEY],
    predicate: ({ queryKey: [, name] }: Query) => names.includes(String(name)),
  };
}
