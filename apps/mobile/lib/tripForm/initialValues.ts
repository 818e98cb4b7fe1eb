import {
  findRiddenSpan,
  formatPlainAmount,
  sortByUserId,
  type ParticipantRole,
  type UsualTrip,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { createConversionValues, EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import type { RoutePath } from '@/lib/trips/routePath';
import { findGroup, findSnapshot, isFuelByReceipts, type TripFormContext } from './context';
import { selectGroup } from './groupChanges';
import { mapSpans } from './partialRides';
import { createParticipant } from './participantChanges';
import { findEnteredPrice, markPriceTyped } from './priceChanges';
import { reconcileValues } from './reconcileValues';
import { fillDistanceText, formatDistanceText, hasCoordinates } from './routeChanges';
import {
  addRemoval,
  clearRemoval,
  EMPTY_ENDPOINT,
  tripFormSchema,
  type Endpoint,
  type FormParticipant,
  type TripFormValues,
} from './values';
import { selectDefaultVehicle, selectLoggedVehicle } from './vehicleChanges';

export function createEmptyValues({ userId, distanceUnit }: TripFormContext): TripFormValues {
  return {
    step: 'route',
    returnsToReview: false,
    removals: [],
    removedUserIds: [],
    groupId: null,
    awaitsUsualParticipants: false,
    routeId: null,
    origin: EMPTY_ENDPOINT,
    destination: EMPTY_ENDPOINT,
    stops: [],
    road: null,
    isManualDistance: false,
    distanceText: '',
    distanceUnit,
    exactDistanceKm: null,
    isReturn: false,
    vehicleId: null,
    keptSnapshot: null,
    vehicleOwnerId: null,
    currency: null,
    priceText: '',
    enteredPrices: [],
    receiptText: '',
    conversion: EMPTY_CONVERSION,
    participants: [createParticipant(userId, true)],
    guestName: '',
    payerIds: null,
    extraCosts: [],
    tripAt: null,
    note: '',
    shouldSaveRoute: false,
    routeName: '',
    shouldSetUsualTrip: false,
  };
}

/** True once the form holds something that the user would have to enter again. */
export function isFormStarted(values: TripFormValues): boolean {
  const { origin, stops, destination, distanceText, vehicleId, participants } = values;
  if (destination.label || distanceText || stops.length > 0) return true;
  // A group fills in the start, the vehicle and the participants by itself.
  return values.groupId === null && Boolean(origin.label || vehicleId || participants.length > 1);
}

export function toEndpoint(label: string, lat: number | null, lng: number | null): Endpoint {
  return { label, coordinates: lat === null || lng === null ? null : { lat, lng } };
}

export function applyPath(
  values: TripFormValues,
  path: RoutePath,
  distanceKm: number,
): TripFormValues {
  const { polyline, legDistancesKm } = path;
  const next = {
    ...clearRemoval(
      mapSpans(values, () => null),
      'distance',
    ),
    origin: toEndpoint(path.originLabel, path.originLat, path.originLng),
    stops: path.stops.map(({ label, lat, lng }) => toEndpoint(label, lat, lng)),
    destination: toEndpoint(path.destLabel, path.destLat, path.destLng),
  };
  if (!hasCoordinates(next)) {
    return fillDistanceText({ ...next, road: null, isManualDistance: true }, distanceKm);
  }
  const road = { distanceKm, polyline, legDistancesKm };
  return { ...next, road, isManualDistance: false, distanceText: '', exactDistanceKm: null };
}

/** A ridden distance reopens between two of the form's points if it equals their distance. */
function toFormParticipant(
  { userId, isDriver, isOneWay, riddenKm, shareCount }: ParticipantRole,
  { road, isReturn, distanceUnit }: TripFormValues,
): FormParticipant {
  const participant = { userId, isDriver, isOneWay, shareCount };
  if (riddenKm === null) return { ...participant, partialRide: null };
  const span = road?.legDistancesKm && findRiddenSpan(road.legDistancesKm, isReturn, riddenKm);
  if (span) return { ...participant, partialRide: { kind: 'span', ...span } };
  const text = formatDistanceText(riddenKm, distanceUnit);
  return { ...participant, partialRide: { kind: 'distance', text, exactKm: riddenKm } };
}

/** Fills in the group, the participants and the options of `source`, after its path. */
export function applyOptions(values: TripFormValues, source: UsualTrip): TripFormValues {
  const { groupId, isReturn, currency, payerIds } = source;
  const next = { ...values, groupId, awaitsUsualParticipants: false, isReturn, currency, payerIds };
  return {
    ...next,
    participants: source.participants.map((participant) => toFormParticipant(participant, next)),
    extraCosts: source.extraCosts.map(({ kind, amountCents, payerId }) => ({
      kind,
      amountText: formatPlainAmount(amountCents, currency),
      payerId,
    })),
  };
}

/** Fills in the points and the distance of a saved route, and nothing else. */
export function applyRoutePath(values: TripFormValues, route: StoredRoute): TripFormValues {
  return {
    ...applyPath(values, route, route.distanceKm),
    routeId: route.id,
    shouldSaveRoute: false,
    shouldSetUsualTrip: false,
  };
}

/** Fills in a saved route with its usual group, vehicle, participants and options. */
export function applySavedRoute(
  values: TripFormValues,
  route: StoredRoute,
  context: TripFormContext,
): TripFormValues {
  const { usualTrip } = route;
  if (!usualTrip) return applyRoutePath(values, route);
  const usual: TripFormValues = {
    ...applyOptions(applyRoutePath(values, route), usualTrip),
    vehicleId: usualTrip.vehicleId,
    keptSnapshot: null,
    vehicleOwnerId: null,
    removals: [],
    removedUserIds: [],
    receiptText: '',
    conversion: EMPTY_CONVERSION,
  };
  // A route stores no vehicle of another member, so it takes the one that its driver last drove.
  const next = usual.groupId ? selectDefaultVehicle(usual, context) : usual;
  const hasLostVehicle = usual.groupId === null && usual.vehicleId === null;
  // A route without a group is logged in the group that the user has chosen.
  const groupId = usual.groupId ?? values.groupId;
  return reconcileValues(
    selectGroup(hasLostVehicle ? addRemoval(next, 'vehicle') : next, groupId, context),
    context,
  );
}

function serializeEntries({ participants, payerIds, extraCosts, receiptText }: TripFormValues) {
  return JSON.stringify([sortByUserId(participants), payerIds, extraCosts, receiptText]);
}

/** True if `applySavedRoute` would replace something that the user entered, and no route filled in. */
export function wouldReplaceEntries(
  values: TripFormValues,
  route: StoredRoute,
  context: TripFormContext,
): boolean {
  if (!route.usualTrip) return false;
  const replacesPrice =
    findEnteredPrice(values, context) !== undefined &&
    applySavedRoute(values, route, context).priceText !== values.priceText;
  const prefilledForms = [
    createEmptyValues(context),
    createGroupValues(values.groupId, context),
    ...context.routes.map((other) => createRouteValues(other, context)),
  ];
  return replacesPrice || !prefilledForms.map(serializeEntries).includes(serializeEntries(values));
}

/** The first step of a pre-filled form that could not be restored. */
export function findIncompleteStep(values: TripFormValues, context: TripFormContext) {
  const needsPrice = values.priceText === '' && !isFuelByReceipts(values, context);
  if (needsPrice || !findSnapshot(values, context)) return 'vehicle';
  return values.removals.includes('participant') ? 'participants' : undefined;
}

/** A new form for `route`, open at the first step that could not be restored. */
export function createRouteValues(route: StoredRoute, context: TripFormContext): TripFormValues {
  const values = applySavedRoute(createEmptyValues(context), route, context);
  if (!route.usualTrip) return values;
  return { ...values, step: findIncompleteStep(values, context) ?? 'route' };
}

/** A new form in `groupId`, with its usual participants. */
export function createGroupValues(groupId: string | null, context: TripFormContext) {
  return reconcileValues(selectGroup(createEmptyValues(context), groupId, context), context);
}

export function createEditValues(trip: Trip, context: TripFormContext): TripFormValues {
  const { currency, fuelCostOverrideCents } = trip;
  const values = applyOptions(applyPath(createEmptyValues(context), trip, trip.oneWayKm), trip);
  const logged = selectLoggedVehicle(values, trip, context);
  const isReceiptOnly = trip.price === null && fuelCostOverrideCents !== null;
  const groupCurrency = findGroup(trip, context)?.currency ?? currency;
  return {
    ...(isReceiptOnly ? markPriceTyped({ ...logged, priceText: '' }, context, null) : logged),
    conversion: createConversionValues(
      { totalCents: trip.totalCost, convertedTotalCents: trip.convertedTotalCents },
      { currency, groupCurrency },
    ),
    step: 'review',
    returnsToReview: true,
    routeId: trip.routeId,
    receiptText:
      fuelCostOverrideCents === null ? '' : formatPlainAmount(fuelCostOverrideCents, currency),
    tripAt: trip.tripAt,
    note: trip.note ?? '',
  };
}

/** Compares the fields that affect the trip. */
export function hasChanges(values: TripFormValues, initialValues: TripFormValues): boolean {
  const ignoredFields = { step: 'route', enteredPrices: [], shouldSetUsualTrip: false };
  const serializeValues = (source: TripFormValues) =>
    JSON.stringify(tripFormSchema.parse({ ...source, ...ignoredFields }));
  return serializeValues(values) !== serializeValues(initialValues);
}
