import { getTripFigures, type TripAmounts } from '@pitsplit/shared';
import { TRIP_CHANGE_COUNT } from '@pitsplit/shared/server';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Database } from '../db/client';
import { tripParticipants, tripRevisions, trips } from '../db/schema';
import type { ChangedTrip, TripEdit } from '../schemas/trip-revisions';
import type { Trip } from '../schemas/trips';
import { loadVisibleTrips, toTrip } from './trips/select';

/** The maximum length of a changed trip's `edits`. */
const EDIT_COUNT = 10;

type EditRow = TripAmounts & { tripId: string; createdAt: Date };

const selectChangedTripIds = defineQuery((db) =>
  db
    .select({ tripId: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.userId, sql.placeholder('viewerId')),
        isNotNull(tripParticipants.changedAt),
      ),
    )
    .orderBy(desc(tripParticipants.changedAt))
    .limit(TRIP_CHANGE_COUNT)
    .prepare('select_trip_ids_changed_by_others'),
);

/** The amounts before each of the latest `EDIT_COUNT` edits of each trip, newest first. */
const selectEdits = defineQuery((db) => {
  const { before, createdAt, sequence, tripId } = tripRevisions;
  const edits = db
    .select({ before, createdAt, sequence })
    .from(tripRevisions)
    .where(eq(tripId, trips.id))
    .orderBy(desc(sequence))
    .limit(EDIT_COUNT)
    .as('edits');
  return db
    .select({
      tripId: trips.id,
      createdAt: edits.createdAt,
      currency: sql<TripAmounts['currency']>`${edits.before} ->> 'currency'`,
      participants: sql<TripAmounts['participants']>`${edits.before} -> 'participants'`,
    })
    .from(trips)
    .crossJoinLateral(edits)
    .where(eq(trips.id, sql`any(${sql.placeholder('tripIds')})`))
    .orderBy(desc(edits.sequence))
    .prepare('select_latest_edits');
});

/** Ends with the edit that added the viewer, and omits any that committed after `trip` was read. */
function listViewerEdits(trip: Trip, rows: EditRow[], viewerId: string): TripEdit[] {
  const edits = rows
    .filter(({ tripId }) => tripId === trip.id)
    .map((row) => ({
      changedAt: row.createdAt.toISOString(),
      before: getTripFigures(row, viewerId),
    }))
    .filter(({ changedAt }) => trip.changedAt !== null && changedAt <= trip.changedAt);
  const additionIndex = edits.findIndex(({ before }) => before === null);
  return additionIndex === -1 ? edits : edits.slice(0, additionIndex + 1);
}

/** The trips that someone else most recently changed, with the viewer's figures before each edit. */
export async function listChangedTrips(db: Database, viewerId: string): Promise<ChangedTrip[]> {
  const idRows = await selectChangedTripIds(db).execute({ viewerId });
  if (idRows.length === 0) return [];
  const tripIds = idRows.map(({ tripId }) => tripId);
  const changedTrips = (await loadVisibleTrips(db, viewerId, tripIds)).map(toTrip);
  const activeTripIds = changedTrips
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  const editRows = await selectEdits(db).execute({ tripIds: activeTripIds });
  return changedTrips.map((trip) => ({
    ...trip,
    edits: listViewerEdits(trip, editRows, viewerId),
  }));
}
