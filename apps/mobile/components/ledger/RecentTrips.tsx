import { router } from 'expo-router';
import { LoadError } from '@/components/sync/LoadError';
import { TripRow } from '@/components/trips/TripRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useRecentTrips } from '@/lib/queries/trips';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { FirstTripRow } from './FirstTripRow';

const RECENT_TRIP_COUNT = 5;
const HISTORY_ACTION = { label: 'See all', onPress: () => router.push('/history') };

interface RecentTripsProps {
  format: LedgerFormat;
  /** False while the user has no friend or guest to log a trip with. */
  canLogTrip: boolean;
}

export function RecentTrips({ format, canLogTrip }: RecentTripsProps) {
  const { trips, error } = useRecentTrips();
  const hasTrips = trips !== undefined && trips.length > 0;
  if (!hasTrips && !canLogTrip) return null;

  function renderContent() {
    if (!trips) return error ? <LoadError compact error={error} /> : <SkeletonRows rowCount={2} />;
    return (
      <ListGroup>
        {trips.slice(0, RECENT_TRIP_COUNT).map((trip) => (
          <TripRow key={trip.id} trip={trip} format={format} />
        ))}
        {!hasTrips && <FirstTripRow />}
      </ListGroup>
    );
  }

  return (
    <Section title="Recent laps" action={hasTrips ? HISTORY_ACTION : undefined}>
      {renderContent()}
    </Section>
  );
}
