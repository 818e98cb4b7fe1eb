import { isDeepStrictEqual } from 'node:util';
import { assertEditable, presentTrip } from '@pitsplit/shared/server';
import type { Database, Queryable } from '../../db/client';
import { tripRevisions, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Trip, TripInput } from '../../schemas/trips';
import { markGroupChanged } from '../groups/nets';
import { runWrite, type Write, type Writer } from '../writes';
import {
  assertChangeAllowed,
  assertGroupAccess,
  buildCheckedVersion,
  listLockedIds,
  loadTripContext,
} from './checks';
import { applyTripEffects } from './effects';
import { markRemovedParticipants } from './participants';
import { getVisibleTrip } from './read';
import { rememberTripChoices } from './remembered-choices';
import { toTrip, type VisibleTrip } from './select';
import { updateSharedTrip } from './shared-trips';
import { saveVersion } from './version';

async function getCreatedTrip(db: Queryable, userId: string, id: string): Promise<VisibleTrip> {
  const trip = await getVisibleTrip(db, userId, id);
  const isEditable = trip.version.creatorId === userId && trip.version.status !== 'removed';
  return requireFound(isEditable ? trip : undefined, 'trip created by the caller');
}

/** Runs `apply` on the stored trip, with its users and those of `input` locked. */
function runTripWrite<Result>(
  db: Database,
  writer: Writer,
  { tripId, input }: { tripId: string; input?: TripInput },
  apply: (write: Write, trip: VisibleTrip) => Promise<Result>,
): Promise<Result> {
  async function listUserIds(source: Queryable) {
    const { version } = await getCreatedTrip(source, writer.userId, tripId);
    const storedIds = await listLockedIds(source, writer.userId, version);
    return input
      ? [...storedIds, ...(await listLockedIds(source, writer.userId, input))]
      : storedIds;
  }
  return runWrite(db, writer, listUserIds, async (write) =>
    apply(write, await getCreatedTrip(write.tx, writer.userId, tripId)),
  );
}

async function saveRevision(
  write: Write,
  before: TripVersion,
  after: TripVersion,
  createdAt: Date,
): Promise<void> {
  await saveVersion(write, after);
  await markRemovedParticipants(write, before, after, createdAt);
  await write.tx.insert(tripRevisions).values({ tripId: after.id, before, after, createdAt });
}

export function updateTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  return runTripWrite(db, writer, { tripId: input.id, input }, async (write, trip) => {
    if (write.isReplay) return toTrip(trip);
    const before = trip.version;
    assertEditable(before, input);
    assertGroupAccess(trip);

    const context = await loadTripContext(write, input);
    let after = await buildCheckedVersion(write, context, input, before);
    await assertChangeAllowed(write, context, before, after);

    if (isDeepStrictEqual({ ...before, updatedAt: after.updatedAt }, after)) {
      // An edit that changes nothing still supersedes older ones, but it is not a revision.
      await saveVersion(write, after);
      if (after.groupId !== null) await markGroupChanged(write, after.groupId);
    } else {
      const now = new Date();
      after = { ...after, changedAt: now.toISOString() };
      await saveRevision(write, before, after, now);
      await updateSharedTrip(write, before, after);
      await applyTripEffects(write, { action: 'edited', before, after });
    }
    await rememberTripChoices(write, { before, after, priceTypedAt: input.priceTypedAt });
    return presentTrip(after, write.userId, write.lockedUsers, await write.getChangeSequence());
  });
}

export function deleteTrip(db: Database, writer: Writer, tripId: string): Promise<void> {
  return runTripWrite(db, writer, { tripId }, async (write, trip) => {
    const before = trip.version;
    if (write.isReplay || before.status === 'deleted') return write.markUnchanged();
    assertGroupAccess(trip);

    const now = new Date();
    const after: TripVersion = { ...before, status: 'deleted', changedAt: now.toISOString() };
    await assertChangeAllowed(write, await loadTripContext(write, before), before, after);

    await saveRevision(write, before, after, now);
    await rememberTripChoices(write, { before, after });
    await applyTripEffects(write, { action: 'deleted', before, after });
  });
}
