import { EFFICIENCY_RULES, parseEfficiency, type EfficiencyUnit } from '@pitsplit/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormInputChoices } from '@/components/fields/FormInputChoices';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import { useSetFieldText } from '@/lib/forms/useSetFieldText';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { spacing } from '@/lib/theme/tokens';
import { getEfficiencyHint } from '@/lib/vehicles/efficiencyHint';
import { useFuelFields } from './useFuelFields';

/** The hint waits for a pause in typing, so the "3" of "30" does not trigger it. */
const HINT_DELAY_MS = 600;

function EfficiencyHint() {
  const { regionCode } = usePlatform();
  const { efficiency, efficiencyUnit, setEfficiencyUnit } = useFuelFields();
  const setText = useSetFieldText('efficiency');
  const debouncedText = useDebouncedValue(efficiency, HINT_DELAY_MS);

  const hint = getEfficiencyHint(efficiency, efficiencyUnit, regionCode);
  if (!hint || debouncedText !== efficiency) return null;

  const { message, suggestedUnit, choices } = hint;
  const switchAction = suggestedUnit && {
    label: `Use ${EFFICIENCY_RULES[suggestedUnit].label}`,
    onPress: () => setEfficiencyUnit(suggestedUnit),
  };
  const actions = [
    ...(switchAction ? [switchAction] : []),
    ...choices.map(({ label, text }) => ({ label, onPress: () => setText(text) })),
  ];
  return <Notice kind="warning" message={message} actions={actions} />;
}

interface EfficiencyFieldProps {
  units: readonly EfficiencyUnit[];
  /** Rendered under the units. */
  children?: ReactNode;
}

/** The efficiency and its unit. Needs a `FormProvider` whose values include `FuelFields`. */
export function EfficiencyField({ units, children }: EfficiencyFieldProps) {
  const { control, efficiency, efficiencyUnit, setEfficiencyUnit } = useFuelFields();
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="efficiency"
        label="Efficiency"
        suffix={EFFICIENCY_RULES[efficiencyUnit].label}
        font="pixel"
        keyboardType="decimal-pad"
      />
      <FormInputChoices name="efficiency" result={parseEfficiency(efficiency, efficiencyUnit)} />
      <RadioChips
        label="Unit"
        options={units.map((unit) => ({ value: unit, label: EFFICIENCY_RULES[unit].label }))}
        value={efficiencyUnit}
        onChange={setEfficiencyUnit}
      />
      <EfficiencyHint />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
