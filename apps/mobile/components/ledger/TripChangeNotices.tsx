import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { ChangedTrip, Trip } from '@/lib/api/generated';
import { describeTripChange, isViewerAdded } from '@/lib/ledger/tripChanges';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useUnseenTripChanges } from '@/lib/ledger/useUnseenTripChanges';

const COLLAPSED_NOTICE_COUNT = 2;

function getAppearance(trip: ChangedTrip): { icon: IconName; actionLabel: string } {
  if (trip.status !== 'active') return { icon: 'flag-remove-outline', actionLabel: 'See the lap' };
  if (isViewerAdded(trip)) return { icon: 'account-plus', actionLabel: 'See the lap' };
  return { icon: 'pencil-outline', actionLabel: 'See what changed' };
}

/** One notice for each trip that someone else changed. */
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
          icon={getAppearance(trip).icon}
          actions={[
            {
              label: getAppearance(trip).actionLabel,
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
