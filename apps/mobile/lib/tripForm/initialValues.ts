import {
  formatPlainAmount,
  formatPlainPrice,
  getPriceUnit,
  sortByUserId,
  type UsualTrip,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import type { RoutePath } from '@/lib/trips/routePath';
import { listDroppedParticipants, type TripFormContext } from './context';
import { findEnteredPrice } from './priceChanges';
import { reconcileValues } from './reconcileValues';
import { fillDistanceText, hasCoordinates } from './routeChanges';
import {
  addRemoval,
  clearRemoval,
  EMPTY_ENDPOINT,
  tripFormSchema,
  type Endpoint,
  type TripFormValues,
} from './values';

export function createEmptyValues({ userId, distanceUnit }: TripFormContext): TripFormValues {
  return {
    step: 'route',
    removals: [],
    removedUserIds: [],
    routeId: null,
    origin: EMPTY_ENDPOINT,
    destination: EMPTY_ENDPOINT,
    road: null,
    isManualDistance: false,
    distanceText: '',
    distanceUnit,
    exactDistanceKm: null,
    isReturn: false,
    vehicleId: null,
    keptSnapshot: null,
    currency: null,
    priceText: '',
    enteredPrices: [],
    receiptText: '',
    participants: [{ userId, isDriver: true, isOneWay: false }],
    payerIds: null,
    extraCosts: [],
    tripAt: null,
    shouldSaveRoute: false,
    routeName: '',
    shouldSetUsualTrip: false,
  };
}

/** True once the form holds something that the user would have to enter again. */
export function isFormStarted(values: TripFormValues): boolean {
  const { origin, destination, distanceText, vehicleId, participants } = values;
  return (
    Boolean(origin.label || destination.label || distanceText || vehicleId) ||
    participants.length > 1
  );
}

function toEndpoint(label: string, lat: number | null, lng: number | null): Endpoint {
  return { label, coordinates: lat === null || lng === null ? null : { lat, lng } };
}

function applyPath(values: TripFormValues, path: RoutePath, distanceKm: number): TripFormValues {
  const next = {
    ...clearRemoval(values, 'distance'),
    origin: toEndpoint(path.originLabel, path.originLat, path.originLng),
    destination: toEndpoint(path.destLabel, path.destLat, path.destLng),
  };
  if (!hasCoordinates(next)) {
    return fillDistanceText({ ...next, road: null, isManualDistance: true }, distanceKm);
  }
  const road = { distanceKm, polyline: path.polyline };
  return { ...next, road, isManualDistance: false, distanceText: '', exactDistanceKm: null };
}

function applyOptions(values: TripFormValues, source: UsualTrip): TripFormValues {
  const { vehicleId, isReturn, currency, payerIds } = source;
  return {
    ...values,
    vehicleId,
    isReturn,
    currency,
    payerIds,
    participants: source.participants.map(({ userId, isDriver, isOneWay }) => ({
      userId,
      isDriver,
      isOneWay,
    })),
    extraCosts: source.extraCosts.map(({ kind, amountCents, payerId }) => ({
      kind,
      amountText: formatPlainAmount(amountCents, currency),
      payerId,
    })),
  };
}

/** Fills in the endpoints and the distance of a saved route, and nothing else. */
export function applyRoutePath(values: TripFormValues, route: StoredRoute): TripFormValues {
  return {
    ...applyPath(values, route, route.distanceKm),
    routeId: route.id,
    shouldSaveRoute: false,
    shouldSetUsualTrip: false,
  };
}

function applyUsualTrip(
  values: TripFormValues,
  { usualTrip }: StoredRoute,
  context: TripFormContext,
): TripFormValues {
  if (!usualTrip) return values;
  const next: TripFormValues = {
    ...applyOptions(values, usualTrip),
    removals: [],
    removedUserIds: [],
    receiptText: '',
  };
  return reconcileValues(next.vehicleId ? next : addRemoval(next, 'vehicle'), context);
}

/** Fills in a saved route with its usual vehicle, participants and options. */
export function applySavedRoute(
  values: TripFormValues,
  route: StoredRoute,
  context: TripFormContext,
): TripFormValues {
  return applyUsualTrip(applyRoutePath(values, route), route, context);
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
    applyUsualTrip(values, route, context).priceText !== values.priceText;
  const prefilledForms = [
    createEmptyValues(context),
    ...context.routes.map((other) => createRouteValues(other, context)),
  ];
  return replacesPrice || !prefilledForms.map(serializeEntries).includes(serializeEntries(values));
}

/** A new form for `route`, open at the first step that could not be restored. */
export function createRouteValues(route: StoredRoute, context: TripFormContext): TripFormValues {
  const values = applySavedRoute(createEmptyValues(context), route, context);
  if (!route.usualTrip) return values;
  if (values.priceText === '') return { ...values, step: 'vehicle' };
  return values.removals.includes('participant') ? { ...values, step: 'participants' } : values;
}

export function createEditValues(trip: Trip, context: TripFormContext): TripFormValues {
  const { vehicleId, vehicleSnapshot, currency, fuelCostOverrideCents } = trip;
  const priceText = formatPlainPrice(trip.price, currency);
  const priceUnit = getPriceUnit(vehicleSnapshot.efficiencyUnit);
  return {
    ...applyOptions(applyPath(createEmptyValues(context), trip, trip.oneWayKm), trip),
    // Review shows what the loss of a participant does to the shares.
    step: listDroppedParticipants(context).length > 0 ? 'review' : 'route',
    routeId: trip.routeId,
    keptSnapshot: vehicleSnapshot,
    priceText,
    enteredPrices: [{ vehicleId, currency, priceUnit, text: priceText, typedAt: null }],
    receiptText:
      fuelCostOverrideCents === null ? '' : formatPlainAmount(fuelCostOverrideCents, currency),
    tripAt: trip.tripAt,
  };
}

/** Compares the fields that affect the trip. */
export function hasChanges(values: TripFormValues, initialValues: TripFormValues): boolean {
  const ignoredFields = { step: 'route', enteredPrices: [], shouldSetUsualTrip: false };
  const serializeValues = (source: TripFormValues) =>
    JSON.stringify(tripFormSchema.parse({ ...source, ...ignoredFields }));
  return serializeValues(values) !== serializeValues(initialValues);
}
