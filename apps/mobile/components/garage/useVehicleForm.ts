import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type CurrencyCode } from '@pitsplit/shared';
import { useForm, useWatch } from 'react-hook-form';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Vehicle } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import { useVehicles } from '@/lib/queries/vehicles';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useAccount } from '@/lib/session/AccountContext';
import { saveVehicle, type VehicleDraft } from '@/lib/sync/resources/vehicles';
import { useElectricTheme } from '@/lib/theme/useElectricTheme';
import {
  createVehicleSchema,
  getVehicleFormDefaults,
  type VehicleFormValues,
} from '@/lib/vehicles/vehicleForm';

export type VehicleForm = ReturnType<typeof useVehicleForm>;

interface VehicleFormOptions {
  initialCurrency?: CurrencyCode;
  /** When given, it receives the valid fields, and no vehicle is saved. */
  onDrafted?: (draft: VehicleDraft) => void;
}

/** The form that edits `vehicle`, or adds a vehicle without it. */
export function useVehicleForm(
  vehicle: Vehicle | undefined,
  { initialCurrency, onDrafted }: VehicleFormOptions = {},
) {
  const account = useAccount();
  const { regionCode } = usePlatform();
  const { currency } = usePreferences();
  const { vehicles = [] } = useVehicles();
  const methods = useForm<VehicleFormValues, unknown, VehicleDraft>({
    // Untouched fields follow `vehicle`, which changes when a refused update is discarded.
    values: getVehicleFormDefaults(vehicle, regionCode, initialCurrency ?? currency),
    resetOptions: { keepDirtyValues: true, keepIsSubmitSuccessful: true },
    resolver: (values, ...rest) => zodResolver(createVehicleSchema(values))(values, ...rest),
  });
  const fuelType = useWatch({ control: methods.control, name: 'fuelType' });
  useElectricTheme(fuelType === 'electric');

  async function saveDraft(draft: VehicleDraft, onSaved: (saved: Vehicle) => void) {
    try {
      const savedVehicle = await saveVehicle(account, draft, vehicle);
      playSuccessHaptic();
      onSaved(savedVehicle);
    } catch (error) {
      console.error(error);
      methods.setError('root', { message: STORAGE_ERROR_MESSAGE });
    }
  }

  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = methods.formState;
  // Stays true after a success, so a tap during the closing transition saves no second vehicle.
  const isSaving = isSubmitting || isSubmitSuccessful;
  return {
    methods,
    vehicle,
    fuelType,
    isDirty,
    isSaving,
    isAtLimit: !vehicle && !onDrafted && !isSaving && vehicles.length >= LIMITS.vehicles,
    saveError: errors.root?.message,
    submit: (onSaved: (saved: Vehicle) => void) =>
      methods.handleSubmit(onDrafted ?? ((draft) => saveDraft(draft, onSaved)), playErrorHaptic)(),
  };
}
