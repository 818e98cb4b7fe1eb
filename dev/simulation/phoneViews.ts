// What the app's hooks give its screens, computed from the same cache and projections.
import type { LedgerEntry } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { sortNewestFirst } from '@/lib/sync/listItems';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import {
  createTripMatcher,
  projectActivity,
  projectGroupEntries,
  projectTripList,
} from '@/lib/sync/projection/projectLists';
import { trackWrites } from '@/lib/sync/projection/trackWrites';
import {
  getActivityQuery,
  getGroupEntriesQuery,
  getLedgerQuery,
  getRoutesQuery,
  getTripsQuery,
  getVehiclesQuery,
} from '@/lib/sync/queries';
import type { StoredGroup } from '@/lib/sync/records';
import { projectRoutes } from '@/lib/sync/resources/routes';
import { projectVehicles } from '@/lib/sync/resources/vehicles';
import { SNAPSHOT_TAG_PREFIX } from './apiLink';
import type { ShownBalances } from './balances';
import { GROUP_CURRENCY } from './referenceSplit';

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

export function listShownGroups(account: Account) {
  return getShownLedger(account).groups;
}

interface LedgerFigures {
  entries: LedgerEntry[];
  groups: StoredGroup[];
}

/** In the keys of `selectBalances`: the user's balances, their guests' and their groups' nets. */
export function toBalances({ entries, groups }: LedgerFigures, userId: string): ShownBalances {
  const listRows = (
    holderId: string,
    { user, balances }: Pick<LedgerEntry, 'user' | 'balances'>,
    sign = 1,
  ) =>
    balances.map(
      ({ currency, netCents }) => [`${holderId} ${user.id} ${currency}`, sign * netCents] as const,
    );
  const guestRows = entries
    .filter(({ isOwnGuest }) => isOwnGuest)
    .flatMap(({ user, balances, guestBalances }) => [
      ...listRows(user.id, { user: { ...user, id: userId }, balances }, -1),
      ...guestBalances.flatMap((row) => listRows(user.id, row)),
    ]);
  const groupRows = groups.flatMap(({ id, members }) =>
    members
      .filter(({ netCents }) => netCents !== 0)
      .map(({ user, netCents }) => [`${id} ${user.id} ${GROUP_CURRENCY}`, -netCents] as const),
  );
  const ownRows = entries.flatMap((entry) => listRows(userId, entry));
  return Object.fromEntries([...ownRows, ...guestRows, ...groupRows]);
}

export function listShownTrips(account: Account) {
  const data = account.queryClient.getQueryData(getTripsQuery(account).queryKey);
  const trips = data?.pages.flatMap((page) => page.trips) ?? [];
  return projectTripList(trips, listShownWrites(account), createTripMatcher({}, account.userId));
}

export function listShownSettlements(account: Account, { user, isOwnGuest }: LedgerEntry) {
  const data = account.queryClient.getQueryData(getActivityQuery(account, user.id).queryKey);
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  const scope = { viewerId: account.userId, userId: user.id, isOwnGuest };
  return projectActivity(items, listShownWrites(account), scope).flatMap((item) =>
    item.type === 'settlement' ? [item.settlement] : [],
  );
}

/** The timelines of all the user's groups, newest first. */
export function listShownGroupEntries(account: Account) {
  const writes = listShownWrites(account);
  const entries = listShownGroups(account).flatMap(({ id }) => {
    const data = account.queryClient.getQueryData(getGroupEntriesQuery(account, id).queryKey);
    return projectGroupEntries(data?.pages.flatMap((page) => page.items) ?? [], writes, id);
  });
  return sortNewestFirst(entries);
}

export function listShownVehicles(account: Account) {
  const vehicles = account.queryClient.getQueryData(getVehiclesQuery(account).queryKey);
  return projectVehicles(vehicles ?? [], listShownWrites(account));
}

export function listShownRoutes(account: Account) {
  const routes = account.queryClient.getQueryData(getRoutesQuery(account).queryKey);
  return projectRoutes(routes ?? [], listShownWrites(account));
}
