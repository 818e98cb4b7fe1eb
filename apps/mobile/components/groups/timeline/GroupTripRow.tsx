import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TripTags } from '@/components/trips/TripTags';
import { ListRow } from '@/components/ui/ListRow';
import { RouteThumbnail } from '@/components/ui/RouteThumbnail';
import { RowAmount } from '@/components/ui/RowAmount';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { describeGroupTrip } from '@/lib/groups/describeEntry';
import type { TimelineTrip } from '@/lib/groups/timeline';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { isTripCounted } from '@/lib/trips/balanceEffects';

interface GroupTripRowProps {
  trip: TimelineTrip;
  group: ProjectedGroup;
  format: LedgerFormat;
  /** Replaces the trip's cost. */
  trailing?: ReactNode;
}

export function GroupTripRow({ trip, group, format, trailing }: GroupTripRowProps) {
  const isNarrow = useIsNarrowWindow();
  const isCounted = isTripCounted(trip);
  const { subtitle, figure, caption, hasCost } = describeGroupTrip(trip, group, format);
  const countedCaption = hasCost || !isNarrow ? caption : undefined;
  return (
    <ListRow
      testID="trip-row"
      leading={<RouteThumbnail trip={trip} isMuted={!isCounted} />}
      title={format.getTripTitle(trip)}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={<TripTags trip={trip} />}
      subtitle={subtitle}
      trailing={
        trailing ?? (
          <RowAmount
            value={figure}
            caption={isCounted ? countedCaption : 'not counted'}
            tone={hasCost ? 'text' : 'muted'}
            isStruck={!isCounted}
          />
        )
      }
      onPress={() => router.push(`/trips/${trip.id}`)}
    />
  );
}
