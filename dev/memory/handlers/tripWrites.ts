import { isDeepStrictEqual } from 'node:util';
import { validateTrip, getPriceUnit, listParticipantIds } from '@pitsplit/shared';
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
  toRouteLastTrip,
} from '@pitsplit/shared/server';
import type { Trip } from '@/lib/api/generated';
import { applyOnce, getCreateHash, type Context } from '../context';
import { findLastUsedAt } from '../history';
import { findOwnedRow } from '../ownedRows';
import { tripInputSchema } from '../schemas';
import { awardBadges } from '../stats';
import type { Store, StoredTrip, TripVersion } from '../store';
import { getTrip } from './tripReads';

function parseTripInput({ body }: Context) {
  const input = tripInputSchema.parse(body);
  const problem = validateTrip(input);
  if (problem) throw new ApiError('validation_failed', problem);
  return input;
}

function buildAllowedVersion(
  { store, user }: Context,
  input: ReturnType<typeof parseTripInput>,
  previous?: TripVersion,
): TripVersion {
  const fields = {
    creatorId: user.id,
    vehicleId: findOwnedRow(store.vehicles, user.id, input.vehicleId) ? input.vehicleId : null,
    routeId: findOwnedRow(store.routes, user.id, input.routeId) ? input.routeId : null,
    changedAt: previous?.changedAt ?? null,
  };
  const version = buildVersion(input, fields, new Date());
  assertTripAtInRange(version.tripAt, Date.now());
  assertParticipantsAllowed([...user.friendIds], version, previous);
  return version;
}

/** Stores the trip's price on its vehicle and its options on its route, unless they have a later trip. */
function saveLastUsed(store: Store, version: TripVersion): void {
  const tripInstant = new Date(version.tripAt).toISOString();
  const vehicle = findOwnedRow(store.vehicles, version.creatorId, version.vehicleId)?.value;
  const route = findOwnedRow(store.routes, version.creatorId, version.routeId)?.value;
  if (
    vehicle &&
    findLastUsedAt(store, 'vehicleId', vehicle.id) === tripInstant &&
    getPriceUnit(vehicle.efficiencyUnit) === getPriceUnit(version.vehicleSnapshot.efficiencyUnit)
  ) {
    vehicle.lastPrice = version.price;
    vehicle.lastPriceCurrency = version.currency;
  }
  if (route && findLastUsedAt(store, 'routeId', route.id) === tripInstant) {
    route.lastTrip = toRouteLastTrip(version);
  }
}

function applyTripEffects({ store, events }: Context, after: TripVersion, before = after): void {
  if (after.status === 'active') saveLastUsed(store, after);
  const userIds = [before, after].flatMap(listParticipantIds);
  const users = [...store.users.values()].filter(({ id }) => userIds.includes(id));
  for (const user of users) awardBadges(store, user);

  const friendIds = users.flatMap((user) => [...user.friendIds]);
  events.publish('ledger.changed', userIds);
  events.publish(
    'leaderboard.changed',
    friendIds.filter((id) => !userIds.includes(id)),
  );
}

function getCreatedTrip({ store, user, pathId }: Context): StoredTrip {
  const trip = store.trips.get(pathId);
  const isCreator = trip?.current.creatorId === user.id;
  return requireFound(isCreator ? trip : undefined, 'trip created by the caller');
}

function addRevision(context: Context, trip: StoredTrip, version: TripVersion): void {
  const before = trip.current;
  const createdAt = new Date().toISOString();
  trip.current = { ...version, changedAt: createdAt };
  trip.revisions.push({ before, after: trip.current, createdAt });
  applyTripEffects(context, trip.current, before);
}

export function createTrip(context: Context): Trip {
  const input = parseTripInput(context);
  applyOnce(context, () => {
    const createHash = getCreateHash(context, getTripContent(input));
    if (isRepeatedCreate(context.store.trips.get(input.id), createHash)) return;
    const current = buildAllowedVersion(context, input);
    context.store.trips.set(input.id, { createHash, current, revisions: [] });
    applyTripEffects(context, current);
  });
  return getTrip(context, input.id);
}

export function updateTrip(context: Context): Trip {
  const input = parseTripInput(context);
  assertSameId({ id: context.pathId }, input);
  const trip = getCreatedTrip(context);
  applyOnce(context, () => {
    assertEditable(trip.current, input);
    const edited = buildAllowedVersion(context, input, trip.current);
    const isUnchanged = isDeepStrictEqual({ ...trip.current, updatedAt: edited.updatedAt }, edited);
    if (isUnchanged) trip.current = edited;
    else addRevision(context, trip, edited);
  });
  return getTrip(context);
}

export function deleteTrip(context: Context): void {
  const trip = getCreatedTrip(context);
  applyOnce(context, () => {
    if (trip.current.status === 'deleted') return;
    addRevision(context, trip, { ...trip.current, status: 'deleted' });
  });
}
