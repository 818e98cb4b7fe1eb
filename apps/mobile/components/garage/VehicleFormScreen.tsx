import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { QueuedDeleteButton } from '@/components/sync/QueuedDeleteButton';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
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
  const form = useVehicleForm(vehicle);
  const { leaveScreen, dialogProps } = useLeaveGuard(form.isDirty);

  return (
    <Screen
      title={vehicle ? 'Edit car' : 'New car'}
      actions={
        vehicle && (
          <QueuedDeleteButton
            name={vehicle.nickname}
            title="Delete this car?"
            message={`${vehicle.nickname} leaves your garage. Laps logged with it stay as they are.`}
            onDelete={() => deleteVehicle(account, vehicle).then(leaveScreen)}
          />
        )
      }
      footer={<SaveVehicleButton form={form} onSaved={leaveScreen} />}
    >
      {vehicle && <FailedWriteNotice entityId={vehicle.id} />}
      <VehiclePreview fuelType={form.fuelType} />
      <VehicleFields form={form} />
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
