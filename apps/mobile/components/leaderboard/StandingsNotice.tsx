import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import type { Lane } from '@/lib/leaderboard/buildLanes';
import { isWriteOf } from '@/lib/sync/pendingWrite';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';

/** Explains a board that lags behind the queue, or that has one lane or no score. */
export function StandingsNotice({ lanes }: { lanes: Lane[] }) {
  const hasPendingTrip = usePendingWrites().some(
    (write) => isWriteOf('trip', write) && write.state === 'pending',
  );

  if (hasPendingTrip) {
    return <Notice icon="timer-sand" message="Pending laps count here once they sync." />;
  }
  if (lanes.length === 1) {
    return (
      <Notice
        icon="account-plus-outline"
        message="You have the track to yourself. Add a friend to race."
        actions={[{ label: 'Add a friend', onPress: () => router.push('/add-friend') }]}
      />
    );
  }
  if (lanes.every(({ rank }) => rank === null)) {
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
