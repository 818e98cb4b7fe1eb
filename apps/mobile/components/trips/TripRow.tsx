import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RouteThumbnail } from '@/components/ui/RouteThumbnail';
import type { Trip } from '@/lib/api/generated';
import { joinDetails } from '@/lib/ledger/joinDetails';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { describeDrivers } from '@/lib/users/describeDrivers';
import { TripTags } from './TripTags';

interface TripRowProps {
  trip: Projected<Trip>;
  day: string;
  /** Follows the trip's route in the subtitle. */
  detail: string;
  isCounted: boolean;
  trailing: ReactNode;
  format: LedgerFormat;
}

/** The day and the drivers, beside the route's thumbnail. */
export function TripRow({ trip, day, detail, isCounted, trailing, format }: TripRowProps) {
  return (
    <ListRow
      testID="trip-row"
      leading={<RouteThumbnail trip={trip} isMuted={!isCounted} />}
      title={joinDetails(day, describeDrivers(trip, format))}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={<TripTags trip={trip} />}
      subtitle={joinDetails(format.getTripTitle(trip), detail)}
      trailing={trailing}
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
}
