import { formatDistance } from '@pitsplit/shared';
import { memo } from 'react';
import { TripRow } from '@/components/trips/TripRow';
import type { Trip } from '@/lib/api/generated';
import type { HistoryGroup } from '@/lib/history/ownAmounts';
import { joinDetails } from '@/lib/ledger/joinDetails';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { toTripItem } from '@/lib/sync/listItems';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { isTripCounted } from '@/lib/trips/balanceEffects';
import { OwnAmount } from './OwnAmount';

interface OwnTripRowProps {
  trip: Projected<Trip>;
  day: string;
  /** Undefined outside a group, and for one that the viewer has left. */
  group: HistoryGroup | undefined;
  format: LedgerFormat;
}

/** A trip with the viewer's figures across everyone on it. */
export const OwnTripRow = memo(function OwnTripRow({ trip, day, group, format }: OwnTripRowProps) {
  const isCounted = isTripCounted(trip);
  // A trip in a group that counts fuel by receipts usually has no cost of its own.
  const hasAmount = !trip.groupId || trip.totalCost > 0 || !isCounted;
  const groupName = trip.groupId !== null && (group?.name ?? 'a group you left');
  return (
    <TripRow
      trip={trip}
      day={day}
      detail={joinDetails(formatDistance(trip.totalKm, format.distanceUnit), groupName)}
      isCounted={isCounted}
      format={format}
      trailing={
        hasAmount && (
          <OwnAmount entry={toTripItem(trip)} group={group} isCounted={isCounted} format={format} />
        )
      }
    />
  );
});
