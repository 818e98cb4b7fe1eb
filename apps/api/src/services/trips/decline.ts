import { hasDeclined, updateDeclinedUserIds } from '@pitsplit/shared';
import { assertDeclinable, presentTrip } from '@pitsplit/shared/server';
import type { Database, Queryable } from '../../db/client';
import type { TripVersion } from '../../db/schema';
import type { Trip } from '../../schemas/trips';
import { runWrite, type Write, type Writer } from '../writes';
import { assertGroupAccess, listLockedIds } from './checks';
import { applyTripEffects } from './effects';
import { getVisibleTrip } from './read';
import { toTrip } from './select';
import { saveVersion } from './version';

/**
 * Stores the writer's decline of `before`, or takes it back. It is not an edit: it leaves
 * `updatedAt`, so it never makes the creator's queued edit stale.
 */
export async function applyDecline(
  write: Write,
  before: TripVersion,
  isDeclined: boolean,
): Promise<TripVersion> {
  const declinedUserIds = updateDeclinedUserIds(before.declinedUserIds, write.userId, isDeclined);
  const after = { ...before, declinedUserIds };
  await saveVersion(write, after);
  await applyTripEffects(write, {
    action: isDeclined ? 'declined' : 'undeclined',
    before,
    after,
  });
  return after;
}

export function setTripDeclined(
  db: Database,
  writer: Writer,
  tripId: string,
  isDeclined: boolean,
): Promise<Trip> {
  const { userId } = writer;
  async function listUserIds(source: Queryable) {
    const { version } = await getVisibleTrip(source, userId, tripId);
    return [version.creatorId, ...(await listLockedIds(source, userId, version))];
  }

  return runWrite(db, writer, listUserIds, async (write) => {
    const trip = await getVisibleTrip(write.tx, userId, tripId);
    if (write.isReplay) return toTrip(trip);
    const before = trip.version;
    assertDeclinable(before, userId);
    if (hasDeclined(before, userId) === isDeclined) {
      write.markUnchanged();
      return toTrip(trip);
    }
    assertGroupAccess(trip);

    const after = await applyDecline(write, before, isDeclined);
    return presentTrip(after, userId, write.lockedUsers, await write.getChangeSequence());
  });
}
