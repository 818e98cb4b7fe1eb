import {
  buildVersion,
  getTripContent,
  isRepeatedCreate,
  listParticipantIds,
  presentTrip,
} from '@pitsplit/shared';
import { runInTransaction, type Database } from '../../db/client';
import { trips } from '../../db/schema';
import type { Trip, TripInput } from '../../schemas/trips';
import { publishToFriends } from '../events/publish';
import { hashContent } from '../hash';
import { awardBadges } from '../scoreboard/badges';
import { beginWrite, type Writer } from '../writes';
import { addToAggregates } from './aggregates';
import { assertTripAllowed, loadTripContext } from './checks';
import { saveLastUsed } from './last-used';
import { saveParticipants } from './participants';
import { getTrip } from './read';
import { toTripRow } from './version';

export function createTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  const creatorId = writer.userId;
  const participantIds = listParticipantIds(input);
  const createHash = hashContent(creatorId, getTripContent(input));

  return runInTransaction(db, async (tx) => {
    await publishToFriends(tx, 'leaderboard.changed', participantIds);
    const write = await beginWrite(tx, writer, participantIds);
    const context = await loadTripContext(write, input);
    if (write.isReplay || isRepeatedCreate(context.existing ?? undefined, createHash)) {
      return getTrip(tx, creatorId, input.id);
    }

    const { vehicleId, routeId } = context;
    const version = buildVersion(
      input,
      { creatorId, vehicleId, routeId, changedAt: null },
      new Date(),
    );
    assertTripAllowed(write, context, version);

    await tx.insert(trips).values({ ...toTripRow(version), createHash });
    await saveParticipants(write, version);
    await addToAggregates(write, version);
    await saveLastUsed(tx, version);
    await awardBadges(write);
    return presentTrip(version, creatorId, write.lockedUsers);
  });
}
