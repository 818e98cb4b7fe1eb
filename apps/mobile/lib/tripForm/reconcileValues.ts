import { findVehicle, type TripFormContext } from './context';
import { removeParticipant } from './participantChanges';
import { fillDistanceText, parseManualDistanceKm } from './routeChanges';
import { addRemoval, type TripFormValues } from './values';
import { selectVehicle } from './vehicleChanges';

function reconcileDistanceUnit(values: TripFormValues, { distanceUnit }: TripFormContext) {
  if (values.distanceUnit === distanceUnit) return values;
  const distanceKm = parseManualDistanceKm(values);
  const next = { ...values, distanceUnit, distanceText: '' };
  return distanceKm.ok ? fillDistanceText(next, distanceKm.value) : next;
}

/** An edit keeps its route's id, because the trip still counts as one on that route. */
function reconcileRoute(values: TripFormValues, { routes, previousTrip }: TripFormContext) {
  const isValid = values.routeId === null || routes.some(({ id }) => id === values.routeId);
  return isValid || previousTrip ? values : { ...values, routeId: null };
}

function reconcileVehicle(values: TripFormValues, context: TripFormContext) {
  if (values.vehicleId === null || values.keptSnapshot) return values;
  const vehicle = findVehicle(values, context);
  if (!vehicle) {
    return addRemoval({ ...values, vehicleId: null, priceText: '', priceUnit: null }, 'vehicle');
  }
  return vehicle.priceUnit === values.priceUnit ? values : selectVehicle(values, vehicle, context);
}

function reconcileParticipants(values: TripFormValues, { candidates }: TripFormContext) {
  return values.participants
    .filter(({ userId }) => !candidates.some((candidate) => candidate.userId === userId))
    .reduce(
      (next, { userId }) => addRemoval(removeParticipant(next, userId), 'participant'),
      values,
    );
}

/** Updates `values` for what changed in the account since they were entered. Returns the same object if nothing did. */
export function reconcileValues(values: TripFormValues, context: TripFormContext): TripFormValues {
  return [reconcileDistanceUnit, reconcileRoute, reconcileVehicle, reconcileParticipants].reduce(
    (next, reconcile) => reconcile(next, context),
    values,
  );
}
