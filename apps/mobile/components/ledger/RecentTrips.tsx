import { router } from 'expo-router';
import { OwnTripRow } from '@/components/history/OwnTripRow';
import { LoadError } from '@/components/sync/LoadError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatDay, parseTripAt } from '@/lib/dates';
import { useLedger } from '@/lib/queries/ledger';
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
  const groups = useLedger().ledger?.groups ?? [];
  const hasTrips = trips !== undefined && trips.length > 0;
  // A group's expenses and settlements are in History even without a trip.
  const hasHistory = hasTrips || groups.some(({ lastEntryAt }) => lastEntryAt !== null);
  if (!hasHistory && !canLogTrip) return null;

  function renderContent() {
    if (!trips) return error ? <LoadError compact error={error} /> : <SkeletonRows rowCount={2} />;
    return (
      <ListGroup>
        {trips.slice(0, RECENT_TRIP_COUNT).map((trip) => (
          <OwnTripRow
            key={trip.id}
            trip={trip}
            day={formatDay(parseTripAt(trip.tripAt))}
            group={groups.find(({ id }) => id === trip.groupId)}
            format={format}
          />
        ))}
        {!hasTrips && <FirstTripRow />}
      </ListGroup>
    );
  }

  return (
    <Section title="Recent laps" action={hasHistory ? HISTORY_ACTION : undefined}>
      {renderContent()}
    </Section>
  );
}
