import { isElectricUnit, type EfficiencyUnit } from './units';
import { listEfficiencyUnits } from './regions';

/** The efficiencies that road cars and vans commonly have, as inclusive ranges. */
const TYPICAL_RANGES: Record<EfficiencyUnit, readonly [number, number]> = {
  'L/100km': [2, 24],
  MPG: [10, 120],
  MPG_UK: [12, 140],
  'km/L': [4, 45],
  'kWh/100km': [9, 45],
  'mi/kWh': [1.4, 7],
};

export function isTypicalEfficiency(efficiency: number, unit: EfficiencyUnit): boolean {
  const [min, max] = TYPICAL_RANGES[unit];
  return efficiency >= min && efficiency <= max;
}

/** The unit that an untypical `efficiency` was probably meant in, or null if there is none. */
export function suggestEfficiencyUnit(
  efficiency: number,
  unit: EfficiencyUnit,
  regionCode: string | null,
): EfficiencyUnit | null {
  if (isTypicalEfficiency(efficiency, unit)) return null;
  const candidates = listEfficiencyUnits(
    isElectricUnit(unit) ? 'electric' : 'gasoline',
    regionCode,
  );
  return candidates.find((candidate) => isTypicalEfficiency(efficiency, candidate)) ?? null;
}
