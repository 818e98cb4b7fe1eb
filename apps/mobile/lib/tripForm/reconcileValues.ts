import { isSameName, parseDistanceKm } from '@pitsplit/shared';
import { listCandidates } from './candidates';
import { findGroup, findSnapshot, type FormUser, type TripFormContext } from './context';
import { fillUsualParticipants, removeExcludedParticipants, selectGroup } from './groupChanges';
import { hasParticipant, replaceParticipant } from './participantChanges';
import { fillPriceText } from './priceChanges';
import { fillDistanceText, formatDistanceText, parseManualDistanceKm } from './routeChanges';
import { addRemoval, type TripFormValues } from './values';

function reconcileDistanceUnit(values: TripFormValues, { distanceUnit }: TripFormContext) {
  if (values.distanceUnit === distanceUnit) return values;
  const participants = values.participants.map((participant) => {
    const { partialRide } = participant;
    if (partialRide?.kind !== 'distance') return participant;
    const typedKm = parseDistanceKm(partialRide.text, values.distanceUnit);
    const exactKm = partialRide.exactKm ?? (typedKm.ok ? typedKm.value : null);
    const text = exactKm === null ? '' : formatDistanceText(exactKm, distanceUnit);
    return { ...participant, partialRide: { ...partialRide, text, exactKm } };
  });
  const distanceKm = parseManualDistanceKm(values);
  const next = { ...values, participants, distanceUnit, distanceText: '' };
  return distanceKm.ok ? fillDistanceText(next, distanceKm.value) : next;
}

function reconcileGroup(values: TripFormValues, context: TripFormContext) {
  const isValid = values.groupId === null || findGroup(values, context);
  return isValid ? values : addRemoval(selectGroup(values, null, context), 'group');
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
function reconcileGuests(values: TripFormValues, context: TripFormContext) {
  const candidates = listCandidates(values, context);
  return values.participants.reduce((next, participant) => {
    const isParticipant = ({ userId }: FormUser) => userId === participant.userId;
    const known = context.knownUsers.find(isParticipant);
    if (known?.kind !== 'guest' || candidates.some(isParticipant)) return next;
    const guest = candidates.find(
      ({ kind, displayName }) => kind === 'guest' && isSameName(displayName, known.displayName),
    );
    return guest && !hasParticipant(next, guest.userId)
      ? replaceParticipant(next, participant.userId, guest.userId)
      : next;
  }, values);
}

const RECONCILERS = [
  reconcileDistanceUnit,
  reconcileGroup,
  fillUsualParticipants,
  reconcileRoute,
  reconcileVehicle,
  fillPriceText,
  reconcileGuests,
  removeExcludedParticipants,
];

/** Applies the changes to the account since `values` were entered. Returns `values` if none apply. */
export function reconcileValues(values: TripFormValues, context: TripFormContext): TripFormValues {
  return RECONCILERS.reduce((next, reconcile) => reconcile(next, context), values);
}
