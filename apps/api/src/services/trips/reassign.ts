import { reassignTrip, type ClaimantIds } from '@pitsplit/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { sharedTrips, tripParticipants, trips, type TripVersion } from '../../db/schema';
import { splitIntoIdBatches } from '../batches';
import { createJsonRelation } from '../queries/json-rows';
import { awardAllTimeBadges } from '../statistics/badges';
import type { Write } from '../writes';
import { listSignedVersions, updateAggregates } from './aggregates';
import { loadCountedCurrencies } from './currency';
import { saveParticipantBatch } from './participants';
import { loadCurrentVersions } from './select';
import { addSharedTripBatch } from './shared-trips';

/** Stores the columns of `trips` that `reassignTrip` can change. */
async function saveReassignedColumns(write: Write, versions: TripVersion[]): Promise<void> {
  const rows = versions.map(
    ({ id, vehicleOwnerId, payerIds, extraCosts, declinedUserIds, debts }) => ({
      id,
      vehicleOwnerId,
      payerIds,
      extraCosts,
      declinedUserIds,
      debts,
    }),
  );
  await write.tx
    .update(trips)
    .set({
      vehicleOwnerId: sql`reassigned.vehicle_owner_id`,
      payerIds: sql`reassigned.payer_ids`,
      extraCosts: sql`reassigned.extra_costs`,
      declinedUserIds: sql`reassigned.declined_user_ids`,
      debts: sql`reassigned.debts`,
      changeSequence: await write.getChangeSequence(),
    })
    .from(sql`${createJsonRelation(trips, rows)} as reassigned`)
    .where(eq(trips.id, sql`reassigned.id`));
}

async function reassignTripBatch(
  write: Write,
  tripIds: string[],
  guestId: string,
  claimantId: string,
): Promise<void> {
  const { tx } = write;
  const claimantIds: ClaimantIds = new Map([[guestId, claimantId]]);
  const changes = (await loadCurrentVersions(tx, tripIds))
    .map((before) => ({ before, after: reassignTrip(before, claimantIds) }))
    .filter(({ before, after }) => after !== before);
  const versions = changes.map(({ after }) => after);
  const changedIds = versions.map(({ id }) => id);

  await tx
    .delete(tripParticipants)
    .where(and(eq(tripParticipants.userId, guestId), inArray(tripParticipants.tripId, tripIds)));
  await saveReassignedColumns(write, versions);
  await saveParticipantBatch(write, versions);
  // The claimant's own rows hold a role, which the guest's may replace.
  await tx
    .delete(sharedTrips)
    .where(and(eq(sharedTrips.userId, claimantId), inArray(sharedTrips.tripId, changedIds)));
  await addSharedTripBatch(write, versions);
  await updateAggregates(
    write,
    changes.flatMap(({ before, after }) => listSignedVersions(before, after)),
    await loadCountedCurrencies(tx, versions),
  );
}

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
  const rows = await union(
    tx
      .select({ id: tripParticipants.tripId })
      .from(tripParticipants)
      .where(eq(tripParticipants.userId, guestId)),
    tx.select({ id: trips.id }).from(trips).where(eq(trips.vehicleOwnerId, guestId)),
  );
  for (const tripIds of splitIntoIdBatches(rows)) {
    await reassignTripBatch(write, tripIds, guestId, claimantId);
  }
  await awardAllTimeBadges(write, claimantId);
}
