/** The first element of every query key whose data a sync refreshes. The second is the resource. */
export const ACCOUNT_KEY = 'account';

/** The resources that open offline, most important first. */
export const PERSISTED_RESOURCES = [
  'profile',
  'ledger',
  'vehicles',
  'routes',
  'trips',
  'tripChanges',
  'badges',
  'leaderboard',
  'activity',
] as const;

type Resource = (typeof PERSISTED_RESOURCES)[number] | 'filteredTrips' | 'trip' | 'tripRevisions';

export function getQueryKey(resource: Resource, ...parameters: unknown[]) {
  return [ACCOUNT_KEY, resource, ...parameters] as const;
}
