import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import type { Trip } from '@/lib/api/generated';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { selectLoggedVehicle } from '@/lib/tripForm/vehicleChanges';
import { describeVehicle } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';

/** The vehicle snapshot of the trip being edited, as one of the choices. */
export function LoggedVehicleRow({ form, trip }: { form: TripForm; trip: Trip }) {
  const spriteSize = useIsShortWindow() ? 64 : 96;
  const snapshot = trip.vehicleSnapshot;
  const isSelected = form.values.keptSnapshot !== null;
  return (
    <Card flush tone={isSelected ? 'primary' : undefined}>
      <ListRow
        role="radio"
        checked={isSelected}
        leading={
          <VehicleSprite view="side" size={spriteSize} color={VEHICLE_COLORS[snapshot.fuelType]} />
        }
        title={snapshot.nickname}
        subtitle={`${describeVehicle(snapshot)}\nAs logged on this lap`}
        trailing={isSelected && <Icon name="checkbox-marked" tone="primary" />}
        onPress={() =>
          form.updateValues((values) => selectLoggedVehicle(values, trip, form.context))
        }
      />
    </Card>
  );
}
