import { formatPlainAmount, formatPlainPrice, getPriceUnit } from '@pitsplit/shared';
import type { RouteLastTrip, SavedRoute, Trip } from '@/lib/api/generated';
import type { RoutePath } from '@/lib/trips/routePath';
import type { TripFormContext } from './context';
import { reconcileValues } from './reconcileValues';
import { fillDistanceText, hasCoordinates } from './routeChanges';
import {
  addRemoval,
  EMPTY_ENDPOINT,
  tripFormSchema,
  type Endpoint,
  type TripFormValues,
} from './values';

export function createEmptyValues({ userId, distanceUnit }: TripFormContext): TripFormValues {
  return {
    step: 'route',
    removals: [],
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
    priceUnit: null,
    receiptText: '',
    participants: [{ userId, isDriver: true, isOneWay: false }],
    payerIds: null,
    extraCosts: [],
    tripAt: null,
    shouldSaveRoute: false,
    routeName: '',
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
    ...values,
    origin: toEndpoint(path.originLabel, path.originLat, path.originLng),
    destination: toEndpoint(path.destLabel, path.destLat, path.destLng),
  };
  if (!hasCoordinates(next)) {
    return fillDistanceText({ ...next, road: null, isManualDistance: true }, distanceKm);
  }
  const road = { distanceKm, polyline: path.polyline };
  return { ...next, road, isManualDistance: false, distanceText: '', exactDistanceKm: null };
}

function applyOptions(values: TripFormValues, source: RouteLastTrip): TripFormValues {
  const { vehicleId, isReturn, currency, payerIds, fuelCostOverrideCents } = source;
  return {
    ...values,
    vehicleId,
    isReturn,
    currency,
    payerIds,
    receiptText:
      fuelCostOverrideCents === null ? '' : formatPlainAmount(fuelCostOverrideCents, currency),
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

/** Fills in a saved route with its last vehicle, participants and options, at the vehicle's last price. */
export function applySavedRoute(
  values: TripFormValues,
  route: SavedRoute,
  context: TripFormContext,
): TripFormValues {
  const next = {
    ...applyPath(values, route, route.distanceKm),
    routeId: route.id,
    shouldSaveRoute: false,
  };
  if (!route.lastTrip) return next;
  const restored: TripFormValues = {
    ...applyOptions(next, route.lastTrip),
    removals: [],
    keptSnapshot: null,
    priceText: '',
    priceUnit: null,
  };
  return reconcileValues(restored.vehicleId ? restored : addRemoval(restored, 'vehicle'), context);
}

/** A new form for `route`, open at the first step that could not be restored. */
export function createRouteValues(route: SavedRoute, context: TripFormContext): TripFormValues {
  const values = applySavedRoute(createEmptyValues(context), route, context);
  if (!route.lastTrip) return values;
  if (values.priceText === '') return { ...values, step: 'vehicle' };
  return values.removals.includes('participant') ? { ...values, step: 'participants' } : values;
}

export function createEditValues(trip: Trip, context: TripFormContext): TripFormValues {
  return {
    ...applyOptions(applyPath(createEmptyValues(context), trip, trip.oneWayKm), trip),
    routeId: trip.routeId,
    keptSnapshot: trip.vehicleSnapshot,
    priceText: formatPlainPrice(trip.price, trip.currency),
    priceUnit: getPriceUnit(trip.vehicleSnapshot.efficiencyUnit),
    tripAt: trip.tripAt,
  };
}

/** Compares what the user entered. The open step is not a change. */
export function hasChanges(values: TripFormValues, initialValues: TripFormValues): boolean {
  const serializeValues = (source: TripFormValues) =>
    JSON.stringify(tripFormSchema.parse({ ...source, step: 'route' }));
  return serializeValues(values) !== serializeValues(initialValues);
}
