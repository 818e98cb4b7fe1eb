import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Trip } from '@/lib/api/generated';
import { describeTripChange } from '@/lib/ledger/tripChanges';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useUnseenTripChanges } from '@/lib/ledger/useUnseenTripChanges';

const COLLAPSED_NOTICE_COUNT = 2;

/** Explains each balance that moved because someone else changed a trip. */
export function TripChangeNotices({ format }: { format: LedgerFormat }) {
  const { trips, dismissChange } = useUnseenTripChanges();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTrips = isExpanded ? trips : trips.slice(0, COLLAPSED_NOTICE_COUNT);
  const hiddenCount = trips.length - visibleTrips.length;

  function handleDismiss(trip: Trip) {
    dismissChange(trip).catch(() => showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGE }));
  }

  return (
    <>
      {visibleTrips.map((trip) => (
        <Notice
          key={trip.id}
          {...describeTripChange(trip, format)}
          icon={trip.status === 'active' ? 'pencil-outline' : 'flag-remove-outline'}
          actions={[
            {
              label: trip.status === 'active' ? 'See what changed' : 'See the lap',
              onPress: () => router.push(`/trips/${trip.id}`),
            },
          ]}
          onDismiss={() => handleDismiss(trip)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${hiddenCount} more ${hiddenCount === 1 ? 'change' : 'changes'}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
