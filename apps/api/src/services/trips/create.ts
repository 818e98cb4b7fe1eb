import { getTripContent, isRepeatedCreate, presentTrip } from '@pitsplit/shared/server';
import { getTableColumns } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { trips } from '../../db/schema';
import type { Trip, TripInput } from '../../schemas/trips';
import { hashContent } from '../hash';
import { defineInsert } from '../queries/batch';
import { runWrite, type Writer } from '../writes';
import { buildCheckedVersion, listLockedIds, loadTripContext } from './checks';
import { applyTripEffects } from './effects';
import { saveParticipants } from './participants';
import { getTrip } from './read';
import { rememberTripChoices } from './remembered-choices';
import { addSharedTrip } from './shared-trips';
import { toTripRow } from './version';

const insertTrips = defineInsert('insert_trips', getTableColumns(trips), (db, rows) =>
  db.insert(trips).values(rows),
);

export function createTrip(db: Database, writer: Writer, input: TripInput): Promise<Trip> {
  const creatorId = writer.userId;
  const createHash = hashContent(creatorId, getTripContent(input));
  const listUserIds = (source: Queryable) => listLockedIds(source, creatorId, input);

  return runWrite(db, writer, listUserIds, async (write) => {
    const context = await loadTripContext(write, input);
    if (write.isReplay || isRepeatedCreate(context.existing ?? undefined, createHash)) {
      write.markUnchanged();
      return getTrip(write.tx, creatorId, input.id);
    }

    const after = await buildCheckedVersion(write, context, input);
    const changeSequence = await write.getChangeSequence();
    await insertTrips(write.tx, [{ ...toTripRow(after, changeSequence), createHash }]);
    await saveParticipants(write, after);
    await addSharedTrip(write, after);
    await rememberTripChoices(write, {
      before: undefined,
      after,
      priceTypedAt: input.priceTypedAt,
    });
    await applyTripEffects(write, { action: 'created', before: undefined, after });
    return presentTrip(after, creatorId, write.lockedUsers, changeSequence);
  });
}
