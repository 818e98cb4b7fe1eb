import type { CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Vehicle } from '@/lib/api/generated';
import { SaveVehicleButton } from './SaveVehicleButton';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

interface VehicleSheetProps {
  visible: boolean;
  /** The initial currency of the price. Defaults to the profile's. */
  currency?: CurrencyCode;
  onClose: () => void;
  /** Called before `onClose`. */
  onSaved: (vehicle: Vehicle) => void;
}

function MountedVehicleSheet({
  currency,
  onSaved,
  ...sheetProps
}: VehicleSheetProps & { onDismissed: () => void }) {
  function closeWithVehicle(vehicle: Vehicle) {
    onSaved(vehicle);
    sheetProps.onClose();
  }
  const form = useVehicleForm(undefined, closeWithVehicle, currency);

  return (
    <FormSheet
      {...sheetProps}
      title="New ride"
      isDirty={form.isDirty}
      footer={<SaveVehicleButton form={form} />}
    >
      <VehicleFields form={form} />
    </FormSheet>
  );
}

/** Adds a vehicle without leaving the current screen. Each opening starts with an empty form. */
export function VehicleSheet(props: VehicleSheetProps) {
  const [isMounted, setIsMounted] = useState(props.visible);
  if (props.visible && !isMounted) setIsMounted(true);
  return isMounted && <MountedVehicleSheet {...props} onDismissed={() => setIsMounted(false)} />;
}
