import { formatDistance } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getParticipantName } from '@/lib/trips/describeTrip';

export const DUPLICATE_TITLE = 'Already logged?';

export function describeDuplicate(
  trip: Trip,
  { viewerId, distanceUnit, getTripTitle }: LedgerFormat,
): string {
  const creatorName = getParticipantName(trip, trip.creatorId, viewerId);
  const details = [
    getTripTitle(trip),
    formatDistance(trip.totalKm, distanceUnit),
    formatDayAndTime(parseTripAt(trip.tripAt)),
  ];
  return `A lap much like this one was logged by ${creatorName}: ${details.join(' · ')}`;
}
