import { normalizeSearchText } from '@pitsplit/shared';
import { presentTrip, requireFound, TRIP_CHANGE_COUNT } from '@pitsplit/shared/server';
import type { Trip, TripList, TripPage, TripRevisionList } from '@/lib/api/generated';
import type { Context } from '../context';
import {
  findVisibleVersion,
  hasDeletedCreator,
  hasParticipant,
  listVisibleVersions,
  selectPage,
} from '../history';
import { tripQuerySchema } from '../schemas';
import type { TripVersion } from '../store';

function presentVersion({ store, user }: Context, version: TripVersion): Trip {
  return presentTrip(version, user.id, store.users);
}

/** The caller's trips, each with its sort key. `otherUserId` narrows them to one pair's. */
export function listTripKeys(context: Context, otherUserId?: string) {
  return listVisibleVersions(context.store, context.user.id, otherUserId).map((version) => ({
    instant: new Date(version.tripAt),
    id: version.id,
    trip: presentVersion(context, version),
  }));
}

export function getTrip(context: Context, tripId = context.pathId): Trip {
  const { store, user } = context;
  const trip = requireFound(store.trips.get(tripId), 'trip');
  return presentVersion(context, requireFound(findVisibleVersion(store, trip, user.id), 'trip'));
}

export function listTrips(context: Context): TripPage {
  const { userId, role, q, from, to, ...pageQuery } = tripQuerySchema.parse(context.query);
  const getRole = ({ participants }: Trip) =>
    participants.find(({ userId }) => userId === context.user.id)?.isDriver ? 'driver' : 'rider';
  const matchesSearch = (label: string) =>
    normalizeSearchText(label).includes(normalizeSearchText(q));

  const matches = listTripKeys(context, userId)
    .filter(({ instant }) => (!from || instant >= from) && (!to || instant <= to))
    .filter(({ trip }) => !role || getRole(trip) === role)
    .filter(({ trip }) => [trip.originLabel, trip.destLabel].some(matchesSearch));
  const { keys, nextCursor } = selectPage(matches, pageQuery);
  return { trips: keys.map(({ trip }) => trip), nextCursor };
}

export function listTripChanges(context: Context): TripList {
  const changes = listTripKeys(context).flatMap(({ id, trip }) =>
    trip.changedAt && trip.creatorId !== context.user.id
      ? [{ instant: new Date(trip.changedAt), id, trip }]
      : [],
  );
  return { trips: selectPage(changes, { limit: TRIP_CHANGE_COUNT }).keys.map(({ trip }) => trip) };
}

/** A revision shows two versions, so the caller must have been on both. */
export function listTripRevisions(context: Context): TripRevisionList {
  const { store, user } = context;
  const trip = requireFound(store.trips.get(getTrip(context).id), 'trip');
  if (hasDeletedCreator(store, trip)) return { revisions: [] };
  return {
    revisions: trip.revisions
      .filter(({ before, after }) =>
        [before, after].every((version) => hasParticipant(version, user.id)),
      )
      .reverse()
      .map(({ before, after, createdAt }) => ({
        kind: after.status === 'deleted' ? 'deleted' : 'edited',
        createdAt,
        before: presentVersion(context, before),
        after: presentVersion(context, after),
      })),
  };
}
