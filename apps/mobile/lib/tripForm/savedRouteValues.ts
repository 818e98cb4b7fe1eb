import { sortByUserId } from '@pitsplit/shared';
import { EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { applyOptions, applyPath } from './applyStoredFields';
import type { TripFormContext } from './context';
import { selectGroup } from './groupChanges';
import { createEmptyValues, createGroupValues, findIncompleteStep } from './initialValues';
import { findEnteredPrice } from './priceChanges';
import { reconcileValues } from './reconcileValues';
import { addRemoval, type TripFormValues } from './values';
import { selectDefaultVehicle } from './vehicleChanges';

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

/** A new form for `route`, open at the first step that could not be restored. */
export function createRouteValues(route: StoredRoute, context: TripFormContext): TripFormValues {
  const values = applySavedRoute(createEmptyValues(context), route, context);
  if (!route.usualTrip) return values;
  return { ...values, step: findIncompleteStep(values, context) ?? 'route' };
}
