import { listParticipantIds } from '@pitsplit/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { CostBreakdown } from '@/components/trips/CostBreakdown';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { ParticipantList } from '@/components/trips/ParticipantList';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Trip } from '@/lib/api/generated';
import { useGroup } from '@/lib/queries/groups';
import { useTrip } from '@/lib/queries/tripDetail';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { describeTripPrice } from '@/lib/trips/costLines';
import { describeVehicleOwner } from '@/lib/trips/describeTrip';
import { useTripFormat } from '@/lib/trips/useTripFormat';
import { useTripLabeler } from '@/lib/users/useTripLabeler';
import { describeVehicle } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';
import { DeclineTripButton } from './DeclineTripButton';
import { DeleteTripButton } from './DeleteTripButton';
import { RevisionList } from './RevisionList';
import { TripStatusNotice } from './TripStatusNotice';
import { TripSummaryCard } from './TripSummaryCard';

const SCREEN_TITLE = 'Lap detail';

function TripDetail({ trip }: { trip: Projected<Trip> }) {
  const { userId, engine } = useAccount();
  const format = useTripFormat(trip.currency);
  const labeledTrip = useTripLabeler()(trip);
  const { vehicleSnapshot } = trip;
  const { group } = useGroup(trip.groupId);
  const isCreator = trip.creatorId === userId;
  // A former member of the trip's group can only read it.
  const isWritable = trip.status === 'active' && (trip.groupId === null || group !== undefined);
  const canChange = isWritable && isCreator;
  const canDecline = isWritable && !isCreator && listParticipantIds(trip).includes(userId);

  return (
    <Screen
      title={SCREEN_TITLE}
      onRefresh={engine.requestSync}
      actions={
        canChange && (
          <>
            <DeleteTripButton trip={trip} />
            <IconButton
              icon="pencil-outline"
              label="Edit lap"
              onPress={() => router.push(`/trips/${trip.id}/edit`)}
            />
          </>
        )
      }
    >
      <ConnectionNotice />
      <FailedWriteNotice entityId={trip.id} />
      <TripStatusNotice trip={labeledTrip} viewerId={userId} />
      <TripSummaryCard trip={labeledTrip} format={format} />
      {group && (
        <ListGroup>
          <ListRow
            chevron
            icon="account-group-outline"
            title={group.name}
            subtitle="Group"
            onPress={() => router.navigate(`/groups/${group.id}`)}
          />
        </ListGroup>
      )}
      <RevisionList trip={labeledTrip} format={format} />
      <Section title="Crew">
        <ParticipantList
          trip={trip}
          figure="share"
          onSelectUser={(id) => router.push(`/users/${id}`)}
        />
        {canDecline && <DeclineTripButton trip={trip} />}
      </Section>
      <Section title="How it adds up">
        <Card>
          <CostBreakdown trip={trip} />
        </Card>
      </Section>
      <Section title="Car">
        <ListGroup>
          <ListRow
            leading={
              <VehicleSprite
                view="side"
                size={64}
                color={VEHICLE_COLORS[vehicleSnapshot.fuelType]}
              />
            }
            title={vehicleSnapshot.nickname || 'Retired car'}
            subtitle={`${describeVehicleOwner(labeledTrip, userId, group)}\n${describeVehicle(vehicleSnapshot)}`}
          />
          {trip.price !== null && (
            <ValueRow label="Price" value={describeTripPrice(trip, format.showCode)} />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
}

export function TripDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trip, error } = useTrip(id);
  if (!trip)
    return <MissingRecordScreen title={SCREEN_TITLE} notFoundTitle="Lap not found" error={error} />;
  return <TripDetail trip={trip} />;
}
