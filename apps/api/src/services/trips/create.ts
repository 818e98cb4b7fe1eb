import { listParticipantIds } from '@pitsplit/shared';
import {
  buildVersion,
  getTripContent,
  isRepeatedCreate,
  presentTrip,
} from '@pitsplit/shared/server';
import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { trips } from '../../db/schema';
import type { Trip, TripInput } from '../../schemas/trips';
import { hashContent } from '../hash';
import { defineInsert } from '../queries/batch';
import { runWrite, type Writer } from '../writes';
import { assertTripAllowed, loadTripContext } from './checks';
import { applyTripEffects } from './effects';
import { saveParticipants } from './participants';
import { getTrip } from './read';
import { addSharedTrip } from './shared-trips';
import { toTripRow } from './version';

const insertTrips = defineInsert('insert_trips', getTableColumns(trips), (db, rows) =>
  db.insert(trips).values(rows),
);

export function createTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  const creatorId = writer.userId;
  const createHash = hashContent(creatorId, getTripContent(input));

  return runWrite(db, writer, listParticipantIds(input), async (write) => {
    const { existing, friendIds, vehicleId, routeId } = await loadTripContext(write, input);
    if (write.isReplay || isRepeatedCreate(existing ?? undefined, createHash)) {
      write.markUnchanged();
      return getTrip(write.tx, creatorId, input.id);
    }

    const fields = { creatorId, vehicleId, routeId, changedAt: null };
    const after = buildVersion(input, fields, new Date());
    assertTripAllowed(write, friendIds, after);

    await insertTrips(write.tx, [{ ...toTripRow(after), createHash }]);
    await saveParticipants(write, after);
    await addSharedTrip(write, after);
    await applyTripEffects(write, { before: undefined, after, priceTypedAt: input.priceTypedAt });
    return presentTrip(after, creatorId, write.lockedUsers, await write.getChangeSequence());
  });
}
