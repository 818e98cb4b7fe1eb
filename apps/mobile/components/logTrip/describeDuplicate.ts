import { formatDistance, type DistanceUnit } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { getParticipantName, getTripTitle } from '@/lib/trips/describeTrip';

export const DUPLICATE_TITLE = 'Already logged?';

export function describeDuplicate(
  trip: Trip,
  viewerId: string,
  distanceUnit: DistanceUnit,
): string {
  const creatorName = getParticipantName(trip, trip.creatorId, viewerId);
  const details = [
    getTripTitle(trip),
    formatDistance(trip.totalKm, distanceUnit),
    formatDayAndTime(parseTripAt(trip.tripAt)),
  ];
  return `A lap much like this one was logged by ${creatorName}: ${details.join(' · ')}`;
}
