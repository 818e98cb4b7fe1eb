import type { CurrencyCode, EfficiencyUnit } from '@pitsplit/shared';
import { useFormContext, useWatch } from 'react-hook-form';
import type { FuelFields } from '@/lib/vehicles/fuelFields';

/** The `FuelFields` of the enclosing `FormProvider`. A new unit or currency revalidates its text. */
export function useFuelFields() {
  const { control, setValue, trigger } = useFormContext<FuelFields>();
  const [efficiency, efficiencyUnit, price, currency] = useWatch({
    control,
    name: ['efficiency', 'efficiencyUnit', 'price', 'currency'],
  });

  function setEfficiencyUnit(unit: EfficiencyUnit) {
    setValue('efficiencyUnit', unit, { shouldDirty: true });
    if (efficiency !== '') void trigger('efficiency');
  }

  function setCurrency(nextCurrency: CurrencyCode, nextPrice: string) {
    setValue('currency', nextCurrency, { shouldDirty: true });
    setValue('price', nextPrice, { shouldDirty: true });
    if (nextPrice !== '') void trigger('price');
  }

  return { control, efficiency, efficiencyUnit, price, currency, setEfficiencyUnit, setCurrency };
}
