import {
  FUEL_TYPES,
  getDefaultEfficiencyUnit,
  getPriceUnit,
  isUnitForFuelType,
  listEfficiencyUnits,
  type FuelType,
} from '@pitsplit/shared';
import { FormProvider } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import type { Vehicle } from '@/lib/api/generated';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { getRememberedPriceText } from '@/lib/vehicles/fuelFields';
import { FUEL_TYPE_LABELS, PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { EfficiencyField } from './EfficiencyField';
import { PriceField } from './PriceField';
import { TypicalEfficiencyChips } from './TypicalEfficiencyChips';
import { useFuelFields } from './useFuelFields';
import type { VehicleForm } from './useVehicleForm';

const FUEL_TYPE_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: FUEL_TYPE_LABELS[value] }));

function FuelTypeField({ form }: { form: VehicleForm }) {
  const { regionCode } = usePlatform();
  const { efficiencyUnit, setEfficiencyUnit } = useFuelFields();

  function setFuelType(fuelType: FuelType) {
    form.methods.setValue('fuelType', fuelType, { shouldDirty: true });
    if (isUnitForFuelType(efficiencyUnit, fuelType)) return;
    const savedUnit = form.vehicle?.efficiencyUnit;
    const fitsSavedUnit = savedUnit && isUnitForFuelType(savedUnit, fuelType);
    setEfficiencyUnit(fitsSavedUnit ? savedUnit : getDefaultEfficiencyUnit(fuelType, regionCode));
  }

  return (
    <Section title="Fuel">
      <RadioChips
        label="Fuel type"
        options={FUEL_TYPE_OPTIONS}
        value={form.fuelType}
        onChange={setFuelType}
      />
    </Section>
  );
}

/** Warns while the saved price is unchanged under a different price unit. */
function PriceUnitNotice({ vehicle }: { vehicle: Vehicle }) {
  const { efficiencyUnit, price, currency } = useFuelFields();
  const priceUnit = getPriceUnit(efficiencyUnit);
  const isSavedPrice = price !== '' && price === getRememberedPriceText(vehicle, currency);
  if (!isSavedPrice || priceUnit === vehicle.priceUnit) return null;
  return (
    <Notice
      kind="warning"
      message={`This price was ${PRICE_UNIT_LABELS[vehicle.priceUnit]}. Check that it’s right ${PRICE_UNIT_LABELS[priceUnit]}.`}
    />
  );
}

export function VehicleFields({
  form,
  hasPrice = true,
}: {
  form: VehicleForm;
  hasPrice?: boolean;
}) {
  const { regionCode } = usePlatform();
  return (
    <FormProvider {...form.methods}>
      <FormTextField
        control={form.methods.control}
        name="nickname"
        label="Nickname"
        placeholder="Red Baron…"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FuelTypeField form={form} />
      <TypicalEfficiencyChips form={form} />
      <EfficiencyField units={listEfficiencyUnits(form.fuelType, regionCode)} />
      {hasPrice && (
        <PriceField
          vehicle={form.vehicle}
          hint="Optional. A car remembers its newest price in each currency."
        />
      )}
      {form.vehicle && <PriceUnitNotice vehicle={form.vehicle} />}
    </FormProvider>
  );
}
