import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { LoadError } from '@/components/sync/LoadError';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useVehicles } from '@/lib/queries/vehicles';
import { useStoppedWrite } from '@/lib/queries/useStoppedWrite';
import { isVehicleWrite } from '@/lib/sync/resources/vehicles';
import { VehicleFormScreen } from './VehicleFormScreen';

function MissingVehicleState() {
  const { vehicles, error } = useVehicles();
  if (!vehicles) return error ? <LoadError error={error} /> : <SkeletonRows />;
  return (
    <EmptyState
      scene="garage"
      title="Car not found"
      message="This car is no longer in your garage."
      action={{ label: 'Open garage', onPress: () => router.dismissTo('/garage') }}
    />
  );
}

export function EditVehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listedVehicle = useVehicles().vehicles?.find((vehicle) => vehicle.id === id);
  const stoppedWrite = useStoppedWrite(isVehicleWrite, id);
  // A deleted vehicle leaves the list before this screen has closed.
  const [openedVehicle, setOpenedVehicle] = useState(listedVehicle);
  if (listedVehicle && !openedVehicle) setOpenedVehicle(listedVehicle);

  const vehicle = stoppedWrite?.payload.entity ?? listedVehicle ?? openedVehicle;
  if (vehicle) return <VehicleFormScreen key={id} vehicle={vehicle} />;
  return (
    <Screen title="Edit car">
      <MissingVehicleState />
    </Screen>
  );
}
