import { listParticipantIds } from '@pitsplit/shared';
import { compareNewestFirst, ERASED_PATH, takePage, type Cursor } from '@pitsplit/shared/server';
import type { Store, StoredTrip, TripVersion } from './store';

// Which trips, and which version of each, a user can read.

export function hasParticipant(version: TripVersion, userId: string): boolean {
  return listParticipantIds(version).includes(userId);
}

export function hasDeletedCreator(store: Store, { current }: StoredTrip): boolean {
  return store.users.get(current.creatorId)?.kind === 'deleted';
}

function findLastVersionWith({ current, revisions }: StoredTrip, userId: string) {
  if (hasParticipant(current, userId)) return current;
  const removal = revisions.findLast(({ before }) => hasParticipant(before, userId));
  return removal && { ...removal.before, status: 'removed' as const, changedAt: removal.createdAt };
}

/** The current version, or the last one that the viewer was on. */
export function findVisibleVersion(
  store: Store,
  trip: StoredTrip,
  viewerId: string,
): TripVersion | undefined {
  const version = findLastVersionWith(trip, viewerId);
  if (!version || !hasDeletedCreator(store, trip)) return version;
  const vehicleSnapshot = { ...version.vehicleSnapshot, nickname: '' };
  return { ...version, ...ERASED_PATH, vehicleSnapshot };
}

/** The viewer's trips of every status. With `otherUserId`, those that the two were ever both on. */
export function listVisibleVersions(
  store: Store,
  viewerId: string,
  otherUserId = viewerId,
): TripVersion[] {
  const hasBothUsers = (version: TripVersion) =>
    hasParticipant(version, viewerId) && hasParticipant(version, otherUserId);
  return [...store.trips.values()]
    .filter(({ current, revisions }) =>
      [current, ...revisions.map(({ before }) => before)].some(hasBothUsers),
    )
    .flatMap((trip) => findVisibleVersion(store, trip, viewerId) ?? []);
}

/** The trips that count towards the user's balances and totals. */
export function listActiveTrips(store: Store, userId: string, otherUserId = userId): TripVersion[] {
  return listVisibleVersions(store, userId).filter(
    (version) => version.status === 'active' && hasParticipant(version, otherUserId),
  );
}

/** The `tripAt`, in UTC, of the latest active trip with this vehicle or route. */
export function findLastUsedAt(
  store: Store,
  field: 'vehicleId' | 'routeId',
  id: string,
): string | null {
  const timesMs = [...store.trips.values()]
    .filter(({ current }) => current.status === 'active' && current[field] === id)
    .map(({ current }) => Date.parse(current.tripAt));
  return timesMs.length === 0 ? null : new Date(Math.max(...timesMs)).toISOString();
}

export function selectPage<Key extends Cursor>(
  keys: Key[],
  { cursor, limit }: { cursor?: Cursor; limit: number },
) {
  const candidates = keys.filter((key) => !cursor || compareNewestFirst(cursor, key) < 0);
  return takePage(candidates.sort(compareNewestFirst), limit);
}
