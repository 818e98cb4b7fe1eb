import { LIMITS } from '@pitsplit/shared';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { PixelScene } from '@/components/arcade/PixelScene';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { LoadError } from '@/components/sync/LoadError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import type { Vehicle } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import { useVehicles } from '@/lib/queries/vehicles';
import { useAccount } from '@/lib/session/AccountContext';
import { listPrices } from '@/lib/vehicles/fuelFields';
import { describePrice } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';
import { VehicleLimitNotice } from './VehicleLimitNotice';
import { VehicleRow } from './VehicleRow';

function VehicleList({ vehicles }: { vehicles: Vehicle[] }) {
  const { currency } = usePreferences();
  const hasScene = useHasRoomForScene();
  return (
    <>
      {hasScene && (
        <Card glow flush>
          <PixelScene
            name="garage"
            spriteColors={vehicles.map(({ fuelType }) => VEHICLE_COLORS[fuelType])}
          />
        </Card>
      )}
      <Section title="Your cars" detail={String(vehicles.length)}>
        {vehicles.map((vehicle) => (
          <Fragment key={vehicle.id}>
            <VehicleRow
              vehicle={vehicle}
              details={listPrices(vehicle, currency).map((price) => describePrice(price, currency))}
              onPress={() => router.push(`/vehicles/${vehicle.id}`)}
            />
            <FailedWriteNotice entityId={vehicle.id} />
          </Fragment>
        ))}
      </Section>
    </>
  );
}

function GarageContent() {
  const { vehicles, error } = useVehicles();
  if (!vehicles && error) return <LoadError error={error} />;
  if (!vehicles) return <SkeletonRows />;
  return (
    <>
      <ConnectionNotice />
      {vehicles.length > 0 ? (
        <VehicleList vehicles={vehicles} />
      ) : (
        <EmptyState
          scene="garage"
          spriteColors={[]}
          title={'EMPTY GARAGE —\nADD A RIDE'}
          message="Save your car once, and every lap works out its own fuel cost."
        />
      )}
    </>
  );
}

export function GarageScreen() {
  const { engine } = useAccount();
  const { vehicles } = useVehicles();
  const footer =
    vehicles &&
    (vehicles.length >= LIMITS.vehicles ? (
      <VehicleLimitNotice />
    ) : (
      <Button label="Add a car" icon="plus" onPress={() => router.push('/vehicles/new')} />
    ));

  return (
    <Screen title="Garage" footer={footer} onRefresh={engine.requestSync}>
      <GarageContent />
    </Screen>
  );
}
