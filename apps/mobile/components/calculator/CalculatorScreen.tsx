import { zodResolver } from '@hookform/resolvers/zod';
import { isElectricUnit, listEfficiencyUnits, parseDistanceKm } from '@pitsplit/shared';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PixelScene } from '@/components/arcade/PixelScene';
import { FormInputChoices } from '@/components/fields/FormInputChoices';
import { EfficiencyField } from '@/components/garage/EfficiencyField';
import { PriceField } from '@/components/garage/PriceField';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { Vehicle } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import {
  calculateEstimate,
  createCalculatorSchema,
  type CalculatorValues,
  type ParsedCalculatorValues,
} from '@/lib/forms/calculatorForm';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useElectricTheme } from '@/lib/theme/useElectricTheme';
import { getEmptyFuelFields, getVehicleFuelFields } from '@/lib/vehicles/fuelFields';
import { EstimateCard } from './EstimateCard';
import { PersonCountStepper } from './PersonCountStepper';
import { VehicleShortcuts } from './VehicleShortcuts';

/** In a shorter safe area the scene would push the fields out of view. */
const MIN_HEIGHT_FOR_SCENE = 820;

export function CalculatorScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasScene =
    useWindowDimensions().height - top - bottom >= MIN_HEIGHT_FOR_SCENE && !isLargeText;
  const { regionCode } = usePlatform();
  const { currency, distanceUnit } = usePreferences();
  const [personCount, setPersonCount] = useState(2);
  const form = useForm<CalculatorValues, unknown, ParsedCalculatorValues>({
    mode: 'onTouched',
    defaultValues: { distance: '', ...getEmptyFuelFields(regionCode, currency) },
    resolver: (fields, ...rest) =>
      zodResolver(createCalculatorSchema(fields, distanceUnit))(fields, ...rest),
  });
  const values = useWatch({ control: form.control, compute: (fields: CalculatorValues) => fields });
  useElectricTheme(isElectricUnit(values.efficiencyUnit));

  function fillFromVehicle(vehicle: Vehicle) {
    form.reset({ distance: values.distance, ...getVehicleFuelFields(vehicle, currency) });
    if (values.distance !== '') void form.trigger('distance');
  }

  const estimate = calculateEstimate(values, distanceUnit, personCount);
  const units = [
    ...listEfficiencyUnits('gasoline', regionCode),
    ...listEfficiencyUnits('electric', regionCode),
  ];

  return (
    <Screen
      title="Calculator"
      footer={<EstimateCard estimate={estimate} currency={values.currency} />}
    >
      <FormProvider {...form}>
        {hasScene && (
          <Card flush>
            <PixelScene name="fuelStation" />
          </Card>
        )}
        <VehicleShortcuts onSelect={fillFromVehicle} />
        <FormTextField
          control={form.control}
          name="distance"
          label="Distance"
          suffix={distanceUnit}
          font="pixel"
          keyboardType="decimal-pad"
        />
        <FormInputChoices name="distance" result={parseDistanceKm(values.distance, distanceUnit)} />
        <EfficiencyField units={units} />
        <PriceField />
        <PersonCountStepper value={personCount} onChange={setPersonCount} />
        <BodyText size={13} tone="muted" align="center">
          Nothing here is saved.
        </BodyText>
      </FormProvider>
    </Screen>
  );
}
