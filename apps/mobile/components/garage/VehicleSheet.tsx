import type { CurrencyCode } from '@pitsplit/shared';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Vehicle } from '@/lib/api/generated';
import type { VehicleDraft } from '@/lib/sync/resources/vehicles';
import { SaveVehicleButton } from './SaveVehicleButton';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

interface VehicleSheetProps {
  visible: boolean;
  /** The initial currency of the price. Defaults to the profile's. */
  currency?: CurrencyCode;
  hasPrice?: boolean;
  onClose: () => void;
  /** Called before `onClose`. */
  onSaved: (vehicle: Vehicle) => void;
  /** When given, it receives the fields in place of `onSaved`, and the garage does not change. */
  onDrafted?: (draft: VehicleDraft) => void;
  /** Rendered above the fields. */
  children?: ReactNode;
}

function MountedVehicleSheet({
  currency,
  hasPrice,
  onSaved,
  onDrafted,
  children,
  ...sheetProps
}: VehicleSheetProps & { onDismissed: () => void }) {
  function closeWithVehicle(vehicle: Vehicle) {
    onSaved(vehicle);
    sheetProps.onClose();
  }
  function closeWithDraft(draft: VehicleDraft) {
    onDrafted?.(draft);
    sheetProps.onClose();
  }
  const form = useVehicleForm(undefined, {
    initialCurrency: currency,
    onDrafted: onDrafted && closeWithDraft,
  });

  return (
    <FormSheet
      {...sheetProps}
      title="New car"
      isDirty={form.isDirty}
      footer={<SaveVehicleButton form={form} onSaved={closeWithVehicle} />}
    >
      {children}
      <VehicleFields form={form} hasPrice={hasPrice} />
    </FormSheet>
  );
}

/** Adds a vehicle without leaving the current screen. Each opening starts with an empty form. */
export function VehicleSheet(props: VehicleSheetProps) {
  const [isMounted, setIsMounted] = useState(props.visible);
  if (props.visible && !isMounted) setIsMounted(true);
  return isMounted && <MountedVehicleSheet {...props} onDismissed={() => setIsMounted(false)} />;
}
