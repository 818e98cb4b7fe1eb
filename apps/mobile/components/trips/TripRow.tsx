import { formatDistance } from '@pitsplit/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { Trip } from '@/lib/api/generated';
import { formatDay, parseTripAt } from '@/lib/dates';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getTripNetCents, isTripCounted } from '@/lib/trips/balanceEffects';
import { getTripTitle, listDriverNames } from '@/lib/trips/describeTrip';
import { labelParticipants } from '@/lib/users/userLabels';
import { NetAmount } from './NetAmount';
import { TripTags } from './TripTags';

interface TripRowProps {
  trip: Projected<Trip>;
  format: LedgerFormat;
  /** Limits the amount to the balance with this user. */
  otherUserId?: string;
}

export const TripRow = memo(function TripRow({ trip, format, otherUserId }: TripRowProps) {
  const { viewerId, distanceUnit, formatAmount, getUserLabel } = format;
  const isOtherUserRemoved =
    otherUserId !== undefined && !trip.participants.some(({ userId }) => userId === otherUserId);
  const isCounted = isTripCounted(trip) && !isOtherUserRemoved;
  const isDriver = trip.participants.some((item) => item.userId === viewerId && item.isDriver);
  const roleTone = isDriver ? 'secondary' : 'primary';
  const netCents = getTripNetCents(trip, viewerId, otherUserId);
  const details = [
    formatDay(parseTripAt(trip.tripAt)),
    formatDistance(trip.totalKm, distanceUnit),
    isOtherUserRemoved
      ? 'an edit took them off this lap'
      : `${listDriverNames(labelParticipants(trip, viewerId, getUserLabel), viewerId)}\u00a0drove`,
  ];

  return (
    <ListRow
      testID="trip-row"
      icon={isDriver ? 'steering' : 'seat-passenger'}
      iconTone={isCounted ? roleTone : 'muted'}
      title={getTripTitle(trip)}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={<TripTags trip={trip} />}
      subtitle={details.join(' · ')}
      trailing={
        <NetAmount
          amount={formatAmount(netCents, trip.currency, { showSign: true })}
          tone={getBalanceTone(netCents)}
          isCounted={isCounted}
        />
      }
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
});
