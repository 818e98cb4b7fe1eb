import { formatCount } from '@/lib/formatCount';
import { shortenLocationLabel } from '@/lib/trips/describeTrip';
import { listRoutePoints } from './routeChanges';
import type { FormParticipant, TripFormValues } from './values';

/** The short names of the origin, the stops and the destination. */
export function listPointNames(values: TripFormValues): string[] {
  return listRoutePoints(values).map(
    ({ label }, index) => shortenLocationLabel(label) || (index === 0 ? 'Start' : 'Destination'),
  );
}

export function describeShareCount(shareCount: number): string {
  return shareCount === 0 ? 'Rides free' : formatCount(shareCount, 'share');
}

function describePartialRide({ isOneWay, partialRide }: FormParticipant, values: TripFormValues) {
  if (!partialRide) return isOneWay && values.isReturn ? 'One way' : null;
  if (partialRide.kind === 'distance')
    return partialRide.text ? `${partialRide.text}\u00a0${values.distanceUnit}` : 'Part of the way';
  const names = listPointNames(values);
  return `${names[partialRide.fromIndex]} → ${names[partialRide.toIndex]}`;
}

/** How a participant differs from one who rides the whole trip for one share. */
export function listPortionDetails(participant: FormParticipant, values: TripFormValues): string[] {
  const { shareCount } = participant;
  return [
    describePartialRide(participant, values),
    shareCount === 1 ? null : describeShareCount(shareCount),
  ].filter((detail) => detail !== null);
}
