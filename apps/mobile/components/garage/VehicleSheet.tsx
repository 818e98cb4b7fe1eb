import { useState } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Vehicle } from '@/lib/api/generated';
import { SaveVehicleButton } from './SaveVehicleButton';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

interface VehicleSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called before `onClose`. */
  onSaved: (vehicle: Vehicle) => void;
}

function MountedVehicleSheet({
  onSaved,
  ...sheetProps
}: VehicleSheetProps & { onDismissed: () => void }) {
  const form = useVehicleForm(undefined, (vehicle) => {
    onSaved(vehicle);
    sheetProps.onClose();
  });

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
