import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import { getParticipantName } from '@/lib/trips/describeTrip';

interface TripStatusNoticeProps {
  trip: Trip;
  viewerId: string;
}

/** Explains why a deleted or removed trip is in no balance. Renders nothing for an active one. */
export function TripStatusNotice({ trip, viewerId }: TripStatusNoticeProps) {
  if (trip.status === 'active') return null;
  const creatorName = getParticipantName(trip, trip.creatorId, viewerId);
  const time = trip.changedAt ? `${formatDayAndTime(toLocalTime(trip.changedAt))}. ` : '';

  return (
    <Notice
      kind="warning"
      icon="flag-remove-outline"
      title={
        trip.status === 'deleted'
          ? `This lap was deleted by ${creatorName}`
          : `${creatorName} removed you from this lap`
      }
      message={`${time}These are the figures from before. They no longer count in your balances.`}
    />
  );
}
