import { formatDistance } from '@pitsplit/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RouteThumbnail } from '@/components/ui/RouteThumbnail';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Trip } from '@/lib/api/generated';
import { formatDay, parseTripAt } from '@/lib/dates';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getTripNetCents, isTripCounted } from '@/lib/trips/balanceEffects';
import { describeDrivers } from '@/lib/users/describeDrivers';
import { TripTags } from './TripTags';

interface TripRowProps {
  trip: Projected<Trip>;
  format: LedgerFormat;
  /** Limits the amount to the balance with this user. */
  otherUserId?: string;
  /** Replaces the day and the drivers. */
  title?: string;
  /** Replaces the words below a counted amount. */
  caption?: string;
}

export const TripRow = memo(function TripRow(props: TripRowProps) {
  const { trip, format, otherUserId, title, caption } = props;
  const { viewerId, distanceUnit, formatAmount } = format;
  const isOtherUserRemoved =
    otherUserId !== undefined && !trip.participants.some(({ userId }) => userId === otherUserId);
  const isCounted = isTripCounted(trip) && !isOtherUserRemoved;
  const netCents = getTripNetCents(trip, viewerId, otherUserId);
  const details = [
    format.getTripTitle(trip),
    isOtherUserRemoved
      ? 'an edit took them off this lap'
      : formatDistance(trip.totalKm, distanceUnit),
  ];
  const countedCaption = caption ?? (trip.groupId ? 'in a group' : undefined);
  // A trip in a group that counts fuel by receipts usually has no cost of its own.
  const hasAmount = !trip.groupId || trip.totalCost > 0 || !isCounted;

  return (
    <ListRow
      testID="trip-row"
      leading={<RouteThumbnail trip={trip} isMuted={!isCounted} />}
      title={title ?? `${formatDay(parseTripAt(trip.tripAt))} · ${describeDrivers(trip, format)}`}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={<TripTags trip={trip} />}
      subtitle={details.join(' · ')}
      trailing={
        hasAmount ? (
          <RowAmount
            value={formatAmount(netCents, trip.currency, { showSign: true })}
            caption={isCounted ? countedCaption : 'not counted'}
            tone={getBalanceTone(netCents)}
            isStruck={!isCounted}
          />
        ) : (
          countedCaption
        )
      }
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
});
