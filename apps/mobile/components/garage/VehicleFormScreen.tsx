import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { QueuedDeleteButton } from '@/components/sync/QueuedDeleteButton';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import type { Vehicle } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteVehicle } from '@/lib/sync/resources/vehicles';
import { SaveVehicleButton } from './SaveVehicleButton';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';
import { VehiclePreview } from './VehiclePreview';

/** Edits `vehicle`, or adds a vehicle without it. */
export function VehicleFormScreen({ vehicle }: { vehicle?: Vehicle }) {
  const account = useAccount();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveScreen = () => setIsLeaving(true);
  const form = useVehicleForm(vehicle, leaveScreen);

  // Covers the back button, Android's back button and the iOS swipe gesture.
  usePreventRemove(form.isDirty && !isLeaving, () => setIsConfirmingDiscard(true));
  // Navigation waits for the render that disables the guard above.
  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  return (
    <Screen
      title={vehicle ? 'Edit ride' : 'New ride'}
      actions={
        vehicle && (
          <QueuedDeleteButton
            name={vehicle.nickname}
            title="Delete this ride?"
            message={`${vehicle.nickname} leaves your garage. Laps logged with it stay as they are.`}
            onDelete={() => deleteVehicle(account, vehicle).then(leaveScreen)}
          />
        )
      }
      footer={<SaveVehicleButton form={form} />}
    >
      {vehicle && <FailedWriteNotice entityId={vehicle.id} />}
      <VehiclePreview fuelType={form.fuelType} />
      <VehicleFields form={form} />
      <DiscardChangesDialog
        visible={isConfirmingDiscard && !isLeaving}
        onDiscard={leaveScreen}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
