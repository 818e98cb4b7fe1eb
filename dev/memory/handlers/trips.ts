import {
  applyTripToPrices,
  applyTripToUsualTrip,
  listParticipantIds,
  validateTrip,
  type TripPriceChange,
} from '@pitsplit/shared';
import {
  ApiError,
  assertEditable,
  assertParticipantsAllowed,
  assertSameId,
  assertTripAtInRange,
  buildVersion,
  getTripContent,
  isRepeatedCreate,
  requireFound,
} from '@pitsplit/shared/server';
import type { Trip, TripPage } from '@/lib/api/generated';
import { createTripMatcher } from '@/lib/sync/projection/projectLists';
import { applyOnce, getCreateHash, notifyOtherUsers, type Context } from '../context';
import { listVisibleTrips } from '../history';
import { findOwnedRow, listOwnedValues } from '../ownedRows';
import { tripFilterSchema, tripInputSchema } from '../schemas';
import { awardBadges } from '../stats';
import type { StoredTrip, TripVersion } from '../store';

function parseTripInput({ body }: Context) {
  const { priceTypedAt, ...input } = tripInputSchema.parse(body);
  const problem = validateTrip(input);
  if (problem) throw new ApiError('validation_failed', problem);
  return { input, priceTypedAt };
}

function buildAllowedVersion(
  { store, user }: Context,
  input: ReturnType<typeof parseTripInput>['input'],
  previous?: TripVersion,
): TripVersion {
  const fields = {
    creatorId: user.id,
    vehicleId: findOwnedRow(store.vehicles, user.id, input.vehicleId) ? input.vehicleId : null,
    routeId: findOwnedRow(store.routes, user.id, input.routeId) ? input.routeId : null,
    changedAt: previous ? new Date().toISOString() : null,
  };
  const version = buildVersion(input, fields, new Date(), previous);
  assertTripAtInRange(version.tripAt, Date.now());
  assertParticipantsAllowed([...user.friendIds], version, previous);
  return version;
}

/** Updates what depends on a stored trip: remembered prices and routes, badges and sockets. */
function applyTripEffects(context: Context, change: TripPriceChange<TripVersion>): void {
  const { store, user } = context;
  const { before, after } = change;
  for (const vehicle of listOwnedValues(store.vehicles, user.id)) {
    vehicle.prices = applyTripToPrices(vehicle, change, Date.now());
  }
  for (const route of listOwnedValues(store.routes, user.id)) {
    route.usualTrip = applyTripToUsualTrip(route, after);
  }
  const userIds = [before ?? after, after].flatMap(listParticipantIds);
  for (const participant of store.users.values()) {
    if (userIds.includes(participant.id)) awardBadges(store, participant);
  }
  notifyOtherUsers(context, userIds);
}

function getCreatedTrip({ store, user, pathId }: Context): StoredTrip {
  const trip = store.trips.get(pathId);
  const isCreator = trip?.version.creatorId === user.id;
  return requireFound(isCreator ? trip : undefined, 'trip created by the caller');
}

export function getTrip(context: Context, tripId = context.pathId): Trip {
  return requireFound(
    listVisibleTrips(context).find(({ id }) => id === tripId),
    'trip',
  );
}

/** Every match as one page. */
export function listTrips(context: Context): TripPage {
  const { store, user, query } = context;
  const routes = listOwnedValues(store.routes, user.id);
  const isMatch = createTripMatcher(tripFilterSchema.parse(query), user.id, routes);
  return { trips: listVisibleTrips(context).filter(isMatch), nextCursor: null };
}

export function createTrip(context: Context): Trip {
  const { input, priceTypedAt } = parseTripInput(context);
  applyOnce(context, 'ledger', () => {
    const createHash = getCreateHash(context, getTripContent(input));
    if (isRepeatedCreate(context.store.trips.get(input.id), createHash)) return;
    const version = buildAllowedVersion(context, input);
    context.store.trips.set(input.id, { createHash, version });
    applyTripEffects(context, { before: undefined, after: version, priceTypedAt });
  });
  return getTrip(context, input.id);
}

export function updateTrip(context: Context): Trip {
  const { input, priceTypedAt } = parseTripInput(context);
  assertSameId({ id: context.pathId }, input);
  const trip = getCreatedTrip(context);
  applyOnce(context, 'ledger', () => {
    const before = trip.version;
    assertEditable(before, input);
    trip.version = buildAllowedVersion(context, input, before);
    applyTripEffects(context, { before, after: trip.version, priceTypedAt });
  });
  return getTrip(context);
}

export function deleteTrip(context: Context): void {
  const trip = getCreatedTrip(context);
  applyOnce(context, 'ledger', () => {
    const before = trip.version;
    if (before.status === 'deleted') return;
    trip.version = { ...before, status: 'deleted', changedAt: new Date().toISOString() };
    applyTripEffects(context, { before, after: trip.version });
  });
}
