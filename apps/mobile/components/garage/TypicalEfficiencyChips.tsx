import { formatEfficiency, formatPlainNumber, RATE_DECIMALS } from '@pitsplit/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

const SIZE_OPTIONS = VEHICLE_SIZES.map((value) => ({ value, label: SIZE_TEXT[value].label }));

/** Fills in an estimated efficiency, and a nickname unless the user has typed one. */
export function TypicalEfficiencyChips({ form }: { form: VehicleForm }) {
  const { fuelType, methods } = form;
  const { efficiency, efficiencyUnit } = useFuelFields();
  const [chosenSize, setChosenSize] = useState<VehicleSize>();
  const filledTextRef = useRef<string>(undefined);
  const getEstimate = (of: VehicleSize) => getTypicalEfficiency(of, fuelType, efficiencyUnit);
  const getEstimateText = (of: VehicleSize) => formatPlainNumber(getEstimate(of), RATE_DECIMALS);
  // Typing over the estimate makes the figure the user's own.
  const size = chosenSize && efficiency === getEstimateText(chosenSize) ? chosenSize : undefined;

  function fillEfficiency(of: VehicleSize) {
    filledTextRef.current = getEstimateText(of);
    methods.setValue('efficiency', filledTextRef.current, FILL_OPTIONS);
  }

  function chooseSize(nextSize: VehicleSize) {
    const nickname = methods.getValues('nickname').trim();
    if (nickname === '' || (chosenSize && nickname === SIZE_TEXT[chosenSize].nickname))
      methods.setValue('nickname', SIZE_TEXT[nextSize].nickname, FILL_OPTIONS);
    fillEfficiency(nextSize);
    setChosenSize(nextSize);
  }

  const refillEfficiency = useEffectEvent(() => {
    if (chosenSize && efficiency === filledTextRef.current) fillEfficiency(chosenSize);
  });
  useEffect(() => refillEfficiency(), [fuelType, efficiencyUnit]);

  return (
    <Section title="Don’t know the efficiency?">
      <RadioChips<VehicleSize | ''>
        label="Estimate by size"
        options={SIZE_OPTIONS}
        value={size ?? ''}
        onChange={(value) => value && chooseSize(value)}
      />
      <BodyText size={13} tone={size ? 'highlight' : 'muted'} aria-live="polite">
        {size
          ? `${formatEfficiency(getEstimate(size), efficiencyUnit)} is an estimate. Your dashboard has the real figure.`
          : 'Pick a size for an estimate. You can change it later.'}
      </BodyText>
    </Section>
  );
}
