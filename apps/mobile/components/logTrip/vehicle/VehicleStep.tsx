import { VehiclePreview } from '@/components/garage/VehiclePreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { findSnapshot, isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { listVehicleChoices } from '@/lib/tripForm/vehicleChoices';
import { RemovalNotice } from '../RemovalNotice';
import { FuelCostRow } from './FuelCostRow';
import { OtherCurrencyNotice } from './OtherCurrencyNotice';
import { TripPriceField } from './TripPriceField';
import { VehicleChoiceList } from './VehicleChoiceList';
import { VehicleOptions } from './VehicleOptions';

/** With more rows, the scene would push the price out of view. */
const MAX_CHOICE_COUNT_WITH_SCENE = 2;

function FuelCostFields({ form }: { form: TripForm }) {
  const snapshot = findSnapshot(form.values, form.context);
  if (!snapshot) return null;
  if (isFuelByReceipts(form.values, form.context)) {
    return (
      <Notice
        icon="gas-station"
        message="No price needed. This group counts fuel by its fill-ups, which you add as costs."
      />
    );
  }
  return (
    <>
      <TripPriceField form={form} snapshot={snapshot} />
      <OtherCurrencyNotice form={form} />
      <FuelCostRow form={form} snapshot={snapshot} />
      <RemovalNotice form={form} removal="amounts" />
      <VehicleOptions form={form} />
    </>
  );
}

export function VehicleStep({ form, onAddVehicle }: { form: TripForm; onAddVehicle: () => void }) {
  const { values, context } = form;
  const choices = listVehicleChoices(values, context);
  const hasScene = choices.length <= MAX_CHOICE_COUNT_WITH_SCENE;

  return (
    <>
      <RemovalNotice form={form} removal="vehicle" />
      {choices.length === 0 ? (
        <EmptyState
          scene="garage"
          spriteColors={[]}
          title="Empty garage"
          message="Add the car you took. Your lap stays as you left it."
        />
      ) : (
        <>
          {hasScene && <VehiclePreview fuelType={findSnapshot(values, context)?.fuelType} />}
          <VehicleChoiceList form={form} choices={choices} onAddVehicle={onAddVehicle} />
          <FuelCostFields form={form} />
        </>
      )}
    </>
  );
}
