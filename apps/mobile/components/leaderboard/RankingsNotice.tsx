import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import type { Rankings } from '@/lib/leaderboard/useRankings';
import { isTripWrite } from '@/lib/sync/resources/trips';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';

/** Explains rankings that exclude queued trips, or that have one entry or no score. */
export function RankingsNotice({ rankings }: { rankings: Rankings }) {
  const { metric, currency, entries, hasTrips, hasEnded, periodLabel } = rankings;
  const hasPendingTrip = usePendingWrites().some(
    (write) => isTripWrite(write) && write.state === 'pending',
  );

  if (hasPendingTrip) {
    return <Notice icon="timer-sand" message="Pending laps count here once they sync." />;
  }
  if (metric === 'spend' && hasTrips && entries.every(({ rank }) => rank === null)) {
    return (
      <Notice
        icon="cash-multiple"
        message={`No spend in ${currency} yet. Laps in other currencies count only under Distance and Laps.`}
        actions={[{ label: 'Change my currency', onPress: () => router.navigate('/profile') }]}
      />
    );
  }
  if (entries.length === 1) {
    return (
      <Notice
        icon="account-plus-outline"
        message="You have the track to yourself. Add a friend to race."
        actions={[{ label: 'Add a friend', onPress: () => router.push('/add-friend') }]}
      />
    );
  }
  if (!hasTrips && hasEnded) {
    return <Notice icon="flag-checkered" message={`Nobody logged a lap in ${periodLabel}.`} />;
  }
  if (!hasTrips) {
    return (
      <Notice
        icon="flag-checkered"
        message="Everyone is on the start line. The next lap takes the lead."
        actions={[{ label: 'Log a lap', onPress: () => router.navigate('/log') }]}
      />
    );
  }
  return null;
}
