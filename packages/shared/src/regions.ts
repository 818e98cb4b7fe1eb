import { CURRENCY_CODES, type CurrencyCode } from './currencies';
import {
  EFFICIENCY_UNITS,
  isUnitForFuelType,
  type DistanceUnit,
  type EfficiencyUnit,
  type FuelType,
} from './units';

const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');
const UK_REGIONS = ['GB', 'GG', 'IM', 'JE'];
const US_REGIONS = ['US', 'PR', 'GU', 'VI'];
const KM_PER_LITRE_REGIONS = 'BR CL DK ID IN JP KE KR MX MY PH PK TH TW'.split(' ');

export interface RegionDefaults {
  currency: CurrencyCode;
  distanceUnit: DistanceUnit;
}

function getRegionCurrency(regionCode: string): CurrencyCode {
  if (EURO_REGIONS.includes(regionCode)) return 'EUR';
  if (UK_REGIONS.includes(regionCode)) return 'GBP';
  if (regionCode === 'LI') return 'CHF';
  // An ISO 4217 code starts with the ISO 3166 code of the country that issues it.
  return CURRENCY_CODES.find((code) => code.slice(0, 2) === regionCode) ?? 'USD';
}

/** The first profile settings for a phone in `regionCode` (ISO 3166 alpha-2, or null if unknown). */
export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  const region = regionCode ?? '';
  return {
    currency: getRegionCurrency(region),
    distanceUnit: [...UK_REGIONS, ...US_REGIONS].includes(region) ? 'mi' : 'km',
  };
}

export function getDefaultEfficiencyUnit(
  fuelType: FuelType,
  regionCode: string | null,
): EfficiencyUnit {
  const region = regionCode ?? '';
  if (fuelType === 'electric') return UK_REGIONS.includes(region) ? 'mi/kWh' : 'kWh/100km';
  if (UK_REGIONS.includes(region)) return 'MPG_UK';
  if (US_REGIONS.includes(region)) return 'MPG';
  return KM_PER_LITRE_REGIONS.includes(region) ? 'km/L' : 'L/100km';
}

/** Every unit that `fuelType` accepts, with the region's usual unit first. */
export function listEfficiencyUnits(
  fuelType: FuelType,
  regionCode: string | null,
): EfficiencyUnit[] {
  const defaultUnit = getDefaultEfficiencyUnit(fuelType, regionCode);
  const otherUnits = EFFICIENCY_UNITS.filter(
    (unit) => unit !== defaultUnit && isUnitForFuelType(unit, fuelType),
  );
  return [defaultUnit, ...otherUnits];
}
