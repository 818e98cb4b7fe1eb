import { hasDeclined } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import { getParticipantName, listParticipantNames } from '@/lib/trips/describeTrip';

interface TripStatusNoticeProps {
  trip: Trip;
  viewerId: string;
}

function DeclineNotice({ trip, viewerId }: TripStatusNoticeProps) {
  if (hasDeclined(trip, viewerId)) {
    return (
      <Notice
        icon="account-remove-outline"
        title="You said you weren’t on this lap"
        message="It isn’t in your balances, distance or spend."
      />
    );
  }
  if (viewerId !== trip.creatorId || trip.declinedUserIds.length === 0) return null;
  const names = listParticipantNames(trip, viewerId, ({ userId }) => hasDeclined(trip, userId));
  return (
    <Notice
      kind="warning"
      icon="account-remove-outline"
      title={`${names} declined this lap`}
      message="Their part is yours now. If they weren’t there, edit the lap to split it among the rest."
    />
  );
}

/** Explains a deletion, a removal or a decline that concerns the viewer. Otherwise renders nothing. */
export function TripStatusNotice({ trip, viewerId }: TripStatusNoticeProps) {
  if (trip.status === 'active') return <DeclineNotice trip={trip} viewerId={viewerId} />;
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
