import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listLatestTrips, type TimelineTrip } from '@/lib/groups/timeline';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { hasParticipant } from '@/lib/sync/listItems';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { spacing } from '@/lib/theme/tokens';
import { shortenLocationLabel } from '@/lib/trips/describeTrip';
import { getVehicleKey } from '@/lib/trips/tripVehicle';
import { describeDrivers } from '@/lib/users/describeDrivers';
import { CatchUpRow } from '../CatchUpRow';
import { openTripForm } from '../navigation';

const MAX_TRIP_COUNT = 2;

function describeNextLeg({ isReturn, originLabel, destLabel }: TimelineTrip): string {
  const location = shortenLocationLabel(isReturn ? originLabel : destLabel);
  return location ? `Continue from ${location}` : 'Log the next leg';
}

interface TimelineShortcutsProps {
  group: ProjectedGroup;
  entries: readonly ProjectedGroupEntry[];
  format: LedgerFormat;
}

/** The next leg of each car on a road trip, or a carpool's recent trips. The viewer's come first. */
export function TimelineShortcuts({ group, entries, format }: TimelineShortcutsProps) {
  const { id: groupId } = group;
  const { viewerId, getTripTitle } = format;
  const isRoadTrip = group.fuelSource === 'receipts';
  const getKey = isRoadTrip ? getVehicleKey : getTripTitle;
  const trips = listLatestTrips(entries, getKey)
    .sort((a, b) => Number(hasParticipant(b, viewerId)) - Number(hasParticipant(a, viewerId)))
    .slice(0, MAX_TRIP_COUNT);
  if (trips.length === 0) return null;

  const renderNextLeg = (trip: TimelineTrip) => (
    <ListRow
      key={trip.id}
      chevron
      icon="ray-start-arrow"
      iconTone="highlight"
      title={describeNextLeg(trip)}
      subtitle={`${trips.length > 1 ? trip.vehicleSnapshot.nickname : 'Same car'}, same crew`}
      onPress={() => openTripForm(groupId, { continueTripId: trip.id })}
    />
  );
  const renderRepeat = (trip: TimelineTrip) => (
    <ListRow
      key={trip.id}
      chevron
      icon="replay"
      iconTone="highlight"
      title={`Repeat ${getTripTitle(trip)}`}
      subtitle={`Last time: ${describeDrivers(trip, format)}`}
      onPress={() => openTripForm(groupId, { repeatTripId: trip.id })}
    />
  );

  return (
    <View style={styles.container}>
      <ListGroup>
        {trips.map(isRoadTrip ? renderNextLeg : renderRepeat)}
        {!isRoadTrip && <CatchUpRow groupId={groupId} />}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xs } });
