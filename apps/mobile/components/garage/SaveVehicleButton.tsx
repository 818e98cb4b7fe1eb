import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Vehicle } from '@/lib/api/generated';
import type { VehicleForm } from './useVehicleForm';
import { VehicleLimitNotice } from './VehicleLimitNotice';

interface SaveVehicleButtonProps {
  form: VehicleForm;
  onSaved: (vehicle: Vehicle) => void;
}

export function SaveVehicleButton({ form, onSaved }: SaveVehicleButtonProps) {
  const { isAtLimit, isSaving, saveError, submit } = form;
  return (
    <>
      {isAtLimit && <VehicleLimitNotice />}
      {saveError ? <Notice kind="error" message={saveError} /> : null}
      <Button
        label="Save car"
        loading={isSaving}
        disabled={isAtLimit}
        onPress={() => submit(onSaved)}
      />
    </>
  );
}
