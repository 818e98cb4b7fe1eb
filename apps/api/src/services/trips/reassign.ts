import { reassignTrip } from '@pitsplit/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { tripParticipants, trips } from '../../db/schema';
import { splitIntoBatches } from '../batches';
import { awardBadges } from '../statistics/badges';
import type { Write } from '../writes';
import { updateAggregates } from './aggregates';
import { loadCurrentVersions } from './select';
import { updateSharedTrip } from './shared-trips';
import { saveVersion } from './version';

const TRIPS_PER_STATEMENT = 500;

/**
 * Gives the guest's trips to the claimant, with the counts, totals and badges that derive from
 * them. It moves no balance or net. Revisions and removed versions keep the guest's id.
 */
export async function reassignGuestTrips(
  write: Write,
  guestId: string,
  claimantId: string,
): Promise<void> {
  const { tx } = write;
  const isGuestRow = eq(tripParticipants.userId, guestId);
  const rows = await union(
    tx.select({ id: tripParticipants.tripId }).from(tripParticipants).where(isGuestRow),
    tx.select({ id: trips.id }).from(trips).where(eq(trips.vehicleOwnerId, guestId)),
  );
  const allTripIds = rows.map(({ id }) => id);

  for (const tripIds of splitIntoBatches(allTripIds, TRIPS_PER_STATEMENT)) {
    for (const before of await loadCurrentVersions(tx, tripIds)) {
      const after = reassignTrip(before, new Map([[guestId, claimantId]]));
      if (after === before) continue;
      await saveVersion(write, after);
      await updateSharedTrip(write, before, after);
      await updateAggregates(write, before, after);
      await awardBadges(write, [claimantId], after);
    }
    await tx
      .delete(tripParticipants)
      .where(and(isGuestRow, inArray(tripParticipants.tripId, tripIds)));
  }
}
