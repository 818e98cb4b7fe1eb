import { formatDistance } from '@pitsplit/shared';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Trip } from '@/lib/api/generated';
import { listPointNames } from '@/lib/tripForm/describePortion';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { describeVehicleOwner } from '@/lib/tripForm/vehicleChoices';
import { joinNames } from '@/lib/trips/describeTrip';

/** The route and the vehicle with its owner. Each line opens its step. */
export function StepLines({ form, trip }: { form: TripForm; trip: Trip }) {
  const { values, context } = form;
  const distance = formatDistance(trip.oneWayKm, context.distanceUnit);
  const routeText = `${distance} ${trip.isReturn ? 'each way' : 'one way'}`;
  const stopNames = listPointNames(values).slice(1, -1);
  const owner = describeVehicleOwner(trip.vehicleOwnerId ?? context.userId, context);
  const vehicleText = `${owner}: ${trip.vehicleSnapshot.nickname}`;

  return (
    <ListGroup>
      <ListRow
        icon="map-marker-path"
        title={routeText}
        subtitle={stopNames.length > 0 ? `Via ${joinNames(stopNames)}` : undefined}
        accessibilityLabel={`Route: ${routeText}`}
        chevron
        onPress={() => form.reviseStep('route')}
      />
      <ListRow
        icon="car-side"
        title={vehicleText}
        accessibilityLabel={vehicleText}
        chevron
        onPress={() => form.reviseStep('vehicle')}
      />
    </ListGroup>
  );
}
