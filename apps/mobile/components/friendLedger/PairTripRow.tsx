import { formatDistance } from '@pitsplit/shared';
import { memo } from 'react';
import { TripRow } from '@/components/trips/TripRow';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Trip } from '@/lib/api/generated';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { hasParticipant } from '@/lib/sync/listItems';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getTripNetCents, isTripCounted } from '@/lib/trips/balanceEffects';

interface PairTripRowProps {
  trip: Projected<Trip>;
  otherUserId: string;
  day: string;
  /** The words below a counted amount. */
  caption: string | undefined;
  format: LedgerFormat;
}

/** A trip with what it adds to the balance between the viewer and one user. */
export const PairTripRow = memo(function PairTripRow(props: PairTripRowProps) {
  const { trip, otherUserId, day, caption, format } = props;
  const hasOtherUser = hasParticipant(trip, otherUserId);
  const isCounted = isTripCounted(trip) && hasOtherUser;
  const netCents = getTripNetCents(trip, format.viewerId, otherUserId);
  return (
    <TripRow
      trip={trip}
      day={day}
      detail={
        hasOtherUser
          ? formatDistance(trip.totalKm, format.distanceUnit)
          : 'an edit took them off this lap'
      }
      isCounted={isCounted}
      format={format}
      trailing={
        <RowAmount
          value={format.formatAmount(netCents, trip.currency, { showSign: true })}
          caption={isCounted ? caption : 'not counted'}
          tone={getBalanceTone(netCents)}
          isStruck={!isCounted}
        />
      }
    />
  );
});
