import {
  findRiddenSpan,
  formatPlainAmount,
  type ParticipantRole,
  type UsualTrip,
} from '@pitsplit/shared';
import type { RoutePath } from '@/lib/trips/routePath';
import { mapSpans } from './partialRides';
import { fillDistanceText, formatDistanceText, hasCoordinates } from './routeChanges';
import { clearRemoval, type Endpoint, type FormParticipant, type TripFormValues } from './values';

// These turn the fields that a trip and a saved route share into the form's values.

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
