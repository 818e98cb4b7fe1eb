import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { VehicleForm } from './useVehicleForm';
import { VehicleLimitNotice } from './VehicleLimitNotice';

export function SaveVehicleButton({ form }: { form: VehicleForm }) {
  const { isAtLimit, isSaving, saveError, submit } = form;
  return (
    <>
      {isAtLimit && <VehicleLimitNotice />}
      {saveError ? <Notice kind="error" message={saveError} /> : null}
      <Button label="Save car" loading={isSaving} disabled={isAtLimit} onPress={() => submit()} />
    </>
  );
}
