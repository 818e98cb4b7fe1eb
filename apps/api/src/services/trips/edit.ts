import { isDeepStrictEqual } from 'node:util';
import { listParticipantIds } from '@pitsplit/shared';
import { assertEditable, buildVersion, presentTrip } from '@pitsplit/shared/server';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type Transaction } from '../../db/client';
import { tripRevisions, trips, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Trip, TripInput } from '../../schemas/trips';
import { publishToFriends } from '../events/publish';
import { awardBadges } from '../statistics/badges';
import { beginWrite, type Write, type Writer } from '../writes';
import { addToAggregates, subtractFromAggregates } from './aggregates';
import { assertTripAllowed, loadTripContext } from './checks';
import { saveLastUsed } from './last-used';
import { replaceParticipants } from './participants';
import { getVisibleTrip } from './read';
import { toTripRow } from './version';

/**
 * Locks the trip, then its current participants and `addedUserIds`. The trip's lock is advisory:
 * account deletion updates trip rows while it holds a user's lock, so a row lock could deadlock.
 */
async function beginTripChange(
  tx: Transaction,
  writer: Writer,
  tripId: string,
  addedUserIds: string[],
) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${tripId}, 0))`);
  const { version } = await getVisibleTrip(tx, writer.userId, tripId);
  const before = requireFound(
    version.creatorId === writer.userId ? version : undefined,
    'trip created by the caller',
  );
  const write = await beginWrite(tx, writer, [...listParticipantIds(before), ...addedUserIds]);
  return { write, before };
}

async function replaceVersion(
  write: Write,
  before: TripVersion,
  after: TripVersion,
  changedAt: Date,
): Promise<void> {
  const { tx } = write;
  await tx.update(trips).set(toTripRow(after)).where(eq(trips.id, after.id));
  await tx.insert(tripRevisions).values({ tripId: after.id, before, after, createdAt: changedAt });
  await replaceParticipants(write, before, after, changedAt);
  await subtractFromAggregates(write, before);
  if (after.status === 'active') {
    await addToAggregates(write, after);
    await saveLastUsed(tx, after);
  }
  await awardBadges(write);
  await publishToFriends(tx, 'leaderboard.changed', [...write.lockedUsers.keys()]);
}

export function updateTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  const creatorId = writer.userId;
  return runInTransaction(db, async (tx) => {
    const { write, before } = await beginTripChange(
      tx,
      writer,
      input.id,
      listParticipantIds(input),
    );
    if (write.isReplay) return presentTrip(before, creatorId, write.lockedUsers);
    assertEditable(before, input);

    const context = await loadTripContext(tx, creatorId, input);
    const { vehicleId, routeId } = context;
    const now = new Date();
    const edited = buildVersion(
      input,
      { creatorId, vehicleId, routeId, changedAt: before.changedAt },
      now,
    );
    assertTripAllowed(write, context, edited, before);

    // An edit that changes nothing still wins over older ones, but participants see no revision.
    if (isDeepStrictEqual({ ...before, updatedAt: edited.updatedAt }, edited)) {
      await tx.update(trips).set(toTripRow(edited)).where(eq(trips.id, edited.id));
      return presentTrip(edited, creatorId, write.lockedUsers);
    }
    const after = { ...edited, changedAt: now.toISOString() };
    await replaceVersion(write, before, after, now);
    return presentTrip(after, creatorId, write.lockedUsers);
  });
}

export function deleteTrip(db: Database, writer: Writer, tripId: string): Promise<void> {
  return runInTransaction(db, async (tx) => {
    const { write, before } = await beginTripChange(tx, writer, tripId, []);
    if (write.isReplay || before.status === 'deleted') return;
    const now = new Date();
    const after: TripVersion = { ...before, status: 'deleted', changedAt: now.toISOString() };
    await replaceVersion(write, before, after, now);
  });
}
