// What the app's hooks give its screens, computed from the same cache and projections.
import { getActivityQuery } from '@/lib/queries/activity';
import type { Ledger } from '@/lib/api/generated';
import { getLedgerQuery } from '@/lib/queries/ledger';
import { getRoutesQuery } from '@/lib/queries/routes';
import { getTripsQuery } from '@/lib/queries/trips';
import { getVehiclesQuery } from '@/lib/queries/vehicles';
import type { Account } from '@/lib/session/account';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import { projectActivity, projectTripList } from '@/lib/sync/projection/projectLists';
import { projectRoutes, projectVehicles } from '@/lib/sync/projection/projectVehiclesAndRoutes';
import { trackWrites } from '@/lib/sync/projection/trackWrites';
import type { Balances } from './model';

export function listShownWrites(account: Account) {
  return trackWrites(account.queue.store.getState().writes);
}

export function getCachedLedger(account: Account): Ledger {
  const ledger = account.queryClient.getQueryData(getLedgerQuery(account).queryKey);
  if (!ledger) throw new Error(`No ledger is cached for user ${account.userId}`);
  return ledger;
}

export function listShownEntries(account: Account) {
  return projectLedger(getCachedLedger(account), listShownWrites(account), account.userId).entries;
}

export function toBalances(entries: Ledger['entries']): Balances {
  return Object.fromEntries(
    entries.flatMap(({ user, balances }) =>
      balances.map(({ currency, netCents }) => [`${user.id} ${currency}`, netCents]),
    ),
  );
}

export function listShownTrips(account: Account) {
  const data = account.queryClient.getQueryData(getTripsQuery(account).queryKey);
  const trips = data?.pages.flatMap((page) => page.trips) ?? [];
  return projectTripList(trips, listShownWrites(account), {}, account.userId);
}

export function listShownSettlements(account: Account, otherUserId: string) {
  const data = account.queryClient.getQueryData(getActivityQuery(account, otherUserId).queryKey);
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return projectActivity(items, listShownWrites(account), otherUserId, account.userId).flatMap(
    (item) => (item.type === 'settlement' ? [item.settlement] : []),
  );
}

export function listShownVehicles(account: Account) {
  const vehicles = account.queryClient.getQueryData(getVehiclesQuery(account).queryKey);
  return projectVehicles(vehicles ?? [], listShownWrites(account));
}

export function listShownRoutes(account: Account) {
  const routes = account.queryClient.getQueryData(getRoutesQuery(account).queryKey);
  return projectRoutes(routes ?? [], listShownWrites(account));
}
