import { isSameName } from '@pitsplit/shared';
import { findSnapshot, type KnownUser, type TripFormContext } from './context';
import { removeParticipant } from './participantChanges';
import { fillPriceText } from './priceChanges';
import { fillDistanceText, parseManualDistanceKm } from './routeChanges';
import { addRemoval, type TripFormValues } from './values';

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
  const isValid = values.vehicleId === null || findSnapshot(values, context);
  return isValid ? values : addRemoval({ ...values, vehicleId: null }, 'vehicle');
}

/** A guest who was merged with another phone's guest of the same name stays on the trip. */
function reconcileGuests(values: TripFormValues, { candidates, knownUsers }: TripFormContext) {
  const isOnTrip = (id: string) => values.participants.some(({ userId }) => userId === id);
  const participants = values.participants.map((participant) => {
    const isParticipant = ({ userId }: KnownUser) => userId === participant.userId;
    const known = knownUsers.find(isParticipant);
    if (known?.kind !== 'guest' || candidates.some(isParticipant)) return participant;
    const guest = candidates.find(
      ({ kind, displayName }) => kind === 'guest' && isSameName(displayName, known.displayName),
    );
    return guest && !isOnTrip(guest.userId)
      ? { ...participant, userId: guest.userId }
      : participant;
  });
  const isUnchanged = participants.every((item, index) => item === values.participants[index]);
  return isUnchanged ? values : { ...values, participants };
}

function reconcileParticipants(values: TripFormValues, { candidates }: TripFormContext) {
  const userIds = values.participants
    .map(({ userId }) => userId)
    .filter((userId) => !candidates.some((candidate) => candidate.userId === userId));
  if (userIds.length === 0) return values;
  const removedUserIds = [...values.removedUserIds, ...userIds];
  return addRemoval(
    { ...userIds.reduce(removeParticipant, values), removedUserIds },
    'participant',
  );
}

const RECONCILERS = [
  reconcileDistanceUnit,
  reconcileRoute,
  reconcileVehicle,
  fillPriceText,
  reconcileGuests,
  reconcileParticipants,
];

/** Applies the changes to the account since `values` were entered. Returns `values` if none apply. */
export function reconcileValues(values: TripFormValues, context: TripFormContext): TripFormValues {
  return RECONCILERS.reduce((next, reconcile) => reconcile(next, context), values);
}
