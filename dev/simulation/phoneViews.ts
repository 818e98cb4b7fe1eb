// What the app's hooks give its screens, computed from the same cache and projections.
import type { LedgerEntry } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import { projectActivity, projectTripList } from '@/lib/sync/projection/projectLists';
import { trackWrites } from '@/lib/sync/projection/trackWrites';
import {
  getActivityQuery,
  getLedgerQuery,
  getRoutesQuery,
  getTripsQuery,
  getVehiclesQuery,
} from '@/lib/sync/queries';
import { projectRoutes } from '@/lib/sync/resources/routes';
import { projectVehicles } from '@/lib/sync/resources/vehicles';
import { SNAPSHOT_TAG_PREFIX } from './apiLink';
import type { Balances } from './model';

export function listShownWrites(account: Account) {
  return trackWrites(account.queue.store.getState().writes);
}

function getCachedLedger(account: Account) {
  const ledger = account.queryClient.getQueryData(getLedgerQuery(account).queryKey);
  if (!ledger) throw new Error(`No ledger is cached for user ${account.userId}`);
  return ledger;
}

/** The index of the model's snapshot that was taken with the cached ledger. */
export function getSnapshotIndex(account: Account): number {
  const { appliedWriteIds } = getCachedLedger(account);
  const tag = appliedWriteIds.find((id) => id.startsWith(SNAPSHOT_TAG_PREFIX));
  return Number(tag?.slice(SNAPSHOT_TAG_PREFIX.length));
}

export function getShownLedger(account: Account) {
  return projectLedger(getCachedLedger(account), listShownWrites(account), account.userId);
}

export function listShownEntries(account: Account) {
  return getShownLedger(account).entries;
}

export function toBalances(entries: LedgerEntry[]): Balances {
  return Object.fromEntries(
    entries.flatMap(({ user, balances }) =>
      balances.map(({ currency, netCents }) => [`${user.id} ${currency}`, netCents]),
    ),
  );
}

export function listShownTrips(account: Account) {
  const data = account.queryClient.getQueryData(getTripsQuery(account).queryKey);
  const trips = data?.pages.flatMap((page) => page.trips) ?? [];
  return projectTripList(trips, listShownWrites(account));
}

export function listShownSettlements(account: Account, otherUserId: string) {
  const data = account.queryClient.getQueryData(getActivityQuery(account, otherUserId).queryKey);
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return projectActivity(items, listShownWrites(account), otherUserId).flatMap((item) =>
    item.type === 'settlement' ? [item.settlement] : [],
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
