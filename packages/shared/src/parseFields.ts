import { roundToDecimals } from './decimal';
import { formatEfficiency, formatNumber, formatPlainNumber, formatQuantity } from './format';
import { DISTANCE_DECIMALS, RATE_DECIMALS } from './limits';
import { normalizeNumberText, parseNumber } from './parseNumber';
import { acceptValue, rejectInput, type InputChoice, type ParseResult } from './parseResult';
import { isTypicalEfficiency } from './plausibility';
import {
  convertToKm,
  EFFICIENCY_RULES,
  EFFICIENCY_UNITS,
  isElectricUnit,
  KM_PER_MILE,
  type DistanceUnit,
  type EfficiencyUnit,
} from './units';
import { isDistanceInRange, isEfficiencyInRange } from './validate';

const DISTANCE_RANGES: Record<DistanceUnit, [min: number, max: number]> = {
  km: [0.1, 5000],
  mi: [0.07, 3106],
};

const DISTANCE_SUFFIXES: [DistanceUnit, RegExp][] = [
  ['km', / ?(kms?|kilomet(re|er)s?)\.?$/i],
  ['mi', / ?(mi|miles?)\.?$/i],
];

const EFFICIENCY_SUFFIXES: Record<EfficiencyUnit, RegExp> = {
  'L/100km': / ?l( ?\/ ?100( ?km)?)?$/i,
  MPG: / ?(us )?mpg$/i,
  MPG_UK: / ?(uk )?mpg$/i,
  'km/L': / ?km ?[/p] ?l$/i,
  'kWh/100km': / ?kwh( ?\/ ?100( ?km)?)?$/i,
  'mi/kWh': / ?(m|mi|miles?) ?\/ ?kwh$/i,
};

/** The units of electric cars' dashboards that a vehicle does not store. */
const DASHBOARD_UNITS = [
  { label: 'Wh/km', suffix: / ?wh ?\/ ?km$/i, toKmPerKwh: (value: number) => 1000 / value },
  {
    label: 'Wh/mi',
    suffix: / ?wh ?\/ ?(mi|mile)$/i,
    toKmPerKwh: (value: number) => (1000 * KM_PER_MILE) / value,
  },
  { label: 'km/kWh', suffix: / ?km ?\/ ?kwh$/i, toKmPerKwh: (value: number) => value },
];

const CONVERTED_EFFICIENCY_DECIMALS = 2;

/** Reads a one-way distance, and returns it in km. A typed unit overrides `fieldUnit`. */
export function parseDistanceKm(rawText: string, fieldUnit: DistanceUnit): ParseResult<number> {
  const text = normalizeNumberText(rawText);
  const [unit = fieldUnit, suffix = ''] =
    DISTANCE_SUFFIXES.find(([, pattern]) => pattern.test(text)) ?? [];
  const [min, max] = DISTANCE_RANGES[unit];
  const result = parseNumber(text.replace(suffix, ''), {
    decimals: DISTANCE_DECIMALS,
    isInRange: (distance) => isDistanceInRange(convertToKm(distance, unit)),
    emptyMessage: 'Enter the distance.',
    rejectOutOfRange: () =>
      rejectInput(`Enter a distance from ${formatNumber(min, 2)} to ${formatNumber(max)} ${unit}.`),
    createChoice: (distance) => {
      const numberText = formatPlainNumber(distance, DISTANCE_DECIMALS);
      const label = `${numberText} ${unit}`;
      return { label, text: unit === fieldUnit ? numberText : label };
    },
  });
  return result.ok ? acceptValue(convertToKm(result.value, unit)) : result;
}

function convertKmPerKwh(kmPerKwh: number, unit: EfficiencyUnit): number {
  const efficiency = unit === 'mi/kWh' ? kmPerKwh / KM_PER_MILE : 100 / kmPerKwh;
  return roundToDecimals(efficiency, CONVERTED_EFFICIENCY_DECIMALS);
}

/** The typical efficiencies in `unit` that `figure` would be in a dashboard's unit, such as Wh/km. */
export function listEfficiencyChoices(figure: number, unit: EfficiencyUnit): InputChoice[] {
  if (!isElectricUnit(unit)) return [];
  return DASHBOARD_UNITS.flatMap(({ label, toKmPerKwh }) => {
    const efficiency = convertKmPerKwh(toKmPerKwh(figure), unit);
    if (!isTypicalEfficiency(efficiency, unit)) return [];
    return {
      label: `${formatQuantity(figure, label, RATE_DECIMALS)} is ${formatEfficiency(efficiency, unit)}`,
      text: formatPlainNumber(efficiency, RATE_DECIMALS),
    };
  });
}

/** Reads an efficiency in `unit`. One typed with a dashboard's unit is converted. */
export function parseEfficiency(rawText: string, unit: EfficiencyUnit): ParseResult<number> {
  const text = normalizeNumberText(rawText);
  const { min, max, label } = EFFICIENCY_RULES[unit];
  const dashboardUnit = DASHBOARD_UNITS.find(
    ({ suffix }) => isElectricUnit(unit) && suffix.test(text),
  );
  const convertFigure = (figure: number) =>
    dashboardUnit ? convertKmPerKwh(dashboardUnit.toKmPerKwh(figure), unit) : figure;

  const numberText = text.replace(dashboardUnit?.suffix ?? EFFICIENCY_SUFFIXES[unit], '');
  if (EFFICIENCY_UNITS.some((other) => EFFICIENCY_SUFFIXES[other].test(numberText))) {
    return rejectInput(`This field is in ${label}. Choose the unit that you mean.`);
  }
  const result = parseNumber(numberText, {
    decimals: RATE_DECIMALS,
    isInRange: (figure) => isEfficiencyInRange(convertFigure(figure), unit),
    emptyMessage: 'Enter the efficiency.',
    rejectOutOfRange: (figure) =>
      rejectInput(
        `Enter ${formatNumber(min, 1)} to ${formatNumber(max)} ${label}.`,
        listEfficiencyChoices(figure, unit),
      ),
  });
  return result.ok ? acceptValue(convertFigure(result.value)) : result;
}
