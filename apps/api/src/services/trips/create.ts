import { listParticipantIds } from '@pitsplit/shared';
import {
  buildVersion,
  getTripContent,
  isRepeatedCreate,
  presentTrip,
} from '@pitsplit/shared/server';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  defineStatement,
  runInTransaction,
  waitForPipeline,
  type Database,
  type Transaction,
} from '../../db/client';
import type { TripVersion } from '../../db/schema';
import type { Trip, TripInput } from '../../schemas/trips';
import { publishToFriends } from '../events/publish';
import { hashContent } from '../hash';
import { awardBadges } from '../statistics/badges';
import { beginWrite, type Writer } from '../writes';
import { addToAggregates } from './aggregates';
import { assertTripAllowed, loadTripContext } from './checks';
import { saveLastUsed } from './last-used';
import { saveParticipants } from './participants';
import { getTrip } from './read';
import { toTripRow } from './version';

const insertTripRow = defineStatement<[rowJson: string]>(
  'insert_trip',
  'insert into trips select * from json_populate_record(null::trips, $1)',
);

async function insertTrip(
  tx: Transaction,
  version: TripVersion,
  createHash: string,
): Promise<void> {
  const columns = Object.entries({ ...toTripRow(version), createHash }).map(([field, value]) => [
    toSnakeCase(field),
    value,
  ]);
  await insertTripRow(tx, JSON.stringify(Object.fromEntries(columns)));
}

export function createTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  const creatorId = writer.userId;
  const participantIds = listParticipantIds(input);
  const createHash = hashContent(creatorId, getTripContent(input));

  return runInTransaction(db, async (tx) => {
    const [, write, context] = await waitForPipeline([
      publishToFriends(tx, 'leaderboard.changed', participantIds),
      beginWrite(tx, writer, participantIds),
      loadTripContext(tx, creatorId, input),
    ]);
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

    await waitForPipeline([
      insertTrip(tx, version, createHash),
      saveParticipants(write, version),
      addToAggregates(write, version),
      saveLastUsed(tx, version),
      awardBadges(write),
    ]);
    return presentTrip(version, creatorId, write.lockedUsers);
  });
}
