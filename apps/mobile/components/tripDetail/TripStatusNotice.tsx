import dayjs from 'dayjs';
import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime } from '@/lib/dates';
import { getParticipantName } from '@/lib/trips/describeTrip';

interface TripStatusNoticeProps {
  trip: Trip;
  viewerId: string;
}

/** Says why a deleted or removed trip counts for nothing. Renders nothing for an active one. */
export function TripStatusNotice({ trip, viewerId }: TripStatusNoticeProps) {
  if (trip.status === 'active') return null;
  const creatorName = getParticipantName(trip, trip.creatorId, viewerId);
  const time = trip.changedAt ? `${formatDayAndTime(dayjs(trip.changedAt))}. ` : '';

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
