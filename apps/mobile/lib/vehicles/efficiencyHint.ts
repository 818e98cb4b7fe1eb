import {
  EFFICIENCY_RULES,
  formatEfficiency,
  isTypicalEfficiency,
  listEfficiencyChoices,
  parseEfficiency,
  suggestEfficiencyUnit,
  type EfficiencyUnit,
  type InputChoice,
} from '@pitsplit/shared';

interface EfficiencyHint {
  message: string;
  suggestedUnit: EfficiencyUnit | null;
  /** The figure converted from a dashboard's unit, such as km/kWh. */
  choices: InputChoice[];
}

/** The hint for a valid but implausible efficiency, or null when `text` is invalid or typical. */
export function getEfficiencyHint(
  text: string,
  unit: EfficiencyUnit,
  regionCode: string | null,
): EfficiencyHint | null {
  const efficiency = parseEfficiency(text, unit);
  if (!efficiency.ok || isTypicalEfficiency(efficiency.value, unit)) return null;

  const suggestedUnit = suggestEfficiencyUnit(efficiency.value, unit, regionCode);
  const advice = suggestedUnit
    ? `Did you mean ${EFFICIENCY_RULES[suggestedUnit].label}?`
    : 'Check the figure.';
  const message = `${formatEfficiency(efficiency.value, unit)} is unusual for a car. ${advice}`;
  return { message, suggestedUnit, choices: listEfficiencyChoices(efficiency.value, unit) };
}
