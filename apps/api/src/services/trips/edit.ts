import { isDeepStrictEqual } from 'node:util';
import { listParticipantIds } from '@pitsplit/shared';
import { assertEditable, buildVersion, presentTrip } from '@pitsplit/shared/server';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { tripRevisions, trips, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Trip, TripInput } from '../../schemas/trips';
import { runWrite, type Write, type Writer } from '../writes';
import { assertChangeAllowed, assertTripAllowed, loadTripContext } from './checks';
import { applyTripEffects } from './effects';
import { rememberTripChoices } from './remembered-choices';
import { markRemovedParticipants, saveParticipants } from './participants';
import { getVisibleTrip } from './read';
import { toTrip, type VisibleTrip } from './select';
import { updateSharedTrip } from './shared-trips';
import { toTripRow } from './version';

async function getCreatedTrip(db: Queryable, userId: string, id: string): Promise<VisibleTrip> {
  const trip = await getVisibleTrip(db, userId, id);
  const isCreator = trip.version.creatorId === userId;
  return requireFound(isCreator ? trip : undefined, 'trip created by the caller');
}

/** Runs `apply` on the stored trip, with its participants and `addedUserIds` locked. */
function runTripWrite<Result>(
  db: Database,
  writer: Writer,
  { tripId, addedUserIds }: { tripId: string; addedUserIds: string[] },
  apply: (write: Write, trip: VisibleTrip) => Promise<Result>,
): Promise<Result> {
  async function listUserIds(source: Queryable) {
    const { version } = await getCreatedTrip(source, writer.userId, tripId);
    return [...listParticipantIds(version), ...addedUserIds];
  }
  return runWrite(db, writer, listUserIds, async (write) =>
    apply(write, await getCreatedTrip(write.tx, writer.userId, tripId)),
  );
}

async function saveVersion(write: Write, version: TripVersion): Promise<void> {
  await write.tx.update(trips).set(toTripRow(version)).where(eq(trips.id, version.id));
  await saveParticipants(write, version);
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
  const creatorId = writer.userId;
  const { id: tripId, priceTypedAt } = input;
  const addedUserIds = listParticipantIds(input);

  return runTripWrite(db, writer, { tripId, addedUserIds }, async (write, trip) => {
    if (write.isReplay) return toTrip(trip);
    const before = trip.version;
    assertEditable(before, input);

    const { friendIds, vehicleId, routeId } = await loadTripContext(write, input);
    const now = new Date();
    const fields = { creatorId, vehicleId, routeId, changedAt: before.changedAt };
    let after: TripVersion = buildVersion(input, fields, now);
    assertTripAllowed(write, friendIds, after, before);
    assertChangeAllowed(write, friendIds, before, after);

    if (isDeepStrictEqual({ ...before, updatedAt: after.updatedAt }, after)) {
      // An edit that changes nothing still supersedes older ones, but it is not a revision.
      await saveVersion(write, after);
      await rememberTripChoices(write, { before, after, priceTypedAt });
    } else {
      after = { ...after, changedAt: now.toISOString() };
      await saveRevision(write, before, after, now);
      await updateSharedTrip(write, after);
      await applyTripEffects(write, { before, after, priceTypedAt });
    }
    return presentTrip(after, creatorId, write.lockedUsers, await write.getChangeSequence());
  });
}

export function deleteTrip(db: Database, writer: Writer, tripId: string): Promise<void> {
  return runTripWrite(db, writer, { tripId, addedUserIds: [] }, async (write, trip) => {
    const before = trip.version;
    if (write.isReplay || before.status === 'deleted') return write.markUnchanged();

    const now = new Date();
    const after: TripVersion = { ...before, status: 'deleted', changedAt: now.toISOString() };
    const { friendIds } = await loadTripContext(write, before);
    assertChangeAllowed(write, friendIds, before, after);

    await saveRevision(write, before, after, now);
    await applyTripEffects(write, { before, after });
  });
}
