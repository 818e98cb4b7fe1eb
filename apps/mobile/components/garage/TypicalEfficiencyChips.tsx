import { formatEfficiency, formatPlainNumber, RATE_DECIMALS } from '@pitsplit/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import {
  getTypicalEfficiency,
  VEHICLE_SIZES,
  type VehicleSize,
} from '@/lib/vehicles/typicalEfficiency';
import { useFuelFields } from './useFuelFields';
import type { VehicleForm } from './useVehicleForm';

const SIZE_TEXT: Record<VehicleSize, { label: string; nickname: string }> = {
  small: { label: 'Small', nickname: 'Small car' },
  family: { label: 'Family', nickname: 'Family car' },
  large: { label: 'Large', nickname: 'Large car' },
  van: { label: 'Van', nickname: 'Van' },
};

const SIZE_OPTIONS = VEHICLE_SIZES.map((value) => ({ value, label: SIZE_TEXT[value].label }));

/** Fills in an estimated efficiency, and a nickname unless the user has typed one. */
export function TypicalEfficiencyChips({ form }: { form: VehicleForm }) {
  const { fuelType, methods } = form;
  const { efficiency, efficiencyUnit } = useFuelFields();
  const [estimate, setEstimate] = useState<{ size: VehicleSize; text: string }>();
  // Typing over the estimate makes the figure the user's own.
  const size = estimate?.text === efficiency ? estimate.size : undefined;
  const getEstimate = (of: VehicleSize) => getTypicalEfficiency(of, fuelType, efficiencyUnit);

  function fillEstimate(nextSize: VehicleSize) {
    const text = formatPlainNumber(getEstimate(nextSize), RATE_DECIMALS);
    const options = { shouldDirty: true, shouldValidate: true };
    const nickname = methods.getValues('nickname').trim();
    if (nickname === '' || (estimate && nickname === SIZE_TEXT[estimate.size].nickname))
      methods.setValue('nickname', SIZE_TEXT[nextSize].nickname, options);
    methods.setValue('efficiency', text, options);
    setEstimate({ size: nextSize, text });
  }

  const refillEstimate = useEffectEvent(() => size && fillEstimate(size));
  useEffect(() => {
    refillEstimate();
  }, [fuelType, efficiencyUnit]);

  return (
    <Section title="Don’t know the efficiency?">
      <RadioChips<VehicleSize | ''>
        label="Estimate by size"
        options={SIZE_OPTIONS}
        value={size ?? ''}
        onChange={(value) => value && fillEstimate(value)}
      />
      <BodyText size={13} tone={size ? 'highlight' : 'muted'} aria-live="polite">
        {size
          ? `${formatEfficiency(getEstimate(size), efficiencyUnit)} is an estimate. Your dashboard has the real figure.`
          : 'Pick a size for an estimate. You can change it later.'}
      </BodyText>
    </Section>
  );
}
